// A round button with only an icon. `floating` is the variant for maps.
import type { LucideIcon } from 'lucide-react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import type { ColorName } from '../../theme/tokens.ts';
import { Icon } from './Icon.tsx';
import { Touchable } from './Touchable.tsx';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'floating' | 'filled';
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'filled' ? 'onFill' : 'ink',
  isDisabled = false,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant]]}
    >
      <Icon icon={icon} size={22} color={color} />
    </Touchable>
  );
}

const useStyles = createStylesHook(theme => ({
  button: {
    width: theme.minTargetSize,
    height: theme.minTargetSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.round,
  },
  floating: {
    backgroundColor: theme.colors.raised,
    boxShadow: theme.shadows.mapButton,
  },
  filled: { backgroundColor: theme.colors.accentFill },
}));
