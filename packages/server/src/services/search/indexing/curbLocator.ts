// Finds the nearest point where a car may stop.
import type { Coordinate } from '@evenfare/shared/contract/places';
import {
  computeDistanceM,
  interpolateCoordinate,
} from '@evenfare/shared/geo/distance';
import { computeBounds } from '../../cities/bounds.ts';
import type { MapData, Tags } from '../../cities/mapData.ts';
import {
  findNearest,
  listSegments,
  projectOntoSegment,
  type Segment,
} from '../geometry.ts';
import { SpatialIndex } from '../spatialIndex.ts';
import { listPublicRoads } from './listPublicRoads.ts';

const THROUGH_HIGHWAY = /^(trunk|primary|secondary)/;
/** Well below the distance from a road at which routing refuses a point. */
const MAX_WALK_DISTANCE_M = 150;
const CANDIDATE_SEGMENT_COUNT = 12;
/** Small enough to keep a point on its own lot. */
const FRONTAGE_SHIFTS_M = [4, 8, 12];

interface Curb extends Coordinate {
  roadName: string | undefined;
}

function allowsStopping({
  highway = '',
  tunnel = 'no',
  bridge = 'no',
  motorroad,
  service,
}: Tags): boolean {
  return (
    !highway.startsWith('motorway') &&
    motorroad !== 'yes' &&
    tunnel === 'no' &&
    service !== 'drive-through' &&
    service !== 'emergency_access' &&
    // A minor bridge is allowed: the departures level of a terminal is often one.
    (bridge === 'no' || !THROUGH_HIGHWAY.test(highway))
  );
}

export class CurbLocator {
  private readonly segments: SpatialIndex<{ segment: Segment; tags: Tags }>;

  constructor(mapData: MapData) {
    const segments = listPublicRoads(mapData)
      .filter(road => allowsStopping(road.tags))
      .flatMap(({ coordinates, tags }) =>
        listSegments(coordinates).map(segment => ({ segment, tags }))
      );
    this.segments = new SpatialIndex(segments, ({ segment }) =>
      computeBounds(segment)
    );
  }

  /** Returns `point` itself if the map has no roads. */
  findCurb(point: Coordinate): Coordinate {
    const { lat, lon } = findNearest(point, this.listCurbs(point)) ?? point;
    return { lat, lon };
  }

  /**
   * Moves a point that is beyond a short walk from any curb to the nearest one.
   * Any other is shifted toward `streetName` if another road is nearer, because
   * a route ends at the nearest road, which could be a back alley.
   */
  findReachablePoint(point: Coordinate, streetName = ''): Coordinate {
    const curbs = this.listCurbs(point);
    const nearestCurb = findNearest(point, curbs) ?? point;
    if (computeDistanceM(point, nearestCurb) > MAX_WALK_DISTANCE_M) {
      return { lat: nearestCurb.lat, lon: nearestCurb.lon };
    }
    const frontage = findNearest(
      point,
      curbs.filter(curb => curb.roadName === streetName)
    );
    if (!frontage || frontage === nearestCurb) return point;
    const distanceM = computeDistanceM(point, frontage);
    if (distanceM > MAX_WALK_DISTANCE_M) return point;

    const frontPoint = FRONTAGE_SHIFTS_M.map(shiftM =>
      interpolateCoordinate(point, frontage, Math.min(1, shiftM / distanceM))
    ).find(
      shifted =>
        findNearest(shifted, this.listCurbs(shifted))?.roadName === streetName
    );
    return frontPoint ?? point;
  }

  private listCurbs(point: Coordinate): Curb[] {
    return this.segments
      .findNearby(point, Infinity, CANDIDATE_SEGMENT_COUNT)
      .map(({ segment, tags }) => {
        const { lat, lon } = projectOntoSegment(point, segment);
        return { lat, lon, roadName: tags.name };
      });
  }
}
