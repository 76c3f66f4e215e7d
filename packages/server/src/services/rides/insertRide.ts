import type { Transaction } from 'sequelize';
import type { UserRow } from '../../db/models/accounts/user.ts';
import type { RideAttributes, RideRow } from '../../db/models/rides/ride.ts';
import type { ServiceContext } from '../context.ts';
import { scheduleAuthorization } from '../payments/scheduleSettlement.ts';
import type { Offer } from '../quotes/getBookableOffer.ts';
import { getAuthorizationDeadline, getReminderDueAt } from './deadlines.ts';
import { generatePin } from './pickupPin.ts';

interface NewRide extends Pick<
  RideAttributes,
  | 'idempotencyKey'
  | 'requestHash'
  | 'paymentMethodId'
  | 'pickupNote'
  | 'flightNumber'
> {
  user: UserRow;
  offer: Offer;
}

/** Stores a `requested` ride and schedules the authorization of its fare. */
export async function insertRide(
  context: ServiceContext,
  { user, offer: { quote, option, area }, ...attributes }: NewRide,
  transaction: Transaction
): Promise<RideRow> {
  const now = context.clock.now();
  const ride = await context.db.Ride.create(
    {
      ...attributes,
      ...quote.trip,
      ...quote.route,
      status: 'requested',
      userId: user.id,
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
      fareLines: option.fareLines,
      createdAt: now,
      reminderDueAt: getReminderDueAt(quote.scheduledFor, now),
      nextDeadlineAt: getAuthorizationDeadline(now),
    },
    { transaction, validate: false }
  );
  await scheduleAuthorization(context, ride, transaction);
  return ride;
}
