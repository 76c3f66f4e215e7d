// Applies an action to many rides, each in its own transaction, so that a ride
// that fails or stays locked delays no other, and servers share the work.
import { setTimeout as sleep } from 'node:timers/promises';
import { Op, type Transaction, type WhereAttributeHash } from 'sequelize';
import type { RideAttributes, RideRow } from '../../db/models/rides/ride.ts';
import type { ServiceContext } from '../context.ts';

const WORKER_COUNT = 4;
const MAX_PASS_COUNT = 10;
const PASS_DELAY_MS = 50;

type RideFilter = WhereAttributeHash<RideAttributes>;
type RideAction = (ride: RideRow, transaction: Transaction) => Promise<void>;

interface Sweep {
  filter: RideFilter;
  action: RideAction;
  failedIds: string[];
}

function buildPendingFilter({ filter, failedIds }: Sweep): RideFilter {
  return { ...filter, id: { [Op.notIn]: failedIds } };
}

/** Returns false when every pending ride is handled or locked. */
async function processNextRide(
  { db, logger }: ServiceContext,
  sweep: Sweep
): Promise<boolean> {
  let rideId: string | undefined;
  try {
    await db.sequelize.transaction(async transaction => {
      const ride = await db.Ride.findOne({
        where: buildPendingFilter(sweep),
        order: ['nextDeadlineAt'],
        lock: transaction.LOCK.NO_KEY_UPDATE,
        skipLocked: true,
        transaction,
      });
      if (ride) {
        rideId = ride.id;
        await sweep.action(ride, transaction);
      }
    });
  } catch (error) {
    if (rideId === undefined) {
      throw error;
    }
    sweep.failedIds.push(rideId);
    logger.error({ err: error, rideId }, 'Ride sweep action failed');
  }
  return rideId !== undefined;
}

async function runWorker(context: ServiceContext, sweep: Sweep): Promise<void> {
  let hasProcessedRide = true;
  while (hasProcessedRide) {
    hasProcessedRide = await processNextRide(context, sweep);
  }
}

/**
 * `action` must leave its ride no longer matching `filter`. A ride that fails,
 * or is locked on every pass, is left for the next sweep.
 */
export async function sweepRides(
  context: ServiceContext,
  filter: RideFilter,
  action: RideAction
): Promise<void> {
  const sweep: Sweep = { filter, action, failedIds: [] };
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex += 1) {
    const pendingCount = await context.db.Ride.count({
      where: buildPendingFilter(sweep),
    });
    if (pendingCount === 0) {
      return;
    }
    if (passIndex > 0) {
      await sleep(PASS_DELAY_MS);
    }
    const workers = Array.from(
      { length: Math.min(pendingCount, WORKER_COUNT) },
      () => runWorker(context, sweep)
    );
    await Promise.all(workers);
  }
}
