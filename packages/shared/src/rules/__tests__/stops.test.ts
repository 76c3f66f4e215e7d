import { expect, test } from 'vitest';
import { findTooCloseIndex } from '../stops.ts';

const METERS_PER_DEGREE = 111_195.08;

function createPlaces(...northOffsetsM) {
  return northOffsetsM.map(offsetM => ({
    lat: 41 + offsetM / METERS_PER_DEGREE,
    lon: -71,
  }));
}

test('places just over 50 m apart are accepted', () => {
  expect(findTooCloseIndex(createPlaces(0, 50.01))).toBeNull();
});

test('a place just under 50 m from its predecessor is reported by index', () => {
  expect(findTooCloseIndex(createPlaces(0, 500, 549.99))).toBe(2);
});

test('a round trip through a stop is accepted', () => {
  expect(findTooCloseIndex(createPlaces(0, 500, 0))).toBeNull();
});
