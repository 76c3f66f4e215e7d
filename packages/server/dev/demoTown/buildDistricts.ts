// Fills the districts with local streets and buildings.
import { createHash } from 'node:crypto';
import {
  DISTRICTS,
  generateAvenueNames,
  generateStreetNames,
  type District,
} from './districts.ts';
import {
  addRotated,
  closeRing,
  filterSegments,
  isInsideRing,
  measureDistance,
  type Point,
} from './geometry.ts';
import { ARTERIAL_VERTICES } from './mainRoads.ts';
import type { Feature } from './osmXml.ts';
import { SITES, TERRAIN } from './terrain.ts';

const GRID_RADIUS_BLOCKS = 14;
const SEGMENTS_PER_BLOCK = 4;
const OMITTED_BLOCK_RATIO = 0.3;
const BUILDING_SETBACK_M = 24;
const LOT_RANGES = [
  [0.11, 0.49],
  [0.51, 0.89],
] as const;

const BUILDING_OBSTACLES = [
  ...ARTERIAL_VERTICES,
  ...TERRAIN.filter(({ tags }) => tags.railway).flatMap(({ points }) => points),
];

/** A repeatable pseudorandom number in [0, 1). */
function hashToFraction(...keys: (string | number)[]): number {
  return (
    createHash('sha1').update(keys.join()).digest().readUInt16BE() / 2 ** 16
  );
}

function listGridOffsets(stepsPerBlock: number): number[] {
  return Array.from(
    { length: 2 * GRID_RADIUS_BLOCKS * stepsPerBlock + 1 },
    (_, index) => index / stepsPerBlock - GRID_RADIUS_BLOCKS
  );
}

function projectGridPoint(district: District, column: number, row: number) {
  const { center, blockSize, curveAmplitudeM, rotationDegrees } = district;
  const x = column * blockSize.x;
  const y = row * blockSize.y;
  const curvedOffset = {
    x: x + curveAmplitudeM * Math.sin(y / 210),
    y: y + curveAmplitudeM * Math.sin(x / 190 + y / 700),
  };
  return addRotated(center, curvedOffset, rotationDegrees);
}

function isBuildable(district: District, point: Point): boolean {
  return (
    isInsideRing(point, district.boundary) &&
    !SITES.some(site => isInsideRing(point, site.points))
  );
}

/** Keeps the segments that cross the boundary, so that streets reach the arterials. */
function isStreetSegment(district: District, ends: Point[]): boolean {
  const innerEnds = ends.filter(end => isInsideRing(end, district.boundary));
  return (
    innerEnds.length > 0 && innerEnds.every(end => isBuildable(district, end))
  );
}

function buildParallelStreets(
  district: District,
  axis: 'row' | 'column',
  names: Iterator<string, never>
): Feature[] {
  const hasGaps = axis === 'column' && !district.isUrban;
  return listGridOffsets(1).flatMap(lineOffset => {
    const line = listGridOffsets(SEGMENTS_PER_BLOCK).map(offset =>
      axis === 'row'
        ? projectGridPoint(district, offset, lineOffset)
        : projectGridPoint(district, lineOffset, offset)
    );
    const parts = filterSegments(line, (start, end, index) => {
      const blockIndex = Math.floor(index / SEGMENTS_PER_BLOCK);
      return (
        isStreetSegment(district, [start, end]) &&
        !(
          hasGaps &&
          hashToFraction(district.name, lineOffset, blockIndex) <
            OMITTED_BLOCK_RATIO
        )
      );
    }).filter(part => part.length > 3);
    if (parts.length === 0) return [];

    const isCollector = !hasGaps && lineOffset % 6 === 0;
    const isOneWay = district.isUrban && axis === 'column' && !isCollector;
    const tags = {
      highway: isCollector ? 'tertiary' : 'residential',
      name: names.next().value,
      // A street that a site interrupts has dead ends, so it must be two-way.
      ...(isOneWay &&
        parts.length === 1 && { oneway: lineOffset % 2 === 0 ? 'yes' : '-1' }),
    };
    return parts.map(points => ({ tags, points }));
  });
}

export function buildLocalStreets(): Feature[] {
  const streetNames = generateStreetNames();
  return DISTRICTS.flatMap((district, index) => [
    ...buildParallelStreets(district, 'row', streetNames),
    ...buildParallelStreets(
      district,
      'column',
      index === 0 ? generateAvenueNames() : streetNames
    ),
  ]);
}

function buildBlockFootprints(
  district: District,
  column: number,
  row: number
): Point[][] {
  const isMerged = hashToFraction(column, row) < 0.3;
  const columnRanges = isMerged ? [[0.11, 0.89] as const] : LOT_RANGES;
  return columnRanges.flatMap(([west, east]) =>
    LOT_RANGES.map(([south, north]) => {
      const computeInset = (side: string) =>
        0.09 * hashToFraction(column + west, row + south, side) ** 2;
      const left = column + west + computeInset('west');
      const right = column + east - computeInset('east');
      const bottom = row + south + computeInset('south');
      const top = row + north - computeInset('north');
      return [
        projectGridPoint(district, left, bottom),
        projectGridPoint(district, right, bottom),
        projectGridPoint(district, right, top),
        projectGridPoint(district, left, top),
      ];
    })
  );
}

function isVacant(district: District, footprint: Point[]): boolean {
  return (
    footprint.every(corner => isBuildable(district, corner)) &&
    !BUILDING_OBSTACLES.some(
      obstacle =>
        isInsideRing(obstacle, footprint) ||
        footprint.some(
          corner => measureDistance(corner, obstacle) < BUILDING_SETBACK_M
        )
    )
  );
}

export function buildBuildings(): Feature[] {
  const offsets = listGridOffsets(1);
  return DISTRICTS.filter(district => district.isUrban).flatMap(district =>
    offsets
      .flatMap(column =>
        offsets.flatMap(row => buildBlockFootprints(district, column, row))
      )
      .map(closeRing)
      .filter(footprint => isVacant(district, footprint))
      .map(points => ({ tags: { building: 'yes' }, points }))
  );
}
