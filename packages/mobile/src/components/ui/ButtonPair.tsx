// Two buttons that share spare width 1:2, and stack when their labels do not fit.
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { Button, type ButtonProps } from './Button.tsx';

interface ButtonPairProps {
  secondary: ButtonProps;
  primary: ButtonProps;
}

export function ButtonPair({ secondary, primary }: ButtonPairProps) {
  const styles = useStyles();
  return (
    <View style={styles.pair}>
      <Button variant="secondary" {...secondary} style={styles.secondary} />
      <Button {...primary} style={styles.primary} />
    </View>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  secondary: { flexGrow: 1, maxWidth: '100%' },
  primary: { flexGrow: 2, maxWidth: '100%' },
}));
