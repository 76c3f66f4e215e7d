// The base of every control: a Pressable that dims when pressed or disabled.
import type { Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useAppTheme } from '../../theme/useAppTheme.ts';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ style, ...pressableProps }: TouchableProps) {
  const { opacity } = useAppTheme();
  return (
    <Pressable
      accessibilityRole="button"
      {...pressableProps}
      style={({ pressed }) => [
        pressed && { opacity: opacity.pressed },
        pressableProps.disabled && { opacity: opacity.disabled },
        style,
      ]}
    />
  );
}
