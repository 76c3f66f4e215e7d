// House numbers along the streets, the businesses and sights at them, and district labels.
import { DISTRICTS } from './districts.ts';
import {
  findNearestIndex,
  getVertex,
  isInsideRing,
  offsetVertex,
  parsePoint,
} from './geometry.ts';
import { parseTags, type Feature } from './osmXml.ts';

export const TOWN_NAME = 'Port Alden';

const ADDRESS_SETBACK_M = 16;

// Each entry is "name@x,y" and takes the address nearest to that point.
const VENUES_BY_TAGS = {
  'tourism=hotel': `The Alden Grand Hotel@330,-420; Harborlight Inn@-330,-430; The Mercer House@480,420;
    Hotel Meridian@-180,640; Halfmoon Beach Resort@2600,-1130; The Captain’s Lodge@-1420,-250; Skyway Suites@2080,1250`,
  'amenity=restaurant': `The Salted Oyster@60,-480; Trattoria Lucia@-1500,-60; Ember & Vine@560,60; Maison Colette@-260,280;
    Kaito Sushi@380,-130; Casa Marisol@1250,250; The Lobster Pot@-1620,-1500; Saffron Table@620,1150; Juniper Kitchen@-2700,-60`,
  'amenity=cafe': `Café Lumière@-60,-60; Tidewater Coffee@250,700; Tidewater Coffee@-2650,500; Tidewater Coffee@1750,-600; Two Gulls Bakery@-2000,150`,
  'amenity=bar':
    'The Rusty Anchor@-1300,-380; Foundry Brewing Company@250,1850',
  'tourism=museum':
    'Maritime Museum@-480,-380; Museum of Modern Art@640,620; Children’s Discovery Museum@-100,1150; Whaling Heritage Center@-1350,600',
  'tourism=aquarium': 'Port Alden Aquarium@680,-560',
  'tourism=attraction':
    'Beacon Point Lighthouse@-1850,-2100; Fort Winslow@-3500,-1150; Fishermen’s Wharf@-150,-520',
  'amenity=theatre': 'Orpheum Theatre@-330,60; Symphony Hall@420,250',
  'amenity=cinema': 'Starlight Cinema@1150,550',
  'amenity=conference_centre': 'Harborside Convention Center@1050,-600',
  'amenity=ferry_terminal': 'Gull Island Ferry@450,-570',
  'amenity=townhall': 'City Hall@130,430',
  'amenity=library': 'Central Library@-90,330',
  'amenity=marketplace': 'Old Town Market@-1750,-150',
  'amenity=school':
    'Northfield High School@500,3400; Eastport Elementary School@1800,100',
  'amenity=pharmacy': 'Bell Pharmacy@700,280',
  'shop=mall': 'Foundry Yards@780,1900',
  'shop=supermarket':
    'Greenleaf Grocers@1200,3200; Greenleaf Grocers@-2300,-500',
  'leisure=marina': 'Alden Yacht Club@-1400,-1050',
  'leisure=fitness_centre': 'Northstar Athletic Club@700,1350',
};

function buildAddresses(streets: Feature[]): Feature[] {
  const vertexCountsByName = new Map<string, number>();
  return streets.flatMap(({ points, tags: { name = '' } }) => {
    // Numbering continues across the separate parts of one street.
    const firstVertexIndex = vertexCountsByName.get(name) ?? 0;
    vertexCountsByName.set(name, firstVertexIndex + points.length);
    return points.flatMap((_, index) => {
      if (index % 2 === 0) return [];
      const isOddSide = index % 4 === 1;
      const point = offsetVertex(
        points,
        index,
        isOddSide ? -ADDRESS_SETBACK_M : ADDRESS_SETBACK_M
      );
      const districtIndex = DISTRICTS.findIndex(({ boundary }) =>
        isInsideRing(point, boundary)
      );
      if (districtIndex === -1) return [];
      const houseNumber = 6 * (firstVertexIndex + index) + (isOddSide ? 1 : 0);
      const tags = {
        'addr:housenumber': String(houseNumber),
        'addr:street': name,
        'addr:city': TOWN_NAME,
        'addr:postcode': `0${2950 + districtIndex}`,
      };
      return [{ tags, points: [point] }];
    });
  });
}

function assignVenues(addresses: Feature[]): void {
  const addressPoints = addresses.map(({ points }) => getVertex(points, 0));
  for (const [tags, venues] of Object.entries(VENUES_BY_TAGS)) {
    for (const venue of venues.split(/;\s*/)) {
      const [name = '', point = ''] = venue.split('@');
      const address =
        addresses[findNearestIndex(addressPoints, parsePoint(point))];
      if (address) Object.assign(address.tags, parseTags(tags), { name });
    }
  }
}

export function buildPlaces(streets: Feature[]): Feature[] {
  const addresses = buildAddresses(streets);
  assignVenues(addresses);
  return [
    ...addresses,
    { tags: { place: 'town', name: TOWN_NAME }, points: [{ x: 130, y: 480 }] },
    ...DISTRICTS.map(({ name, center }) => ({
      tags: { place: 'suburb', name },
      points: [center],
    })),
  ];
}
