// Applies a rider's edit to a ride: all of its fields, or none.
import { ApiError } from '@evenfare/shared/contract/errors';
import type { RideUpdate } from '@evenfare/shared/contract/rideRequests';
import { isSameInstant } from '@evenfare/shared/rules/instant';
import type { QuoteRow } from '../../db/models/rides/quote.ts';
import type { RideAttributes } from '../../db/models/rides/ride.ts';
import type { ServiceContext } from '../context.ts';
import { scheduleSettlement } from '../payments/scheduleSettlement.ts';
import {
  assertQuoteNotExpired,
  getOwnQuote,
  getQuoteOption,
} from '../quotes/storedQuotes.ts';
import { changeOwnRide } from './changeOwnRide.ts';
import { getReminderDueAt } from './deadlines.ts';
import type { OwnRideKey } from './findRides.ts';
import { createRideStateError } from './rideErrors.ts';
import { saveRideChange, type RideChange } from './saveRideChange.ts';
import {
  assertCanChangeRoute,
  assertCanChangeTime,
  assertInScheduleWindow,
} from './tripChangeGuards.ts';

function buildRouteChange(
  ride: RideAttributes,
  quote: QuoteRow,
  now: Date
): RideChange {
  if (quote.rideId !== ride.id) {
    throw createRideStateError(ride, 'That fare is for a different ride.');
  }
  if (quote.tripRevision !== ride.tripRevision) {
    throw new ApiError(
      'quote_expired',
      'Your ride has changed since this fare was quoted. Please get a new one.'
    );
  }
  assertCanChangeRoute(ride, quote.trip, now);
  assertQuoteNotExpired(quote, now);
  const { fareCents, fareLines } = getQuoteOption(quote, ride.vehicleClassId);
  return {
    ...quote.trip,
    ...quote.route,
    quotedFareCents: fareCents,
    fareLines,
  };
}

function buildTimeChange(
  ride: RideAttributes,
  update: RideUpdate,
  quote: QuoteRow | null,
  now: Date
): RideChange | null {
  const quotedTime = quote?.scheduledFor ?? null;
  const scheduledFor = update.scheduledFor
    ? new Date(update.scheduledFor)
    : quotedTime;
  if (!scheduledFor || isSameInstant(scheduledFor, ride.scheduledFor)) {
    return null;
  }
  assertCanChangeTime(ride, now);
  // A quoted time was checked when it was quoted, and holds while the quote does.
  if (!isSameInstant(scheduledFor, quotedTime)) {
    assertInScheduleWindow(scheduledFor, now);
  }
  return { scheduledFor, reminderDueAt: getReminderDueAt(scheduledFor, now) };
}

export function updateRide(
  context: ServiceContext,
  key: OwnRideKey,
  update: RideUpdate
): Promise<RideAttributes> {
  return changeOwnRide(context, key, async (ride, transaction) => {
    const now = context.clock.now();
    const quote = update.quoteId
      ? await getOwnQuote(context, key.userId, update.quoteId, transaction)
      : null;
    const routeChange = quote && buildRouteChange(ride, quote, now);
    const timeChange = buildTimeChange(ride, update, quote, now);
    const hasTripChanged = routeChange !== null || timeChange !== null;

    const change: RideChange = { ...routeChange, ...timeChange };
    if (hasTripChanged) {
      change.tripRevision = ride.tripRevision + 1;
    }
    if (update.memo !== undefined) {
      change.memo = update.memo || null;
    }
    if (update.pickupPin === false) {
      change.pin = null;
    }
    await saveRideChange(context, ride, change, transaction);
    if (hasTripChanged) {
      await scheduleSettlement(context, ride, transaction);
    }
  });
}
