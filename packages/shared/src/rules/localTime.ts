// Converts between instants and an area's wall-clock time. It uses only the
// offsets that the server sends, because a phone's own zone data can be stale.
import type { UtcOffset } from '../contract/areas.ts';

const MS_PER_MINUTE = 60_000;

/** A date and time of day with no zone, as `YYYY-MM-DDTHH:mm`. */
export type WallClockTime = string;

/** The offset in force at `instantMs`. The first entry also covers the past. */
export function findUtcOffsetMin(
  utcOffsets: UtcOffset[],
  instantMs: number
): number {
  const startedOffsets = utcOffsets.filter(
    ({ from }) => Date.parse(from) <= instantMs
  );
  const offset = startedOffsets.at(-1) ?? utcOffsets[0];
  if (!offset) {
    throw new Error('utcOffsets must contain at least one entry');
  }
  return offset.minutes;
}

export function convertToWallClock(
  instantMs: number,
  utcOffsets: UtcOffset[]
): WallClockTime {
  const offsetMs = findUtcOffsetMin(utcOffsets, instantMs) * MS_PER_MINUTE;
  return new Date(instantMs + offsetMs)
    .toISOString()
    .slice(0, 'YYYY-MM-DDTHH:mm'.length);
}

/**
 * The instants, in ascending epoch milliseconds, at which the area's clocks
 * show `time`: none in a forward clock change, two in a backward one.
 */
export function resolveWallClock(
  time: WallClockTime,
  utcOffsets: UtcOffset[]
): number[] {
  const wallClockMs = Date.parse(`${time}:00Z`);
  const distinctOffsets = new Set(utcOffsets.map(({ minutes }) => minutes));
  return [...distinctOffsets]
    .flatMap(offsetMin => {
      const instantMs = wallClockMs - offsetMin * MS_PER_MINUTE;
      const isInForce = findUtcOffsetMin(utcOffsets, instantMs) === offsetMin;
      return isInForce ? [instantMs] : [];
    })
    .sort((left, right) => left - right);
}
