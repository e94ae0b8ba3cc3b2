import { callInstantOf } from '../../functions/shared/shoots/schedule.js';
import { ownWaitingAcksSource } from '../../src/firebase/shootAcks';
import { useLive } from '../../src/hooks/useLive';
import { useNow } from '../../src/hooks/useNow';

export const byCallOf = (memberId) => (a, b) => callInstantOf(a, memberId) - callInstantOf(b, memberId);

/** Those of the shoots or acks that are not over. A query's idea of "now" is as old as the query. */
export function useStillOpen(records) {
  const now = useNow();
  return records?.filter(({ closesAt }) => closesAt > now);
}

/** Narrows a live read to the shoots that are not over, by `memberId`'s call or else the general one. */
export function useUpcomingShoots(live, memberId) {
  return { ...live, data: useStillOpen(live.data)?.sort(byCallOf(memberId)) };
}

const useOwnAcks = (memberId) => useStillOpen(useLive(memberId && ownWaitingAcksSource(memberId)).data);

/** Gives `waitingAckOf(shoot)`: the ack that the member has yet to answer, null if none, undefined until known. */
export function useWaitingAcks(memberId) {
  const acks = useOwnAcks(memberId);
  return ({ id }) => acks && (acks.find(({ shootId }) => shootId === id) ?? null);
}

/** The bookings that the member has lost and not yet acknowledged, as `{ shootId, projectTitle, date, callTime }`. */
export function useRemovals(memberId) {
  return (useOwnAcks(memberId) ?? []).flatMap(({ shootId, removal }) => (removal ? { shootId, ...removal } : []));
}
