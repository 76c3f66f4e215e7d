import { isAssignedStatus } from '@evenfare/shared/rules/rideTransitions';
import type { RideAttributes } from '../../db/models/rides/ride.ts';
import type { RideLocationRow } from '../../db/models/rides/rideLocation.ts';
import type { ServiceContext } from '../context.ts';

/** Returns, by ride id, the latest position of each open ride's current driver. */
export async function loadCurrentLocations(
  { db }: ServiceContext,
  rides: Pick<RideAttributes, 'id' | 'status' | 'driverId'>[]
): Promise<Map<string, RideLocationRow>> {
  const driverIdByRideId = new Map(
    rides
      .filter(ride => isAssignedStatus(ride.status))
      .map(ride => [ride.id, ride.driverId])
  );
  if (driverIdByRideId.size === 0) {
    return new Map();
  }
  const locations = await db.RideLocation.findAll({
    where: { rideId: [...driverIdByRideId.keys()] },
    raw: true,
  });
  return new Map(
    locations
      // A position can be stored just after its driver dropped the ride.
      .filter(
        ({ rideId, driverId }) => driverId === driverIdByRideId.get(rideId)
      )
      .map(location => [location.rideId, location])
  );
}
