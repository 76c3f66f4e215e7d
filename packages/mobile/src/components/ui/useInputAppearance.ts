import type { TextInputProps } from 'react-native';
import { useAppTheme } from '../../theme/useAppTheme.ts';

/** The themed props that every text input takes. */
export function useInputAppearance(): TextInputProps {
  const { colors, scheme, maxFontScale } = useAppTheme();
  return {
    placeholderTextColor: colors.muted,
    cursorColor: colors.accent,
    keyboardAppearance: scheme,
    maxFontSizeMultiplier: maxFontScale,
  };
}
