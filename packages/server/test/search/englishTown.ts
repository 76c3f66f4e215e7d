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
      { name: 'Broadway Pharmacy', amenity: 'pharmacy' },
    ],
    'Maine Street': ['100', { name: 'Millbrook', place: 'suburb' }],
    'Testville Street': [
      COFFEE_SHOP,
      { name: 'Buzzelli Library', amenity: 'library' },
    ],
    'Garden Way': PARK_NAMES.map(name => ({
      name: `${name} Park`,
      leisure: 'park',
    })),
    'Mill Pond Road': [
      { name: 'Mill Pond', leisure: 'swimming_area' },
      {
        name: 'Interchange;Pond Exchange',
        amenity: 'bus_station',
        public_transport: 'station',
      },
      { name: 'Heliport', aeroway: 'helipad' },
    ],
    'Quarry Lane': [
      '45',
      null,
      '49',
      null,
      '68',
      null,
      null,
      null,
      '46',
      '48',
      '60-66',
    ],
    'Parker Street': ['3', { name: 'Holy Trinity', building: 'church' }],
  },
};

/** Each kind of query, with the label that each of its examples must find first. */
export const QUERY_KINDS = [
  [
    'a prefix',
    {
      'museum of nat': 'Museum of Natural History',
      '855 fai': '855 Fairview Avenue',
      'mus nat hist': 'Museum of Natural History',
    },
  ],
  [
    'the name of a place that a street is named after',
    { 'mill pond': 'Mill Pond' },
  ],
  [
    'a typo',
    {
      '855 fairveiw ave': '855 Fairview Avenue',
      'neptnue theatre': 'Neptune Theatre',
      milbrook: 'Millbrook',
      nepyun: 'Neptune Theatre',
      buzeli: 'Buzzelli Library',
    },
  ],
  [
    'another word order',
    {
      'natural history museum': 'Museum of Natural History',
      'Fairview Avenue 855': '855 Fairview Avenue',
      '10 59th st e': '10 East 59th Street',
    },
  ],
  [
    'missing or extra words',
    {
      'the neptune theatre': 'Neptune Theatre',
      'silver cloud inn and suites': 'The Silver Cloud Inn & Suites',
      'neptune playhouse': 'Neptune Theatre',
    },
  ],
  [
    'other case, accents or punctuation',
    {
      '  CAFE   ZOE ': 'Café Zoë',
      omalleys: 'O’Malley’s',
      "o'malley": 'O’Malley’s',
      '\uFEFF7 eleven': '7-Eleven',
    },
  ],
  [
    'other spacing',
    {
      'silvercloud inn': 'The Silver Cloud Inn & Suites',
      '100 east lake rd': '100 Eastlake Road',
      '30w 59th st': '30 West 59th Street',
      '855fairview': '855 Fairview Avenue',
    },
  ],
  [
    'an abbreviation',
    {
      'w 59 st': 'West 59th Street',
      'West 59th Street': 'West 59th Street',
      '7 N.E. 21st Av.': '7 Northeast 21st Avenue',
      'saint brigids': 'St. Brigid’s Hospital',
      'neptune theater': 'Neptune Theatre',
    },
  ],
  [
    'an ordinal in words',
    {
      '12 west fifth street': '12 West 5th Street',
      '7 ne twenty-first ave': '7 Northeast 21st Avenue',
    },
  ],
  [
    'an unusual house number',
    {
      '221b fairview': '221B Fairview Avenue',
      '221 a fairview': '221A Fairview Avenue',
      '16½ fairview': '16 1/2 Fairview Avenue',
      '37-12 fairview': '37-12 Fairview Avenue',
      'ne 21st ave 12031': '12031 Northeast 21st Avenue',
    },
  ],
  [
    'a unit',
    {
      '#402-855 Fairview Ave': '855 Fairview Avenue',
      '855 Fairview Ave Apt 5': '855 Fairview Avenue',
      'PH2-855 Fairview Ave': '855 Fairview Avenue',
      'Suite 900, 855 Fairview': '855 Fairview Avenue',
    },
  ],
  [
    'a pasted address',
    {
      '855 Fairview Ave, Testville, RI 02950, USA': '855 Fairview Avenue',
      '855 fairview ave testville ri 02999-1234 united states':
        '855 Fairview Avenue',
      'Acme Corp\n855 Fairview Ave': '855 Fairview Avenue',
      'fairview ave 02950': 'Fairview Avenue',
    },
  ],
  [
    'another name',
    {
      'dinosaur hall': 'Museum of Natural History',
      'pond exchange': 'Interchange',
      mnh: 'Museum of Natural History',
    },
  ],
  [
    'a kind of place',
    {
      'kingsgate station': 'Kingsgate',
      'kingsgate stn': 'Kingsgate',
      hotel: 'The Silver Cloud Inn & Suites',
      hotels: 'The Silver Cloud Inn & Suites',
      church: 'Holy Trinity',
      'train station': 'Kingsgate',
      'bus station': 'Interchange',
      heliport: 'Heliport',
      subway: 'Subway',
    },
  ],
  [
    'two streets',
    {
      'main & broadway': 'Main Street & Broadway',
      'main n broadway': 'Main Street & Broadway',
      'broadway at w 59': 'Broadway & West 59th Street',
      'corner of parker and broadway': 'Parker Street & Broadway',
      'the intersection of main and broadway': 'Main Street & Broadway',
    },
  ],
  [
    'two streets and no connector',
    {
      'fairview broadway': 'Fairview Avenue & Broadway',
      'broadway main': 'Broadway & Main Street',
      'parker st, broadway': 'Parker Street & Broadway',
    },
  ],
  [
    'a remark',
    {
      '855 fairview (back entrance)': '855 Fairview Avenue',
      '10 e 59th st ring the bell': '10 East 59th Street',
      '855 fairview ave buzzer 12': '855 Fairview Avenue',
    },
  ],
  [
    'a spoken request',
    {
      'take me to kingsgate station': 'Kingsgate',
      'pharmacy near me': 'Broadway Pharmacy',
      'the nearest pub': 'O’Malley’s',
    },
  ],
];
