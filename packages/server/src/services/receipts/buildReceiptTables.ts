// Builds the receipt's fare and payment tables.
import type { FareLine } from '@evenfare/shared/contract/quotes';
import type { Ride } from '@evenfare/shared/contract/ride';
import type { Rates } from '@evenfare/shared/contract/vehicles';
import type { PaymentEvent } from '@evenfare/shared/contract/payments';
import { formatEventTime } from '@evenfare/shared/format/charges';
import { FARE_LINE_LABELS } from '@evenfare/shared/format/labels';
import { formatCount } from '@evenfare/shared/format/measures';
import { formatMoney } from '@evenfare/shared/format/money';
import { formatPaymentMethod } from '@evenfare/shared/format/paymentMethods';
import type { RideCharges } from '@evenfare/shared/rules/rideCharges';
import type { ReceiptLine, ReceiptTable } from './receipt.ts';
import { convertToPrintable } from './receiptFonts.ts';

/** Prints whole meters and seconds, which are the fare's exact inputs. */
function describeFareLine(
  kind: FareLine['kind'],
  ride: Ride,
  rates: Rates
): string | undefined {
  const formatRate = (cents: number) => formatMoney(cents, ride.currency);
  switch (kind) {
    case 'base':
      return undefined;
    case 'distance':
      return `${(ride.distanceM / 1000).toFixed(3)} km × ${formatRate(rates.perKm)} per km`;
    case 'time':
      return `${Math.floor(ride.durationS / 60)} min ${ride.durationS % 60} s × ${formatRate(rates.perMin)} per min`;
    case 'minimum':
      return `Up to the ${formatRate(rates.minFare)} minimum`;
    case 'stops':
      return `${formatCount(ride.stops.length, 'stop')} × ${formatRate(rates.stopFee)}`;
    case 'cancellation_fee':
      return ride.cancellationCause === 'no_show'
        ? 'The driver waited at the pickup'
        : 'Cancelled outside the free period';
  }
}

export function buildFareTable(ride: Ride, rates: Rates): ReceiptTable {
  return {
    heading: 'Fare',
    lines: ride.fareLines.map(({ kind, amountCents }) => ({
      label: FARE_LINE_LABELS[kind],
      detail: describeFareLine(kind, ride, rates),
      amount: formatMoney(amountCents, ride.currency),
    })),
    total: {
      label: 'Total',
      detail: `${ride.currency}, including tax and tolls`,
      amount: formatMoney(ride.finalFareCents ?? 0, ride.currency),
    },
  };
}

function describeEvent(event: PaymentEvent): string {
  const { paymentMethod } = event;
  const time = formatEventTime(event);
  if (!paymentMethod) {
    return time;
  }
  const methodName =
    convertToPrintable(formatPaymentMethod(paymentMethod)) ??
    formatPaymentMethod({ ...paymentMethod, brand: 'Card' });
  return `${methodName} · ${time}`;
}

export function buildPaymentTable(
  ride: Ride,
  { chargedCents, refundedCents, unpaidCents }: RideCharges
): ReceiptTable {
  const { paymentEvents, currency } = ride;
  const lines: ReceiptLine[] = paymentEvents
    .filter(event => event.kind === 'charged')
    .map(event => ({
      label: 'Charged',
      detail: describeEvent(event),
      amount: formatMoney(event.amountCents, currency),
    }));

  // Refunds are unlimited in number, so they share a line to keep to one page.
  const latestRefund = paymentEvents.findLast(
    ({ kind }) => kind === 'refunded'
  );
  if (latestRefund) {
    lines.push({
      label: 'Refunded',
      detail: describeEvent(latestRefund),
      amount: `−${formatMoney(refundedCents, currency)}`,
    });
  }

  const uncollectedCents = (ride.finalFareCents ?? 0) - chargedCents;
  const uncollectedState = unpaidCents > 0 ? 'is still due' : 'was waived';
  return {
    heading: 'Payment',
    lines,
    total: {
      label: 'Amount paid',
      detail:
        uncollectedCents > 0
          ? `${formatMoney(uncollectedCents, currency)} ${uncollectedState}`
          : undefined,
      amount: formatMoney(chargedCents - refundedCents, currency),
    },
  };
}
