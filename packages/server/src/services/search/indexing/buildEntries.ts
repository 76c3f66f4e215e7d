// Converts the streets and places of a map to search entries.
import type { Coordinate } from '@evenfare/shared/contract/places';
import { encodeRoutePolyline } from '@evenfare/shared/geo/routePolyline';
import { isInsidePolygon } from '@evenfare/shared/rules/coverage';
import { computeExtent, projectOntoLines } from '../geometry.ts';
import { LocalityIndex } from '../localityIndex.ts';
import type { SearchEntry } from '../searchEntry.ts';
import { collectPlaces } from './collectPlaces.ts';
import type { Street } from './collectStreets.ts';
import type { IndexingContext } from './indexingContext.ts';
import { locatePlaces, type LocatedPlace } from './locatePlaces.ts';

/** A place outside the service area can be a stop, but not a destination. */
const OUTSIDE_AREA_PENALTY = 0.3;

function listLocalities(
  localityIndex: LocalityIndex,
  points: Coordinate[]
): string[] {
  return [
    ...new Set(
      points.flatMap(point => localityIndex.findLocality(point) ?? [])
    ),
  ];
}

function createStreetEntry(
  { curbLocator }: IndexingContext,
  { lines, ...street }: Street,
  localityIndex: LocalityIndex
): SearchEntry {
  const { center } = computeExtent(lines.flat());
  const midpoint = curbLocator.findCurb(
    projectOntoLines(center, lines) ?? center
  );
  return {
    ...street,
    category: 'street',
    address: null,
    localities: listLocalities(localityIndex, [midpoint, ...street.crossings]),
    lat: midpoint.lat,
    lon: midpoint.lon,
    polylines: lines.map(encodeRoutePolyline),
  };
}

function createPlaceEntry(
  place: LocatedPlace,
  id: number,
  localityIndex: LocalityIndex
): SearchEntry {
  const { category, arrivalPoint, outline, center } = place;
  const hasLocality = !['neighborhood', 'airport', 'terminal'].includes(
    category
  );
  return {
    id,
    category,
    label: place.label,
    alternativeNames: place.alternativeNames,
    address: place.address,
    localities: hasLocality
      ? listLocalities(localityIndex, [arrivalPoint])
      : [],
    importance: place.importance,
    lat: arrivalPoint.lat,
    lon: arrivalPoint.lon,
    polylines: (outline.length > 0 ? outline : [[center]]).map(
      encodeRoutePolyline
    ),
    crossings: [],
  };
}

export function buildEntries(context: IndexingContext): SearchEntry[] {
  const {
    cityFile,
    streetDirectory: { streets },
  } = context;
  const places = locatePlaces(context, collectPlaces(context));
  const localityIndex = new LocalityIndex(
    places.map(({ category, label, arrivalPoint }) => ({
      category,
      label,
      ...arrivalPoint,
    })),
    cityFile.name
  );
  return [
    ...streets.map(street => createStreetEntry(context, street, localityIndex)),
    ...places.map((place, index) =>
      createPlaceEntry(place, streets.length + index, localityIndex)
    ),
  ].map(entry => ({
    ...entry,
    alternativeNames: [...new Set(entry.alternativeNames)],
    importance:
      entry.importance -
      (isInsidePolygon(cityFile.polygon, entry) ? 0 : OUTSIDE_AREA_PENALTY),
  }));
}
