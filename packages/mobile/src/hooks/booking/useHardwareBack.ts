import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Sends Android's Back to `onBack` while `isEnabled` and the screen is in front. */
export function useHardwareBack(isEnabled: boolean, onBack: () => void): void {
  const isFocused = useIsFocused();
  const handleBackPress = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled || !isFocused) return;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      handleBackPress
    );
    return () => subscription.remove();
  }, [isEnabled, isFocused]);
}
