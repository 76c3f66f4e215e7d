// Validates the time in the schedule picker.
import type { UtcOffset } from '@evenfare/shared/contract/areas';
import {
  resolveWallClock,
  type WallClockTime,
} from '@evenfare/shared/rules/localTime';
import { getScheduleWindowError } from '@evenfare/shared/rules/schedule';

// Far enough ahead that the suggested ride can be edited and cancelled free.
const SUGGESTED_LEAD_MS = 90 * 60_000;
const SUGGESTED_STEP_MS = 15 * 60_000;

/** Selects one of the two instants of a time that a clock change repeats. */
export type Occurrence = 'first' | 'second';

interface PickupTimeInput {
  wallClock: WallClockTime;
  occurrence: Occurrence | null;
}

interface PickupTimeValidation {
  /** null until the input names one instant inside the schedule window. */
  scheduledFor: string | null;
  isRepeated: boolean;
  error: string | null;
}

export function suggestPickupTimeMs(nowMs: number): number {
  const stepCount = Math.ceil((nowMs + SUGGESTED_LEAD_MS) / SUGGESTED_STEP_MS);
  return stepCount * SUGGESTED_STEP_MS;
}

export function validatePickupTime(
  { wallClock, occurrence }: PickupTimeInput,
  utcOffsets: UtcOffset[],
  nowMs: number
): PickupTimeValidation {
  const instants = resolveWallClock(wallClock, utcOffsets);
  const isRepeated = instants.length > 1;
  const instantMs = instants.at(occurrence === 'second' ? -1 : 0);

  if (instantMs === undefined) {
    const error =
      'The clocks go forward that night and skip this time. Choose an earlier or later one.';
    return { scheduledFor: null, isRepeated, error };
  }
  if (isRepeated && occurrence === null) {
    return { scheduledFor: null, isRepeated, error: null };
  }
  const error = getScheduleWindowError(instantMs, nowMs);
  const scheduledFor = error ? null : new Date(instantMs).toISOString();
  return { scheduledFor, isRepeated, error };
}
