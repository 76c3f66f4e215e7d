// Converts between instants and an area's wall-clock time. It uses only the
// offsets that the server sends, because a phone's own zone data can be stale.
import type { UtcOffset } from '../contract/areas.ts';

const MS_PER_MINUTE = 60_000;

/** A calendar date and time of day with no zone. `month` runs from 1 to 12. */
export interface WallClockTime {
  year: number;
  month: number;
  day: number;
  hour: number;
  minute: number;
}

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
  const shifted = new Date(instantMs + offsetMs);
  return {
    year: shifted.getUTCFullYear(),
    month: shifted.getUTCMonth() + 1,
    day: shifted.getUTCDate(),
    hour: shifted.getUTCHours(),
    minute: shifted.getUTCMinutes(),
  };
}

/**
 * The instants, in ascending epoch milliseconds, at which the area's clocks
 * show `time`: none in a forward clock change, two in a backward one.
 */
export function resolveWallClock(
  time: WallClockTime,
  utcOffsets: UtcOffset[]
): number[] {
  const { year, month, day, hour, minute } = time;
  const wallClockMs = Date.UTC(year, month - 1, day, hour, minute);
  const distinctOffsets = new Set(utcOffsets.map(({ minutes }) => minutes));
  return [...distinctOffsets]
    .flatMap(offsetMin => {
      const instantMs = wallClockMs - offsetMin * MS_PER_MINUTE;
      const isInForce = findUtcOffsetMin(utcOffsets, instantMs) === offsetMin;
      return isInForce ? [instantMs] : [];
    })
    .sort((left, right) => left - right);
}
