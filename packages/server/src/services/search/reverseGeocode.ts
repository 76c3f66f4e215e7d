// Names any coordinate. The result keeps the coordinate, so a pin never moves.
import type { Coordinate, PlaceResult } from '@evenfare/shared/contract/places';
import { computeDistanceM } from '@evenfare/shared/geo/distance';
import {
  findCoveringArea,
  isInsidePolygon,
} from '@evenfare/shared/rules/coverage';
import type { Database } from '../../db/database.ts';
import { listAreas } from '../areas/catalog.ts';
import { findMinimum } from '../collections.ts';
import type { ServiceContext } from '../context.ts';
import type { CityIndex } from './cityIndex.ts';
import { getCityIndex } from './cityIndexCache.ts';
import {
  convertEntryToPlace,
  describePlace,
  type FoundPlace,
} from './describePlace.ts';
import { findNearbyEntries } from './findNearbyEntries.ts';
import { selectNearestAddress } from './selectNearestAddress.ts';
import { formatStreetAddress } from './text/houseNumber.ts';

const AT_PLACE_RADIUS_M = 25;
const NEXT_TO_PLACE_RADIUS_M = 60;
const NEAR_STREET_RADIUS_M = 300;

async function findAddress(db: Database, city: CityIndex, point: Coordinate) {
  const address = await selectNearestAddress(
    db,
    city.area.datasetId,
    point,
    NEXT_TO_PLACE_RADIUS_M
  );
  const street = address && city.names.entries[address.streetId]?.entry;
  if (!address || !street) return null;
  return {
    street,
    label: formatStreetAddress(address, street.label, city.area.country),
    distanceM: computeDistanceM(point, address),
  };
}

/** Tries the most specific description first. */
async function findPlace(
  db: Database,
  city: CityIndex,
  point: Coordinate
): Promise<Pick<FoundPlace, 'kind' | 'label' | 'note'> | null> {
  const address = await findAddress(db, city, point);
  const venues = findNearbyEntries(
    city,
    point,
    AT_PLACE_RADIUS_M,
    ({ category }) => !['street', 'neighborhood', 'minor'].includes(category)
  );
  if (address && address.distanceM <= AT_PLACE_RADIUS_M) {
    const occupant = venues.find(
      ({ entry }) => entry.address === address.label
    );
    return {
      kind: 'address',
      label: address.label,
      note: occupant?.entry.label ?? null,
    };
  }

  const [street] = findNearbyEntries(
    city,
    point,
    NEAR_STREET_RADIUS_M,
    ({ category }) => category === 'street'
  );
  const isOnStreet = street && street.distanceM <= NEXT_TO_PLACE_RADIUS_M;
  // A street describes a pickup better than the campus or park that it runs through.
  const venue = venues.find(
    ({ radiusM }) => !isOnStreet || radiusM <= NEAR_STREET_RADIUS_M
  );
  if (venue) return convertEntryToPlace(city, venue.entry);
  if (address && (!isOnStreet || address.street === street.entry)) {
    return { kind: 'address', label: address.label, note: null };
  }
  if (!street) return null;
  return {
    kind: 'street',
    label: isOnStreet ? street.entry.label : `Near ${street.entry.label}`,
    note:
      venues.find(({ containsPoint }) => containsPoint)?.entry.label ?? null,
  };
}

export async function reverseGeocode(
  context: ServiceContext,
  point: Coordinate
): Promise<PlaceResult> {
  const areas = await listAreas(context);
  // The map of a city usually extends beyond its service area.
  const nearestArea =
    findCoveringArea(areas, point) ??
    findMinimum(areas, ({ polygon, center }) =>
      isInsidePolygon(polygon, point) ? 0 : computeDistanceM(point, center)
    );

  const pin = {
    kind: 'poi',
    label: `Pinned location (${point.lat.toFixed(4)}, ${point.lon.toFixed(4)})`,
  } as const;
  if (!nearestArea) return { ...pin, ...point, detail: null };
  const city = await getCityIndex(context.db, nearestArea);
  const place = (await findPlace(context.db, city, point)) ?? {
    ...pin,
    note: null,
  };
  return describePlace({ ...place, city, point });
}
