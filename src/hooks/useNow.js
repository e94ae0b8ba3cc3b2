import { useEffect, useState } from 'react';
import { watchForeground } from '../device/foreground';

const TICK_MS = 30 * 1000;

/** The time in epoch milliseconds, for screens that change as it passes. */
export function useNow() {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const tick = () => setNow(Date.now());
    const timer = setInterval(tick, TICK_MS);
    const stopWatching = watchForeground(tick);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, []);

  return now;
}
