import { computeDistanceM } from '@evenfare/shared/geo/distance';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { startTestServer } from '../support/testServer.ts';
import { ENGLISH_TOWN } from './englishTown.ts';
import { createPlacesClient, importSearchTown } from './searchTown.ts';

const server = await startTestServer();
const town = await importSearchTown(server.context, ENGLISH_TOWN);
const { api, searchPlaces, searchLabels, listDroppingPrefixes } =
  await createPlacesClient(server);

describe.each([
  [
    'a prefix',
    {
      'museum of nat': 'Museum of Natural History',
      '855 fai': '855 Fairview Avenue',
      'mus nat hist': 'Museum of Natural History',
    },
  ],
  [
    'a typo',
    {
      '855 fairveiw ave': '855 Fairview Avenue',
      'neptnue theatre': 'Neptune Theatre',
      milbrook: 'Millbrook',
      nepyun: 'Neptune Theatre',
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
      mnh: 'Museum of Natural History',
    },
  ],
  [
    'a kind of place',
    {
      'kingsgate station': 'Kingsgate',
      'kingsgate stn': 'Kingsgate',
      hotel: 'The Silver Cloud Inn & Suites',
      subway: 'Subway',
    },
  ],
  [
    'two streets',
    {
      'main & broadway': 'Main Street & Broadway',
      'broadway at w 59': 'Broadway & West 59th Street',
      'corner of parker and broadway': 'Parker Street & Broadway',
      'fairview broadway': 'Fairview Avenue & Broadway',
    },
  ],
])('a query with %s', (_kind, labelsByQuery) => {
  test.each(Object.entries(labelsByQuery))(
    '%j finds %j first',
    async (query, expectedLabel) => {
      const [place] = await searchPlaces(query);

      expect(place.label).toBe(expectedLabel);
      expect(place.detail).not.toContain('Approximate');
    }
  );
});

describe('positions', () => {
  test('an address is at its mapped point', async () => {
    const [place] = await searchPlaces('30 w 59th st');

    expect(place).toEqual({
      label: '30 West 59th Street',
      detail: 'Millbrook, Testville',
      kind: 'address',
      ...town.getSite('West 59th Street', 2),
    });
  });

  test('an intersection is at the node that its streets share', async () => {
    const [place] = await searchPlaces('main / broadway');

    expect(place).toMatchObject({
      kind: 'intersection',
      ...town.getCorner('Main Street'),
    });
  });

  test.each([
    [900, 5],
    [910, 6],
  ])(
    'number %i belongs to its street despite the spelling in its tag',
    async (number, siteIndex) => {
      const [place] = await searchPlaces(`${number} fairview avenue`);

      expect(place).toMatchObject({
        label: `${number} Fairview Avenue`,
        ...town.getSite('Fairview Avenue', siteIndex),
      });
    }
  );

  test('parallel streets have no intersection', async () => {
    const places = await searchPlaces('parker & fairview');

    expect(places.map(place => place.kind)).not.toContain('intersection');
  });
});

describe('an unmapped house number', () => {
  test.each([
    ['between', 20, 1],
    ['beyond', 60, 5],
  ])(
    'is placed %s the mapped numbers',
    async (_relation, number, siteIndex) => {
      const [place] = await searchPlaces(`${number} w 59th st`);

      expect(place.label).toBe(`${number} West 59th Street`);
      expect(place.detail).toContain('Approximate location');
      expect(
        computeDistanceM(place, town.getSite('West 59th Street', siteIndex))
      ).toBeLessThan(30);
    }
  );

  test('outranks the same number on a street with a similar name', async () => {
    expect((await searchLabels('100 main st'))[0]).toBe('100 Main Street');
  });

  test('stays on a street that is named after the city', async () => {
    expect(await searchLabels('100 testville st')).toEqual([
      '100 Testville Street',
    ]);
  });
});

describe('places with one name', () => {
  test.each(['Eastlake Road', 'Testville Street'])(
    'start with the one on %s for a rider there',
    async street => {
      const [place] = await searchPlaces('daily grind', town.getCorner(street));

      expect(place.detail).toContain(street);
    }
  );

  test('start with the one on the street that the query names', async () => {
    const [place] = await searchPlaces(
      'daily grind eastlake',
      town.getCorner('Testville Street')
    );

    expect(place.detail).toContain('Eastlake Road');
  });
});

describe('any query', () => {
  const labels = Object.entries(ENGLISH_TOWN.streets).flatMap(
    ([street, sites]) => [
      street,
      `${street} & Broadway`,
      ...sites
        .filter(Boolean)
        .map(
          site => site.name ?? `${site['addr:housenumber'] ?? site} ${street}`
        ),
    ]
  );
  const positionArbitrary = fc
    .constantFrom(...Object.keys(ENGLISH_TOWN.streets))
    .map(town.getCorner);

  test('keeps the right result when one more correct letter is typed', async () => {
    const property = fc.asyncProperty(
      fc.constantFrom(...labels),
      fc.constantFrom('', ' Testville', ', Testville'),
      positionArbitrary,
      async (label, ending, position) => {
        expect(
          await listDroppingPrefixes(label + ending, label, position)
        ).toEqual([]);
      }
    );
    await fc.assert(property, {
      seed: 1,
      numRuns: 40,
      examples: [['Parker Street', '', town.getCorner('Garden Way')]],
    });
  });

  test('is answered with at most ten results', async () => {
    const fragmentArbitrary = fc.oneof(
      fc.constantFrom(
        'main',
        'st',
        '#',
        '-',
        '/',
        ',',
        '&',
        'apt',
        '1/2',
        '99999999999',
        '0',
        '%',
        '$1',
        '\\',
        'constructor'
      ),
      fc.string({ unit: 'grapheme', maxLength: 4 })
    );
    const property = fc.asyncProperty(
      fc.array(fragmentArbitrary),
      fc.constantFrom('', ' '),
      async (fragments, separator) => {
        expect(
          (await searchPlaces(fragments.join(separator))).length
        ).toBeLessThanOrEqual(10);
      }
    );
    await fc.assert(property, { seed: 1, numRuns: 150 });
  });

  test.each(['', '  ', '?!', 'xyzzy', 'xyzzy street'])(
    'finds nothing for %j',
    async query => {
      expect(await searchPlaces(query)).toEqual([]);
    }
  );

  test('is refused beyond 200 characters', async () => {
    const response = await api
      .get('/places/autocomplete')
      .query({ q: 'a'.repeat(201) });

    expect(response.body.code).toBe('invalid_request');
  });
});
