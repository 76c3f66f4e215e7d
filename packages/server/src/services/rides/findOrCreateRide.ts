// Stores a booking's ride exactly once for each idempotency key.
import { hash } from 'node:crypto';
import { ApiError } from '@evenfare/shared/contract/errors';
import type { BookingRequest } from '@evenfare/shared/contract/rideRequests';
import type { Transaction } from 'sequelize';
import type { UserRow } from '../../db/models/accounts/user.ts';
import type { RideAttributes } from '../../db/models/rides/ride.ts';
import { lockUser } from '../accounts/lockUser.ts';
import type { ServiceContext } from '../context.ts';
import { createNotFoundError } from '../errors.ts';
import { groupTransactions } from '../groupTransactions.ts';
import type { ClaimedOperation } from '../payments/claimNextOperation.ts';
import { resolveBookingPaymentMethod } from '../payments/resolveBookingPaymentMethod.ts';
import { getBookableOffer } from '../quotes/getBookableOffer.ts';
import {
  assertCanBook,
  assertQuoteUnspent,
  assertWithinRideLimit,
} from './bookingGuards.ts';
import { insertRide, type NewRide } from './insertRide.ts';
import { loadBookingState } from './loadBookingState.ts';

export interface Booking extends BookingRequest {
  userId: string;
  idempotencyKey: string;
}

interface BookedRide extends Pick<RideAttributes, 'id' | 'status'> {
  /** Absent on a replay. */
  authorization?: ClaimedOperation;
}

function hashRequest(request: BookingRequest): string {
  const fields = [
    request.quoteId,
    request.vehicleClassId,
    request.paymentMethodId,
    request.pickupNote,
    request.flightNumber,
  ];
  return hash('sha256', JSON.stringify(fields.map(field => field ?? '')));
}

/** Writes nothing. Throws an `ApiError` if the booking is refused. */
async function checkBooking(
  context: ServiceContext,
  user: UserRow,
  booking: Booking,
  transaction: Transaction
): Promise<{ replayedRide: BookedRide } | { newRide: NewRide }> {
  const { userId, idempotencyKey, quoteId, vehicleClassId } = booking;
  const paymentMethodId =
    booking.paymentMethodId ?? user.defaultPaymentMethodId;
  const { relatedRides, payment, quote } = await loadBookingState(
    context,
    { userId, idempotencyKey, quoteId, paymentMethodId },
    transaction
  );

  const requestHash = hashRequest(booking);
  const replayedRide = relatedRides.find(
    ride => ride.idempotencyKey === idempotencyKey
  );
  if (replayedRide) {
    if (replayedRide.requestHash !== requestHash) {
      throw new ApiError(
        'idempotency_conflict',
        'This booking was already sent with different details.'
      );
    }
    return { replayedRide };
  }

  assertCanBook(user);
  if (!quote) {
    throw createNotFoundError('quote');
  }
  const offer = await getBookableOffer(
    context,
    quote,
    vehicleClassId,
    transaction
  );
  assertWithinRideLimit(relatedRides, quote);
  assertQuoteUnspent(relatedRides, quote);
  const paymentMethod = resolveBookingPaymentMethod(payment);
  return {
    newRide: {
      user,
      offer,
      idempotencyKey,
      requestHash,
      paymentMethod,
      pickupNote: booking.pickupNote || null,
      flightNumber: booking.flightNumber ?? null,
    },
  };
}

async function applyBooking(
  context: ServiceContext,
  user: UserRow,
  booking: Booking,
  transaction: Transaction
): Promise<BookedRide | ApiError> {
  let decision;
  try {
    decision = await checkBooking(context, user, booking, transaction);
  } catch (error) {
    if (error instanceof ApiError) {
      return error;
    }
    throw error;
  }
  if ('replayedRide' in decision) {
    return decision.replayedRide;
  }
  const authorization = await insertRide(
    context,
    decision.newRide,
    transaction
  );
  return { id: authorization.rideId, status: 'requested', authorization };
}

/** Returns a refusal instead of throwing it, which would roll back the whole group. */
export const findOrCreateRide = groupTransactions({
  getModel: db => db.User,
  getRowId: ({ userId }: Booking) => userId,
  lockRow: lockUser,
  applyInput: applyBooking,
});
