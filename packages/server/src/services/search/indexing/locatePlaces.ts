// Decides where a car should go for each named place, and which address describes it.
import type { Coordinate } from '@evenfare/shared/contract/places';
import { computeDistanceM } from '@evenfare/shared/geo/distance';
import { computeBounds } from '../../cities/bounds.ts';
import { findMinimum } from '../../collections.ts';
import { isInsideOutline, projectOntoLines } from '../geometry.ts';
import { SpatialIndex } from '../spatialIndex.ts';
import { formatStreetAddress, parseHouseNumbers } from '../text/houseNumber.ts';
import type { NamedPlace } from './collectPlaces.ts';
import type { IndexingContext } from './indexingContext.ts';
import { cleanName } from './readNames.ts';

export interface LocatedPlace extends NamedPlace {
  arrivalPoint: Coordinate;
  address: string | null;
}

const LARGE_PLACE_RADIUS_M = 100;
/** How far from an airport that is mapped as a node its terminals may lie. */
const AIRPORT_NODE_RADIUS_M = 3000;
const NON_PASSENGER_TERMINAL =
  /cargo|carga|freight|fracht|fret|general aviation|vip/i;

function isTerminalOf(airport: NamedPlace, terminal: NamedPlace): boolean {
  return (
    computeDistanceM(airport.center, terminal.center) <
    (airport.radiusM || AIRPORT_NODE_RADIUS_M)
  );
}

function findMainTerminal(
  airport: NamedPlace,
  terminals: NamedPlace[]
): NamedPlace | undefined {
  return findMinimum(
    terminals.filter(
      terminal =>
        isTerminalOf(airport, terminal) &&
        !NON_PASSENGER_TERMINAL.test(terminal.label)
    ),
    terminal => -terminal.radiusM
  );
}

function findTaggedStreet(
  { streetDirectory }: IndexingContext,
  { tags, center }: NamedPlace
) {
  const name = cleanName(tags['addr:street']);
  return name ? streetDirectory.findStreet(name, center) : undefined;
}

/** Prefers the main entrance of a large place, then the street of its address. */
function findArrivalPoint(
  context: IndexingContext,
  place: NamedPlace,
  mainEntrances: SpatialIndex<Coordinate>
): Coordinate {
  const { center, radiusM, outline, category } = place;
  const street = findTaggedStreet(context, place);
  if (radiusM < LARGE_PLACE_RADIUS_M && category !== 'terminal') {
    return context.curbLocator.findReachablePoint(center, street?.label);
  }
  const entrance = mainEntrances
    .findNearby(center, radiusM)
    .find(candidate => isInsideOutline(candidate, outline));
  const frontage = projectOntoLines(center, street?.lines ?? []);
  const isFrontageAdjacent =
    frontage && computeDistanceM(center, frontage) <= radiusM;
  return context.curbLocator.findCurb(
    entrance ?? (isFrontageAdjacent ? frontage : center)
  );
}

function describeAddress(
  context: IndexingContext,
  place: NamedPlace,
  arrivalPoint: Coordinate
): string | null {
  if (place.category === 'neighborhood') return null;
  const { country } = context.cityFile;
  const street = findTaggedStreet(context, place);
  if (!street)
    return (
      context.streetDirectory.listNearbyStreets(arrivalPoint)[0]?.label ?? null
    );
  const [houseNumber] = parseHouseNumbers(
    place.tags['addr:housenumber'] ?? '',
    country
  );
  return houseNumber
    ? formatStreetAddress(houseNumber, street.label, country)
    : street.label;
}

export function locatePlaces(
  context: IndexingContext,
  places: NamedPlace[]
): LocatedPlace[] {
  const airports = places.filter(place => place.category === 'airport');
  const terminals = places.filter(place => place.category === 'terminal');
  const mainEntrances = new SpatialIndex<Coordinate>(
    context.mapData.nodes.filter(node => node.tags.entrance === 'main'),
    entrance => computeBounds([entrance])
  );

  return places.map(place => {
    const mainTerminal =
      place.category === 'airport'
        ? findMainTerminal(place, terminals)
        : undefined;
    const parentAirport =
      place.category === 'terminal'
        ? airports.find(airport => isTerminalOf(airport, place))
        : undefined;
    const arrivalPoint = findArrivalPoint(
      context,
      mainTerminal ?? place,
      mainEntrances
    );
    const address =
      (mainTerminal ?? parentAirport)?.label ??
      describeAddress(context, place, arrivalPoint);
    return { ...place, arrivalPoint, address };
  });
}
