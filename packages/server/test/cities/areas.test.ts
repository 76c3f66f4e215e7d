import { randomUUID } from 'node:crypto';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { afterEach, describe, expect, test } from 'vitest';
import { TEST_MAP, TEST_PLACES } from '../support/testCity.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const rider = await server.createRider();
const [area] = (await rider.api.get('/areas')).body.items;

function setActive(active) {
  return server.ops.patch(`/ops/areas/${area.id}`).send({ active }).expect(200);
}

test('an area has the fields of its city file', () => {
  expect(area).toMatchObject({
    name: 'Testville',
    polygon: TEST_MAP.polygon,
    active: true,
    timeZone: 'America/New_York',
    currency: 'USD',
    distanceUnit: 'mi',
    emergencyNumber: '911',
  });
});

test('the UTC offsets include the coming clock change', () => {
  expect(area.utcOffsets).toEqual([
    { from: '2027-03-10T15:00:00.000Z', minutes: -300 },
    { from: '2027-03-14T07:00:00.000Z', minutes: -240 },
  ]);
});

test('the center is a valid pickup', async () => {
  const pickup = { label: 'Center', ...area.center };
  await rider.api
    .post('/routes')
    .send({ pickup, destination: TEST_PLACES.destination })
    .expect(200);
});

describe('closing an area', () => {
  afterEach(() => setActive(true));

  test('hides it from riders', async () => {
    await setActive(false);
    await rider.api.get('/areas').expect(200, { items: [] });
  });

  test('keeps it in the operations list', async () => {
    await setActive(false);
    await server.ops
      .get('/ops/areas')
      .expect(200, { items: [{ ...area, active: false }] });
  });

  test('refuses routes in it', async () => {
    await setActive(false);
    const { pickup, destination } = TEST_PLACES;
    const response = await rider.api
      .post('/routes')
      .send({ pickup, destination });
    expect(response.body).toMatchObject({
      code: 'outside_area',
      message: 'Not available here yet',
    });
  });

  test('is undone by reopening', async () => {
    await setActive(false);
    await setActive(true);
    await rider.api.get('/areas').expect(200, { items: [area] });
  });

  test('an unknown id is not found', async () => {
    await server.ops
      .patch(`/ops/areas/${randomUUID()}`)
      .send({ active: false })
      .expect(404);
  });
});

describe('map tiles', () => {
  function getTilePath({ lat, lon }, zoom) {
    const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI;
    return area.tilePathTemplate
      .replace('{z}', zoom)
      .replace('{x}', Math.floor(((lon + 180) / 360) * 2 ** zoom))
      .replace('{y}', Math.floor(((1 - mercatorY) / 2) * 2 ** zoom));
  }

  async function fetchLayerProperties(
    layerName,
    zoom,
    acceptEncoding = 'gzip'
  ) {
    const response = await server.anonymous
      .get(getTilePath(TEST_PLACES.pickup, zoom))
      .set('Accept-Encoding', acceptEncoding)
      .responseType('blob')
      .expect(200);
    const layer = new VectorTile(new PbfReader(response.body)).layers[
      layerName
    ];
    return Array.from(layer, (_value, index) => ({
      ...layer.feature(index).properties,
    }));
  }

  test('roads have a class and a name', async () => {
    expect(await fetchLayerProperties('road', 14)).toContainEqual({
      class: 'main',
      name: 'North Street',
    });
  });

  test('places have a name and a rank', async () => {
    expect(await fetchLayerProperties('poi', 14)).toContainEqual({
      name: 'Grand Hotel',
      rank: 4,
    });
  });

  test('a zoomed-out tile has only the largest roads', async () => {
    expect(await fetchLayerProperties('road', 8)).toEqual([
      { class: 'main', name: 'Main Street' },
    ]);
  });

  test('a client without gzip gets the same content', async () => {
    expect(await fetchLayerProperties('road', 14, 'identity')).toEqual(
      await fetchLayerProperties('road', 14)
    );
  });

  test('a tile may be cached for a year', async () => {
    await server.anonymous
      .get(getTilePath(TEST_PLACES.pickup, 14))
      .expect('Cache-Control', 'public, max-age=31536000, immutable');
  });

  test('a tile with nothing to draw is empty', async () => {
    await server.anonymous
      .get(getTilePath(TEST_PLACES.outside, 14))
      .expect(204);
  });

  test('an unknown dataset is not found and not cached', async () => {
    await server.anonymous
      .get(`/tiles/${randomUUID()}/14/0/0.mvt`)
      .expect(404)
      .expect('Cache-Control', 'no-store');
  });
});
