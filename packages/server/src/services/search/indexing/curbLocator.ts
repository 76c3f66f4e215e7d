// Finds the nearest point where a car may stop.
import type { Coordinate } from '@evenfare/shared/contract/places';
import { computeDistanceM } from '@evenfare/shared/geo/distance';
import { computeBounds } from '../../cities/bounds.ts';
import type { MapWay, Tags } from '../../cities/mapData.ts';
import { groupBy } from '../../collections.ts';
import {
  findNearest,
  listSegments,
  projectOntoSegment,
  type Segment,
} from '../geometry.ts';
import { SpatialIndex } from '../spatialIndex.ts';

const DRIVABLE_HIGHWAY =
  /^((motorway|trunk|primary|secondary|tertiary)(_link)?|unclassified|residential|living_street|service|road)$/;
const CLOSED_ACCESS =
  /^(no|private|agricultural|forestry|emergency|delivery|psv|bus|permit)$/;
const THROUGH_HIGHWAY = /^(trunk|primary|secondary)/;
/** A group of roads smaller than this share of the largest one is cut off from it. */
const MIN_NETWORK_SIZE_RATIO = 0.05;
/** Well below the distance from a road at which routing refuses a point. */
const MAX_WALK_DISTANCE_M = 150;
const CANDIDATE_SEGMENT_COUNT = 12;

function isDrivable(tags: Tags): boolean {
  const access =
    tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access ?? '';
  return (
    DRIVABLE_HIGHWAY.test(tags.highway ?? '') &&
    !CLOSED_ACCESS.test(access) &&
    tags.area !== 'yes'
  );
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

function removeIsolatedRoads(roads: MapWay[]): MapWay[] {
  const visitsByNodeId = groupBy(
    roads.flatMap(road => road.nodeIds.map(nodeId => ({ road, nodeId }))),
    visit => visit.nodeId
  );
  const unassignedRoads = new Set(roads);
  const networks: MapWay[][] = [];
  for (const firstRoad of unassignedRoads) {
    unassignedRoads.delete(firstRoad);
    const network = [firstRoad];
    // A breadth-first search: the loop also visits the roads that it appends.
    for (const { nodeIds } of network) {
      for (const { road } of nodeIds.flatMap(
        id => visitsByNodeId.get(id) ?? []
      )) {
        if (unassignedRoads.delete(road)) network.push(road);
      }
    }
    networks.push(network);
  }
  const largestSize = networks.reduce(
    (size, network) => Math.max(size, network.length),
    0
  );
  return networks
    .filter(network => network.length >= largestSize * MIN_NETWORK_SIZE_RATIO)
    .flat();
}

export class CurbLocator {
  private readonly segments: SpatialIndex<Segment>;

  constructor(ways: MapWay[]) {
    const segments = removeIsolatedRoads(
      ways.filter(way => isDrivable(way.tags))
    )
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
