// Derives a ride's next payment operation from stored state alone, so any server
// can resume settlement at any step.
import {
  computeUnpaidCents,
  getOperationTime,
  hasDeclinedCollection,
  isExpiredAt,
  isPending,
  listAuthorizations,
  listChildren,
  listOpenHolds,
  type Ledger,
  type PaymentOperation,
  type PlannedOperation,
  type SettlementRide,
} from './ledger.ts';

const HOUR_MS = 3_600_000;
const RENEWAL_WINDOW_MS = 24 * HOUR_MS;
// Covers a late pickup and a slow trip.
const TRIP_END_MARGIN_MS = 2 * HOUR_MS;
// With the delay doubling from an hour, these span ten days, so the hold expires first.
const MAX_RELEASE_ATTEMPT_COUNT = 9;

interface SettlementStep {
  operation: PlannedOperation;
  /** The earliest time at which to start the operation. */
  dueAt: Date;
}

function planAuthorization(
  ride: SettlementRide,
  ledger: Ledger,
  now: Date
): SettlementStep | null {
  const operation: PlannedOperation = {
    kind: 'authorize',
    amountCents: ride.quotedFareCents,
    paymentMethodId: ledger.retryMethodId ?? ledger.activeMethodId,
  };
  const latestAttempt = listAuthorizations(ledger.operations).at(-1);
  if (!latestAttempt) {
    return { operation, dueAt: now };
  }
  if (latestAttempt.status === 'declined' && ledger.retryMethodId) {
    return { operation, dueAt: now };
  }

  const hold = listOpenHolds(ledger.operations).at(-1);
  if (!hold || !ride.scheduledFor) {
    return null;
  }
  const pickupMs = ride.scheduledFor.getTime();
  const tripEnd = new Date(
    pickupMs + ride.durationS * 1000 + TRIP_END_MARGIN_MS
  );
  const windowStart = new Date(pickupMs - RENEWAL_WINDOW_MS);
  const needsRenewal =
    isExpiredAt(hold, tripEnd) && latestAttempt.createdAt < windowStart;
  return needsRenewal ? { operation, dueAt: windowStart } : null;
}

function planCollection(
  ride: SettlementRide,
  ledger: Ledger,
  now: Date
): SettlementStep | null {
  const { operations } = ledger;
  const unpaidCents = computeUnpaidCents(ride, ledger);
  if (unpaidCents === 0) {
    return null;
  }

  const hold = listOpenHolds(operations).at(-1);
  const canCapture =
    hold !== undefined &&
    hold.amountCents > 0 &&
    !isExpiredAt(hold, now) &&
    listChildren(operations, hold).length === 0;
  if (canCapture) {
    return {
      dueAt: now,
      operation: {
        kind: 'capture',
        amountCents: Math.min(unpaidCents, hold.amountCents),
        paymentMethodId: hold.paymentMethodId,
        parentId: hold.id,
      },
    };
  }

  // After a decline, only the rider starts another charge.
  const paymentMethodId = hasDeclinedCollection(operations)
    ? ledger.retryMethodId
    : (ledger.retryMethodId ?? ledger.activeMethodId);
  if (!paymentMethodId) {
    return null;
  }
  return {
    dueAt: now,
    operation: { kind: 'charge', amountCents: unpaidCents, paymentMethodId },
  };
}

function planRelease(
  hold: PaymentOperation,
  operations: PaymentOperation[],
  now: Date
): SettlementStep | null {
  const operation: PlannedOperation = {
    kind: 'release',
    amountCents: hold.amountCents,
    paymentMethodId: hold.paymentMethodId,
    parentId: hold.id,
  };
  const declinedReleases = listChildren(operations, hold).filter(
    child => child.kind === 'release'
  );
  const latestDecline = declinedReleases.at(-1);
  if (!latestDecline) {
    return { operation, dueAt: now };
  }
  if (declinedReleases.length >= MAX_RELEASE_ATTEMPT_COUNT) {
    return null;
  }
  const delayMs = HOUR_MS * 2 ** (declinedReleases.length - 1);
  const dueAt = new Date(getOperationTime(latestDecline).getTime() + delayMs);
  return { operation, dueAt };
}

/** Returns null if there is nothing to do, or while an outcome is unknown. */
export function planSettlement(
  ride: SettlementRide,
  ledger: Ledger,
  now: Date
): SettlementStep | null {
  const { operations } = ledger;
  if (operations.some(isPending)) {
    return null;
  }

  const openHolds = listOpenHolds(operations);
  const isFinished = ride.endedAt !== null;
  const releasableHolds = isFinished ? openHolds : openHolds.slice(0, -1);
  const stepsByPriority = [
    isFinished
      ? planCollection(ride, ledger, now)
      : planAuthorization(ride, ledger, now),
    ...releasableHolds.map(hold => planRelease(hold, operations, now)),
  ].filter(step => step !== null);

  const dueStep = stepsByPriority.find(step => step.dueAt <= now);
  const [earliestStep = null] = stepsByPriority.toSorted(
    (first, second) => first.dueAt.getTime() - second.dueAt.getTime()
  );
  return dueStep ?? earliestStep;
}
