// Finds the public roads of a map: no private lane, and no yard that is cut off.
import type { MapData, MapWay, Tags } from '../../cities/mapData.ts';
import { listStreets } from '../../cities/roads.ts';
import { groupBy } from '../../collections.ts';

const DRIVABLE_HIGHWAY =
  /^((motorway|trunk|primary|secondary|tertiary)(_link)?|unclassified|residential|living_street|service|road)$/;
const CLOSED_ACCESS =
  /^(no|private|agricultural|forestry|emergency|delivery|psv|bus|permit)$/;
const FIXED_BARRIER =
  /^(bollard|block|chain|cycle_barrier|jersey_barrier|kissing_gate|stile)$/;

function getCarAccess(tags: Tags): string | undefined {
  return tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access;
}

function isDrivable(tags: Tags): boolean {
  return (
    DRIVABLE_HIGHWAY.test(tags.highway ?? '') &&
    !CLOSED_ACCESS.test(getCarAccess(tags) ?? '') &&
    tags.area !== 'yes'
  );
}

function isClosedBarrier(tags: Tags): boolean {
  if (!tags.barrier) return false;
  const access = getCarAccess(tags);
  return access ? CLOSED_ACCESS.test(access) : FIXED_BARRIER.test(tags.barrier);
}

function splitAtBarriers(road: MapWay, barrierIds: Set<number>): MapWay[] {
  const index =
    1 + road.nodeIds.slice(1, -1).findIndex(nodeId => barrierIds.has(nodeId));
  if (index === 0) return [road];
  const slicePart = (start: number, end?: number) => ({
    ...road,
    nodeIds: road.nodeIds.slice(start, end),
    coordinates: road.coordinates.slice(start, end),
  });
  return [
    slicePart(0, index + 1),
    ...splitAtBarriers(slicePart(index), barrierIds),
  ];
}

function removeIsolatedYards(
  roads: MapWay[],
  barrierIds: Set<number>
): MapWay[] {
  const visitsByNodeId = groupBy(
    roads.flatMap(road => road.nodeIds.map(nodeId => ({ road, nodeId }))),
    visit => visit.nodeId
  );
  for (const barrierId of barrierIds) visitsByNodeId.delete(barrierId);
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
  // A district that the extract's edge cuts off keeps its curbs. Routing refuses
  // its places, which is better than moving them to another district.
  return networks.filter(network => listStreets(network).length > 0).flat();
}

export function listPublicRoads({ nodes, ways }: MapData): MapWay[] {
  const barrierIds = new Set(
    nodes.filter(node => isClosedBarrier(node.tags)).map(node => node.id)
  );
  const roads = ways
    .filter(way => isDrivable(way.tags))
    .flatMap(road => splitAtBarriers(road, barrierIds));
  return removeIsolatedYards(roads, barrierIds);
}
