// A button with no fill, for secondary and destructive actions.
import { createStylesHook } from '../../theme/createStylesHook.ts';
import type { ButtonProps } from './Button.tsx';
import { ButtonContent } from './ButtonContent.tsx';
import { Touchable } from './Touchable.tsx';

interface TextButtonProps extends Omit<ButtonProps, 'variant' | 'ref'> {
  tone?: 'accent' | 'danger' | 'neutral';
  /** Uses the smaller text size. */
  isCompact?: boolean;
  /** The alignment of a label that wraps. */
  align?: 'left' | 'center';
  accessibilityLabel?: string;
}

export function TextButton({
  label,
  onPress,
  tone = 'accent',
  icon,
  isBusy = false,
  isDisabled = false,
  isCompact = false,
  align,
  accessibilityLabel,
  style,
}: TextButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <ButtonContent
        label={label}
        variant={isCompact ? 'control' : 'label'}
        color={tone === 'neutral' ? 'ink' : tone}
        icon={icon}
        isBusy={isBusy}
        align={align}
      />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ space, minTargetSize }) => ({
  button: {
    minWidth: minTargetSize,
    minHeight: minTargetSize,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
}));
