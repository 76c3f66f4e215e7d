// Books a quote exactly once for each idempotency key.
import { hash } from 'node:crypto';
import { ApiError } from '@evenfare/shared/contract/errors';
import type { BookingRequest } from '@evenfare/shared/contract/rideRequests';
import { Op, type Transaction } from 'sequelize';
import type { RideAttributes } from '../../db/models/rides/ride.ts';
import { lockUser } from '../accounts/lockUser.ts';
import type { ServiceContext } from '../context.ts';
import { resolveBookingPaymentMethod } from '../payments/resolveBookingPaymentMethod.ts';
import { getBookableOffer } from '../quotes/getBookableOffer.ts';
import {
  assertCanBook,
  assertQuoteUnspent,
  assertWithinRideLimit,
} from './bookingGuards.ts';
import { getOwnRide } from './findRides.ts';
import { insertRide } from './insertRide.ts';
import { settleAndReloadRide } from './settleAndReloadRide.ts';

interface Booking extends BookingRequest {
  userId: string;
  idempotencyKey: string;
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

async function findOrCreateRide(
  context: ServiceContext,
  booking: Booking,
  transaction: Transaction
): Promise<Pick<RideAttributes, 'id' | 'status'>> {
  const { userId, idempotencyKey, quoteId } = booking;
  const user = await lockUser(context, userId, transaction);
  // A separate statement from the lock, so that it sees every earlier booking.
  const relatedRides = await context.db.Ride.findAll({
    attributes: [
      'id',
      'status',
      'idempotencyKey',
      'requestHash',
      'quoteId',
      'scheduledFor',
    ],
    where: {
      userId,
      [Op.or]: [{ idempotencyKey }, { quoteId }, { endedAt: null }],
    },
    raw: true,
    transaction,
  });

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
    return replayedRide;
  }

  assertCanBook(user);
  const offer = await getBookableOffer(context, booking, transaction);
  assertWithinRideLimit(relatedRides, offer.quote);
  assertQuoteUnspent(relatedRides, offer.quote);
  const paymentMethodId = await resolveBookingPaymentMethod(
    context,
    user,
    booking.paymentMethodId,
    transaction
  );
  return insertRide(
    context,
    {
      user,
      offer,
      idempotencyKey,
      requestHash,
      paymentMethodId,
      pickupNote: booking.pickupNote || null,
      flightNumber: booking.flightNumber ?? null,
    },
    transaction
  );
}

/** A slow payment provider leaves the ride `requested`, to resolve later. */
export async function bookRide(
  context: ServiceContext,
  booking: Booking
): Promise<RideAttributes> {
  const { db } = context;
  const { id, status } = await db.sequelize.transaction(transaction =>
    findOrCreateRide(context, booking, transaction)
  );
  const key = { id, userId: booking.userId };
  let ride =
    status === 'requested'
      ? await settleAndReloadRide(context, key)
      : await getOwnRide(context, key);

  if (ride.status === 'requested') {
    // A decline after this update sends a notice. The reload sees one before it.
    await db.Ride.update({ isAcknowledged: true }, { where: key });
    ride = await getOwnRide(context, key);
  }
  if (ride.isDiscarded) {
    throw new ApiError(
      'payment_declined',
      'Your payment method was declined and you weren’t charged. Please choose another.'
    );
  }
  return ride;
}
