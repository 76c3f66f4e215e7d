// The only writer of new payment operations and of the payment summary.
import { randomUUID } from 'node:crypto';
import { addSeconds } from '@evenfare/shared/rules/instant';
import type { Transaction } from 'sequelize';
import { insertRow, updateRow } from '../../db/batching/batchedWrites.ts';
import type { RideAttributes } from '../../db/models/rides/ride.ts';
import { publishChange } from '../../db/publishChange.ts';
import type { ServiceContext } from '../context.ts';
import {
  isPending,
  type Ledger,
  type PaymentOperation,
  type PlannedOperation,
  type SettlementRide,
} from './ledger.ts';
import { planSettlement } from './planSettlement.ts';
import { summarizeLedger } from './summarizeLedger.ts';

export type LedgerRide = SettlementRide &
  Pick<RideAttributes, 'id' | 'userId' | 'currency'>;

/** Adds `planned` to `ledger.operations`, as pending. `advanceLedger` stores it. */
export function appendOperation(
  ride: LedgerRide,
  ledger: Ledger,
  planned: PlannedOperation,
  now: Date
): void {
  const operation: PaymentOperation = {
    id: randomUUID(),
    rideId: ride.id,
    sequence: ledger.operations.length,
    status: 'pending',
    parentId: null,
    refundId: null,
    providerRef: null,
    expiresAt: null,
    createdAt: now,
    resolvedAt: null,
    ...planned,
  };
  ledger.operations.push(operation);
}

/**
 * Appends the operation that is due, if any, then stores the new operations, the
 * summary and the next deadline. The caller must hold the ride's row lock. The
 * settlement job leaves a pending operation to the caller for `leaseS` seconds.
 */
export async function advanceLedger(
  context: ServiceContext,
  ride: LedgerRide,
  ledger: Ledger,
  transaction: Transaction,
  { leaseS = 0 } = {}
) {
  const { db } = context;
  const now = context.clock.now();
  const step = planSettlement(ride, ledger, now);
  if (step && step.dueAt <= now) {
    appendOperation(ride, ledger, step.operation, now);
  }

  const hasPendingOperation = ledger.operations.some(isPending);
  const isAwaitingEarlierOutcome = hasPendingOperation && step === null;
  if (!isAwaitingEarlierOutcome) {
    // The plan has either used the rider's retry or found it unnecessary.
    ledger.retryMethodId = null;
  }

  const summary = summarizeLedger(ride, ledger, now);
  const attributes = {
    ...summary,
    retryMethodId: ledger.retryMethodId,
    writtenOffAt: ledger.writtenOffAt,
    dueAt: hasPendingOperation
      ? addSeconds(now, leaseS)
      : (step?.dueAt ?? null),
  };
  const { id: rideId, userId, currency } = ride;
  const newOperations = ledger.operations.slice(ledger.storedOperationCount);
  await Promise.all([
    ...newOperations.map(operation =>
      insertRow(db, db.PaymentOperation, operation, transaction)
    ),
    ledger.paymentId
      ? updateRow(
          db,
          db.Payment,
          { id: ledger.paymentId, ...attributes },
          transaction
        )
      : insertRow(
          db,
          db.Payment,
          { id: randomUUID(), rideId, userId, currency, ...attributes },
          transaction
        ),
  ]);

  if (summary.owingCents !== ledger.storedOwingCents) {
    await publishChange(db, { kind: 'account', userId }, transaction);
  }
  return {
    hasPendingOperation,
    newDebtCents: ledger.storedOwingCents === 0 ? summary.owingCents : 0,
  };
}
