// Writes the roads of an extract as OpenStreetMap XML for Valhalla. Given the
// extract itself, Valhalla would drop every clipped way and reject unsorted ids.
import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import escapeHtml from 'escape-html';
import type { CityFile } from '../cities/cityFile.ts';
import type { MapData, MapRelation, MapWay, Tags } from '../cities/mapData.ts';
import { hasFlag } from '../cities/roads.ts';

const CAR_FREE_HIGHWAY_PATTERN =
  /^(footway|path|cycleway|steps|bridleway|corridor|platform|pedestrian)$/;
const CAR_ACCESS_KEYS = ['motorcar', 'motor_vehicle', 'vehicle'];
// PBF can hold characters that XML forbids.
const UNSAFE_CHARACTER_PATTERN = /[\p{Control}\uFFFE\uFFFF]/gu;

interface NumberedRoad extends MapWay {
  outputId: number;
}

/** A coarse filter. Valhalla applies the full access rules. */
export function mayAllowCars({ tags }: MapWay): boolean {
  return (
    tags.highway !== undefined &&
    (!CAR_FREE_HIGHWAY_PATTERN.test(tags.highway) ||
      CAR_ACCESS_KEYS.some(key => hasFlag(tags, key)))
  );
}

function escapeAttribute(text: string): string {
  return escapeHtml(text.replace(UNSAFE_CHARACTER_PATTERN, ' '));
}

function formatTags(tags: Tags = {}): string {
  return Object.entries(tags)
    .map(
      ([key, value]) =>
        `<tag k="${escapeAttribute(key)}" v="${escapeAttribute(value)}"/>`
    )
    .join('');
}

/** Returns null if a member is outside the road network. */
function formatRestrictionMembers(
  { members }: MapRelation,
  outputNodeIds: Map<number, number>,
  roadsByWayId: Map<number, NumberedRoad[]>
): string | null {
  const viaNode = members.find(
    ({ type, role }) => type === 'node' && role === 'via'
  );
  // Of a clipped way's runs, the restriction applies to the one at its junction.
  const findOutputWayId = (wayId: number) =>
    roadsByWayId
      .get(wayId)
      ?.find(road => !viaNode || road.nodeIds.includes(viaNode.ref))?.outputId;

  let xml = '';
  for (const { type, ref, role } of members) {
    const outputId =
      type === 'node' ? outputNodeIds.get(ref) : findOutputWayId(ref);
    if (outputId === undefined) {
      return null;
    }
    xml += `<member type="${escapeAttribute(type)}" ref="${outputId}" role="${escapeAttribute(role)}"/>`;
  }
  return xml;
}

function* generateXml(
  mapData: MapData,
  drivingSide: CityFile['drivingSide']
): Generator<string> {
  const roads = mapData.ways
    .filter(mayAllowCars)
    .map((way, index) => ({ ...way, outputId: index + 1 }));
  const tagsByNodeId = new Map(mapData.nodes.map(({ id, tags }) => [id, tags]));
  yield '<?xml version="1.0" encoding="UTF-8"?>\n<osm version="0.6">\n';

  const outputNodeIds = new Map<number, number>();
  for (const { nodeIds, coordinates } of roads) {
    for (const [index, { lat, lon }] of coordinates.entries()) {
      const nodeId = nodeIds[index];
      if (nodeId !== undefined && !outputNodeIds.has(nodeId)) {
        const outputId = outputNodeIds.size + 1;
        outputNodeIds.set(nodeId, outputId);
        yield `<node id="${outputId}" lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">${formatTags(tagsByNodeId.get(nodeId))}</node>\n`;
      }
    }
  }

  const roadsByWayId = new Map<number, NumberedRoad[]>();
  for (const road of roads) {
    roadsByWayId.set(road.id, [...(roadsByWayId.get(road.id) ?? []), road]);
    const refs = road.nodeIds.map(
      nodeId => `<nd ref="${outputNodeIds.get(nodeId)}"/>`
    );
    const tags = { driving_side: drivingSide, ...road.tags };
    yield `<way id="${road.outputId}">${refs.join('')}${formatTags(tags)}</way>\n`;
  }

  for (const [index, restriction] of mapData.turnRestrictions.entries()) {
    const members = formatRestrictionMembers(
      restriction,
      outputNodeIds,
      roadsByWayId
    );
    if (members) {
      yield `<relation id="${index + 1}">${members}${formatTags(restriction.tags)}</relation>\n`;
    }
  }
  yield '</osm>\n';
}

export function writeRoadNetwork(
  mapData: MapData,
  drivingSide: CityFile['drivingSide'],
  outputPath: string
): Promise<void> {
  return pipeline(
    generateXml(mapData, drivingSide),
    createWriteStream(outputPath, { highWaterMark: 2 ** 20 })
  );
}
