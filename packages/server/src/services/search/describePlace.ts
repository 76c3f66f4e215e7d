// Words a found place as a result: its label, and a second line that says where it is.
import type { Coordinate, PlaceResult } from '@evenfare/shared/contract/places';
import { computeHeading } from '@evenfare/shared/geo/distance';
import { isInsidePolygon } from '@evenfare/shared/rules/coverage';
import { deduplicateBy, groupBy } from '../collections.ts';
import type { Category } from './categories.ts';
import type { CityIndex } from './cityIndex.ts';
import { findNearbyEntries } from './findNearbyEntries.ts';
import { computeExtent } from './geometry.ts';
import type { SearchEntry } from './searchEntry.ts';

export interface FoundPlace {
  city: CityIndex;
  kind: PlaceResult['kind'];
  label: string;
  point: Coordinate;
  /** The start of the second line, such as a street address. */
  note: string | null;
}

const KINDS_BY_CATEGORY: Partial<Record<Category, PlaceResult['kind']>> = {
  street: 'street',
  neighborhood: 'neighborhood',
  airport: 'airport',
  terminal: 'airport',
  station: 'station',
  busStation: 'station',
  hotel: 'hotel',
};
const CROSS_STREET_RADIUS_M = 400;
const SAME_PLACE_RADIUS_M = 30;
const COMPASS_POINTS = ['North', 'East', 'South', 'West'];

export function convertEntryToPlace(
  city: CityIndex,
  entry: SearchEntry
): FoundPlace {
  return {
    city,
    kind: KINDS_BY_CATEGORY[entry.category] ?? 'poi',
    label: entry.label,
    point: entry,
    note: entry.address,
  };
}

export function describePlace({
  city,
  kind,
  label,
  point,
  note,
}: FoundPlace): PlaceResult {
  const hasLocality = kind !== 'neighborhood' && kind !== 'airport';
  const detailParts = [
    note,
    hasLocality && city.localities.findLocality(point),
    isInsidePolygon(city.area.polygon, point) && city.area.name,
  ].filter(part => part && part !== label);
  return {
    label,
    lat: point.lat,
    lon: point.lon,
    detail: detailParts.join(', ') || null,
    kind,
  };
}

export function addCrossStreet(place: FoundPlace): FoundPlace {
  const { city, label, point, note } = place;
  const crossStreet = findNearbyEntries(
    city,
    point,
    CROSS_STREET_RADIUS_M,
    entry =>
      entry.category === 'street' &&
      !label.includes(entry.label) &&
      !note?.includes(entry.label)
  )[0]?.entry.label;
  if (!crossStreet) return place;
  return {
    ...place,
    note: note ? `${note} near ${crossStreet}` : `Near ${crossStreet}`,
  };
}

function addCompassSide(
  place: FoundPlace,
  lookalikes: FoundPlace[]
): FoundPlace {
  const { center, radiusM } = computeExtent(
    lookalikes.map(({ point }) => point)
  );
  if (radiusM < SAME_PLACE_RADIUS_M) return place;
  const side = `${COMPASS_POINTS[Math.round(computeHeading(center, place.point) / 90) % 4]} side`;
  return { ...place, note: place.note ? `${side}, ${place.note}` : side };
}

function formatPlaceText(place: FoundPlace): string {
  const { label, detail } = describePlace(place);
  return `${label}\n${detail}`;
}

function refineLookalikes(
  places: FoundPlace[],
  refinePlace: (place: FoundPlace, lookalikes: FoundPlace[]) => FoundPlace
): FoundPlace[] {
  const groups = [...groupBy(places, formatPlaceText).values()].filter(
    group => group.length > 1
  );
  return places.map(place => {
    const lookalikes = groups.find(group => group.includes(place));
    return lookalikes ? refinePlace(place, lookalikes) : place;
  });
}

/** Places that would read the same get a cross street, then a side. Any that still do are merged. */
export function describeDistinctPlaces(places: FoundPlace[]): PlaceResult[] {
  if (new Set(places.map(({ label }) => label)).size === places.length) {
    return places.map(describePlace);
  }
  const refinedPlaces = refineLookalikes(
    refineLookalikes(places, addCrossStreet),
    addCompassSide
  );
  return deduplicateBy(refinedPlaces, formatPlaceText).map(describePlace);
}
