// The only writer of new payment operations and of the payment summary.
import { randomUUID } from 'node:crypto';
import type { Transaction } from 'sequelize';
import type { RideAttributes } from '../../db/models/rides/ride.ts';
import { publishChange } from '../../db/publishChange.ts';
import type { ServiceContext } from '../context.ts';
import {
  isPending,
  type Ledger,
  type PaymentOperation,
  type PlannedOperation,
} from './ledger.ts';
import { planSettlement } from './planSettlement.ts';
import { summarizeLedger } from './summarizeLedger.ts';

/** Stores `planned` as pending, and appends it to `ledger.operations`. */
export async function appendOperation(
  { db, clock }: ServiceContext,
  ride: RideAttributes,
  ledger: Ledger,
  planned: PlannedOperation,
  transaction: Transaction
): Promise<void> {
  const operation: PaymentOperation = {
    id: randomUUID(),
    rideId: ride.id,
    sequence: ledger.operations.length,
    status: 'pending',
    parentId: null,
    refundId: null,
    providerRef: null,
    expiresAt: null,
    createdAt: clock.now(),
    resolvedAt: null,
    ...planned,
  };
  await db.PaymentOperation.create(operation, {
    transaction,
    validate: false,
    returning: false,
  });
  ledger.operations.push(operation);
}

/**
 * Appends the operation that is due, if any, then stores the summary and the
 * next deadline. The caller must hold the ride's row lock.
 */
export async function advanceLedger(
  context: ServiceContext,
  ride: RideAttributes,
  ledger: Ledger,
  transaction: Transaction
) {
  const { db } = context;
  const now = context.clock.now();
  const step = planSettlement(ride, ledger, now);
  if (step && step.dueAt <= now) {
    await appendOperation(context, ride, ledger, step.operation, transaction);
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
    dueAt: hasPendingOperation ? now : (step?.dueAt ?? null),
  };
  const { id: rideId, userId, currency } = ride;
  if (ledger.storedOwingCents === null) {
    await db.Payment.create(
      { rideId, userId, currency, ...attributes },
      { transaction, validate: false, returning: false }
    );
  } else {
    await db.Payment.update(attributes, {
      where: { rideId },
      transaction,
      validate: false,
    });
  }

  const previousOwingCents = ledger.storedOwingCents ?? 0;
  if (summary.owingCents !== previousOwingCents) {
    await publishChange(db, { kind: 'account', userId }, transaction);
  }
  return {
    hasPendingOperation,
    newDebtCents: previousOwingCents === 0 ? summary.owingCents : 0,
  };
}
