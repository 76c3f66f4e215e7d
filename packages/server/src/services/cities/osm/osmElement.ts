// The elements that the PBF and XML parsers both emit.
import type { MapRelation, Tags } from '../mapData.ts';

interface OsmNode {
  type: 'node';
  id: number;
  lat: number;
  lon: number;
  tags?: Tags;
}

export interface OsmWay {
  type: 'way';
  id: number;
  refs: number[];
  tags?: Tags;
}

export interface OsmRelation extends MapRelation {
  type: 'relation';
}

export type OsmElement = OsmNode | OsmWay | OsmRelation;

export type OsmParser = (
  chunks: AsyncIterable<Buffer>,
  onElement: (element: OsmElement) => void
) => Promise<void>;
