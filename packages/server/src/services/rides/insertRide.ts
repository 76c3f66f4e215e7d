import { randomUUID } from 'node:crypto';
import type { Transaction } from 'sequelize';
import { insertRow } from '../../db/batching/batchedWrites.ts';
import type { UserRow } from '../../db/models/accounts/user.ts';
import type { RideAttributes } from '../../db/models/rides/ride.ts';
import type { ServiceContext } from '../context.ts';
import type { ClaimedOperation } from '../payments/claimNextOperation.ts';
import type { BookingPaymentMethod } from '../payments/resolveBookingPaymentMethod.ts';
import { scheduleAuthorization } from '../payments/scheduleSettlement.ts';
import type { Offer } from '../quotes/getBookableOffer.ts';
import { getAuthorizationDeadline, getReminderDueAt } from './deadlines.ts';
import { generatePin } from './pickupPin.ts';

export interface NewRide extends Pick<
  RideAttributes,
  'idempotencyKey' | 'requestHash' | 'pickupNote' | 'flightNumber'
> {
  user: UserRow;
  offer: Offer;
  paymentMethod: BookingPaymentMethod;
}

/** Stores a `requested` ride. Returns the authorization to send after the commit. */
export async function insertRide(
  context: ServiceContext,
  {
    user,
    offer: { quote, option, area },
    paymentMethod,
    ...attributes
  }: NewRide,
  transaction: Transaction
): Promise<ClaimedOperation> {
  const { db, clock } = context;
  const now = clock.now();
  const ride = {
    id: randomUUID(),
    status: 'requested' as const,
    userId: user.id,
    paymentMethodId: paymentMethod.id,
    pin: user.pickupPin ? generatePin() : null,
    quoteId: quote.id,
    currency: quote.currency,
    scheduledFor: quote.scheduledFor,
    areaId: area.id,
    timeZone: area.timeZone,
    distanceUnit: area.distanceUnit,
    emergencyNumber: area.emergencyNumber,
    vehicleClassId: option.vehicleClassId,
    vehicleClassName: option.vehicleClassName,
    bodyStyle: option.bodyStyle,
    rates: option.rates,
    quotedFareCents: option.fareCents,
    finalFareCents: null,
    fareLines: option.fareLines,
    createdAt: now,
    endedAt: null,
    reminderDueAt: getReminderDueAt(quote.scheduledFor, now),
    nextDeadlineAt: getAuthorizationDeadline(now),
    ...quote.trip,
    ...quote.route,
    ...attributes,
  };
  const [, authorization] = await Promise.all([
    insertRow(db, db.Ride, ride, transaction),
    scheduleAuthorization(context, ride, paymentMethod, transaction),
  ]);
  return authorization;
}
