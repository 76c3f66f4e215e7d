import { useEffect, useState } from 'react';
import { getServerNowMs } from '../services/serverClock.ts';

/** The server's time in milliseconds, updated every `intervalMs`. */
export function useServerNow(intervalMs = 1000): number {
  const [nowMs, setNowMs] = useState(getServerNowMs);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(getServerNowMs()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return nowMs;
}
