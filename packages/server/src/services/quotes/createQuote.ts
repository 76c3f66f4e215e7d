// Prices a trip, for a new ride or as a change to a booked one, and stores the
// result so that the client never has to send a price.
import type { Place, Trip } from '@evenfare/shared/contract/places';
import { centsSchema } from '@evenfare/shared/contract/primitives';
import type { QuoteRequest } from '@evenfare/shared/contract/quotes';
import type { Rates } from '@evenfare/shared/contract/vehicles';
import { findCoveringArea } from '@evenfare/shared/rules/coverage';
import { computeFare } from '@evenfare/shared/rules/fare';
import { addSeconds, isSameInstant } from '@evenfare/shared/rules/instant';
import type { ServiceArea } from '../../db/models/cities/serviceArea.ts';
import type {
  QuoteRow,
  StoredQuoteOption,
} from '../../db/models/rides/quote.ts';
import type { RideAttributes } from '../../db/models/rides/ride.ts';
import { assertNotErased } from '../accounts/assertNotErased.ts';
import { lockUser } from '../accounts/lockUser.ts';
import { listAreas, listOfferedClasses } from '../areas/catalog.ts';
import type { ServiceContext } from '../context.ts';
import { getOwnRide } from '../rides/findRides.ts';
import { createRideStateError } from '../rides/rideErrors.ts';
import {
  assertCanChangeRoute,
  assertCanChangeTime,
  assertInScheduleWindow,
} from '../rides/tripChangeGuards.ts';
import { planRoute } from '../routing/planRoute.ts';
import { estimatePickupEtas } from '../vehicles/estimatePickupEtas.ts';

const QUOTE_LIFETIME_S = 10 * 60;

type EtaByClassId = Map<string, number>;
type UnpricedOption = Omit<StoredQuoteOption, 'fareCents' | 'fareLines'>;

function pickRates({
  baseFare,
  perKm,
  perMin,
  minFare,
  stopFee,
}: Rates): Rates {
  return { baseFare, perKm, perMin, minFare, stopFee };
}

/** Finds the area itself, so that it can run concurrently with the routing. */
async function findPickupEtas(
  context: ServiceContext,
  pickup: Place
): Promise<EtaByClassId | null> {
  const area = findCoveringArea(await listAreas(context), pickup);
  return area && estimatePickupEtas(context, area, pickup);
}

async function listNewRideOptions(
  context: ServiceContext,
  area: ServiceArea,
  etaByClassId: EtaByClassId | null
): Promise<UnpricedOption[]> {
  const vehicleClasses = await listOfferedClasses(context, area);
  return vehicleClasses.map(vehicleClass => ({
    vehicleClassId: vehicleClass.id,
    vehicleClassName: vehicleClass.displayName,
    bodyStyle: vehicleClass.bodyStyle,
    rates: pickRates(vehicleClass),
    pickupEtaS: etaByClassId?.get(vehicleClass.id) ?? null,
  }));
}

/** A changed route keeps the class and the rates of the booking. */
function getBookedOption(
  ride: RideAttributes,
  area: ServiceArea
): UnpricedOption {
  if (area.id !== ride.areaId) {
    throw createRideStateError(
      ride,
      'A ride can’t be moved to another city. Please book a new one.'
    );
  }
  const { vehicleClassId, vehicleClassName, bodyStyle, rates } = ride;
  return {
    vehicleClassId,
    vehicleClassName,
    bodyStyle,
    rates,
    pickupEtaS: null,
  };
}

function resolvePickupTime(
  { scheduledFor }: QuoteRequest,
  ride: RideAttributes | null,
  now: Date
): Date | null {
  const bookedTime = ride?.scheduledFor ?? null;
  if (!scheduledFor || isSameInstant(scheduledFor, bookedTime)) {
    return bookedTime;
  }
  if (ride) {
    assertCanChangeTime(ride, now);
  }
  const pickupTime = new Date(scheduledFor);
  assertInScheduleWindow(pickupTime, now);
  return pickupTime;
}

export async function createQuote(
  context: ServiceContext,
  userId: string,
  request: QuoteRequest
): Promise<{ quote: QuoteRow; area: ServiceArea }> {
  const { db, clock } = context;
  const { pickup, stops, destination, rideId } = request;
  const trip: Trip = { pickup, stops, destination };
  const now = clock.now();
  const ride = rideId
    ? await getOwnRide(context, { id: rideId, userId })
    : null;
  if (ride) {
    assertCanChangeRoute(ride, trip, now);
  }
  const scheduledFor = resolvePickupTime(request, ride, now);

  // Where cars are now says nothing about a later pickup or a booked ride.
  const isNewRideNow = !ride && !scheduledFor;
  const [{ area, route }, etaByClassId] = await Promise.all([
    planRoute(context, trip),
    isNewRideNow ? findPickupEtas(context, pickup) : null,
  ]);
  const unpricedOptions = ride
    ? [getBookedOption(ride, area)]
    : await listNewRideOptions(context, area, etaByClassId);
  const fareInput = { ...route, stopCount: stops.length };
  const options = unpricedOptions
    .map(option => ({ ...option, ...computeFare(option.rates, fareInput) }))
    // A fare above the contract's maximum amount could not be charged.
    .filter(option => centsSchema.safeParse(option.fareCents).success);

  const quote = await db.sequelize.transaction(async transaction => {
    assertNotErased(await lockUser(context, userId, transaction));
    return db.Quote.create(
      {
        userId,
        areaId: area.id,
        trip,
        route,
        currency: ride?.currency ?? area.currency,
        options,
        scheduledFor,
        rideId: ride?.id,
        tripRevision: ride?.tripRevision,
        expiresAt: addSeconds(now, QUOTE_LIFETIME_S),
      },
      { transaction }
    );
  });
  return { quote, area };
}
