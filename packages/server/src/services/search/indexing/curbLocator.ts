// Finds the nearest point where a car may stop.
import type { Coordinate } from '@evenfare/shared/contract/places';
import { computeDistanceM } from '@evenfare/shared/geo/distance';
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
  private readonly segments: SpatialIndex<Segment>;

  constructor(mapData: MapData) {
    const segments = listPublicRoads(mapData)
      .filter(road => allowsStopping(road.tags))
      .flatMap(road => listSegments(road.coordinates));
    this.segments = new SpatialIndex(segments, computeBounds);
  }

  /** Returns `point` itself if the map has no roads. */
  findCurb(point: Coordinate): Coordinate {
    const candidates = this.segments
      .findNearby(point, Infinity, CANDIDATE_SEGMENT_COUNT)
      .map(segment => projectOntoSegment(point, segment));
    return findNearest(point, candidates) ?? point;
  }

  /** Keeps a point that is a short walk from a curb, and moves any other to one. */
  findReachablePoint(point: Coordinate): Coordinate {
    const curb = this.findCurb(point);
    return computeDistanceM(point, curb) <= MAX_WALK_DISTANCE_M ? point : curb;
  }
}
