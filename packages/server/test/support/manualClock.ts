/** A clock that moves only when told, so tests can probe both sides of a deadline. */
export function createManualClock(startInstant = '2027-03-10T15:00:00Z') {
  let nowMs = Date.parse(startInstant);
  return {
    now: () => new Date(nowMs),
    advance(seconds) {
      nowMs += seconds * 1000;
    },
    /** The ISO instant `seconds` from now. */
    getInstantAfter: seconds => new Date(nowMs + seconds * 1000).toISOString(),
  };
}
