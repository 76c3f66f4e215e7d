// One ride in a list.
import type { BodyStyle } from '@evenfare/shared/contract/vehicles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { useCompactLayout } from '../../theme/useCompactLayout.ts';
import { VehicleArt } from '../art/VehicleArt.tsx';
import { AppText } from './AppText.tsx';
import { Badge, type BadgeProps } from './Badge.tsx';
import { Card } from './Card.tsx';
import { Touchable } from './Touchable.tsx';

interface HistoryCardProps {
  bodyStyle: BodyStyle;
  overline: string;
  title: string;
  subtitle?: string;
  value?: string;
  badge?: BadgeProps;
  onPress: () => void;
  /** Separate controls under a rule. */
  footer?: ReactNode;
}

export function HistoryCard({
  bodyStyle,
  overline,
  title,
  subtitle,
  value,
  badge,
  onPress,
  footer,
}: HistoryCardProps) {
  const styles = useStyles();
  const { isNarrow } = useCompactLayout();
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => onPress()} style={styles.summary}>
        {!isNarrow && (
          <View aria-hidden>
            <VehicleArt bodyStyle={bodyStyle} width={56} />
          </View>
        )}
        <View style={styles.description}>
          <AppText variant="overline" color="muted">
            {overline}
          </AppText>
          <AppText variant="strong" numberOfLines={2}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="detail" color="muted" numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
          <View style={styles.outcome}>
            {badge && <Badge {...badge} />}
            <AppText variant="strong" isTabular>
              {value}
            </AppText>
          </View>
        </View>
      </Touchable>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors, space }) => ({
  card: { padding: 0 },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    padding: space.lg,
  },
  description: { flex: 1, gap: 2 },
  outcome: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    marginTop: 6,
  },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.rule,
  },
}));
