import { useState } from 'react';
import { isExpected } from '../../../functions/shared/shoots/terms.js';
import { castBookingsSource, declinedBookingsSource } from '../../../src/firebase/bookings';
import { membersByIdSource } from '../../../src/firebase/members';
import { jobShootsSource } from '../../../src/firebase/shoots';
import { useLive } from '../../../src/hooks/useLive';
import { useNow } from '../../../src/hooks/useNow';
import { useClashes } from './useClashes';

/** What the page of the shoot `id` knows of its people and its job's other days, and who is ticked. */
export function useCast(id, shoot) {
  const now = useNow();
  const [tickedIds, setTickedIds] = useState([]);
  const bookings = useLive(castBookingsSource(id));
  const ids = (bookings.data ?? []).map(({ memberId }) => memberId).sort();
  const members = useLive(ids.length > 0 && membersByIdSource(ids)).data;
  const declined = useLive(shoot && declinedBookingsSource(shoot.jobId)).data ?? [];
  const job = useLive(shoot && jobShootsSource(shoot.jobId)).data ?? [];

  const days = [...job].sort((a, b) => a.startsAt - b.startsAt);
  const comingDays = days.filter((day) => isExpected(day, now));
  const { clashesOf } = useClashes(
    comingDays,
    job.map((day) => day.id),
  );
  const canTick = Boolean(shoot) && isExpected(shoot, now);
  return {
    bookings,
    findMember: (memberId) => members?.find((member) => member.id === memberId),
    days,
    comingDays,
    declined,
    clashesOf,
    canTick,
    ticked: canTick ? (bookings.data ?? []).filter((booking) => tickedIds.includes(booking.id)) : [],
    tick: (chosen) => setTickedIds(chosen.map((booking) => booking.id)),
  };
}
