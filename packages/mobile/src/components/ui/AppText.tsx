import type { Ref } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import type { ColorName, Theme } from '../../theme/tokens.ts';
import { useAppTheme } from '../../theme/useAppTheme.ts';

interface AppTextProps extends TextProps {
  ref?: Ref<Text>;
  variant?: keyof Theme['typography'];
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Equal-width digits, for fares and times. */
  isTabular?: boolean;
}

const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

export function AppText({
  variant = 'body',
  color = 'ink',
  align,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps) {
  const { colors, typography, maxFontScale } = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        isTabular && TABULAR_STYLE,
        style,
      ]}
    />
  );
}
