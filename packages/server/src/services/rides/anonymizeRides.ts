import type { Place } from '@evenfare/shared/contract/places';
import { literal, type Transaction } from 'sequelize';
import type { ServiceContext } from '../context.ts';

const ERASED_PLACE: Place = { label: 'Removed', lat: 0, lon: 0 };

/** Erases a rider's quotes and notices, and all but the amounts and dates of their rides. */
export async function anonymizeRides(
  { db }: ServiceContext,
  userId: string,
  transaction: Transaction
): Promise<void> {
  const options = { where: { userId }, transaction };
  const [, rides] = await db.Ride.update(
    {
      version: literal('version + 1'),
      pickup: ERASED_PLACE,
      stops: [],
      stopsReachedAt: [],
      destination: ERASED_PLACE,
      routePolyline: '',
      quoteId: null,
      idempotencyKey: null,
      requestHash: null,
      paymentMethodId: null,
      cancelReason: null,
      shareToken: null,
      ratingComment: null,
      pickupNote: null,
      flightNumber: null,
      memo: null,
      pin: null,
    },
    { ...options, returning: ['id'] }
  );
  await db.RideLocation.destroy({
    where: { rideId: rides.map(ride => ride.id) },
    transaction,
  });
  await db.Quote.destroy(options);
  await db.Notice.destroy(options);
  await db.OutboxMessage.destroy(options);
}
