import { useCallback, useMemo, useState, useSyncExternalStore } from 'react';
import { useSession } from '../../contexts/SessionContext';
import { connectRead, stateOfRead, watchRead } from '../storage/liveReads';

const IDLE = { isLive: false };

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
  const subscribe = useCallback((notify) => (source ? watchRead(source, { keep }, notify) : () => {}), [source, keep]);
  const state = useSyncExternalStore(subscribe, () => (source ? stateOfRead(source) : IDLE));
  return useMemo(() => ({ ...state, retry: () => connectRead(source, { keep }) }), [state, source, keep]);
}
