// Stores a provider's definite outcome and everything that follows from it, in
// one transaction.
import type { RideRow } from '../../db/models/rides/ride.ts';
import type { ServiceContext } from '../context.ts';
import { applyAuthorizationOutcome } from '../rides/applyAuthorizationOutcome.ts';
import { lockRide } from '../rides/lockRide.ts';
import { saveRideChange } from '../rides/saveRideChange.ts';
import { advanceLedger } from './advanceLedger.ts';
import { isPending } from './ledger.ts';
import { loadLedger } from './loadLedger.ts';
import { notifyOfDebt, notifyOfOperation } from './paymentNotices.ts';
import type { OperationOutcome } from './sendNextOperation.ts';

type DefiniteOutcome = Exclude<OperationOutcome, { status: 'unknown' }>;

function buildOutcomeAttributes(outcome: DefiniteOutcome, resolvedAt: Date) {
  const result = outcome.status === 'succeeded' ? outcome : null;
  return {
    status: outcome.status,
    providerRef: result?.providerRef ?? null,
    expiresAt: result?.expiresAt ?? null,
    resolvedAt,
  };
}

export function recordOutcome(
  context: ServiceContext,
  rideId: string,
  operationId: string,
  outcome: DefiniteOutcome
): Promise<{ ride: RideRow; hasPendingOperation: boolean }> {
  const { db, clock } = context;
  return db.sequelize.transaction(async transaction => {
    const ride = await lockRide(context, { id: rideId }, transaction);
    const ledger = await loadLedger(context, ride, transaction);
    const operation = ledger.operations
      .filter(isPending)
      .find(({ id }) => id === operationId);
    if (!operation) {
      // A concurrent caller has recorded the same outcome.
      return { ride, hasPendingOperation: ledger.operations.some(isPending) };
    }

    const attributes = buildOutcomeAttributes(outcome, clock.now());
    Object.assign(operation, attributes);
    await db.PaymentOperation.update(attributes, {
      where: { id: operationId },
      transaction,
      validate: false,
    });
    const { hasPendingOperation, newDebtCents } = await advanceLedger(
      context,
      ride,
      ledger,
      transaction
    );

    if (ride.status === 'requested') {
      await applyAuthorizationOutcome(
        context,
        ride,
        outcome.status,
        transaction
      );
      return { ride, hasPendingOperation };
    }

    const selectsMethod =
      operation.status === 'succeeded' && operation.parentId === null;
    const { paymentMethodId } = selectsMethod ? operation : ride;
    await saveRideChange(context, ride, { paymentMethodId }, transaction);
    await notifyOfOperation(context, ride, operation, transaction);
    if (newDebtCents > 0) {
      await notifyOfDebt(context, ride, newDebtCents, transaction);
    }
    return { ride, hasPendingOperation };
  });
}
