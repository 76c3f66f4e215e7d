// An OpenStreetMap extract in memory: the input of routing, search and the map tiles.
import type { Coordinate } from '@evenfare/shared/contract/places';
import type { Bounds } from './bounds.ts';

export type Tags = Record<string, string>;

export interface MapNode extends Coordinate {
  id: number;
  tags: Tags;
}

/**
 * `nodeIds` and `coordinates` are parallel and have at least two entries. A way
 * that the extract clips appears once for each run of nodes that it still has.
 */
export interface MapWay {
  id: number;
  tags: Tags;
  nodeIds: number[];
  coordinates: Coordinate[];
}

export interface MapMultipolygon {
  id: number;
  tags: Tags;
  /** Each polygon is a closed outer ring followed by its holes. */
  polygons: Coordinate[][][];
}

export interface MapRelation {
  id: number;
  tags?: Tags;
  members: { type: string; ref: number; role: string }[];
}

/** Holds tagged elements only. */
export interface MapData {
  /** The bounds of the streets. */
  bounds: Bounds;
  nodes: MapNode[];
  ways: MapWay[];
  multipolygons: MapMultipolygon[];
  turnRestrictions: MapRelation[];
}

export function isClosedWay({ nodeIds }: Pick<MapWay, 'nodeIds'>): boolean {
  return nodeIds.length >= 4 && nodeIds[0] === nodeIds.at(-1);
}
