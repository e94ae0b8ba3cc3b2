import { byCall } from '../../functions/shared/shoots/bookings.js';
import { upcomingBookingsSource } from '../../src/firebase/bookings';
import { useLive } from '../../src/hooks/useLive';
import { useNow } from '../../src/hooks/useNow';

/** Those of the shoots or bookings that are not over. A query's idea of "now" is as old as the query. */
export function useStillOpen(records) {
  const now = useNow();
  return records?.filter(({ closesAt }) => closesAt > now);
}

/** A live read of a member's coming days, by their call. One that they have lost stays until they have seen that. */
export function useUpcomingBookings(memberId) {
  const live = useLive(upcomingBookingsSource(memberId));
  const shown = useStillOpen(live.data)?.filter(({ isCast, isWaiting }) => isCast || isWaiting);
  return { ...live, data: shown?.sort(byCall) };
}
