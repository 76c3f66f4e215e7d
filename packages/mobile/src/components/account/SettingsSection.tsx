import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { SectionLabel } from '../ui/SectionLabel.tsx';

export function SettingsSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  section: { marginTop: space.xxl },
}));
