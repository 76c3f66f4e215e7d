// Resolves an extract's ways to coordinates and its relations to polygons.
import type { Coordinate } from '@evenfare/shared/contract/places';
import { computeBounds } from '../bounds.ts';
import { closeOutline } from '../geometry/closeOutline.ts';
import { joinLines } from '../geometry/joinLines.ts';
import { nestRings } from '../geometry/nestRings.ts';
import {
  convertToCoordinate,
  convertToPosition,
  isClosedLine,
} from '../geometry/positions.ts';
import { CityImportError } from '../importError.ts';
import {
  isClosedWay,
  type MapData,
  type MapMultipolygon,
  type MapWay,
  type Tags,
} from '../mapData.ts';
import { listStreets, measureRoadExtent, type RoadExtent } from '../roads.ts';
import { readExtract, type Extract } from './readExtract.ts';

interface Outline {
  id: number;
  tags: Tags;
  runs: { coordinates: Coordinate[] }[];
}

function isLinearFeature(tags: Tags): boolean {
  return 'highway' in tags || 'railway' in tags || tags.natural === 'coastline';
}

function resolveWays({ waysById, nodeStore }: Extract) {
  const ways: MapWay[] = [];
  const clippedOutlines: Outline[] = [];
  for (const { id, tags, refs } of waysById.values()) {
    if (!tags) {
      continue;
    }
    const runs = nodeStore.resolveRuns(refs);
    const isClipped = runs[0]?.nodeIds.length !== refs.length;
    if (isClipped && isClosedWay({ nodeIds: refs }) && !isLinearFeature(tags)) {
      clippedOutlines.push({ id, tags, runs });
    } else {
      ways.push(...runs.map(run => ({ id, tags, ...run })));
    }
  }
  return { ways, clippedOutlines };
}

function resolveRelations({
  relations,
  waysById,
  nodeStore,
}: Extract): Outline[] {
  return relations.flatMap(({ id, tags, members }) => {
    if (tags?.type !== 'multipolygon' && tags?.type !== 'boundary') {
      return [];
    }
    const wayIds = new Set(
      members.filter(({ type }) => type === 'way').map(({ ref }) => ref)
    );
    const runs = [...wayIds].flatMap(wayId =>
      nodeStore.resolveRuns(waysById.get(wayId)?.refs ?? [])
    );
    return { id, tags, runs };
  });
}

function assembleMultipolygon(
  { id, tags, runs }: Outline,
  roadExtent: RoadExtent
): MapMultipolygon {
  const lines = joinLines(
    runs.map(run => run.coordinates.map(convertToPosition))
  );
  // A district has streets on both sides, so closeOutline cannot find its inside.
  const isDistrict = tags.boundary === 'administrative' || 'place' in tags;
  const polygons =
    isDistrict || lines.every(isClosedLine)
      ? nestRings(lines.filter(isClosedLine))
      : closeOutline(lines, roadExtent);
  return {
    id,
    tags,
    polygons: polygons.map(rings =>
      rings.map(ring => ring.map(convertToCoordinate))
    ),
  };
}

export async function readMapData(
  mapPath: string,
  onProgress: (fraction: number) => void = () => undefined
): Promise<MapData> {
  const extract = await readExtract(mapPath, onProgress);
  const { ways, clippedOutlines } = resolveWays(extract);
  const streets = listStreets(ways);
  if (streets.length === 0) {
    throw new CityImportError(
      `The map ${mapPath} has no roads. It is truncated, filtered, or not OpenStreetMap data.`
    );
  }
  const roadExtent = measureRoadExtent(ways);
  return {
    bounds: computeBounds(streets.flatMap(way => way.coordinates)),
    nodes: extract.taggedNodes,
    ways,
    multipolygons: [...resolveRelations(extract), ...clippedOutlines]
      .map(outline => assembleMultipolygon(outline, roadExtent))
      .filter(({ polygons }) => polygons.length > 0),
    turnRestrictions: extract.relations.filter(({ tags }) =>
      tags?.type?.startsWith('restriction')
    ),
  };
}
