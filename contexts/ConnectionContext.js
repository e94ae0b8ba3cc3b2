import { createContext, use, useEffect, useState } from 'react';
import { watchNetwork } from '../src/device/network';
import { useSession } from './SessionContext';

/** Firestore drops its stream for a moment when a token is renewed. */
const GRACE_MS = 1000;

const ConnectionContext = createContext(false);

export function ConnectionProvider({ children }) {
  const { isReachable } = useSession();
  const [hasNetwork, setHasNetwork] = useState(true);
  const [isCutOff, setIsCutOff] = useState(false);

  useEffect(() => watchNetwork(setHasNetwork), []);

  useEffect(() => {
    const timer = setTimeout(() => setIsCutOff(!isReachable), isReachable ? 0 : GRACE_MS);
    return () => clearTimeout(timer);
  }, [isReachable]);

  return <ConnectionContext value={!hasNetwork || isCutOff}>{children}</ConnectionContext>;
}

/** True with no network, and also with a network that does not reach the server. */
export const useIsOffline = () => use(ConnectionContext);
