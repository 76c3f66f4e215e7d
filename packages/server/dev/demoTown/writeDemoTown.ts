// Writes the fictional town of Port Alden as an OpenStreetMap extract and a city file.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buildBuildings, buildLocalStreets } from './buildDistricts.ts';
import { buildPlaces, TOWN_NAME } from './buildPlaces.ts';
import { connectRoads } from './connectRoads.ts';
import {
  closeRing,
  filterSegments,
  isInsideRing,
  type Point,
} from './geometry.ts';
import { ARTERIALS, buildMotorway } from './mainRoads.ts';
import {
  convertToCoordinate,
  serializeOsmXml,
  type Feature,
} from './osmXml.ts';
import { MAP_EXTENT, RIVER, TERRAIN } from './terrain.ts';

const MAP_FILE_NAME = 'port-alden.osm';
const CITY_FILE_NAME = 'port-alden.json';
const MAP_WIDTH_M = MAP_EXTENT.east - MAP_EXTENT.west;
const SERVICE_AREA_INSET_M = 400;

/** 162 Market Street, in Downtown. */
export const DEMO_RIDER_POSITION = convertToCoordinate({ x: 41, y: 90 });

function splitAtBridges({ tags, points }: Feature): Feature[] {
  const isOverRiver = (start: Point, end: Point) =>
    isInsideRing(start, RIVER.points) || isInsideRing(end, RIVER.points);
  const landParts = filterSegments(
    points,
    (start, end) => !isOverRiver(start, end)
  );
  const bridgeTags = { ...tags, bridge: 'yes', layer: '1' };
  return [
    ...landParts.map(part => ({ tags, points: part })),
    ...filterSegments(points, isOverRiver).map(part => ({
      tags: bridgeTags,
      points: part,
    })),
  ];
}

function buildTown(): Feature[] {
  const streets = connectRoads([...ARTERIALS, ...buildLocalStreets()]);
  return [
    ...TERRAIN,
    ...[...streets, ...buildMotorway()].flatMap(splitAtBridges),
    ...buildBuildings(),
    ...buildPlaces(streets),
  ];
}

function repeatEastward(features: Feature[], copyCount: number): Feature[] {
  return Array.from({ length: copyCount }).flatMap((_, copyIndex) =>
    features.map(({ tags, points }) => ({
      tags,
      points: points.map(({ x, y }) => ({ x: x + copyIndex * MAP_WIDTH_M, y })),
    }))
  );
}

function buildCityFile(southwest: Point, northeast: Point) {
  const west = southwest.x + SERVICE_AREA_INSET_M;
  const south = southwest.y + SERVICE_AREA_INSET_M;
  const east = northeast.x - SERVICE_AREA_INSET_M;
  const north = northeast.y - SERVICE_AREA_INSET_M;
  const ring = closeRing([
    { x: west, y: south },
    { x: east, y: south },
    { x: east, y: north },
    { x: west, y: north },
  ]).map(convertToCoordinate);
  return {
    name: TOWN_NAME,
    map: MAP_FILE_NAME,
    country: 'US',
    languages: ['en'],
    timeZone: 'America/New_York',
    currency: 'USD',
    distanceUnit: 'mi',
    drivingSide: 'right',
    emergencyNumber: '911',
    polygon: {
      type: 'Polygon',
      coordinates: [ring.map(({ lat, lon }) => [lon, lat])],
    },
  };
}

/**
 * Returns the path of the city file. The output is deterministic.
 * `scale` is the number of copies of the town, joined along the coast.
 */
export async function writeDemoTown(
  outputDirectory: string,
  { scale = 1 } = {}
): Promise<string> {
  const southwest = { x: MAP_EXTENT.west, y: MAP_EXTENT.south };
  const northeast = {
    x: MAP_EXTENT.west + scale * MAP_WIDTH_M,
    y: MAP_EXTENT.north,
  };
  const features = repeatEastward(buildTown(), scale);
  const cityFilePath = path.join(outputDirectory, CITY_FILE_NAME);
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(
    path.join(outputDirectory, MAP_FILE_NAME),
    serializeOsmXml(features, southwest, northeast)
  );
  await writeFile(
    cityFilePath,
    JSON.stringify(buildCityFile(southwest, northeast), null, 2)
  );
  return cityFilePath;
}
