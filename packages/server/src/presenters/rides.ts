// Presents rides to their riders, in a fixed number of queries for any count.
import assert from 'node:assert/strict';
import type { RidePaymentState } from '@evenfare/shared/contract/payments';
import type { Ride } from '@evenfare/shared/contract/ride';
import { getCancellationTerms } from '@evenfare/shared/rules/cancellation';
import { estimateCo2AvoidedG } from '@evenfare/shared/rules/emissions';
import { isBeforeTrip } from '@evenfare/shared/rules/rideTransitions';
import {
  getEditableUntil,
  getFreeWaitUntil,
} from '@evenfare/shared/rules/schedule';
import type { RideLocationRow } from '../db/models/rides/rideLocation.ts';
import { getUtcOffsetMin } from '../services/areas/utcOffsets.ts';
import type { ServiceContext } from '../services/context.ts';
import { loadRidePaymentStates } from '../services/payments/loadRidePaymentStates.ts';
import {
  findRidesByIds,
  type ListedRide,
} from '../services/rides/findRides.ts';
import { loadCurrentLocations } from '../services/rides/loadCurrentLocations.ts';

function presentInstant(instant: Date | null): string | null {
  return instant?.toISOString() ?? null;
}

function presentTimes(ride: ListedRide) {
  const { status, scheduledFor, arrivedAt } = ride;
  return {
    utcOffsetMin: getUtcOffsetMin(
      ride.timeZone,
      scheduledFor ?? ride.startedAt ?? ride.createdAt
    ),
    createdAt: ride.createdAt.toISOString(),
    scheduledFor: presentInstant(scheduledFor),
    editableUntil:
      status === 'scheduled' && scheduledFor
        ? presentInstant(getEditableUntil(scheduledFor))
        : null,
    matchingDeadlineAt:
      status === 'matching' ? presentInstant(ride.matchingDeadlineAt) : null,
    assignedAt: presentInstant(ride.assignedAt),
    arrivedAt: presentInstant(arrivedAt),
    freeWaitUntil:
      status === 'arrived' && arrivedAt
        ? presentInstant(getFreeWaitUntil(arrivedAt, scheduledFor))
        : null,
    startedAt: presentInstant(ride.startedAt),
    endedAt: presentInstant(ride.endedAt),
    lateNoticeAt: presentInstant(ride.lateNoticeAt),
  };
}

function presentLocation(location: RideLocationRow): Ride['location'] {
  const { rideId, lat, lon, heading, etaS, at } = location;
  return { rideId, lat, lon, heading, etaS, at: at.toISOString() };
}

function presentRating(ride: ListedRide): Ride['rating'] {
  return ride.ratingStars === null
    ? null
    : { rideId: ride.id, stars: ride.ratingStars, comment: ride.ratingComment };
}

function buildRideView(
  { clock, settings }: ServiceContext,
  ride: ListedRide,
  paymentState: RidePaymentState,
  location: RideLocationRow | undefined
): Ride {
  return {
    id: ride.id,
    version: ride.version,
    userId: ride.userId,
    areaId: ride.areaId,
    status: ride.status,
    vehicleClassId: ride.vehicleClassId,
    vehicleClassName: ride.vehicleClassName,
    bodyStyle: ride.bodyStyle,

    pickup: ride.pickup,
    stops: ride.stops,
    destination: ride.destination,
    distanceM: ride.distanceM,
    durationS: ride.durationS,
    routePolyline: ride.routePolyline,
    stopsReachedAt: ride.stopsReachedAt,
    distanceUnit: ride.distanceUnit,
    emergencyNumber: ride.emergencyNumber,

    driverId: ride.driverId,
    driver: ride.driver,
    driverDropCount: ride.driverDropCount,
    location: location ? presentLocation(location) : null,

    currency: ride.currency,
    quotedFareCents: ride.quotedFareCents,
    finalFareCents: ride.finalFareCents,
    fareLines: ride.fareLines,
    paymentMethodId: ride.paymentMethodId,

    cancellation: getCancellationTerms(ride, clock.now()),
    cancelReason: ride.cancelReason,
    cancellationCause: ride.cancellationCause,
    shareToken: ride.shareToken,
    rating: presentRating(ride),

    pin: isBeforeTrip(ride.status) ? ride.pin : null,
    pickupNote: ride.pickupNote,
    flightNumber: ride.flightNumber,
    memo: ride.memo,
    rangeKm: ride.rangeKm,
    co2AvoidedG:
      ride.status === 'completed'
        ? estimateCo2AvoidedG(ride.distanceM, settings.emissionFactors)
        : null,

    ...presentTimes(ride),
    ...paymentState,
  };
}

/** Keeps the order of `rides`. Call it outside any transaction. */
export async function presentRides(
  context: ServiceContext,
  rides: ListedRide[]
): Promise<Ride[]> {
  if (rides.length === 0) {
    return [];
  }
  const [paymentStates, locations] = await Promise.all([
    loadRidePaymentStates(context, rides),
    loadCurrentLocations(context, rides),
  ]);
  return rides.map(ride => {
    const paymentState = paymentStates.get(ride.id);
    assert(paymentState, `No payment state was loaded for ride ${ride.id}`);
    return buildRideView(context, ride, paymentState, locations.get(ride.id));
  });
}

export async function presentRide(
  context: ServiceContext,
  ride: ListedRide
): Promise<Ride> {
  const [view] = await presentRides(context, [ride]);
  assert(view);
  return view;
}

/** Unknown ids are left out. The caller must check each ride's `userId`. */
export async function presentRidesByIds(
  context: ServiceContext,
  rideIds: string[]
): Promise<Ride[]> {
  return presentRides(context, await findRidesByIds(context, rideIds));
}
