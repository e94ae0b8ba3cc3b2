import { buildAgenda, monthOf } from '../../functions/shared/agenda.js';
import { monthBookingsSource } from '../../src/firebase/bookings';
import { daysOffSource } from '../../src/firebase/daysOff';
import { attendanceSource } from '../../src/firebase/invitations';
import { useLive } from '../../src/hooks/useLive';
import { useNow } from '../../src/hooks/useNow';
import { localDay } from '../../utils/dates';
import { useUpcomingBookings } from '../shoots/useBookings';

/**
 * A member's `agenda` from the start of `month` (YYYY-MM), as far as it is known, and their `upcoming` bookings.
 * Every month to come is in the same three reads, so each of them shows offline. `isWhole` says that none is missing.
 */
export function useAgenda(memberId, month) {
  const now = useNow();
  const thisMonth = monthOf(localDay(now));
  const fromDay = month < thisMonth ? `${month}-01` : undefined;
  const upcoming = useUpcomingBookings(memberId);
  const daysOff = useLive(daysOffSource(memberId, fromDay));
  const invitations = useLive(attendanceSource(memberId, fromDay));
  const ofMonth = useLive(month <= thisMonth && monthBookingsSource(memberId, month));

  const past = ofMonth.data?.filter(({ closesAt, isCast }) => closesAt <= now && isCast) ?? [];
  const bookings = [...past, ...(upcoming.data ?? [])];
  const reads = [upcoming, daysOff, invitations, ...(month <= thisMonth ? [ofMonth] : [])];
  return {
    agenda: buildAgenda({ bookings, invitations: invitations.data, daysOff: daysOff.data }),
    upcoming: upcoming.data ?? [],
    isWhole: reads.every(({ data }) => data),
    savedAt: Math.min(...reads.map(({ savedAt }) => savedAt ?? upcoming.savedAt)),
    error: reads.find(({ error }) => error)?.error,
    retry: () => reads.forEach((read) => read.error && read.retry()),
  };
}
