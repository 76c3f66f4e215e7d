// Towns and postcodes tell apart two streets with one name.
import { describe, expect, test } from 'vitest';
import { startTestServer } from '../support/testServer.ts';
import { createTextMap, importTextMap } from '../support/textMap.ts';
import { createPlacesClient } from './searchTown.ts';

const CHURCH_STREET = { highway: 'residential', name: 'Church Street' };

function createAddress(number, town, postcode) {
  return {
    'addr:street': CHURCH_STREET.name,
    'addr:housenumber': number,
    'addr:city': town,
    'addr:postcode': postcode,
  };
}

const MAP = createTextMap({
  drawing: `
    C1                                 2D
    |3                                 4|
    A-----------------------------------B
  `,
  ways: {
    AB: { highway: 'secondary', name: 'Valley Road' },
    AC: CHURCH_STREET,
    BD: CHURCH_STREET,
  },
  nodes: {
    1: createAddress('2', 'Weston', 'TV1 2RD'),
    2: createAddress('30', 'Easton', 'TV20 4BY'),
    3: { name: 'Weston', place: 'village' },
    4: createAddress('32', 'Testville, GW', 'GW TV20 4BY'),
  },
});
const westernPosition = MAP.getCoordinate('A');

const server = await startTestServer();
await importTextMap(server.context, MAP, { country: 'GB' });
const { searchPlaces, searchLabels } = await createPlacesClient(server);

test.each([
  '2 Church Street, Easton',
  '2 church st easton',
  '2 Church Street, Testville TV20 4BY',
  '2 Church Street, TV20 9ZZ',
  'Easton, Church Street 2',
])('%j prefers an estimate there to the number elsewhere', async query => {
  const [place] = await searchPlaces(query, westernPosition);

  expect(place.label).toBe('2 Church Street');
  expect(place.lon).toBeCloseTo(MAP.getCoordinate('D').lon, 4);
});

test('the city may come before a street', async () => {
  expect((await searchLabels('Testville, Valley Road'))[0]).toBe('Valley Road');
});

test('a town is found before a county that the map lacks', async () => {
  expect((await searchLabels('Weston, Northshire'))[0]).toBe('Weston');
});

test('a state in one address’s tags does not name a region', async () => {
  const [place] = await searchPlaces(
    '2 Church Street, Testville GW',
    westernPosition
  );

  expect(place).toMatchObject(MAP.getCoordinate('1'));
});

test('a postcode that ends like an ordinal does not hide a house number', async () => {
  expect((await searchLabels('Church Street 2'))[0]).toBe('2 Church Street');
});

describe('a postcode alone', () => {
  test.each(['TV20 4BY', 'tv204by', 'TV20 4BY Testville'])(
    'is found as %j',
    async query => {
      const [place] = await searchPlaces(query);

      expect(place).toMatchObject({
        label: 'TV20 4BY',
        detail: 'Near Church Street, Testville',
        ...MAP.getCoordinate('2'),
      });
    }
  );
});
