import { createContext, use, useEffect, useMemo, useRef, useState } from 'react';
import { keepSavedFilesTidy } from '../src/device/savedFiles';
import { signInWithPassword } from '../src/firebase/auth';
import { followSession } from './followSession';

const SessionContext = createContext(null);

const STARTING = { isReady: false, uid: null, member: null, isReachable: true, notice: null, temporaryPassword: null };

function applyChanges(state, changes) {
  if (Object.entries(changes).every(([key, value]) => state[key] === value)) return state;
  const next = { ...state, ...changes };
  // Held in memory only until the forced change, so the member need not type it twice.
  const isSpent = changes.uid === null || (next.member && !next.member.mustChangePassword);
  return isSpent ? { ...next, temporaryPassword: null } : next;
}

export function SessionProvider({ children }) {
  const [state, setState] = useState(STARTING);
  const follower = useRef(null);

  useEffect(() => {
    follower.current = followSession((changes) => setState((current) => applyChanges(current, changes)));
    return follower.current.stop;
  }, []);

  useEffect(() => keepSavedFilesTidy(), []);

  const session = useMemo(
    () => ({
      ...state,
      isStaff: state.member?.role === 'staff',
      async signIn({ email, password }) {
        await signInWithPassword(email, password);
        setState((current) => applyChanges(current, { temporaryPassword: password }));
      },
      signOut: () => follower.current.signOut(),
    }),
    [state],
  );

  return <SessionContext value={session}>{children}</SessionContext>;
}

/** Inside the member and staff areas, `member` is always there. */
export const useSession = () => use(SessionContext);
