import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 60_000;

/** Returns the epoch milliseconds, to the minute, so that a screen left open overnight moves on. */
export function useCurrentTime(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}
