// A finished ride's fare lines and their total.
import type { FareLine } from '@evenfare/shared/contract/quotes';
import type { Ride } from '@evenfare/shared/contract/ride';
import { FARE_LINE_LABELS } from '@evenfare/shared/format/labels';
import { formatDistance } from '@evenfare/shared/format/measures';
import { formatMoney } from '@evenfare/shared/format/money';
import { formatTimeSpan } from '@evenfare/shared/format/time';
import { StyleSheet, View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { AppText } from '../ui/AppText.tsx';
import { SectionLabel } from '../ui/SectionLabel.tsx';

export function FareBreakdown({ ride }: { ride: Ride }) {
  const styles = useStyles();
  const { currency, fareLines, finalFareCents } = ride;
  const quantitiesByKind: Partial<Record<FareLine['kind'], string>> = {
    distance: formatDistance(ride.distanceM, ride.distanceUnit),
    time: formatTimeSpan(ride.durationS),
    stops: String(ride.stops.length),
  };
  if (!finalFareCents) return null;

  return (
    <View style={styles.section}>
      <SectionLabel>Fare</SectionLabel>
      {fareLines.map(({ kind, amountCents }) => (
        <View key={kind} accessible style={styles.line}>
          <AppText style={styles.label}>
            {FARE_LINE_LABELS[kind]}
            {quantitiesByKind[kind] !== undefined && (
              <AppText color="muted">{` · ${quantitiesByKind[kind]}`}</AppText>
            )}
          </AppText>
          <AppText isTabular>{formatMoney(amountCents, currency)}</AppText>
        </View>
      ))}
      <View accessible style={[styles.line, styles.total]}>
        <View style={styles.label}>
          <AppText variant="strong">Total</AppText>
          <AppText variant="detail" color="muted">
            Tax and tolls included
          </AppText>
        </View>
        <AppText variant="strong" isTabular>
          {formatMoney(finalFareCents, currency)}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, space }) => ({
  section: { gap: space.sm },
  line: { flexDirection: 'row', gap: space.md },
  label: { flex: 1 },
  total: {
    marginTop: space.xs,
    paddingTop: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.rule,
  },
}));
