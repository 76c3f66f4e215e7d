// Port Alden's coast, river, parks, railway, airport and other large sites.
import {
  buildCurve,
  buildSmoothRing,
  closeRing,
  offsetLine,
  offsetVertex,
  parsePoints,
} from './geometry.ts';
import { parseTags, type Feature } from './osmXml.ts';

export const MAP_EXTENT = {
  west: -5000,
  east: 5000,
  south: -3800,
  north: 4500,
};

function defineLine(tags: string, points: string): Feature {
  return { tags: parseTags(tags), points: buildCurve(parsePoints(points)) };
}

function definePolygon(tags: string, points: string): Feature {
  return { tags: parseTags(tags), points: closeRing(parsePoints(points)) };
}

function defineRoundedArea(tags: string, points: string): Feature {
  return {
    tags: parseTags(tags),
    points: buildSmoothRing(parsePoints(points)),
  };
}

const RIVER_CENTERLINE = defineLine(
  'waterway=river;name=Alden River',
  '-780,-860 -820,-300 -950,200 -850,820 -510,1450 -560,2020 -950,2650 -930,3300 -620,3950 -700,4500'
);

function buildRiverBank(side: 1 | -1) {
  const { points } = RIVER_CENTERLINE;
  return points.map((_, index) => {
    const halfWidthM = 30 + 75 * (1 - index / points.length) ** 2;
    return offsetVertex(
      points,
      index,
      side * halfWidthM + 7 * Math.sin(index / 4 + side)
    );
  });
}

export const RIVER: Feature = {
  tags: parseTags('natural=water;water=river'),
  points: closeRing([...buildRiverBank(1), ...buildRiverBank(-1).reverse()]),
};

/** Areas that local streets do not enter. */
export const SITES = [
  definePolygon(
    'leisure=park;name=Alden Common',
    '16,208 224,186 243,365 35,387'
  ),
  defineRoundedArea(
    'leisure=park;name=Whitlock Park',
    '-2150,1150 -1650,1080 -1250,1250 -1200,1650 -1600,1830 -2050,1700'
  ),
  defineRoundedArea(
    'leisure=park;name=Beacon Point Park',
    '-2150,-2230 -1850,-2260 -1530,-2130 -1520,-2400 -1700,-2590 -2030,-2480'
  ),
  defineRoundedArea(
    'leisure=park;name=Heron Pond Park',
    '2450,-650 2850,-720 3130,-430 3000,-50 2600,-30 2400,-300'
  ),
  defineRoundedArea(
    'leisure=garden;name=Thayer Botanical Garden',
    '1300,1150 1700,1020 1900,1300 1720,1620 1350,1560'
  ),
  defineRoundedArea(
    'leisure=park;name=Ropewalk Green',
    '-2080,-1080 -1800,-1150 -1680,-880 -1950,-770'
  ),
  defineRoundedArea(
    'leisure=park;name=Mariners Field',
    '1280,-330 1580,-440 1680,-170 1380,-60'
  ),
  defineRoundedArea(
    'leisure=golf_course;name=Stonebridge Golf Club',
    '-3750,1450 -3100,1300 -2600,1400 -2520,1950 -3100,2100 -3700,1950'
  ),
  defineRoundedArea(
    'natural=wood;leisure=nature_reserve;name=Tamarack Woods',
    '-4300,2900 -3500,2640 -2700,2700 -2200,2880 -2150,3200 -1500,3250 -1250,3700 -1900,3900 -2500,3700 -3000,4150 -3600,3950 -3750,3400'
  ),
  definePolygon(
    'amenity=university;name=Alden University;short_name=AU',
    '-3350,250 -2850,180 -2780,650 -3280,730'
  ),
  definePolygon(
    'amenity=hospital;name=St. Brendan’s Hospital;building=hospital',
    '420,1540 570,1580 540,1690 490,1677 480,1715 380,1688'
  ),
  defineRoundedArea(
    'leisure=stadium;name=Clipper Stadium;building=stadium',
    '-1750,330 -1590,300 -1500,410 -1590,530 -1750,540 -1830,440'
  ),
];

const RUNWAY = defineLine('aeroway=runway;ref=04/22', '3050,800 4150,2150');

export const TERRAIN: Feature[] = [
  // Both ends share a latitude, so that copies of the town join up.
  defineLine(
    'natural=coastline',
    `-5000,-900 -4600,-1020 -4250,-1000 -3850,-1330 -3400,-1400 -3000,-1560 -2550,-1980 -2150,-2520
     -1680,-2680 -1420,-2300 -1380,-1650 -1180,-1080 -900,-740 -400,-660 250,-700 820,-830 1350,-1220
     2000,-1480 2700,-1430 3400,-1130 3900,-1180 4350,-880 5000,-900`
  ),
  defineRoundedArea(
    'natural=coastline',
    '-150,-2050 200,-2230 620,-2100 700,-1850 380,-1800 80,-1830'
  ),
  RIVER_CENTERLINE,
  RIVER,
  ...SITES,
  defineRoundedArea(
    'natural=water;name=Whitlock Lake',
    '-1900,1350 -1650,1280 -1420,1420 -1500,1600 -1700,1520 -1880,1540'
  ),
  defineRoundedArea(
    'natural=water;name=Heron Pond',
    '2620,-480 2860,-520 2950,-300 2760,-190 2660,-320'
  ),
  defineRoundedArea(
    'natural=beach;name=Halfmoon Beach',
    '2000,-1360 2650,-1300 3250,-1080 3200,-1190 2680,-1410 2050,-1460'
  ),
  defineLine('railway=rail', '130,960 60,1500 150,2300 -50,3200 -150,4500'),
  definePolygon(
    'building=train_station;railway=station;name=Union Station',
    '50,900 210,905 208,960 48,955'
  ),
  definePolygon(
    'aeroway=aerodrome;name=Port Alden International Airport;iata=PAX;icao=KPAX',
    '2620,800 3150,600 4450,2100 4100,2400 3150,2100 2620,1700'
  ),
  definePolygon(
    'aeroway=terminal;building=terminal;name=Main Terminal',
    '2690,1130 2770,1130 2770,1230 2930,1230 2930,1270 2770,1270 2770,1390 2690,1390'
  ),
  RUNWAY,
  { tags: { aeroway: 'taxiway' }, points: offsetLine(RUNWAY.points, -130) },
];
