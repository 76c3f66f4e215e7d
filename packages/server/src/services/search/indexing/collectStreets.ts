// Joins the ways of a map into streets, and finds where the streets meet.
import type { Coordinate } from '@evenfare/shared/contract/places';
import { computeDistanceM } from '@evenfare/shared/geo/distance';
import type { MapWay } from '../../cities/mapData.ts';
import { findMinimum, groupBy } from '../../collections.ts';
import { computeExtent } from '../geometry.ts';
import type { Crossing } from '../searchEntry.ts';
import type { Lexicon } from '../text/lexicon.ts';
import { cleanName, readAlternativeNames } from './readNames.ts';

export interface Street {
  id: number;
  label: string;
  alternativeNames: string[];
  importance: number;
  lines: Coordinate[][];
  crossings: Crossing[];
}

// Motorways are absent because no ride starts or ends on one.
const IMPORTANCE_BY_HIGHWAY = new Map(
  Object.entries({
    trunk: 0.4,
    primary: 0.55,
    secondary: 0.5,
    tertiary: 0.4,
    pedestrian: 0.35,
    residential: 0.3,
    living_street: 0.3,
    unclassified: 0.3,
    road: 0.2,
    service: 0.1,
  })
);
/** Ways of one name that are farther apart than this are different streets. */
const MAX_GAP_M = 800;
/** Divided roads meet at several nodes within this distance. */
const INTERSECTION_RADIUS_M = 150;

function clusterWays(ways: MapWay[]): MapWay[][] {
  const unassigned = new Set(
    ways.map(way => ({ way, ...computeExtent(way.coordinates) }))
  );
  const clusters: MapWay[][] = [];
  for (const first of unassigned) {
    unassigned.delete(first);
    const cluster = [first];
    for (const member of cluster) {
      for (const other of unassigned) {
        const gapM =
          computeDistanceM(member.center, other.center) -
          member.radiusM -
          other.radiusM;
        if (gapM > MAX_GAP_M) continue;
        unassigned.delete(other);
        cluster.push(other);
      }
    }
    clusters.push(cluster.map(member => member.way));
  }
  return clusters;
}

function createStreet(ways: MapWay[], id: number): Street {
  const waysByName = groupBy(ways, way => cleanName(way.tags.name));
  const [label = ''] =
    findMinimum(waysByName, ([, namedWays]) => -namedWays.length) ?? [];
  return {
    id,
    label,
    alternativeNames: ways.flatMap(way => readAlternativeNames(way.tags)),
    importance: Math.max(
      ...ways.map(way => IMPORTANCE_BY_HIGHWAY.get(way.tags.highway ?? '') ?? 0)
    ),
    lines: ways.map(way => way.coordinates),
    crossings: [],
  };
}

function addCrossing(
  street: Street,
  other: Street,
  { lat, lon }: Coordinate
): void {
  const isKnown = street.crossings.some(
    crossing =>
      crossing.streetId === other.id &&
      computeDistanceM(crossing, { lat, lon }) < INTERSECTION_RADIUS_M
  );
  if (!isKnown) street.crossings.push({ streetId: other.id, lat, lon });
}

export function collectStreets(ways: MapWay[], lexicon: Lexicon): Street[] {
  const waysByName = groupBy(
    ways.filter(
      ({ tags }) =>
        IMPORTANCE_BY_HIGHWAY.has(tags.highway ?? '') && cleanName(tags.name)
    ),
    way => lexicon.listCanonicalWords(cleanName(way.tags.name)).join(' ')
  );
  const streetsByNodeId = new Map<number | undefined, Street[]>();

  function connectWay(street: Street, { nodeIds, coordinates }: MapWay): void {
    coordinates.forEach((coordinate, index) => {
      const otherStreets = streetsByNodeId.get(nodeIds[index]) ?? [];
      if (otherStreets.includes(street)) return;
      for (const other of otherStreets) {
        addCrossing(street, other, coordinate);
        addCrossing(other, street, coordinate);
      }
      streetsByNodeId.set(nodeIds[index], [...otherStreets, street]);
    });
  }

  return [...waysByName.values()].flatMap(clusterWays).map((streetWays, id) => {
    const street = createStreet(streetWays, id);
    for (const way of streetWays) connectWay(street, way);
    return street;
  });
}
