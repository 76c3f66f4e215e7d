// Derives recent destinations and the last vehicle class from a rider's rides.
import type { Place } from '@evenfare/shared/contract/places';
import type { BookingSuggestions } from '@evenfare/shared/contract/savedPlaces';
import { computeDistanceM } from '@evenfare/shared/geo/distance';
import type { ServiceContext } from '../context.ts';

const SCANNED_RIDE_COUNT = 30;
const MAX_RECENT_PLACE_COUNT = 6;
const DUPLICATE_RADIUS_M = 100;

function isSamePlace(first: Place, second: Place): boolean {
  return (
    first.label === second.label &&
    computeDistanceM(first, second) < DUPLICATE_RADIUS_M
  );
}

export async function getBookingSuggestions(
  { db }: ServiceContext,
  userId: string
): Promise<BookingSuggestions> {
  const rides = await db.Ride.findAll({
    attributes: ['destination', 'vehicleClassId'],
    where: { userId, isDiscarded: false },
    order: [['sequence', 'DESC']],
    limit: SCANNED_RIDE_COUNT,
    raw: true,
  });

  const recentPlaces: Place[] = [];
  for (const { destination } of rides) {
    if (!recentPlaces.some(place => isSamePlace(place, destination))) {
      recentPlaces.push(destination);
    }
  }
  return {
    recentPlaces: recentPlaces.slice(0, MAX_RECENT_PLACE_COUNT),
    lastVehicleClassId: rides[0]?.vehicleClassId ?? null,
  };
}
