// What happens to a ride at each of its deadlines.
import { canEditScheduledRide } from '@evenfare/shared/rules/schedule';
import type { Transaction } from 'sequelize';
import type { RideRow } from '../../db/models/rides/ride.ts';
import type { ServiceContext } from '../context.ts';
import { applyCancellation } from './applyCancellation.ts';
import {
  getWarningDueAt,
  listDeadlines,
  type DeadlineKind,
} from './deadlines.ts';
import { markRideLate } from './markRideLate.ts';
import { notifyRider } from './notifyRider.ts';
import { saveRideChange } from './saveRideChange.ts';
import { transitionRide } from './transitionRide.ts';

/** A handler must remove or postpone the deadline that it handles. */
type DeadlineHandler = (
  context: ServiceContext,
  ride: RideRow,
  transaction: Transaction
) => Promise<void>;

const cancelUnauthorizedRide: DeadlineHandler = (context, ride, transaction) =>
  applyCancellation(context, ride, { cause: 'payment_failed' }, transaction);

const sendReminder: DeadlineHandler = async (context, ride, transaction) => {
  await saveRideChange(context, ride, { reminderDueAt: null }, transaction);
  // After downtime, the free period that the reminder announces may be over.
  if (canEditScheduledRide(ride, context.clock.now())) {
    await notifyRider(context, ride, 'reminder', transaction);
  }
};

const startMatching: DeadlineHandler = (context, ride, transaction) =>
  transitionRide(
    context,
    ride,
    {
      status: 'matching',
      matchingDeadlineAt: ride.scheduledFor,
      warningDueAt: getWarningDueAt(ride.scheduledFor),
    },
    transaction
  );

const endMatching: DeadlineHandler = async (context, ride, transaction) => {
  await transitionRide(
    context,
    ride,
    { status: 'no_driver', finalFareCents: 0, fareLines: [] },
    transaction
  );
  await notifyRider(context, ride, 'no_driver', transaction);
};

const sendWarning: DeadlineHandler = async (context, ride, transaction) => {
  await saveRideChange(context, ride, { warningDueAt: null }, transaction);
  await notifyRider(context, ride, 'no_driver_yet', transaction);
};

// Positions never write to the ride's row, so the latest one is read here.
const checkSilence: DeadlineHandler = async (context, ride, transaction) => {
  const location = await context.db.RideLocation.findByPk(ride.id, {
    transaction,
  });
  if (
    location?.driverId === ride.driverId &&
    ride.driverSeenAt &&
    location.at > ride.driverSeenAt
  ) {
    await saveRideChange(
      context,
      ride,
      { driverSeenAt: location.at },
      transaction
    );
    return;
  }
  await applyCancellation(
    context,
    ride,
    { cause: 'driver_silent' },
    transaction
  );
};

const HANDLER_BY_KIND: Record<DeadlineKind, DeadlineHandler> = {
  authorization_timeout: cancelUnauthorizedRide,
  reminder: sendReminder,
  matching_start: startMatching,
  matching_timeout: endMatching,
  no_driver_warning: sendWarning,
  lateness: markRideLate,
  driver_silence: checkSilence,
};

/**
 * Brings a locked ride up to date with the clock. Requests call this before
 * they act, so their outcome never depends on when the job last ran.
 */
export async function applyDueDeadlines(
  context: ServiceContext,
  ride: RideRow,
  transaction: Transaction
): Promise<void> {
  const now = context.clock.now();
  const deadline = listDeadlines(ride).find(({ dueAt }) => dueAt <= now);
  if (deadline) {
    await HANDLER_BY_KIND[deadline.kind](context, ride, transaction);
    await applyDueDeadlines(context, ride, transaction);
  }
}
