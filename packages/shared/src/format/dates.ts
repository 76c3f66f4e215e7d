// Formats dates at a given UTC offset. The server supplies the offset, because
// a device's zone data can be out of date.
import moment from 'moment';
import { formatClockTime } from './time.ts';

type Instant = string | number;

const RELATIVE_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

function applyOffset(instant: Instant, utcOffsetMin: number) {
  return moment.utc(instant).utcOffset(utcOffsetMin);
}

/** "Mar 14, 2027". */
export function formatCalendarDate(
  instant: Instant,
  utcOffsetMin: number
): string {
  return applyOffset(instant, utcOffsetMin).format('MMM D, YYYY');
}

/** "2027-03-14". */
export function formatIsoDate(instant: Instant, utcOffsetMin: number): string {
  return applyOffset(instant, utcOffsetMin).format('YYYY-MM-DD');
}

/** "Sunday, March 14". */
export function formatLongDay(instant: Instant, utcOffsetMin: number): string {
  return applyOffset(instant, utcOffsetMin).format('dddd, MMMM D');
}

/** "Today", "Tomorrow", "Sun, Mar 14", or "Mar 14, 2026" in another year. */
function formatDay(
  instant: Instant,
  utcOffsetMin: number,
  nowMs: number
): string {
  const day = applyOffset(instant, utcOffsetMin).startOf('day');
  const today = applyOffset(nowMs, utcOffsetMin).startOf('day');
  const relativeName = RELATIVE_DAY_NAMES.get(day.diff(today, 'days'));
  if (relativeName) return relativeName;
  return day.year() === today.year()
    ? day.format('ddd, MMM D')
    : formatCalendarDate(instant, utcOffsetMin);
}

/** "Tomorrow at 5:00 AM". */
export function formatDayAndTime(
  instant: Instant,
  utcOffsetMin: number,
  nowMs: number
): string {
  const day = formatDay(instant, utcOffsetMin, nowMs);
  return `${day} at ${formatClockTime(instant, utcOffsetMin)}`;
}
