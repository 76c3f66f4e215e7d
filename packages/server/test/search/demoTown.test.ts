import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import {
  DEMO_RIDER_POSITION,
  writeDemoTown,
} from '../../dev/demoTown/writeDemoTown.ts';
import { importCityFile } from '../support/importCityFile.ts';
import { startTestServer } from '../support/testServer.ts';
import { createPlacesClient } from './searchTown.ts';

const server = await startTestServer();
const { db, settings } = server.context;
const { area } = await importCityFile(
  server.context,
  await writeDemoTown(path.join(settings.dataDirectory, 'first'))
);
const { api, reverseGeocode } = await createPlacesClient(server);

test('the demo rider stands at an address', async () => {
  expect(await reverseGeocode(DEMO_RIDER_POSITION)).toMatchObject({
    label: '162 Market Street',
    detail: 'Downtown, Port Alden',
  });
});

test('every named place of the demo town has a route from the demo rider', async () => {
  const pickup = { label: 'Pickup', ...DEMO_RIDER_POSITION };
  const places = await db.selectRows(
    `SELECT label, lat, lon FROM search_entries WHERE dataset_id = $1 AND category <> 'street'`,
    [area.datasetId]
  );

  const unreachableLabels = [];
  for (const destination of places) {
    const response = await api.post('/routes').send({ pickup, destination });
    if (!response.ok) unreachableLabels.push(destination.label);
  }

  expect(places.length).toBeGreaterThan(50);
  expect(unreachableLabels).toEqual([]);
});

test('the demo town is the same each time it is written', async () => {
  const readMap = directoryName =>
    readFile(
      path.join(settings.dataDirectory, directoryName, 'port-alden.osm')
    );
  await writeDemoTown(path.join(settings.dataDirectory, 'second'));

  expect((await readMap('second')).equals(await readMap('first'))).toBe(true);
});
