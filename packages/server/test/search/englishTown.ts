// A town whose names resemble each other, so that ranking decides the result.
const PARK_NAMES = [
  'Alder',
  'Bell',
  'Cove',
  'Dale',
  'Echo',
  'Fox',
  'Glen',
  'Hill',
  'Iris',
  'Jade',
  'Knox',
];
const COFFEE_SHOP = { name: 'Daily Grind', amenity: 'cafe' };

export const ENGLISH_TOWN = {
  name: 'Testville',
  crossStreet: 'Broadway',
  streets: {
    'West 59th Street': ['10', null, '30', '40', null, null],
    'East 59th Street': ['10', '20'],
    'West 5th Street': ['59', '12'],
    'Northeast 21st Avenue': ['7', '12031'],
    'Fairview Avenue': [
      {
        'addr:housenumber': '855',
        'addr:state': 'RI',
        'addr:postcode': '02950',
      },
      '221B',
      '221A',
      '16 1/2',
      '37-12',
      { 'addr:housenumber': '900', 'addr:street': 'Fairview Ave.' },
      { 'addr:housenumber': '910', 'addr:street': 'Fairview' },
    ],
    'Eastlake Road': ['100', COFFEE_SHOP],
    'Main Street': [
      { name: 'St. Brigid’s Hospital', amenity: 'hospital' },
      { name: 'The Silver Cloud Inn & Suites', tourism: 'hotel' },
      {
        name: 'Museum of Natural History',
        alt_name: 'Dinosaur Hall',
        tourism: 'museum',
      },
      { name: 'Kingsgate', railway: 'station' },
      { name: 'Kingsgate Deli', shop: 'deli' },
      { name: 'Café Zoë', amenity: 'cafe', 'addr:housenumber': '8' },
      { name: 'O’Malley’s', amenity: 'pub' },
      { name: 'Neptune Theatre', amenity: 'theatre' },
      { name: 'Subway', amenity: 'fast_food' },
      { name: '7-Eleven', shop: 'convenience' },
    ],
    'Maine Street': ['100', { name: 'Millbrook', place: 'suburb' }],
    'Testville Street': [COFFEE_SHOP],
    'Garden Way': PARK_NAMES.map(name => ({
      name: `${name} Park`,
      leisure: 'park',
    })),
    'Parker Street': ['3'],
  },
};
