// Every rejected import names its cause and leaves the open city as it was.
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, afterEach, expect, test } from 'vitest';
import { importCity } from '../../src/services/cities/importCity.ts';
import { TEST_MAP, TEST_PLACES } from '../support/testCity.ts';
import { startTestServer } from '../support/testServer.ts';
import {
  createTextMap,
  importTextMap,
  writeCityFiles,
} from '../support/textMap.ts';

const server = await startTestServer();
const rider = await server.createRider();
const { context } = server;
const inputDirectory = await mkdtemp(path.join(tmpdir(), 'evenfare-input-'));

async function readCityState() {
  const { pickup, destination } = TEST_PLACES;
  return {
    areas: (await server.ops.get('/ops/areas')).body,
    route: (
      await rider.api.post('/routes').send({ pickup, destination }).expect(200)
    ).body,
    datasetCount: await context.db.CityDataset.count(),
    directories: await readdir(
      path.join(context.settings.dataDirectory, 'cities')
    ),
  };
}

function transformPolygon(transformPosition) {
  return {
    type: 'Polygon',
    coordinates: [TEST_MAP.polygon.coordinates[0].map(transformPosition)],
  };
}

function importXml(osmXml) {
  return importTextMap(context, { ...TEST_MAP, osmXml });
}

const initialState = await readCityState();
afterEach(async () => expect(await readCityState()).toEqual(initialState));
afterAll(() => rm(inputDirectory, { recursive: true }));

test.each([
  [
    'an unknown time zone',
    { timeZone: 'America/Gotham' },
    'Unknown time zone "America/Gotham"',
  ],
  [
    'swapped axes',
    { polygon: transformPolygon(([lon, lat]) => [lat, lon]) },
    'Latitude and longitude look swapped',
  ],
  [
    'a polygon off the map',
    { polygon: transformPolygon(([lon, lat]) => [lon + 1, lat]) },
    'The polygon is outside the map',
  ],
  [
    'a missing map',
    { map: 'missing.osm.pbf' },
    'missing.osm.pbf cannot be opened',
  ],
])('a city file with %s is rejected', async (_name, cityFields, message) => {
  await expect(importTextMap(context, TEST_MAP, cityFields)).rejects.toThrow(
    message
  );
});

test.each([
  ['cut inside an element', xml => xml.slice(0, -30), 'truncated'],
  ['cut between elements', xml => xml.replace('</osm>', ''), 'truncated'],
  ['that is empty', () => '', 'truncated'],
  [
    'that is a web page',
    () => '<html><body>Not found</body></html>',
    'has no roads',
  ],
  [
    'with a node that has no latitude',
    xml => xml.replace(/ lat="[^"]*"/, ''),
    'node 1 has no valid coordinate',
  ],
])('an XML map %s is rejected', async (_name, editXml, message) => {
  await expect(importXml(editXml(TEST_MAP.osmXml))).rejects.toThrow(message);
});

// A block header that announces a 4-byte OSMHeader blob.
const PBF_BLOCK_HEADER = '\0\0\0\x0d\x0a\x09OSMHeader\x18\x04';

test.each([
  ['cut inside a block', `${PBF_BLOCK_HEADER}\x1a`],
  ['with a corrupt block', `${PBF_BLOCK_HEADER}\x1a\x02xx`],
  ['that is empty', ''],
])('a PBF map %s is rejected', async (_name, content) => {
  await writeFile(path.join(inputDirectory, 'map.osm.pbf'), content);
  const cityFilePath = await writeCityFiles(inputDirectory, TEST_MAP, {
    map: 'map.osm.pbf',
  });
  await expect(importCity(context, cityFilePath)).rejects.toThrow(
    'truncated or corrupt'
  );
});

test('a map whose roads are closed to cars is rejected', async () => {
  const map = createTextMap({
    drawing: 'A----B',
    ways: { AB: { highway: 'residential', motorcar: 'no' } },
  });
  await expect(importTextMap(context, map)).rejects.toThrow(
    'No trial route was found'
  );
});

test('a failure in the last step is rolled back', async () => {
  const onProgress = step => {
    if (step === 'search') {
      throw new Error('Interrupted');
    }
  };
  await expect(
    importTextMap(context, TEST_MAP, {}, { onProgress })
  ).rejects.toThrow('Interrupted');
});
