// Provides the color scheme and the Reduce Motion setting to every component.
import { useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, StatusBar, useColorScheme } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { usePreferencesStore } from '../stores/preferencesStore.ts';
import { ColorSchemeContext } from '../theme/useAppTheme.ts';
import { ReduceMotionContext } from '../theme/useReduceMotion.ts';

function useSystemReduceMotion(): boolean {
  // Reanimated reads the setting synchronously, but only once at launch.
  const [isEnabled, setIsEnabled] = useState(useReducedMotion());
  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsEnabled
    );
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

export function AppearanceProvider({ children }: PropsWithChildren) {
  const reduceMotion = useSystemReduceMotion();
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = usePreferencesStore(state => state.appearance);
  const scheme = appearance === 'system' ? deviceScheme : appearance;

  return (
    <ColorSchemeContext value={scheme}>
      <ReduceMotionContext value={reduceMotion}>
        <StatusBar
          barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
        />
        {children}
      </ReduceMotionContext>
    </ColorSchemeContext>
  );
}
