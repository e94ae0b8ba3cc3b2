import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const TICK_MS = 30 * 1000;

/** The time in epoch milliseconds, for screens that change as it passes. */
export function useNow() {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const tick = () => setNow(Date.now());
    const timer = setInterval(tick, TICK_MS);
    const foreground = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      foreground.remove();
    };
  }, []);

  return now;
}
