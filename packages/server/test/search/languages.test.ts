import { describe, expect, test } from 'vitest';
import { startTestServer } from '../support/testServer.ts';
import { CHAIN_HOTEL, TOWNS } from './languageTowns.ts';
import { createPlacesClient, importSearchTown } from './searchTown.ts';

const server = await startTestServer();
const { searchPlaces, listDroppingPrefixes } = await createPlacesClient(server);
const areasByName = {};
for (const [town] of TOWNS) {
  areasByName[town.name] = (await importSearchTown(server.context, town)).area;
}

describe.each(TOWNS)('in $name', ({ origin }, queriesByLabel) => {
  const cases = Object.entries(queriesByLabel).flatMap(([label, queries]) =>
    queries.map(query => [query, label])
  );

  test.each(cases)('%j finds %j first', async (query, expectedLabel) => {
    const [place] = await searchPlaces(query);

    expect(place.label).toBe(expectedLabel);
    expect(place.detail).not.toContain('Approximate');
  });

  test.each(Object.keys(queriesByLabel))(
    '%j stays listed while it is typed',
    async label => {
      expect(await listDroppingPrefixes(label, label, origin)).toEqual([]);
    }
  );
});

describe('with several cities', () => {
  async function searchDetails(query, position) {
    return (await searchPlaces(query, position)).map(place => place.detail);
  }

  test('a query without a position searches all of them', async () => {
    expect((await searchDetails('europa')).sort()).toEqual([
      'Calle 2 de Mayo, Villaclara',
      'Place du 8 Mai 1945, Bellerive',
    ]);
  });

  test('a match near the rider hides an equal one far away', async () => {
    expect(await searchDetails('europa', areasByName.Bellerive.center)).toEqual(
      ['Place du 8 Mai 1945, Bellerive']
    );
  });

  test.each(['hotel europa villaclara', 'Hotel Europa, Villaclara'])(
    '%j finds the named city from another',
    async query => {
      const [detail] = await searchDetails(query, areasByName.Bellerive.center);

      expect(detail).toBe('Calle 2 de Mayo, Villaclara');
    }
  );

  test('a partial match in a distant city is not listed', async () => {
    expect(
      await searchDetails('xyzzy aubrais', areasByName.Villaclara.center)
    ).toEqual([]);
  });

  test('a closed city is not searched', async () => {
    await server.ops
      .patch(`/ops/areas/${areasByName.Villaclara.id}`)
      .send({ active: false })
      .expect(200);

    expect(await searchDetails('europa')).toEqual([
      'Place du 8 Mai 1945, Bellerive',
    ]);
  });

  test('a second import replaces the names of a city', async () => {
    const [town] = TOWNS.find(([{ name }]) => name === 'Bellerive');
    await importSearchTown(server.context, {
      ...town,
      streets: { 'Rue Neuve': [CHAIN_HOTEL], 'Rue Basse': [] },
    });

    expect(await searchDetails('europa', town.origin)).toEqual([
      'Rue Neuve, Bellerive',
    ]);
  });
});
