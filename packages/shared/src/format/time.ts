// Formats durations and clock times. It does not import moment, so the follower
// page can use it.

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "12 min", "1 hr 5 min", "2 days 3 hr". Never less than "1 min". */
export function formatTimeSpan(durationS: number): string {
  const totalMinutes = Math.max(1, Math.round(durationS / 60));
  const days = Math.floor(totalMinutes / 1440);
  const hours = Math.floor(totalMinutes / 60) % 24;
  const minutes = totalMinutes % 60;

  const parts: string[] = [];
  if (days > 0) parts.push(days === 1 ? '1 day' : `${days} days`);
  if (hours > 0) parts.push(`${hours} hr`);
  if (minutes > 0 && days === 0) parts.push(`${minutes} min`);
  return parts.join(' ');
}

/** "1:12", "1:05:00". It rounds up, so "0:00" means that the time has passed. */
export function formatCountdown(remainingS: number): string {
  const totalSeconds = Math.max(0, Math.ceil(remainingS));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** "just now", "5 min ago", "in 2 hr 30 min". */
export function formatRelativeTime(
  instant: string | number,
  nowMs: number
): string {
  const differenceS = (new Date(instant).getTime() - nowMs) / 1000;
  if (Math.abs(differenceS) < 30) return 'just now';
  const span = formatTimeSpan(Math.abs(differenceS));
  return differenceS > 0 ? `in ${span}` : `${span} ago`;
}

/** "5:00 PM" at `utcOffsetMin`. */
export function formatClockTime(
  instant: string | number,
  utcOffsetMin: number
): string {
  const shifted = new Date(new Date(instant).getTime() + utcOffsetMin * 60_000);
  const hours = shifted.getUTCHours();
  const minutes = padTwoDigits(shifted.getUTCMinutes());
  return `${hours % 12 || 12}:${minutes} ${hours < 12 ? 'AM' : 'PM'}`;
}

/** The offset of the device's own zone at `instant`. */
export function getDeviceUtcOffsetMin(instant: string | number): number {
  return -new Date(instant).getTimezoneOffset();
}
