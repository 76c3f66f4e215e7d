// The glyph of a waypoint in a list: a dot, a numbered circle or a pin.
import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { AppText } from './AppText.tsx';
import { Icon } from './Icon.tsx';

export type WaypointKind = 'pickup' | 'stop' | 'destination' | 'event';

interface WaypointMarkerProps {
  kind: WaypointKind;
  stopNumber?: number;
}

export function WaypointMarker({ kind, stopNumber }: WaypointMarkerProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.marker, kind === 'stop' && styles.stop]}>
      {kind === 'pickup' && <View style={styles.pickupDot} />}
      {kind === 'event' && <View style={styles.eventDot} />}
      {kind === 'destination' && <Icon icon={MapPin} color="danger" />}
      {kind === 'stop' && (
        <AppText variant="caption" color="canvas" allowFontScaling={false}>
          {stopNumber}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii }) => ({
  marker: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
  },
  stop: { borderRadius: radii.round, backgroundColor: colors.ink },
  pickupDot: {
    width: 12,
    height: 12,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  eventDot: {
    width: 8,
    height: 8,
    borderRadius: radii.round,
    backgroundColor: colors.outline,
  },
}));
