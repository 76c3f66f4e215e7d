import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';

export function SheetHandle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createStylesHook(({ colors, radii, space }) => ({
  handle: {
    width: 73,
    height: 4,
    alignSelf: 'center',
    marginVertical: space.md,
    borderRadius: radii.round,
    backgroundColor: colors.rule,
  },
}));
