import { createContext, use, useEffect, useEffectEvent, useState } from 'react';
import { watchForeground } from '../src/device/foreground';
import { watchNetwork } from '../src/device/network';
import { reconnect } from '../src/firebase/client';
import { checkClock } from '../src/firebase/clockCheck';
import { useSession } from './SessionContext';

/** Firestore drops its stream for a moment when a token is renewed. */
const GRACE_MS = 1000;
/** Lets the first screen load before the clock is checked. */
const CLOCK_DELAY_MS = 3000;

const ConnectionContext = createContext(false);
const WrongClockContext = createContext(false);

function useOfflineWatch() {
  const { isReachable } = useSession();
  const [hasNetwork, setHasNetwork] = useState(true);
  const [isCutOff, setIsCutOff] = useState(false);
  const reconnectIfLost = useEffectEvent(() => !(hasNetwork && isReachable) && reconnect());

  useEffect(() => watchForeground(() => reconnectIfLost()), []);
  useEffect(
    () =>
      watchNetwork((isConnected) => {
        if (isConnected) reconnectIfLost();
        setHasNetwork(isConnected);
      }),
    [],
  );

  useEffect(() => {
    const timer = setTimeout(() => setIsCutOff(!isReachable), isReachable ? 0 : GRACE_MS);
    return () => clearTimeout(timer);
  }, [isReachable]);

  return !hasNetwork || isCutOff;
}

function useClockWatch(isOffline) {
  const { uid } = useSession();
  const [isWrong, setIsWrong] = useState(false);

  useEffect(() => {
    if (!uid || isOffline) return;
    // A check that fails is made again when the connection or the foreground returns.
    const check = () =>
      checkClock().then(
        (isRight) => setIsWrong(!isRight),
        () => {},
      );
    const timer = setTimeout(check, CLOCK_DELAY_MS);
    const stopWatching = watchForeground(check);
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  }, [uid, isOffline]);

  return Boolean(uid) && isWrong;
}

export function ConnectionProvider({ children }) {
  const isOffline = useOfflineWatch();
  return (
    <ConnectionContext value={isOffline}>
      <WrongClockContext value={useClockWatch(isOffline)}>{children}</WrongClockContext>
    </ConnectionContext>
  );
}

/** True with no network, and also with a network that does not reach the server. */
export const useIsOffline = () => use(ConnectionContext);

/** True when the phone's clock is far from the server's, so that "in 2 hours" and "today" cannot be trusted. */
export const useIsClockWrong = () => use(WrongClockContext);
