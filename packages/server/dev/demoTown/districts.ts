// Each district's street pattern, and the names that its streets draw from.
import { parsePoint, type Point } from './geometry.ts';
import { traceBoundary } from './mainRoads.ts';

export interface District {
  name: string;
  boundary: Point[];
  center: Point;
  blockSize: Point;
  rotationDegrees: number;
  /** How far the streets curve away from a straight grid. */
  curveAmplitudeM: number;
  /** An urban district has buildings, one-way streets and a complete grid. */
  isUrban: boolean;
}

function defineDistrict(
  name: string,
  junctions: string,
  center: string,
  blockSize: string,
  rotationDegrees: number,
  curveAmplitudeM: number
): District {
  return {
    name,
    boundary: traceBoundary(junctions),
    center: parsePoint(center),
    blockSize: parsePoint(blockSize),
    rotationDegrees,
    curveAmplitudeM,
    isUrban: curveAmplitudeM === 0,
  };
}

export const DISTRICTS = [
  defineDistrict('Downtown', 'D2 E2 E3 D3', '100,100', '115,100', -6, 0),
  defineDistrict('Foundry Square', 'D3 E3 E4 D4', '350,1400', '170,115', 15, 0),
  defineDistrict('Old Town', 'B2 C2 C3 B3', '-1800,50', '135,105', 24, 16),
  defineDistrict('Beacon Point', 'B1 C2 B2', '-2050,-1350', '170,115', -38, 30),
  defineDistrict('West Cliff', 'A1 B1 B2 A2', '-3200,-750', '200,120', -12, 42),
  defineDistrict('College Hill', 'A2 B2 B3 A3', '-3100,50', '160,125', -8, 10),
  defineDistrict('Whitlock', 'B3 C3 C4 B4', '-1150,1800', '170,125', 50, 35),
  defineDistrict('Eastport', 'E2 F2 F3 E3', '1500,150', '180,100', -21, 8),
  defineDistrict(
    'Thayer Heights',
    'E3 F3 F4 E4',
    '1550,900',
    '190,130',
    32,
    50
  ),
  defineDistrict('Halfmoon Bay', 'F2 G2 G3 F3', '2750,-900', '210,120', 12, 55),
  defineDistrict('Northfield', 'D5 E5 E6 D6', '350,3450', '220,130', 4, 45),
  defineDistrict(
    'Orchard Hill',
    'E5 F5 F6 E6',
    '1600,3350',
    '190,135',
    -30,
    55
  ),
];

const STREET_NAME_STEMS =
  `Water Dock Front Commerce Pearl State Market Exchange Court Church Federal Union
  Liberty Franklin Anvil Cooper Furnace Canal Depot Mason Granite Tanner Weaver Spindle Copper Kiln Wright
  Chandler Sawyer Bell Fountain Prospect Temple Charter Crown Pilgrim Quaker Meeting Compass Anchor Schooner
  Whaler Capstan Bowline Lantern Spinnaker Halyard Mariner Topsail Keel Osprey Tern Plover Sandpiper Curlew
  Kestrel Wren Linnet Emerson Alcott Hawthorne Melville Dickinson Whittier Lowell Thoreau Longfellow Bryant
  Maple Chestnut Linden Willow Cedar Juniper Hickory Sycamore Magnolia Laurel Aspen Birch Walnut Poplar Holly
  Bradford Winslow Carver Standish Brewster Hancock Adams Revere Warren Greene Perry Sherman Putnam Hale
  Bayberry Clover Primrose Heather Aster Larkspur Fern Briar Meadow Brook Summit Highland Sunset Dune Driftwood
  Seaview Tidewater Pebble Coral Quarry Orchard Harvest Pippin Russet Baldwin Cider Fieldstone Windmill`.split(
    /\s+/
  );
const STREET_TYPES = ['Street', 'Lane', 'Way', 'Terrace'];

/** Yields distinct names, with the most central-sounding ones first. */
export function* generateStreetNames(): Generator<string, never> {
  for (const streetType of STREET_TYPES) {
    for (const stem of STREET_NAME_STEMS) yield `${stem} ${streetType}`;
  }
  throw new Error('STREET_NAME_STEMS has too few entries for DISTRICTS');
}

export function* generateAvenueNames(): Generator<string, never> {
  const ordinalRules = new Intl.PluralRules('en', { type: 'ordinal' });
  const suffixes: Record<string, string> = { one: 'st', two: 'nd', few: 'rd' };
  for (let number = 1; ; number++) {
    yield `${number}${suffixes[ordinalRules.select(number)] ?? 'th'} Avenue`;
  }
}
