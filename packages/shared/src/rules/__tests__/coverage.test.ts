import { expect, test } from 'vitest';
import { findCoveringArea } from '../coverage.ts';

function createSquareRing(min, max) {
  return [
    [min, min],
    [max, min],
    [max, max],
    [min, max],
    [min, min],
  ];
}

function createArea(...rings) {
  return { active: true, polygon: { type: 'Polygon', coordinates: rings } };
}

const areaWithHole = createArea(
  createSquareRing(0, 10),
  createSquareRing(4, 6)
);

test.each([
  ['the interior', 2, 2],
  ['an edge', 0, 5],
  ['a corner', 10, 10],
  ['the edge of a hole', 4, 5],
])('%s is covered', (_name, lat, lon) => {
  expect(findCoveringArea([areaWithHole], { lat, lon })).toBe(areaWithHole);
});

test.each([
  ['a point just past the edge', -0.000001, 5],
  ['a hole', 5, 5],
])('%s is not covered', (_name, lat, lon) => {
  expect(findCoveringArea([areaWithHole], { lat, lon })).toBeNull();
});

test('a closed area covers nothing', () => {
  const closedArea = { ...areaWithHole, active: false };
  expect(findCoveringArea([closedArea], { lat: 2, lon: 2 })).toBeNull();
});

test('the smallest of overlapping areas is chosen, whatever its winding', () => {
  const largeArea = createArea(createSquareRing(0, 10).reverse());
  const smallArea = createArea(createSquareRing(1, 3));
  expect(findCoveringArea([largeArea, smallArea], { lat: 2, lon: 2 })).toBe(
    smallArea
  );
});

test('every part of a MultiPolygon is covered', () => {
  const coordinates = [[createSquareRing(0, 1)], [createSquareRing(5, 6)]];
  const area = { active: true, polygon: { type: 'MultiPolygon', coordinates } };
  expect(findCoveringArea([area], { lat: 5.5, lon: 5.5 })).toBe(area);
});
