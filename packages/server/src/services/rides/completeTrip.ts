// Ends a trip, and reprices one that ended away from its destination.
import type { Place, Route } from '@evenfare/shared/contract/places';
import { computeDistanceM } from '@evenfare/shared/geo/distance';
import { computeFare } from '@evenfare/shared/rules/fare';
import pTimeout from 'p-timeout';
import type { Transaction } from 'sequelize';
import type { RideAttributes, RideRow } from '../../db/models/rides/ride.ts';
import { getArea } from '../areas/catalog.ts';
import type { ServiceContext } from '../context.ts';
import { computeRoute } from '../routing/computeRoute.ts';
import { notifyRider } from './notifyRider.ts';
import type { RideChange } from './saveRideChange.ts';
import { transitionRide } from './transitionRide.ts';

const DESTINATION_RADIUS_M = 50;
const ROUTING_TIMEOUT_MS = 3000;

function hasEndedEarly(ride: RideAttributes, endPlace: Place): boolean {
  return computeDistanceM(endPlace, ride.destination) >= DESTINATION_RADIUS_M;
}

/** Returns null if routing fails, because a trip must end regardless. */
async function findRoute(
  context: ServiceContext,
  ride: RideAttributes,
  places: Place[],
  transaction: Transaction
): Promise<Route | null> {
  const area = await getArea(context, ride.areaId, transaction);
  try {
    return await pTimeout(computeRoute(context, area, places), {
      milliseconds: ROUTING_TIMEOUT_MS,
    });
  } catch (error) {
    context.logger.warn(
      { err: error, rideId: ride.id },
      'No route to endPlace; keeping the agreed fare'
    );
    return null;
  }
}

/** Returns null when the agreed route and fare stand. */
async function repriceTrip(
  context: ServiceContext,
  ride: RideAttributes,
  destination: Place,
  transaction: Transaction
): Promise<RideChange | null> {
  const stops = ride.stops.slice(0, ride.stopsReachedAt.length);
  const places = [ride.pickup, ...stops, destination];
  const route = await findRoute(context, ride, places, transaction);
  if (!route) {
    return null;
  }
  const { fareCents, fareLines } = computeFare(ride.rates, {
    ...route,
    stopCount: stops.length,
  });
  return fareCents <= ride.quotedFareCents
    ? { ...route, stops, destination, finalFareCents: fareCents, fareLines }
    : null;
}

export async function completeTrip(
  context: ServiceContext,
  ride: RideRow,
  endPlace: Place | null | undefined,
  transaction: Transaction
): Promise<void> {
  const isEarlyEnd = endPlace && hasEndedEarly(ride, endPlace);
  const repricing = isEarlyEnd
    ? await repriceTrip(context, ride, endPlace, transaction)
    : null;
  await transitionRide(
    context,
    ride,
    { status: 'completed', finalFareCents: ride.quotedFareCents, ...repricing },
    transaction
  );
  if (isEarlyEnd) {
    await notifyRider(context, ride, 'ended_early', transaction);
  }
}
