// A fixed pin whose tip marks the center of the map's uncovered area.
import { View } from 'react-native';
import type { MapPadding, MapPin } from '../../ports/mapView.ts';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { useAppTheme } from '../../theme/useAppTheme.ts';

const HEAD_SIZE = 28;
const STEM_HEIGHT = 16;

const COLORS_BY_KIND = {
  pickup: 'accentFill',
  stop: 'ink',
  destination: 'dangerFill',
} as const;

interface CenterPinProps {
  kind: MapPin['kind'];
  padding: MapPadding;
}

export function CenterPin({ kind, padding }: CenterPinProps) {
  const styles = useStyles();
  const color = useAppTheme().colors[COLORS_BY_KIND[kind]];
  return (
    <View style={[styles.area, padding]}>
      <View style={styles.pin}>
        <View style={[styles.head, { borderColor: color }]} />
        <View style={[styles.stem, { backgroundColor: color }]} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii, shadows }) => ({
  area: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  pin: { alignItems: 'center', marginBottom: HEAD_SIZE + STEM_HEIGHT },
  head: {
    width: HEAD_SIZE,
    height: HEAD_SIZE,
    borderWidth: 9,
    borderRadius: radii.round,
    backgroundColor: colors.raised,
    boxShadow: shadows.banner,
  },
  stem: { width: 3, height: STEM_HEIGHT },
}));
