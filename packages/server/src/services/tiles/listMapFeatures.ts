// Selects what the map draws from an extract.
import type { Coordinate } from '@evenfare/shared/contract/places';
import { computeBounds } from '../cities/bounds.ts';
import { closeOutline } from '../cities/geometry/closeOutline.ts';
import {
  convertToPosition,
  type Line,
  type Polygon,
  type Position,
} from '../cities/geometry/positions.ts';
import {
  isClosedWay,
  type MapData,
  type MapWay,
  type Tags,
} from '../cities/mapData.ts';
import { hasFlag, measureRoadExtent } from '../cities/roads.ts';
import {
  AREA_RULES,
  findRule,
  LABEL_RULES,
  LINE_RULES,
  SEA_RULE,
  type FeatureRule,
} from './featureRules.ts';

// Continues the sea past the extract, so a zoomed-out map shows no false shore.
const SEA_PADDING_DEGREES = 0.15;

export interface MapFeature {
  rule: FeatureRule;
  name?: string;
  geometry:
    | { type: 'Point'; coordinates: Position }
    | { type: 'LineString'; coordinates: Line }
    | { type: 'MultiPolygon'; coordinates: Polygon[] };
}

function createSeaFeature(ways: MapWay[]): MapFeature | undefined {
  const coastlines = ways
    .filter(way => way.tags.natural === 'coastline')
    .map(way => way.coordinates.map(convertToPosition));
  if (coastlines.length === 0) {
    return undefined;
  }
  const coordinates = closeOutline(
    coastlines,
    measureRoadExtent(ways),
    SEA_PADDING_DEGREES
  );
  return { rule: SEA_RULE, geometry: { type: 'MultiPolygon', coordinates } };
}

function createAreaFeature(
  tags: Tags,
  polygons: Coordinate[][][]
): MapFeature | undefined {
  const rule = findRule(AREA_RULES, tags);
  if (!rule) {
    return undefined;
  }
  const coordinates = polygons.map(rings =>
    rings.map(ring => ring.map(convertToPosition))
  );
  return { rule, geometry: { type: 'MultiPolygon', coordinates } };
}

function createLineFeature({
  tags,
  coordinates,
}: MapWay): MapFeature | undefined {
  const rule = findRule(LINE_RULES, tags);
  const isMinorRail =
    rule?.properties.class === 'rail' &&
    (hasFlag(tags, 'tunnel') || hasFlag(tags, 'service'));
  if (!rule || isMinorRail || hasFlag(tags, 'area')) {
    return undefined;
  }
  return {
    rule,
    name: 'highway' in tags ? tags.name : undefined,
    geometry: {
      type: 'LineString',
      coordinates: coordinates.map(convertToPosition),
    },
  };
}

function createLabelFeature(
  tags: Tags,
  outline: Coordinate[]
): MapFeature | undefined {
  const rule = tags.name && findRule(LABEL_RULES, tags);
  if (!rule) {
    return undefined;
  }
  const { south, west, north, east } = computeBounds(outline);
  return {
    rule,
    name: tags.name,
    geometry: {
      type: 'Point',
      coordinates: [(west + east) / 2, (south + north) / 2],
    },
  };
}

export function listMapFeatures({
  nodes,
  ways,
  multipolygons,
}: MapData): MapFeature[] {
  const areas = [
    ...multipolygons,
    ...ways
      .filter(isClosedWay)
      .map(({ tags, coordinates }) => ({ tags, polygons: [[coordinates]] })),
  ];
  const nodeLabels = nodes.map(node => createLabelFeature(node.tags, [node]));
  // A place is often mapped twice, as a node and as an area.
  const nodeLabelNames = new Set(nodeLabels.map(label => label?.name));
  const areaLabels = areas
    .filter(({ tags }) => !nodeLabelNames.has(tags.name))
    .map(({ tags, polygons }) =>
      createLabelFeature(tags, polygons[0]?.[0] ?? [])
    );
  return [
    createSeaFeature(ways),
    ...areas.map(({ tags, polygons }) => createAreaFeature(tags, polygons)),
    ...ways.map(createLineFeature),
    ...nodeLabels,
    ...areaLabels,
  ].filter(feature => feature !== undefined);
}
