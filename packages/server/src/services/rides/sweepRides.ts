// Applies an action to many rides, in batches that servers share. A ride
// that fails or stays locked is skipped, so it delays no other.
import { setTimeout as sleep } from 'node:timers/promises';
import { Op, type Transaction, type WhereAttributeHash } from 'sequelize';
import { LOCK_TIMEOUT_SQL } from '../../db/lockTimeoutSql.ts';
import type { RideAttributes, RideRow } from '../../db/models/rides/ride.ts';
import type { ServiceContext } from '../context.ts';

// Rides in a batch share their statements and one commit, and stay locked until it.
const BATCH_SIZE = 50;
const WORKER_COUNT = 2;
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

/** Returns the ids of the rides that it locked, and the error that rolled them back. */
async function applyToBatch(
  { db }: ServiceContext,
  where: RideFilter,
  action: RideAction
): Promise<{ rideIds: string[]; error?: unknown }> {
  let rideIds: string[] = [];
  try {
    await db.sequelize.transaction(async transaction => {
      await db.selectRows(`SELECT ${LOCK_TIMEOUT_SQL}`, [], transaction);
      const rides = await db.Ride.findAll({
        where,
        order: ['nextDeadlineAt'],
        limit: BATCH_SIZE,
        lock: transaction.LOCK.NO_KEY_UPDATE,
        skipLocked: true,
        transaction,
      });
      rideIds = rides.map(ride => ride.id);
      await Promise.all(rides.map(ride => action(ride, transaction)));
    });
    return { rideIds };
  } catch (error) {
    if (rideIds.length === 0) {
      throw error;
    }
    return { rideIds, error };
  }
}

/** Retries a failed batch one ride at a time, to find the rides that fail. */
async function retrySeparately(
  context: ServiceContext,
  { filter, action, failedIds }: Sweep,
  rideIds: string[]
): Promise<void> {
  for (const rideId of rideIds) {
    const { error } = await applyToBatch(
      context,
      { ...filter, id: rideId },
      action
    );
    if (error) {
      failedIds.push(rideId);
      context.logger.error({ err: error, rideId }, 'Ride sweep action failed');
    }
  }
}

/** Returns false when every pending ride is handled or locked. */
async function processNextBatch(
  context: ServiceContext,
  sweep: Sweep
): Promise<boolean> {
  const { rideIds, error } = await applyToBatch(
    context,
    buildPendingFilter(sweep),
    sweep.action
  );
  if (error) {
    context.logger.warn({ err: error }, 'Ride sweep batch was rolled back');
    await retrySeparately(context, sweep, rideIds);
  }
  return rideIds.length > 0;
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
