import { computeDistanceM } from '@evenfare/shared/geo/distance';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { startTestServer } from '../support/testServer.ts';
import { ENGLISH_TOWN, QUERY_KINDS } from './englishTown.ts';
import { createPlacesClient, importSearchTown } from './searchTown.ts';

const server = await startTestServer();
const town = await importSearchTown(server.context, ENGLISH_TOWN);
const { api, searchPlaces, searchLabels, listDroppingPrefixes } =
  await createPlacesClient(server);

describe.each(QUERY_KINDS)('a query with %s', (_kind, labelsByQuery) => {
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

  test('a pasted coordinate is kept and named', async () => {
    const { lat, lon } = town.getSite('West 59th Street', 2);

    expect(await searchPlaces(`${lat}, ${lon}`)).toMatchObject([
      { label: '30 West 59th Street', lat, lon },
    ]);
  });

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

  test.each([
    ['between the numbers on its side of the street', 47, 1],
    ['at the building whose range includes it', 64, 10],
  ])('is %s', async (_description, number, siteIndex) => {
    const [place] = await searchPlaces(`${number} quarry lane`);

    expect(
      computeDistanceM(place, town.getSite('Quarry Lane', siteIndex))
    ).toBeLessThan(30);
  });

  test('outranks the same number on a street with a similar name', async () => {
    expect((await searchLabels('100 main st'))[0]).toBe('100 Main Street');
  });

  test('outranks the intersection with the street of that number', async () => {
    expect((await searchLabels('21 broadway'))[0]).toBe('21 Broadway');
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

  test.each([
    'daily grind near buzzelli library',
    'coffee next to the library',
  ])('start with the one nearest the landmark in %j', async query => {
    const [place] = await searchPlaces(query, town.getCorner('Eastlake Road'));

    expect(place.detail).toContain('Testville Street');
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
          site =>
            site.name?.split(';')[0] ??
            `${site['addr:housenumber'] ?? site} ${street}`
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
