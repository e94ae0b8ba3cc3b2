import { useWatch } from 'react-hook-form';
import { readDay } from '../../../functions/shared/days.js';
import { findClashes, REST_HOURS } from '../../../functions/shared/shoots/clashes.js';
import { callOf } from '../../../functions/shared/shoots/schedule.js';
import { shootsAroundDaySource } from '../../../src/firebase/shoots';
import { useLive } from '../../../src/hooks/useLive';
import { useMemberLookup } from '../../../src/hooks/useMemberLookup';

const NAMED = 5;
const WATCHED = ['status', 'date', 'callTime', 'memberIds', 'ownCalls', 'schedule'];

/**
 * Gives a `warning`, or '', about those in the form's cast who have another shoot on its day or too close to it.
 * `isNew` is false when the stored shoot, `saved`, already has every one of these clashes.
 */
export function useDoubleBookings(control, saved) {
  const typed = useWatch({ control, name: WATCHED });
  const draft = Object.fromEntries(WATCHED.map((field, place) => [field, typed[place]]));
  const findMember = useMemberLookup(draft.memberIds);
  const day = readDay(draft.date).value;
  const { data: nearby = [] } = useLive(day && shootsAroundDaySource(day));

  function describe({ other, memberId }) {
    const name = findMember(memberId)?.fullName ?? 'Someone';
    const state = other.status === 'option' ? 'on option' : 'booked';
    const neighbour = `the day ${other.date < day ? 'before' : 'after'}, with under ${REST_HOURS} hours' rest`;
    const booking = `${other.projectTitle}, ${callOf(other, memberId).time}`;
    return `${name} is already ${state} ${other.date === day ? 'that day' : neighbour}: ${booking}.`;
  }

  const others = nearby.filter(({ id }) => id !== saved?.id);
  const lines = findClashes(draft, others).map(describe);
  const accepted = saved && saved.date === day ? findClashes(saved, others).map(describe) : [];
  const rest = lines.length > NAMED ? [`And ${lines.length - NAMED} more.`] : [];
  return {
    warning: [...lines.slice(0, NAMED), ...rest].join('\n'),
    isNew: lines.some((line) => !accepted.includes(line)),
  };
}
