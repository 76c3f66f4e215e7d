// A compact button for a booking option.
import type { LucideIcon } from 'lucide-react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { AppText } from '../ui/AppText.tsx';
import { Icon } from '../ui/Icon.tsx';
import { Touchable } from '../ui/Touchable.tsx';

interface PillButtonProps {
  icon: LucideIcon;
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

export function PillButton({
  icon,
  label,
  isDisabled,
  onPress,
}: PillButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.pill}
    >
      <Icon icon={icon} size={16} />
      <AppText variant="control" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(
  ({ colors, radii, space, minTargetSize }) => ({
    pill: {
      minHeight: minTargetSize,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: space.md,
      borderRadius: radii.round,
      backgroundColor: colors.inset,
    },
  })
);
