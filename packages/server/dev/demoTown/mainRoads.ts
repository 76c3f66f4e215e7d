// The arterial roads, which bound the districts, and the motorway with its ramps.
import {
  buildCurve,
  findNearestIndex,
  getVertex,
  measureDistance,
  offsetLine,
  offsetVertex,
  parsePoint,
  parsePoints,
  type Point,
} from './geometry.ts';
import { parseTags, type Feature } from './osmXml.ts';

// Named like map squares: columns A to G run west to east, rows 0 to 6 south to north.
const JUNCTIONS = parseTags(
  `A1=-3800,-1130 A2=-3900,-100 A3=-3700,1100
   B0=-1850,-2130 B1=-2850,-1420 B2=-2500,-350 B3=-2450,920 B4=-2200,2050 B5=-2100,3000
   C1=-1530,-1550 C2=-1080,-500 C3=-1080,850 C4=-800,1980 CW=-1180,180 CX=-750,1480
   D2=-580,-500 D3=-620,800 D4=-330,2060 D5=-620,3050 D6=-380,3800 DW=-720,200 DX=-290,1450
   E2=800,-650 E3=900,850 E4=1000,2100 E5=1080,2980 E6=950,3900
   F2=2000,-1270 F3=2150,450 F4=2220,1850 F5=2330,2950 F6=2050,3700 FW=2230,1080 FX=2240,1440
   G2=3400,-930 G3=3550,330`.replace(/\s+/g, ';')
);

const RAMP_VERTEX_COUNT = 12;
const RAMP_OFFSET_M = 110;

function parseJunctions(names: string): Point[] {
  return names.split(' ').map(name => parsePoint(JUNCTIONS[name] ?? name));
}

function defineRoad(
  highway: string,
  name: string,
  junctions: string,
  tags = {}
): Feature {
  return {
    tags: { highway, name, ...tags },
    points: buildCurve(parseJunctions(junctions)),
  };
}

export const ARTERIALS = [
  defineRoad('primary', 'Harbor Boulevard', 'A2 B2 C2 D2 E2'),
  defineRoad('primary', 'Commonwealth Avenue', 'A3 B3 C3 D3 E3 F3 G3'),
  defineRoad('primary', 'Broadway', 'E2 E3 E4 E5 E6'),
  defineRoad('primary', 'Western Avenue', 'B1 B2 B3 B4 B5'),
  defineRoad('primary', 'Airport Road', 'F2 F3 FW FX F4 F5 F6'),
  defineRoad('secondary', 'Ocean Drive', 'E2 F2 2700,-1220 G2'),
  defineRoad('secondary', 'Lighthouse Road', 'A1 B1 B0 C1 C2'),
  defineRoad('secondary', 'Foundry Road', 'B4 C4 D4 E4 F4'),
  defineRoad('secondary', 'Riverside Drive', 'D2 DW D3 DX D4'),
  defineRoad('secondary', 'Old Post Road', 'B5 D5 E5 F5'),
  defineRoad('tertiary', 'Millrace Road', 'C2 CW C3 CX C4'),
  defineRoad('tertiary', 'Drawbridge Street', 'CW DW'),
  defineRoad('tertiary', 'College Road', 'A1 A2 A3'),
  defineRoad('tertiary', 'Saltmarsh Road', 'G2 3600,-350 G3'),
  defineRoad('tertiary', 'Ridge Road', 'D5 D6 E6 F6'),
  defineRoad('tertiary', 'Fairway Drive', 'A3 -3900,1750 -3250,2200 B4'),
  defineRoad(
    'tertiary',
    'Terminal Drive',
    'FW 2560,1080 2665,1170 2665,1350 2560,1440 FX',
    { oneway: 'yes' }
  ),
];

export const ARTERIAL_VERTICES = ARTERIALS.flatMap(road => road.points);

/** The part of an arterial that leads from one junction to the next. */
function traceArterial(from: Point, to: Point): Point[] {
  for (const { points } of ARTERIALS) {
    const fromIndex = points.findIndex(
      point => measureDistance(point, from) < 1
    );
    const toIndex = points.findIndex(point => measureDistance(point, to) < 1);
    if (fromIndex === -1 || toIndex === -1) continue;
    return fromIndex < toIndex
      ? points.slice(fromIndex, toIndex + 1)
      : points.slice(toIndex, fromIndex + 1).reverse();
  }
  throw new Error(`No arterial joins ${JSON.stringify([from, to])}`);
}

/** The ring that follows the arterials through the named junctions. */
export function traceBoundary(junctionNames: string): Point[] {
  const corners = parseJunctions(junctionNames);
  return corners.flatMap((corner, index) =>
    traceArterial(corner, getVertex(corners, (index + 1) % corners.length))
  );
}

function buildRamps(carriageway: Point[], interchange: Point): Feature[] {
  const index = findNearestIndex(carriageway, interchange);
  const rampEnd = offsetVertex(carriageway, index, RAMP_OFFSET_M);
  const junction = getVertex(
    ARTERIAL_VERTICES,
    findNearestIndex(ARTERIAL_VERTICES, rampEnd)
  );
  const buildRampFromJunction = (direction: 1 | -1) =>
    buildCurve([
      junction,
      offsetVertex(
        carriageway,
        index + (direction * RAMP_VERTEX_COUNT) / 2,
        RAMP_OFFSET_M / 3
      ),
      getVertex(carriageway, index + direction * RAMP_VERTEX_COUNT),
    ]);
  const tags = parseTags('highway=motorway_link;oneway=yes');
  return [
    { tags, points: buildRampFromJunction(-1).reverse() },
    { tags, points: buildRampFromJunction(1) },
  ];
}

export function buildMotorway(): Feature[] {
  const interchanges = parsePoints('-2140,2500 1045,2560 2280,2450');
  const centerline = buildCurve([
    ...parsePoints('-5000,2700 -4900,2700 -4800,2700 -3500,2480'),
    ...interchanges,
    ...parsePoints('3600,2720 4800,2700 4900,2700 5000,2700'),
  ]);
  const tags = parseTags(
    'highway=motorway;oneway=yes;name=Coastal Expressway;ref=US 9;maxspeed=55 mph'
  );
  return [centerline, centerline.toReversed()]
    .map(line => offsetLine(line, 12))
    .flatMap(points => [
      { tags, points },
      ...interchanges.flatMap(interchange => buildRamps(points, interchange)),
    ]);
}
