// The server's time, estimated from the Date header of its responses.

const DATE_HEADER_RESOLUTION_MS = 1000;

let offsetMs = 0;

export function getServerNowMs(): number {
  return Date.now() + offsetMs;
}

/**
 * One response bounds the offset to an interval. The estimate changes only when
 * it falls outside that interval, so countdowns do not jitter.
 */
export function synchronizeClock(dateHeader: string, sentAtMs: number): void {
  const serverMs = Date.parse(dateHeader);
  const minOffsetMs = serverMs - Date.now();
  const maxOffsetMs = serverMs + DATE_HEADER_RESOLUTION_MS - sentAtMs;
  if (offsetMs < minOffsetMs || offsetMs > maxOffsetMs) {
    offsetMs = minOffsetMs + DATE_HEADER_RESOLUTION_MS / 2;
  }
}
