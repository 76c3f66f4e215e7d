import { expect, test } from 'vitest';
import { getUtcOffsetMin, listUtcOffsets } from '../utcOffsets.ts';

test.each([
  ['America/New_York', '2027-03-14T06:59:59Z', -300],
  ['America/New_York', '2027-03-14T07:00:00Z', -240],
  ['Europe/London', '2027-01-15T12:00:00Z', 0],
  ['Asia/Kathmandu', '2027-01-15T12:00:00Z', 345],
  // Node 20's own zone data says -480.
  ['America/Vancouver', '2027-01-15T12:00:00Z', -420],
])('%s at %s is %i minutes from UTC', (timeZone, instant, expectedMinutes) => {
  expect(getUtcOffsetMin(timeZone, new Date(instant))).toBe(expectedMinutes);
});

test.each([
  ['2027-03-06T06:59:59Z', [-300]],
  ['2027-03-06T07:00:00Z', [-300, -240]],
  ['2027-03-14T07:00:00Z', [-240]],
])('the 8 days from %s have the offsets %j', (instant, expectedMinutes) => {
  const offsets = listUtcOffsets('America/New_York', new Date(instant));
  expect(offsets.map(offset => offset.minutes)).toEqual(expectedMinutes);
});
