// What a finished ride cost, for History, the receipt and the expense export.
import type { PaymentEvent } from '../contract/payments.ts';
import type { Ride } from '../contract/ride.ts';

interface ChargedRide extends Pick<Ride, 'payment' | 'finalFareCents'> {
  paymentEvents: Pick<PaymentEvent, 'kind' | 'amountCents'>[];
}

export type ChargeStatus =
  | 'not_charged'
  | 'processing'
  | 'failed'
  | 'paid'
  | 'partly_refunded'
  | 'refunded';

export interface RideCharges {
  status: ChargeStatus;
  chargedCents: number;
  refundedCents: number;
  /** Being collected or owed. */
  unpaidCents: number;
  /** Charged and unpaid amounts, less refunds. */
  totalCents: number;
}

function sumEventCents(
  events: ChargedRide['paymentEvents'],
  kind: PaymentEvent['kind']
): number {
  return events
    .filter(event => event.kind === kind)
    .reduce((total, event) => total + event.amountCents, 0);
}

function getChargeStatus(
  { payment, finalFareCents }: ChargedRide,
  refundedCents: number
): ChargeStatus {
  // A free ride's payment is pending only until its hold is released.
  if (!payment || !finalFareCents) {
    return 'not_charged';
  }
  switch (payment.status) {
    case 'pending':
      return 'processing';
    case 'captured':
      return refundedCents > 0 ? 'partly_refunded' : 'paid';
    case 'failed':
    case 'refunded':
      return payment.status;
  }
}

export function summarizeRideCharges(ride: ChargedRide): RideCharges {
  const chargedCents = sumEventCents(ride.paymentEvents, 'charged');
  const refundedCents = sumEventCents(ride.paymentEvents, 'refunded');
  const status = getChargeStatus(ride, refundedCents);
  const isUnpaid = status === 'processing' || status === 'failed';
  const unpaidCents = isUnpaid ? (ride.payment?.amountCents ?? 0) : 0;
  return {
    status,
    chargedCents,
    refundedCents,
    unpaidCents,
    totalCents: chargedCents + unpaidCents - refundedCents,
  };
}

/** The instant that dates a trip: its start, else its planned start. */
export function getTripInstant<Time>(ride: {
  startedAt: Time | null;
  scheduledFor: Time | null;
  createdAt: Time;
}): Time {
  return ride.startedAt ?? ride.scheduledFor ?? ride.createdAt;
}
