// Rides and positions in the contract's shape, timed from the current clock.
import { encodeRoutePolyline } from '@evenfare/shared/geo/routePolyline';
import { buildUser } from './buildUser.ts';

const RIDE_ID = '7b0c1f0e-52a4-4c58-9d0b-3f6a1e2d4c01';
const PICKUP = { label: '12 North Street', lat: 41.5, lon: -71.3 };
const DESTINATION = { label: 'Union Station', lat: 41.5, lon: -71.25 };

const DRIVER = {
  id: '5d1c7a52-3f0e-4b7a-9c41-0a6d2e8f1b01',
  firstName: 'Mara',
  rating: 4.9,
  vehicleModel: 'Aria Sedan',
  plate: 'EVN 204',
  photoUrl: null,
};

export function getInstantAfter(seconds: number) {
  return new Date(Date.now() + seconds * 1000).toISOString();
}

/** A ride-now in `matching`. */
export function buildRide(overrides = {}) {
  return {
    id: RIDE_ID,
    version: 1,
    userId: buildUser().id,
    areaId: '0e8f4a6c-1d3b-4f7a-8c25-9b1e7d5a3c01',
    status: 'matching',
    vehicleClassId: 'sedan',
    vehicleClassName: 'Aria Sedan',
    bodyStyle: 'sedan',
    pickup: PICKUP,
    stops: [],
    destination: DESTINATION,
    distanceM: 4200,
    durationS: 540,
    routePolyline: encodeRoutePolyline([PICKUP, DESTINATION]),
    stopsReachedAt: [],
    utcOffsetMin: -300,
    distanceUnit: 'km',
    emergencyNumber: '911',
    createdAt: getInstantAfter(0),
    scheduledFor: null,
    editableUntil: null,
    matchingDeadlineAt: getInstantAfter(300),
    assignedAt: null,
    arrivedAt: null,
    freeWaitUntil: null,
    startedAt: null,
    endedAt: null,
    lateNoticeAt: null,
    driverId: null,
    driver: null,
    driverDropCount: 0,
    location: null,
    currency: 'USD',
    quotedFareCents: 1682,
    finalFareCents: null,
    fareLines: [
      { kind: 'base', amountCents: 500 },
      { kind: 'distance', amountCents: 777 },
      { kind: 'time', amountCents: 405 },
    ],
    paymentMethodId: null,
    payment: { status: 'pending', amountCents: 1682 },
    paymentMethod: null,
    paymentEvents: [],
    owingCents: 0,
    isHoldFailed: false,
    hasReceipt: false,
    cancellation: { feeCents: 0, freeUntil: null },
    cancelReason: null,
    cancellationCause: null,
    shareToken: null,
    rating: null,
    pin: null,
    pickupNote: null,
    flightNumber: null,
    memo: null,
    rangeKm: null,
    co2AvoidedG: null,
    ...overrides,
  };
}

export function buildAssignedRide(overrides = {}) {
  return buildRide({
    status: 'driver_assigned',
    matchingDeadlineAt: null,
    assignedAt: getInstantAfter(0),
    driverId: DRIVER.id,
    driver: DRIVER,
    ...overrides,
  });
}

export function buildLocation(overrides = {}) {
  return {
    rideId: RIDE_ID,
    lat: 41.51,
    lon: -71.3,
    heading: 180,
    etaS: 240,
    at: getInstantAfter(0),
    ...overrides,
  };
}
