// The attribution that must accompany our map data, search results included.
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { AppText } from '../ui/AppText.tsx';

export function MapCredit() {
  const styles = useStyles();
  return (
    <AppText
      variant="caption"
      color="muted"
      maxFontSizeMultiplier={1.3}
      style={styles.credit}
    >
      © OpenStreetMap contributors
    </AppText>
  );
}

const useStyles = createStylesHook(({ colors, space }) => ({
  credit: {
    alignSelf: 'flex-end',
    paddingHorizontal: space.xs,
    borderRadius: space.xs,
    backgroundColor: colors.canvas,
    fontSize: 10,
  },
}));
