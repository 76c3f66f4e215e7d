// Floats over Home's map, shows the pickup, and opens it for editing.
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { AppText } from '../ui/AppText.tsx';
import { Icon } from '../ui/Icon.tsx';
import { Touchable } from '../ui/Touchable.tsx';
import { WaypointMarker } from '../ui/WaypointMarker.tsx';

interface PickupButtonProps {
  label: string;
  onPress: () => void;
}

export function PickupButton({ label, onPress }: PickupButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`Pickup: ${label}`}
      onPress={() => onPress()}
      style={styles.button}
    >
      <WaypointMarker kind="pickup" />
      <AppText
        variant="control"
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </AppText>
      <Icon icon={ChevronDown} size={16} color="muted" />
    </Touchable>
  );
}

const useStyles = createStylesHook(theme => ({
  button: {
    minHeight: theme.minTargetSize,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.xs,
    paddingHorizontal: theme.space.md,
    borderRadius: theme.radii.round,
    backgroundColor: theme.colors.raised,
    boxShadow: theme.shadows.mapButton,
  },
  label: { flexShrink: 1 },
}));
