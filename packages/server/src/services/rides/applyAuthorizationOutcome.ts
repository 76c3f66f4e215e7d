// Confirms or cancels a `requested` ride once the payment provider has answered.
import { addSeconds } from '@evenfare/shared/rules/instant';
import { MATCHING_TIMEOUT_S } from '@evenfare/shared/rules/schedule';
import type { Transaction } from 'sequelize';
import type { RideRow } from '../../db/models/rides/ride.ts';
import type { ServiceContext } from '../context.ts';
import { applyCancellation } from './applyCancellation.ts';
import { applyDueDeadlines } from './applyDueDeadlines.ts';
import { transitionRide } from './transitionRide.ts';

// The app's request timeout. After it, no booking request can report a decline.
const BOOKING_REQUEST_TIMEOUT_S = 10;

async function confirmRide(
  context: ServiceContext,
  ride: RideRow,
  transaction: Transaction
): Promise<void> {
  const now = context.clock.now();
  await transitionRide(
    context,
    ride,
    ride.scheduledFor
      ? { status: 'scheduled', confirmedAt: now }
      : {
          status: 'matching',
          confirmedAt: now,
          matchingDeadlineAt: addSeconds(now, MATCHING_TIMEOUT_S),
        },
    transaction
  );
  await applyDueDeadlines(context, ride, transaction);
}

async function declineRide(
  context: ServiceContext,
  ride: RideRow,
  transaction: Transaction
): Promise<void> {
  const isBookingRequestPending =
    !ride.isAcknowledged &&
    context.clock.now() < addSeconds(ride.createdAt, BOOKING_REQUEST_TIMEOUT_S);
  ride.set({ isDiscarded: isBookingRequestPending, quoteId: null });
  await applyCancellation(
    context,
    ride,
    { cause: 'payment_failed', reason: 'Your payment method was declined.' },
    transaction
  );
}

/** `ride` must be locked. One that is no longer `requested` is left as it is. */
export async function applyAuthorizationOutcome(
  context: ServiceContext,
  ride: RideRow,
  outcome: 'succeeded' | 'declined',
  transaction: Transaction
): Promise<void> {
  await applyDueDeadlines(context, ride, transaction);
  if (ride.status !== 'requested') {
    return;
  }
  if (outcome === 'succeeded') {
    await confirmRide(context, ride, transaction);
  } else {
    await declineRide(context, ride, transaction);
  }
}
