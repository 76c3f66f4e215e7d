import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { readCityFile } from '../cityFile.ts';

const directory = await mkdtemp(path.join(tmpdir(), 'evenfare-city-file-'));
afterAll(() => rm(directory, { recursive: true }));

const RING = [
  [-99.2, 19.3],
  [-99.1, 19.3],
  [-99.1, 19.5],
  [-99.2, 19.3],
];
const POLYGON = createPolygon(RING);
const FEATURE = { type: 'Feature', properties: {}, geometry: POLYGON };
const AREA_FIELDS = {
  name: 'Ciudad de México',
  country: 'MX',
  languages: ['es'],
  timeZone: 'America/Mexico_City',
  currency: 'MXN',
  distanceUnit: 'km',
  drivingSide: 'right',
  emergencyNumber: '911',
  polygon: POLYGON,
};
const EXPECTED_CITY = {
  ...AREA_FIELDS,
  mapPath: path.join(directory, 'maps', 'city.osm.pbf'),
};

function createPolygon(ring) {
  return { type: 'Polygon', coordinates: [ring] };
}

function formatCityFile(fields = {}) {
  return JSON.stringify({
    ...AREA_FIELDS,
    map: 'maps/city.osm.pbf',
    ...fields,
  });
}

async function readContent(content) {
  const filePath = path.join(directory, 'city.json');
  await writeFile(filePath, content);
  return readCityFile(filePath);
}

test('the map path is relative to the city file', async () => {
  expect(await readContent(formatCityFile())).toEqual(EXPECTED_CITY);
});

test('a byte-order mark is ignored', async () => {
  expect(await readContent(`\uFEFF${formatCityFile()}`)).toEqual(EXPECTED_CITY);
});

test.each([
  ['a padded, decomposed name', { name: ' Ciudad\tde  Me\u0301xico ' }],
  ['a Windows path', { map: 'maps\\city.osm.pbf' }],
  [
    'codes in another case',
    {
      country: 'mx',
      currency: 'mxn',
      distanceUnit: 'KM',
      drivingSide: 'Right',
    },
  ],
  ['a language with a region', { languages: ['ES-mx'] }],
  ['a loosely typed zone', { timeZone: 'america/mexico city' }],
  ['a numeric emergency number', { emergencyNumber: 911 }],
  ['a Feature', { polygon: FEATURE }],
  [
    'a FeatureCollection',
    { polygon: { type: 'FeatureCollection', features: [FEATURE] } },
  ],
  [
    'a one-part MultiPolygon',
    { polygon: { type: 'MultiPolygon', coordinates: [[RING]] } },
  ],
  ['an unclosed ring', { polygon: createPolygon(RING.slice(0, -1)) }],
  [
    'positions with altitudes',
    { polygon: createPolygon(RING.map(position => [...position, 2240])) },
  ],
])('%s reads like the clean form', async (_name, fields) => {
  expect(await readContent(formatCityFile(fields))).toEqual(EXPECTED_CITY);
});

test('several features become one MultiPolygon', async () => {
  const polygon = { type: 'FeatureCollection', features: [FEATURE, FEATURE] };
  const cityFile = await readContent(formatCityFile({ polygon }));
  expect(cityFile.polygon).toEqual({
    type: 'MultiPolygon',
    coordinates: [[RING], [RING]],
  });
});

test.each([
  ['name: Remove the control characters', { name: '\u001b[32mLeón' }],
  ['drivingSide: This field is missing', { drivingSide: undefined }],
  ['timeZone: Unknown time zone "UTC-6"', { timeZone: 'UTC-6' }],
  ['currency: Use a three-letter ISO 4217 code', { currency: '$' }],
  ['map: Name an uncompressed .osm or .osm.pbf file', { map: 'city.osm.bz2' }],
  [
    'polygon: Use a GeoJSON Polygon',
    { polygon: { type: 'LineString', coordinates: RING } },
  ],
  [
    'polygon: Latitude and longitude look swapped',
    { polygon: createPolygon(RING.map(position => position.toReversed())) },
  ],
  [
    'in degrees (WGS 84)',
    { polygon: createPolygon(RING.map(([x, y]) => [x * 1e5, y * 1e5])) },
  ],
])('an invalid field is reported: %s', async (message, fields) => {
  await expect(readContent(formatCityFile(fields))).rejects.toThrow(message);
});

test.each([
  ['malformed JSON', '{ "name": '],
  ['Latin-1 text', Buffer.from(formatCityFile(), 'latin1')],
])('%s is rejected', async (_name, content) => {
  await expect(readContent(content)).rejects.toThrow(
    'cannot be read as UTF-8 JSON'
  );
});
