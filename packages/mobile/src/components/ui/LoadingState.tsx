import { ActivityIndicator, View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { useAppTheme } from '../../theme/useAppTheme.ts';
import { AppText } from './AppText.tsx';

export function LoadingState({ label = 'Loading' }: { label?: string }) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={label} color={colors.accent} />
      <AppText variant="detail" color="muted" align="center">
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.md,
    padding: space.xxl,
  },
}));
