// The kinds of place: the OpenStreetMap tags that select each, and its base importance.
import type { Tags } from '../cities/mapData.ts';

// The first match wins. A selector is "key=value" or a bare key.
const CATEGORY_RULES = [
  ['airport', 0.6, 'aeroway=aerodrome'],
  ['terminal', 0.6, 'aeroway=terminal'],
  ['busStation', 0.55, 'amenity=bus_station'],
  [
    'station',
    0.7,
    'railway=station railway=halt public_transport=station building=train_station',
  ],
  [
    'neighborhood',
    0.75,
    'place=city place=town place=village place=hamlet place=borough place=suburb place=quarter place=neighbourhood',
  ],
  ['ferry', 0.5, 'amenity=ferry_terminal'],
  ['hospital', 0.65, 'amenity=hospital'],
  ['stadium', 0.65, 'leisure=stadium building=stadium'],
  ['university', 0.55, 'amenity=university amenity=college'],
  ['museum', 0.55, 'tourism=museum tourism=gallery'],
  ['theater', 0.5, 'amenity=theatre amenity=arts_centre'],
  [
    'hotel',
    0.5,
    'tourism=hotel tourism=motel tourism=hostel tourism=guest_house building=hotel',
  ],
  ['mall', 0.5, 'shop=mall shop=department_store amenity=marketplace'],
  ['cinema', 0.4, 'amenity=cinema'],
  [
    'park',
    0.35,
    'leisure=park leisure=garden leisure=nature_reserve landuse=recreation_ground boundary=national_park',
  ],
  ['beach', 0.4, 'natural=beach'],
  [
    'attraction',
    0.55,
    'tourism=attraction tourism=zoo tourism=aquarium tourism=theme_park amenity=conference_centre amenity=casino historic=castle',
  ],
  ['townHall', 0.55, 'amenity=townhall'],
  ['library', 0.35, 'amenity=library'],
  ['school', 0.3, 'amenity=school amenity=kindergarten building=school'],
  ['restaurant', 0.25, 'amenity=restaurant amenity=fast_food'],
  ['cafe', 0.25, 'amenity=cafe'],
  ['bar', 0.25, 'amenity=bar amenity=pub amenity=nightclub'],
  ['supermarket', 0.3, 'shop=supermarket'],
  ['pharmacy', 0.2, 'amenity=pharmacy shop=chemist'],
  ['clinic', 0.25, 'amenity=clinic amenity=doctors'],
  ['dentist', 0.2, 'amenity=dentist'],
  ['church', 0.25, 'building=church building=cathedral religion=christian'],
  ['police', 0.25, 'amenity=police'],
  ['postOffice', 0.2, 'amenity=post_office'],
  ['fuel', 0.15, 'amenity=fuel'],
  ['bank', 0.2, 'amenity=bank'],
  ['gym', 0.25, 'leisure=fitness_centre leisure=sports_centre'],
  [
    'minor',
    0,
    'amenity=parking amenity=bicycle_parking amenity=atm amenity=toilets tourism=artwork tourism=information railway=subway_entrance railway=tram_stop',
  ],
  [
    'venue',
    0.2,
    'amenity shop tourism leisure office craft healthcare historic club aeroway=heliport aeroway=helipad',
  ],
  ['landmark', 0.1, 'building place natural landuse man_made addr:housenumber'],
] as const;

export type Category = (typeof CATEGORY_RULES)[number][0] | 'street';

const PARSED_RULES = CATEGORY_RULES.map(
  ([category, importance, selectors]) => ({
    category,
    importance,
    selectors: selectors.split(' ').map(selector => selector.split('=')),
  })
);

export function classifyPlace(
  tags: Tags
): { category: Category; importance: number } | undefined {
  return PARSED_RULES.find(({ selectors }) =>
    selectors.some(([key = '', value]) =>
      value ? tags[key] === value : key in tags
    )
  );
}
