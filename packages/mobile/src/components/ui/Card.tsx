// An outlined container with no fill.
import { View, type ViewProps } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';

export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createStylesHook(({ colors, radii, space }) => ({
  card: {
    padding: space.lg,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radii.card,
  },
}));
