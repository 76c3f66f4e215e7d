// Points a declined payment at a method that the rider chose.
import { Op, type Transaction } from 'sequelize';
import type { RideRow } from '../../db/models/rides/ride.ts';
import type { ServiceContext } from '../context.ts';
import { lockRide } from '../rides/lockRide.ts';
import { saveRideChange } from '../rides/saveRideChange.ts';
import { advanceLedger } from './advanceLedger.ts';
import { loadLedger } from './loadLedger.ts';

export async function scheduleRetry(
  context: ServiceContext,
  lockedRide: RideRow,
  retryMethodId: string,
  transaction: Transaction
): Promise<void> {
  const ledger = await loadLedger(context, lockedRide, transaction);
  await advanceLedger(
    context,
    lockedRide,
    { ...ledger, retryMethodId },
    transaction
  );
  await saveRideChange(context, lockedRide, {}, transaction);
}

/** Retries each of the rider's debts and failed holds. Returns the ride ids. */
export async function scheduleAllRetries(
  context: ServiceContext,
  userId: string,
  retryMethodId: string,
  transaction: Transaction
): Promise<string[]> {
  const payments = await context.db.Payment.findAll({
    attributes: ['rideId'],
    where: {
      userId,
      [Op.or]: [{ owingCents: { [Op.gt]: 0 } }, { isHoldFailed: true }],
    },
    transaction,
  });
  for (const { rideId } of payments) {
    const ride = await lockRide(context, { id: rideId }, transaction);
    await scheduleRetry(context, ride, retryMethodId, transaction);
  }
  return payments.map(payment => payment.rideId);
}
