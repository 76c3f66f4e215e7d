// The full-width main button.
import type { LucideIcon } from 'lucide-react-native';
import type { Ref } from 'react';
import type { StyleProp, View, ViewStyle } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { ButtonContent } from './ButtonContent.tsx';
import { Touchable } from './Touchable.tsx';

export interface ButtonProps {
  ref?: Ref<View>;
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'dangerFill';
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  ref,
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      ref={ref}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isBusy && styles.busy, style]}
    >
      <ButtonContent
        label={label}
        variant="strong"
        color={variant === 'secondary' ? 'ink' : 'onFill'}
        icon={icon}
        isBusy={isBusy}
      />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, radii, space }) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radii.button,
  },
  primary: { backgroundColor: colors.accentFill },
  secondary: { backgroundColor: colors.inset },
  dangerFill: { backgroundColor: colors.dangerFill },
  busy: { opacity: 1 },
}));
