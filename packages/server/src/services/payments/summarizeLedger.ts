// Reduces a ride's operations to the payment status that its rider sees.
import type { PaymentRow } from '../../db/models/payments/payment.ts';
import {
  computeCollectedCents,
  computeUnpaidCents,
  hasDeclinedCollection,
  hasSucceeded,
  isCollection,
  isExpiredAt,
  isPending,
  listAuthorizations,
  listOpenHolds,
  sumAmountCents,
  type Ledger,
  type SettlementRide,
} from './ledger.ts';

type PaymentBalance = Pick<PaymentRow, 'status' | 'amountCents'>;

function computeOwingCents(ride: SettlementRide, ledger: Ledger): number {
  return hasDeclinedCollection(ledger.operations)
    ? computeUnpaidCents(ride, ledger)
    : 0;
}

function computeBalance(
  ride: SettlementRide,
  ledger: Ledger,
  now: Date
): PaymentBalance {
  const { operations } = ledger;
  const hold = listOpenHolds(operations).at(-1);
  if (ride.endedAt === null) {
    const amountCents = hold?.amountCents ?? ride.quotedFareCents;
    return { status: 'pending', amountCents };
  }

  const owingCents = computeOwingCents(ride, ledger);
  const isCollecting = operations.filter(isCollection).some(isPending);
  if (owingCents > 0 && !isCollecting && !ledger.retryMethodId) {
    return { status: 'failed', amountCents: owingCents };
  }
  const unpaidCents = computeUnpaidCents(ride, ledger);
  if (unpaidCents > 0) {
    return { status: 'pending', amountCents: unpaidCents };
  }

  const collectedCents = computeCollectedCents(operations);
  if (collectedCents > 0) {
    const refundedCents = sumAmountCents(
      operations.filter(({ kind }) => kind === 'refund').filter(hasSucceeded)
    );
    return refundedCents === collectedCents
      ? { status: 'refunded', amountCents: refundedCents }
      : { status: 'captured', amountCents: collectedCents - refundedCents };
  }

  return hold && !isExpiredAt(hold, now)
    ? { status: 'pending', amountCents: hold.amountCents }
    : { status: null, amountCents: 0 };
}

export function summarizeLedger(
  ride: SettlementRide,
  ledger: Ledger,
  now: Date
) {
  const { operations } = ledger;
  const latestAuthorization = listAuthorizations(operations).at(-1);
  return {
    ...computeBalance(ride, ledger, now),
    owingCents: computeOwingCents(ride, ledger),
    isHoldFailed:
      ride.endedAt === null && latestAuthorization?.status === 'declined',
    providerRef:
      operations.findLast(operation => operation.providerRef)?.providerRef ??
      null,
  };
}
