// A fixed pin whose tip marks the center of the map's uncovered area.
import { View } from 'react-native';
import type { MapPadding } from '../../ports/mapView.ts';
import { createStylesHook } from '../../theme/createStylesHook.ts';

const HEAD_SIZE = 28;
const STEM_HEIGHT = 16;

export function CenterPin({ padding }: { padding: MapPadding }) {
  const styles = useStyles();
  return (
    <View style={[styles.area, padding]}>
      <View style={styles.pin}>
        <View style={styles.head} />
        <View style={styles.stem} />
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
    borderColor: colors.accentFill,
    borderRadius: radii.round,
    backgroundColor: colors.onFill,
    boxShadow: shadows.banner,
  },
  stem: { width: 3, height: STEM_HEIGHT, backgroundColor: colors.accentFill },
}));
