// The layout of a flat row over a hairline. `children` sit at its right.
import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { AppText } from './AppText.tsx';
import { Icon } from './Icon.tsx';

export interface RowContent {
  label: string;
  detail?: string;
  icon?: LucideIcon;
}

export function RowLayout({
  label,
  detail,
  icon,
  children,
}: PropsWithChildren<RowContent>) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {icon && <Icon icon={icon} />}
      <View style={styles.description}>
        <AppText variant="label">{label}</AppText>
        {detail !== undefined && (
          <AppText variant="detail" color="muted">
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, space }) => ({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.rule,
  },
  description: { flex: 1 },
}));
