import { callInstantOf } from '../../functions/shared/shoots/schedule.js';
import { ownWaitingAcksSource } from '../../src/firebase/shootAcks';
import { upcomingShootsSource } from '../../src/firebase/shoots';
import { useLive } from '../../src/hooks/useLive';
import { useNow } from '../../src/hooks/useNow';
import { usePagedLive } from '../../src/hooks/usePagedLive';

/** The first page is what opens with no signal, so it is longer than anyone's diary. */
const KEPT_SHOOTS = 50;

export const byCallOf = (memberId) => (a, b) => callInstantOf(a, memberId) - callInstantOf(b, memberId);

/** A member's shoots that are not over, earliest call first; without `memberId`, the agency's. */
export function useUpcomingShoots(memberId) {
  const now = useNow();
  const live = usePagedLive((count) => upcomingShootsSource(count, memberId), KEPT_SHOOTS);
  return { ...live, data: live.data?.filter(({ closesAt }) => closesAt > now).sort(byCallOf(memberId)) };
}

/** Gives `waitingAckOf(shoot)`: the ack that the member has yet to answer, null if none, undefined until known. */
export function useWaitingAcks(memberId) {
  const now = useNow();
  const { data } = useLive(memberId && ownWaitingAcksSource(memberId, KEPT_SHOOTS));
  return ({ id, closesAt }) => data && (data.find(({ shootId }) => shootId === id && closesAt > now) ?? null);
}
