// Serializes the town's features as OpenStreetMap XML.
import type { Coordinate } from '@evenfare/shared/contract/places';
import escapeHtml from 'escape-html';
import { formatPointKey, getVertex, type Point } from './geometry.ts';

export type Tags = Record<string, string>;

/** A node if it has one point, otherwise a way. */
export interface Feature {
  points: Point[];
  tags: Tags;
}

const TOWN_CENTER = { lat: 41.45, lon: -71.35 };
const METERS_PER_DEGREE = { lat: 111_195, lon: 83_345 };

export function convertToCoordinate({ x, y }: Point): Coordinate {
  return {
    lat: Number((TOWN_CENTER.lat + y / METERS_PER_DEGREE.lat).toFixed(7)),
    lon: Number((TOWN_CENTER.lon + x / METERS_PER_DEGREE.lon).toFixed(7)),
  };
}

/** Parses "key=value;key=value". */
export function parseTags(text: string): Tags {
  return Object.fromEntries(
    text.split(';').map(pair => pair.split('=') as [string, string])
  );
}

function serializeTags(tags: Tags): string {
  return Object.entries(tags)
    .map(([key, value]) => `<tag k="${key}" v="${escapeHtml(value)}"/>`)
    .join('');
}

export function serializeOsmXml(
  features: Feature[],
  southwest: Point,
  northeast: Point
): string {
  const nodes: string[] = [];
  const ways: string[] = [];
  const vertexIds = new Map<string, number>();

  function addNode(point: Point, tags: Tags): number {
    const { lat, lon } = convertToCoordinate(point);
    return nodes.push(
      `<node id="${nodes.length + 1}" lat="${lat}" lon="${lon}">${serializeTags(tags)}</node>`
    );
  }

  function serializeVertex(point: Point): string {
    const key = formatPointKey(point);
    const nodeId = vertexIds.get(key) ?? addNode(point, {});
    vertexIds.set(key, nodeId);
    return `<nd ref="${nodeId}"/>`;
  }

  for (const { points, tags } of features) {
    if (points.length === 1) {
      addNode(getVertex(points, 0), tags);
    } else {
      const content =
        points.map(serializeVertex).join('') + serializeTags(tags);
      ways.push(`<way id="${ways.length + 1}">${content}</way>`);
    }
  }

  const min = convertToCoordinate(southwest);
  const max = convertToCoordinate(northeast);
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<osm version="0.6" generator="Evenfare">',
    `<bounds minlat="${min.lat}" minlon="${min.lon}" maxlat="${max.lat}" maxlon="${max.lon}"/>`,
    ...nodes,
    ...ways,
    '</osm>\n',
  ].join('\n');
}
