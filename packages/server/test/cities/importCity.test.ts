import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { seedTestCity, TEST_MAP, TEST_PLACES } from '../support/testCity.ts';
import { startTestServer } from '../support/testServer.ts';
import { createTextMap, importTextMap } from '../support/textMap.ts';

const server = await startTestServer();
const rider = await server.createRider();
const { context } = server;
const { pickup, destination } = TEST_PLACES;

const STREET = { highway: 'residential' };
const RETENTION_S = 6 * 3600;

// The test city's pickup and destination, joined by a 3.4 km straight road.
const DIRECT_MAP = createTextMap({
  cellSizeM: 400,
  drawing: `
    Ap
      .
        .
         .
           .
            d
  `,
  ways: { Apd: STREET },
});

function createOneStreetMap(origin) {
  return createTextMap({
    origin,
    drawing: 'A----B----C',
    ways: { ABC: STREET },
  });
}

async function fetchDistanceKm(api, trip = { pickup, destination }) {
  const response = await api.post('/routes').send(trip).expect(200);
  return Math.round(response.body.distanceM / 100) / 10;
}

function listDatasetDirectories() {
  return readdir(path.join(context.settings.dataDirectory, 'cities'));
}

describe('importing a city again', () => {
  test('keeps the area id and updates the fields', async () => {
    const { id } = await context.db.ServiceArea.findOne();
    await importTextMap(context, TEST_MAP, {
      name: 'TESTVILLE',
      emergencyNumber: '112',
    });
    const response = await rider.api.get('/areas');
    expect(response.body.items).toMatchObject([
      { id, name: 'TESTVILLE', emergencyNumber: '112' },
    ]);
  });

  test('another server answers throughout and switches without a restart', async () => {
    const peerApi = (await server.startPeer()).createClient(rider.token);
    const distancesKm = new Set([await fetchDistanceKm(peerApi)]);
    const pendingImport = importTextMap(context, DIRECT_MAP);
    while (distancesKm.size === 1) {
      distancesKm.add(await fetchDistanceKm(peerApi));
    }
    await pendingImport;
    expect([...distancesKm]).toEqual([4.8, 3.4]);
  });

  test('leaves a closed area closed', async () => {
    const { id } = await context.db.ServiceArea.findOne();
    await server.ops.patch(`/ops/areas/${id}`).send({ active: false });
    const area = await seedTestCity(context);
    await server.ops.patch(`/ops/areas/${id}`).send({ active: true });
    expect(area).toMatchObject({ id, active: false });
  });
});

describe('dataset cleanup', () => {
  test('a replaced dataset is deleted after six hours', async () => {
    const oldArea = await context.db.ServiceArea.findOne();
    const newArea = await seedTestCity(context);
    await server.advanceClock(0);

    await server.advanceClock(RETENTION_S - 1);
    expect(await listDatasetDirectories()).toContain(oldArea.datasetId);

    await server.advanceClock(1);
    expect(await listDatasetDirectories()).toEqual([newArea.datasetId]);
    expect(await context.db.CityDataset.count()).toBe(1);
  });

  test('the dataset of a running import is not deleted', async () => {
    let pendingCleanup;
    const onProgress = step => {
      if (step === 'routing') {
        pendingCleanup = server
          .advanceClock(0)
          .then(() => server.advanceClock(RETENTION_S));
      }
    };
    await importTextMap(context, TEST_MAP, {}, { onProgress });
    await pendingCleanup;
    await server.advanceClock(RETENTION_S);
    expect(await fetchDistanceKm(rider.api)).toBe(4.8);
  });
});

describe('several cities', () => {
  const distantMap = createOneStreetMap({ lat: -33.9, lon: 151.2 });

  test('a distant city with the same name is a second area with its own map', async () => {
    await importTextMap(context, distantMap);
    const distantTrip = {
      pickup: distantMap.getPlace('A'),
      destination: distantMap.getPlace('C'),
    };
    expect(await fetchDistanceKm(rider.api, distantTrip)).toBe(1);
    expect(await fetchDistanceKm(rider.api)).toBe(4.8);
  });

  test('a trip from one city to another has no route', async () => {
    await importTextMap(context, distantMap);
    const response = await rider.api
      .post('/routes')
      .send({ pickup, destination: distantMap.getPlace('A') });
    expect(response.body.code).toBe('no_route');
  });

  test('two imports of a new city at once open one area', async () => {
    const map = createOneStreetMap({ lat: 48.1, lon: 11.5 });
    const results = await Promise.all([
      importTextMap(context, map),
      importTextMap(context, map),
    ]);
    expect(results[0].area.id).toBe(results[1].area.id);
  });

  test('a stop may lie outside the polygon', async () => {
    const origin = { lat: 35.6, lon: 139.7 };
    const map = createTextMap({
      origin,
      cellSizeM: 500,
      drawing: 'A-B-------C',
      ways: { ABC: STREET },
    });
    await importTextMap(context, map, {
      polygon: createOneStreetMap(origin).polygon,
    });
    const trip = {
      pickup: map.getPlace('A'),
      stops: [map.getPlace('C')],
      destination: map.getPlace('B'),
    };
    expect(await fetchDistanceKm(rider.api, trip)).toBe(9);
  });
});

describe('an irregular extract', () => {
  const definition = {
    origin: { lat: 51.5, lon: -0.002 },
    drawing: 'A----B----C',
  };
  const map = createTextMap({ ...definition, ways: { ABC: STREET } });
  const trip = { pickup: map.getPlace('A'), destination: map.getPlace('C') };

  test('the remaining parts of clipped roads are routed', async () => {
    await importTextMap(
      context,
      createTextMap({
        ...definition,
        ways: { '?AB?BC?': STREET, '??': STREET },
      })
    );
    expect(await fetchDistanceKm(rider.api, trip)).toBe(1);
  });

  test('negative ids in descending order are accepted', async () => {
    const osmXml = map.osmXml.replace(/ (id|ref)="/g, '$&-');
    await importTextMap(context, { ...map, osmXml });
    expect(await fetchDistanceKm(rider.api, trip)).toBe(1);
  });

  test('markup characters in a street name stay text', async () => {
    const name = 'Ropes & "Sails" <Lane>';
    const { trialRoute } = await importTextMap(
      context,
      createTextMap({ ...definition, ways: { ABC: { ...STREET, name } } })
    );
    expect(trialRoute.origin.label).toBe(name);
  });
});
