/** A `Date` on the server; an ISO string or epoch milliseconds on the phone. */
export type Instant = Date | string | number;

function toEpochMs(instant: Instant): number {
  return new Date(instant).getTime();
}

export function addSeconds(instant: Instant, seconds: number): Date {
  return new Date(toEpochMs(instant) + seconds * 1000);
}

export function isAfter(instant: Instant, limit: Instant): boolean {
  return toEpochMs(instant) > toEpochMs(limit);
}

export function getLaterInstant(first: Instant, second: Instant): Date {
  return new Date(isAfter(first, second) ? first : second);
}

export function isSameInstant(
  instant: Instant,
  other: Instant | null
): boolean {
  return other !== null && toEpochMs(instant) === toEpochMs(other);
}
