// The allow-list of ride fields that a follower may see.
import type { Coordinate } from '@evenfare/shared/contract/places';
import type { Ride } from '@evenfare/shared/contract/ride';
import type { SharedTrip } from '@evenfare/shared/contract/sharing';

// Labels are left out: a rider's own name for a place is private.
function presentCoordinate({ lat, lon }: Coordinate): Coordinate {
  return { lat, lon };
}

export function presentSharedTrip(ride: Ride): SharedTrip {
  const { driver, location } = ride;
  return {
    status: ride.status,
    scheduledFor: ride.scheduledFor,
    startedAt: ride.startedAt,
    utcOffsetMin: ride.utcOffsetMin,
    routePolyline: ride.routePolyline,
    pickup: presentCoordinate(ride.pickup),
    stops: ride.stops.map(presentCoordinate),
    destination: presentCoordinate(ride.destination),
    reachedStopCount: ride.stopsReachedAt.length,
    driverDropCount: ride.driverDropCount,
    driverFirstName: driver?.firstName ?? null,
    vehicleModel: driver?.vehicleModel ?? null,
    bodyStyle: ride.bodyStyle,
    plate: driver?.plate ?? null,
    location: location && {
      ...presentCoordinate(location),
      heading: location.heading,
      etaS: location.etaS,
      at: location.at,
    },
  };
}
