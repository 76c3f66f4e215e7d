import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  convertToWallClock,
  findUtcOffsetMin,
  resolveWallClock,
} from '../localTime.ts';

const NEW_YORK = [
  { from: '2027-03-10T00:00:00Z', minutes: -300 },
  { from: '2027-03-14T07:00:00Z', minutes: -240 },
  { from: '2027-11-07T06:00:00Z', minutes: -300 },
];
const LORD_HOWE = [
  { from: '2027-04-01T00:00:00Z', minutes: 660 },
  { from: '2027-04-03T15:00:00Z', minutes: 630 },
];

function resolveText(text, utcOffsets) {
  return resolveWallClock(text, utcOffsets).map(instantMs =>
    new Date(instantMs).toISOString().slice(0, 16)
  );
}

describe('resolveWallClock', () => {
  it.each([
    ['2027-03-14T01:59', '2027-03-14T06:59'],
    ['2027-03-14T03:00', '2027-03-14T07:00'],
    ['2027-03-14T05:00', '2027-03-14T09:00'],
    ['2027-11-07T00:59', '2027-11-07T04:59'],
    ['2027-11-07T02:00', '2027-11-07T07:00'],
  ])('maps %s in New York to the single instant %sZ', (text, expected) => {
    expect(resolveText(text, NEW_YORK)).toEqual([expected]);
  });

  it.each(['02:00', '02:30', '02:59'])(
    'finds no instant for %s when the clocks skip that hour',
    time => {
      expect(resolveText(`2027-03-14T${time}`, NEW_YORK)).toEqual([]);
    }
  );

  it('finds both instants, earlier first, when an hour repeats', () => {
    expect(resolveText('2027-11-07T01:30', NEW_YORK)).toEqual([
      '2027-11-07T05:30',
      '2027-11-07T06:30',
    ]);
  });

  it('handles a 30-minute change east of Greenwich', () => {
    expect(resolveText('2027-04-04T01:45', LORD_HOWE)).toEqual([
      '2027-04-03T14:45',
      '2027-04-03T15:15',
    ]);
  });

  it('inverts convertToWallClock around a clock change', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...NEW_YORK),
        fc.integer({ min: -180, max: 180 }),
        (change, deltaMin) => {
          const instantMs = Date.parse(change.from) + deltaMin * 60_000;
          const time = convertToWallClock(instantMs, NEW_YORK);
          expect(resolveWallClock(time, NEW_YORK)).toContain(instantMs);
        }
      ),
      { seed: 1 }
    );
  });
});

describe('findUtcOffsetMin', () => {
  it('uses the first offset for an instant before every entry', () => {
    expect(findUtcOffsetMin(NEW_YORK, Date.parse('2027-03-01'))).toBe(-300);
  });

  it('rejects an empty list', () => {
    expect(() => findUtcOffsetMin([], 0)).toThrow('at least one entry');
  });
});
