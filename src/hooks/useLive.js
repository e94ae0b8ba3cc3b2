import { useMemo, useState, useSyncExternalStore } from 'react';
import { useSession } from '../../contexts/SessionContext';
import { connectRead, storeOf } from '../storage/liveReads';

const IDLE = { isLive: false };
const NO_STORE = { getState: () => IDLE, subscribe: () => () => {} };

/** Sources are rebuilt on each render, and only a new key means a new read. */
function useStableSource(source) {
  const [stable, setStable] = useState(source);
  if (stable?.key === source?.key) return stable;
  setStable(source);
  return source;
}

/**
 * Follows a source from src/firebase (or nothing, for null), starting from the saved copy.
 * Gives `{ data, isLive, savedAt, error, retry }`; `data` is undefined until something is known.
 */
export function useLive(wanted, { isKept = true } = {}) {
  const source = useStableSource(wanted || null);
  // A staff phone keeps no copy of other people's data.
  const keep = !useSession().isStaff && isKept;
  const { subscribe, getState } = useMemo(() => (source ? storeOf(source, { keep }) : NO_STORE), [source, keep]);
  const state = useSyncExternalStore(subscribe, getState);
  return useMemo(() => ({ ...state, retry: () => connectRead(source, { keep }) }), [state, source, keep]);
}
