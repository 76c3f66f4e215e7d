import { formatDayAndTime, formatLongDay } from '@evenfare/shared/format/dates';
import {
  formatClockTime,
  formatRelativeTime,
  getDeviceUtcOffsetMin,
} from '@evenfare/shared/format/time';

/** The wording of a scheduled pickup, in the pickup's zone. */
export function describePickupTime(
  scheduledFor: string,
  utcOffsetMin: number,
  nowMs: number
) {
  const deviceOffsetMin = getDeviceUtcOffsetMin(scheduledFor);
  return {
    day: formatLongDay(scheduledFor, utcOffsetMin),
    clockTime: formatClockTime(scheduledFor, utcOffsetMin),
    relativeTime: formatRelativeTime(scheduledFor, nowMs),
    /** null when the phone's clock matches the pickup's. */
    deviceTime:
      deviceOffsetMin === utcOffsetMin
        ? null
        : `${formatDayAndTime(scheduledFor, deviceOffsetMin, nowMs)} your time`,
  };
}
