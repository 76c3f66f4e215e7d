// The conditions on the rider that a new booking must meet.
import { ApiError } from '@evenfare/shared/contract/errors';
import { isOpenStatus } from '@evenfare/shared/rules/rideTransitions';
import type { UserRow } from '../../db/models/accounts/user.ts';
import type { QuoteAttributes } from '../../db/models/rides/quote.ts';
import type { RelatedRide } from './loadBookingState.ts';

const MAX_SCHEDULED_RIDE_COUNT = 5;

export function assertCanBook(user: UserRow): void {
  if (user.status === 'blocked') {
    throw new ApiError('blocked', 'Your account can’t book rides.');
  }
  if (user.deletionRequestedAt) {
    throw new ApiError(
      'blocked',
      'Your account is being deleted, so it can’t book rides.'
    );
  }
}

/** A ride counts by how it was booked, whatever its status, until it finishes. */
export function assertWithinRideLimit(
  rides: RelatedRide[],
  quote: QuoteAttributes
): void {
  const openRides = rides.filter(ride => isOpenStatus(ride.status));
  const scheduledCount = openRides.filter(ride => ride.isScheduled).length;
  const hasRideNow = openRides.length > scheduledCount;

  if (quote.scheduledFor && scheduledCount >= MAX_SCHEDULED_RIDE_COUNT) {
    throw new ApiError(
      'ride_limit',
      `You can have up to ${MAX_SCHEDULED_RIDE_COUNT} scheduled rides. Cancel one to book another.`
    );
  }
  if (!quote.scheduledFor && hasRideNow) {
    throw new ApiError(
      'ride_limit',
      'You already have a ride in progress. You can schedule another for later.'
    );
  }
}

export function assertQuoteUnspent(
  rides: RelatedRide[],
  quote: QuoteAttributes
): void {
  if (rides.some(ride => ride.quoteId === quote.id)) {
    throw new ApiError(
      'quote_expired',
      'This fare was already used for a ride. Please get a new one.'
    );
  }
}
