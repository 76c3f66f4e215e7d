import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { expect, test } from 'vitest';
import { buildMapStyle } from '../mapStyle.ts';

const TILE_URL_TEMPLATE = 'https://rides.example/tiles/1/{z}/{x}/{y}.mvt';

test.each([
  ['light', TILE_URL_TEMPLATE],
  ['dark', TILE_URL_TEMPLATE],
  ['light', null],
])('the %s style with tiles at %s is valid', (scheme, tileUrlTemplate) => {
  const style = buildMapStyle({ scheme, tileUrlTemplate });
  expect(validateStyleMin(style)).toEqual([]);
});

test('the style references no address but the tiles', () => {
  const style = buildMapStyle({
    scheme: 'light',
    tileUrlTemplate: TILE_URL_TEMPLATE,
  });
  expect(JSON.stringify(style).match(/https?:[^"]+/g)).toEqual([
    TILE_URL_TEMPLATE,
  ]);
});

test('the route source is in longitude, latitude order', () => {
  const style = buildMapStyle({
    scheme: 'light',
    tileUrlTemplate: null,
    route: [
      { lat: 49, lon: -123 },
      { lat: 50, lon: -122 },
    ],
  });
  expect(style.sources.route.data.coordinates.flat(2)).toEqual([
    -123, 49, -122, 50,
  ]);
});
