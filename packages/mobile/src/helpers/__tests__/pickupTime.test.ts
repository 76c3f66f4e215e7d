import { suggestPickupTimeMs, validatePickupTime } from '../pickupTime.ts';

const NEW_YORK = [
  { from: '2027-03-01T00:00:00Z', minutes: -300 },
  { from: '2027-03-14T07:00:00Z', minutes: -240 },
];
// 09:00 in New York.
const NOW_MS = Date.parse('2027-03-10T14:00:00Z');

function validateWallClock(wallClock) {
  return validatePickupTime({ wallClock, occurrence: null }, NEW_YORK, NOW_MS);
}

describe('validatePickupTime', () => {
  it.each([
    ['exactly 30 minutes', '2027-03-10T09:30', '2027-03-10T14:30:00.000Z'],
    ['exactly 168 hours', '2027-03-17T10:00', '2027-03-17T14:00:00.000Z'],
  ])('accepts a lead of %s', (_name, wallClock, expected) => {
    expect(validateWallClock(wallClock).scheduledFor).toBe(expected);
  });

  it.each([
    ['2027-03-10T09:29', 'at least 30 minutes'],
    ['2027-03-17T10:01', 'within the next 7 days'],
  ])('rejects %s, one minute outside the window', (wallClock, message) => {
    expect(validateWallClock(wallClock)).toMatchObject({
      scheduledFor: null,
      error: expect.stringContaining(message),
    });
  });
});

describe('suggestPickupTimeMs', () => {
  it('rounds a 90-minute lead up to the next quarter hour', () => {
    expect(suggestPickupTimeMs(NOW_MS + 1)).toBe(
      Date.parse('2027-03-10T15:45:00Z')
    );
  });
});
