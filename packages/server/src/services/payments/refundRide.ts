import { ApiError } from '@evenfare/shared/contract/errors';
import type { Transaction } from 'sequelize';
import type { RideRow } from '../../db/models/rides/ride.ts';
import type { ServiceContext } from '../context.ts';
import { lockRide } from '../rides/lockRide.ts';
import { advanceLedger, appendOperation } from './advanceLedger.ts';
import { sumAmountCents } from './ledger.ts';
import { loadLedger } from './loadLedger.ts';
import { planRefund } from './planRefund.ts';
import { settleRidesInRequest } from './settleRide.ts';

interface Refund {
  id: string;
  amountCents: number;
}

async function scheduleRefund(
  context: ServiceContext,
  ride: RideRow,
  refund: Refund,
  transaction: Transaction
): Promise<void> {
  const ledger = await loadLedger(context, ride, transaction);
  const existingParts = ledger.operations.filter(
    operation => operation.refundId === refund.id
  );
  if (existingParts.length > 0) {
    if (sumAmountCents(existingParts) !== refund.amountCents) {
      throw new ApiError(
        'idempotency_conflict',
        'This refund id was used with a different amount.'
      );
    }
    return;
  }

  const parts = planRefund(ledger.operations, refund);
  if (!parts) {
    throw new ApiError(
      'invalid_state',
      'The refund is more than what remains paid on this ride.'
    );
  }
  for (const part of parts) {
    appendOperation(ride, ledger, part, context.clock.now());
  }
  await advanceLedger(context, ride, ledger, transaction);
}

/** Refunds once for each `refund.id`. */
export async function refundRide(
  context: ServiceContext,
  rideId: string,
  refund: Refund
): Promise<RideRow> {
  const { db } = context;
  const ride = await db.sequelize.transaction(async transaction => {
    const lockedRide = await lockRide(context, { id: rideId }, transaction);
    await scheduleRefund(context, lockedRide, refund, transaction);
    return lockedRide;
  });
  await settleRidesInRequest(context, [rideId]);

  const declinedParts = await db.PaymentOperation.findAll({
    where: { rideId, refundId: refund.id, status: 'declined' },
  });
  if (declinedParts.length > 0) {
    throw new ApiError(
      'payment_declined',
      'The payment provider declined this refund.',
      { declinedCents: sumAmountCents(declinedParts) }
    );
  }
  return ride.reload();
}
