// Stores a provider's definite outcome and everything that follows from it, in
// one transaction.
import type { Transaction } from 'sequelize';
import { updateRow } from '../../db/batching/batchedWrites.ts';
import type { RideRow } from '../../db/models/rides/ride.ts';
import type { ServiceContext } from '../context.ts';
import { groupTransactions } from '../groupTransactions.ts';
import { applyAuthorizationOutcome } from '../rides/applyAuthorizationOutcome.ts';
import { lockRide } from '../rides/lockRide.ts';
import { saveRideChange } from '../rides/saveRideChange.ts';
import { advanceLedger } from './advanceLedger.ts';
import { isPending } from './ledger.ts';
import { loadLedger } from './loadLedger.ts';
import { notifyOfDebt, notifyOfOperation } from './paymentNotices.ts';
import type { OperationOutcome } from './sendOperation.ts';

type DefiniteOutcome = Exclude<OperationOutcome, { status: 'unknown' }>;

interface ProviderResponse {
  rideId: string;
  operationId: string;
  outcome: DefiniteOutcome;
}

function buildOutcomeAttributes(outcome: DefiniteOutcome, resolvedAt: Date) {
  const result = outcome.status === 'succeeded' ? outcome : null;
  return {
    status: outcome.status,
    providerRef: result?.providerRef ?? null,
    expiresAt: result?.expiresAt ?? null,
    resolvedAt,
  };
}

async function applyOutcome(
  context: ServiceContext,
  ride: RideRow,
  { operationId, outcome }: ProviderResponse,
  transaction: Transaction
): Promise<{ ride: RideRow; hasPendingOperation: boolean }> {
  const { db, clock } = context;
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
  const [{ hasPendingOperation, newDebtCents }] = await Promise.all([
    advanceLedger(context, ride, ledger, transaction),
    updateRow(
      db,
      db.PaymentOperation,
      { id: operationId, ...attributes },
      transaction
    ),
  ]);

  if (ride.status === 'requested') {
    await applyAuthorizationOutcome(context, ride, outcome.status, transaction);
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
}

export const recordOutcome = groupTransactions({
  getModel: db => db.Ride,
  getRowId: ({ rideId }: ProviderResponse) => rideId,
  lockRow: (context, id, transaction) => lockRide(context, { id }, transaction),
  applyInput: applyOutcome,
});
