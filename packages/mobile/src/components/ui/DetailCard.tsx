// An outlined summary: title and status at the left, a figure at the right.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { useTextColumnStyle } from '../../theme/useTextColumnStyle.ts';
import { AppText } from './AppText.tsx';
import { Card } from './Card.tsx';

interface DetailCardProps {
  title: string;
  status?: ReactNode;
  figure?: string;
  children: ReactNode;
}

export function DetailCard({
  title,
  status,
  figure,
  children,
}: DetailCardProps) {
  const styles = useStyles();
  const summaryStyle = useTextColumnStyle(120);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={[styles.summary, summaryStyle]}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {status}
        </View>
        {figure !== undefined && (
          <AppText variant="title" isTabular>
            {figure}
          </AppText>
        )}
      </View>
      {children}
    </Card>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  card: { gap: space.lg },
  header: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  summary: {
    alignItems: 'flex-start',
    gap: space.xs,
  },
}));
