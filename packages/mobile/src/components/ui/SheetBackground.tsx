// Replaces the library's background, which screen readers announce as a slider.
import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

const useStyles = createStylesHook(({ colors, radii, shadows, scheme }) => ({
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.canvas,
    // A shadow is invisible on the dark map, so an outline replaces it.
    boxShadow:
      scheme === 'dark' ? `0px 0px 0px 1px ${colors.rule}` : shadows.sheet,
  },
}));
