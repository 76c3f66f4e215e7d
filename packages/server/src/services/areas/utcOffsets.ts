// Zone rules come from moment-timezone, because the runtime's own go stale.
import type { UtcOffset } from '@evenfare/shared/contract/areas';
import moment from 'moment-timezone';

const DAY_MS = 24 * 3600_000;
const COVERED_SPAN_MS = 8 * DAY_MS;

function getZone(timeZone: string): moment.MomentZone {
  const zone = moment.tz.zone(timeZone);
  if (!zone) {
    throw new Error(`Unknown timeZone "${timeZone}"`);
  }
  return zone;
}

/** Minutes east of UTC. */
export function getUtcOffsetMin(timeZone: string, instant: Date): number {
  // moment-timezone counts westward. Negation would turn 0 into -0.
  return 0 - getZone(timeZone).utcOffset(instant.getTime());
}

/** The offsets in effect from `now` through the next 8 days, oldest first. */
export function listUtcOffsets(timeZone: string, now: Date): UtcOffset[] {
  // Whole seconds, so the first entry also covers the response's Date header.
  const startMs = Math.floor(now.getTime() / 1000) * 1000;
  const transitionsMs = getZone(timeZone).untils.filter(
    untilMs => untilMs > startMs && untilMs <= startMs + COVERED_SPAN_MS
  );
  return [startMs, ...transitionsMs].map(fromMs => ({
    from: new Date(fromMs).toISOString(),
    minutes: getUtcOffsetMin(timeZone, new Date(fromMs)),
  }));
}
