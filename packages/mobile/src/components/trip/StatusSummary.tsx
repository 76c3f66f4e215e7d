// The heading of a sheet whose ride has no driver: a title, a reason and an icon.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { AppText } from '../ui/AppText.tsx';
import { useAnnouncement } from '../ui/useAnnouncement.ts';

interface StatusSummaryProps {
  title: string;
  detail: string;
  indicator: ReactNode;
}

export function StatusSummary({
  title,
  detail,
  indicator,
}: StatusSummaryProps) {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <View style={styles.summary}>
      <View style={styles.header}>
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
        {indicator}
      </View>
      <AppText color="muted" isTabular>
        {detail}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  summary: { gap: space.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 },
}));
