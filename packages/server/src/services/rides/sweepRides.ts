// Applies an action to many rides, in small batches that servers share. A ride
// that fails or stays locked is skipped, so it delays no other.
import { setTimeout as sleep } from 'node:timers/promises';
import { Op, type Transaction, type WhereAttributeHash } from 'sequelize';
import type { RideAttributes, RideRow } from '../../db/models/rides/ride.ts';
import type { ServiceContext } from '../context.ts';

// Rides in a batch share one SELECT and one commit, and stay locked until it.
const BATCH_SIZE = 10;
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
async function processNextBatch(
  { db, logger }: ServiceContext,
  sweep: Sweep
): Promise<boolean> {
  let rideId: string | undefined;
  try {
    await db.sequelize.transaction(async transaction => {
      const rides = await db.Ride.findAll({
        where: buildPendingFilter(sweep),
        order: ['nextDeadlineAt'],
        limit: BATCH_SIZE,
        lock: transaction.LOCK.NO_KEY_UPDATE,
        skipLocked: true,
        transaction,
      });
      for (const ride of rides) {
        rideId = ride.id;
        await sweep.action(ride, transaction);
      }
    });
  } catch (error) {
    if (rideId === undefined) {
      throw error;
    }
    // The batch is rolled back, and the next one takes its other rides again.
    sweep.failedIds.push(rideId);
    logger.error({ err: error, rideId }, 'Ride sweep action failed');
  }
  return rideId !== undefined;
}

async function runWorker(context: ServiceContext, sweep: Sweep): Promise<void> {
  let hasProcessedBatch = true;
  while (hasProcessedBatch) {
    hasProcessedBatch = await processNextBatch(context, sweep);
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
      { length: Math.min(Math.ceil(pendingCount / BATCH_SIZE), WORKER_COUNT) },
      () => runWorker(context, sweep)
    );
    await Promise.all(workers);
  }
}
