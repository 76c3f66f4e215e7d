// Applies an action to many rides, each in its own transaction, so that a ride
// that fails or stays locked delays no other.
import { setTimeout as sleep } from 'node:timers/promises';
import pMap from 'p-map';
import type { Transaction, WhereOptions } from 'sequelize';
import type { RideAttributes, RideRow } from '../../db/models/rides/ride.ts';
import type { ServiceContext } from '../context.ts';

const CONCURRENCY = 4;
const MAX_LOCK_RETRY_COUNT = 10;
const LOCK_RETRY_DELAY_MS = 50;

/** It must check the ride again: another server may have acted first. */
type RideAction = (ride: RideRow, transaction: Transaction) => Promise<void>;

/** Returns the ids of the rides that another transaction had locked. */
async function applyToUnlockedRides(
  { db, logger }: ServiceContext,
  rideIds: string[],
  action: RideAction
): Promise<string[]> {
  const skippedIds: string[] = [];

  async function applyToRide(rideId: string, transaction: Transaction) {
    const ride = await db.Ride.findByPk(rideId, {
      transaction,
      lock: transaction.LOCK.NO_KEY_UPDATE,
      skipLocked: true,
    });
    if (ride) {
      await action(ride, transaction);
    } else {
      skippedIds.push(rideId);
    }
  }

  await pMap(
    rideIds,
    rideId =>
      db.sequelize
        .transaction(transaction => applyToRide(rideId, transaction))
        .catch((error: unknown) => {
          logger.error({ err: error, rideId }, 'Ride sweep action failed');
        }),
    { concurrency: CONCURRENCY }
  );
  return skippedIds;
}

/** A ride that fails or stays locked is left for the next sweep. */
export async function sweepRides(
  context: ServiceContext,
  where: WhereOptions<RideAttributes>,
  action: RideAction
): Promise<void> {
  const rides = await context.db.Ride.findAll({
    attributes: ['id'],
    where,
    order: ['nextDeadlineAt'],
    raw: true,
  });
  const rideIds = rides.map(ride => ride.id);
  let skippedIds = await applyToUnlockedRides(context, rideIds, action);
  let retryCount = 0;
  while (skippedIds.length > 0 && retryCount < MAX_LOCK_RETRY_COUNT) {
    await sleep(LOCK_RETRY_DELAY_MS);
    skippedIds = await applyToUnlockedRides(context, skippedIds, action);
    retryCount += 1;
  }
}
