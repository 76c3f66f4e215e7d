// Resumes every settlement whose deadline has passed: retries, hold renewals and
// work left by a server that stopped.
import pMap from 'p-map';
import type { ServiceContext } from '../context.ts';
import { applyDueDeadlines } from '../rides/applyDueDeadlines.ts';
import { lockRide } from '../rides/lockRide.ts';
import { scheduleSettlement } from './scheduleSettlement.ts';
import { settleRideWithin } from './settleRide.ts';

const BATCH_SIZE = 32;
const CONCURRENCY = 4;
// A slower call continues in the background, so it does not delay other rides.
const RIDE_TIMEOUT_MS = 2000;

/** If this server stops, another claims its rides after this long. */
export const SETTLEMENT_LEASE_S = 10;

const CLAIM_SQL = `
  UPDATE payments SET due_at = $1::timestamptz + interval '${SETTLEMENT_LEASE_S} seconds'
  WHERE id = ANY(ARRAY(
    SELECT id FROM payments WHERE due_at <= $2
    ORDER BY due_at LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED
  ))
  RETURNING ride_id AS "rideId", EXISTS (
    SELECT FROM payment_operations
    WHERE ride_id = payments.ride_id AND status = 'pending'
  ) AS "hasPendingOperation"`;

/** Plans a ride's next operation, then sends it. */
export async function resumeSettlement(
  context: ServiceContext,
  rideId: string
): Promise<void> {
  try {
    await context.db.sequelize.transaction(async transaction => {
      const ride = await lockRide(context, { id: rideId }, transaction);
      // After downtime, the ride whose hold is due for renewal may be over.
      await applyDueDeadlines(context, ride, transaction);
      await scheduleSettlement(context, ride, transaction);
    });
    await settleRideWithin(context, rideId, RIDE_TIMEOUT_MS);
  } catch (error) {
    context.logger.error({ err: error, rideId }, 'Settlement planning failed');
  }
}

export async function settleDueRides(context: ServiceContext): Promise<void> {
  // A fixed cutoff ends the run even while retries keep falling due.
  const cutoff = context.clock.now();
  let claimedRows: { rideId: string; hasPendingOperation: boolean }[];
  do {
    claimedRows = await context.db.selectRows(CLAIM_SQL, [
      context.clock.now(),
      cutoff,
    ]);
    await pMap(
      claimedRows,
      async ({ rideId, hasPendingOperation }) => {
        if (hasPendingOperation) {
          await settleRideWithin(context, rideId, RIDE_TIMEOUT_MS);
        } else {
          await resumeSettlement(context, rideId);
        }
      },
      { concurrency: CONCURRENCY }
    );
  } while (claimedRows.length === BATCH_SIZE);
}
