// Why a ride ended without completing, and what it cost.
import type { CancellationCause, Ride } from '@evenfare/shared/contract/ride';
import { formatMoney } from '@evenfare/shared/format/money';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { AppText } from '../ui/AppText.tsx';
import { Icon } from '../ui/Icon.tsx';
import { StatusSummary } from './StatusSummary.tsx';

const TITLES_BY_CAUSE: Record<CancellationCause, string> = {
  rider: 'Ride cancelled',
  no_show: 'We missed you',
  payment_failed: 'Your ride wasn’t booked',
  operator: 'We had to cancel your ride',
  area_closed: 'We had to cancel your ride',
  account_blocked: 'We had to cancel your ride',
  driver_silent: 'We had to cancel your ride',
};

function describeEnding({ cancellationCause, cancelReason }: Ride) {
  if (cancellationCause === null) {
    return {
      title: 'No drivers available',
      detail: 'We’re sorry, no driver could take this ride.',
    };
  }
  return {
    title: TITLES_BY_CAUSE[cancellationCause],
    // The server gives a reason for every cause but the rider's own request.
    detail: cancelReason ?? 'You cancelled this ride.',
  };
}

function formatCharge({ finalFareCents, currency, payment }: Ride): string {
  if (!finalFareCents) return 'You won’t be charged.';
  const fee = formatMoney(finalFareCents, currency);
  return payment?.status === 'failed'
    ? `Payment failed for the ${fee} cancellation fee.`
    : `The cancellation fee is ${fee}.`;
}

export function RideEndingPanel({ ride }: { ride: Ride }) {
  return (
    <>
      <StatusSummary
        {...describeEnding(ride)}
        indicator={
          ride.cancellationCause === 'rider' ? (
            <Icon icon={CircleCheck} size={24} color="positive" />
          ) : (
            <Icon icon={CircleAlert} size={24} color="caution" />
          )
        }
      />
      <AppText variant="label">{formatCharge(ride)}</AppText>
    </>
  );
}
