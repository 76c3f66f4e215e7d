// A placeholder for the vehicle cards while their fares load.
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';

const ROW_OPACITIES = [1, 0.7, 0.4];

export function VehicleListSkeleton() {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Getting fares"
      style={styles.list}
    >
      {ROW_OPACITIES.map(opacity => (
        <View key={opacity} style={[styles.row, { opacity }]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii, space }) => ({
  list: { gap: space.md },
  row: { height: 80, borderRadius: radii.card, backgroundColor: colors.inset },
}));
