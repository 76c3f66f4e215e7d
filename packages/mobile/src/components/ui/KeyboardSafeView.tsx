// Fills its parent and shrinks by the part that the keyboard covers.
import { useEffect, useState } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  StyleSheet,
  type ViewProps,
} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useAppTheme } from '../../theme/useAppTheme.ts';

/**
 * The top edge of a keyboard that the previous screen left open, until it next
 * changes. KeyboardAvoidingView reacts only to events, so it misses that one.
 */
function useInitialKeyboardTop(): number | undefined {
  const [top, setTop] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined
  );
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setTop(undefined)),
      Keyboard.addListener('keyboardDidHide', () => setTop(undefined)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return top;
}

export function KeyboardSafeView({ style, ...viewProps }: ViewProps) {
  // The frame starts below the offline banner while that is shown.
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const { space } = useAppTheme();
  const initialKeyboardTop = useInitialKeyboardTop();
  // The keyboard may cover the padding that content keeps for the home indicator.
  const coverablePadding = Math.max(0, insets.bottom - space.lg);
  const verticalOffset = frame.y - coverablePadding;
  const marginBottom = initialKeyboardTop
    ? Math.max(0, verticalOffset + frame.height - initialKeyboardTop)
    : 0;
  // An edge-to-edge Android window is not resized, so both platforms need padding.
  return (
    <KeyboardAvoidingView
      {...viewProps}
      behavior="padding"
      keyboardVerticalOffset={verticalOffset}
      style={[styles.fill, { marginBottom }, style]}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
