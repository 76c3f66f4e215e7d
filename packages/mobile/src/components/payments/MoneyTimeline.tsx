// Each hold, release, charge and refund of a ride, worded so that a hold is not
// mistaken for a second charge.
import type { PaymentEvent } from '@evenfare/shared/contract/payments';
import type { Ride } from '@evenfare/shared/contract/ride';
import { formatEventTime } from '@evenfare/shared/format/charges';
import { formatMoney } from '@evenfare/shared/format/money';
import { formatPaymentMethod } from '@evenfare/shared/format/paymentMethods';
import { summarizeRideCharges } from '@evenfare/shared/rules/rideCharges';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { Badge } from '../ui/Badge.tsx';
import { SectionLabel } from '../ui/SectionLabel.tsx';
import { Timeline, type TimelineEntry } from '../ui/Timeline.tsx';
import { getChargeBadge } from './getChargeBadge.ts';

function explainEvent({ kind, isFromHold, paymentMethod }: PaymentEvent) {
  const method = paymentMethod
    ? formatPaymentMethod(paymentMethod)
    : 'your payment method';
  switch (kind) {
    case 'held':
      return `Set aside on ${method}. A hold isn’t a charge.`;
    case 'released':
      return 'Your bank may show the hold for a few more days.';
    case 'charged':
      return isFromHold
        ? 'Taken from the hold, not on top of it.'
        : `Taken from ${method}.`;
    case 'refunded':
      return `Sent back to ${method}.`;
  }
}

function buildEntry(event: PaymentEvent, currency: string): TimelineEntry {
  return {
    marker: 'event',
    title: `${formatMoney(event.amountCents, currency)} ${event.kind}`,
    detail: `${formatEventTime(event)}\n${explainEvent(event)}`,
  };
}

export function MoneyTimeline({ ride }: { ride: Ride }) {
  const styles = useStyles();
  const { paymentEvents, currency } = ride;
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <SectionLabel>Payment</SectionLabel>
        <Badge {...getChargeBadge(summarizeRideCharges(ride).status)} />
      </View>
      {paymentEvents.length > 0 && (
        <Timeline
          entries={paymentEvents.map(event => buildEntry(event, currency))}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  section: { gap: space.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
  },
}));
