import { useWatch } from 'react-hook-form';
import { readDay } from '../../../functions/shared/days.js';
import { callOf } from '../../../functions/shared/shoots/schedule.js';
import { isCalledOff } from '../../../functions/shared/shoots/terms.js';
import { shootsOnDaySource } from '../../../src/firebase/shoots';
import { useLive } from '../../../src/hooks/useLive';
import { useMemberLookup } from '../../../src/hooks/useMemberLookup';

const NAMED = 5;

/** A warning, or '', about those in the form's cast who have another shoot on its day. */
export function useDoubleBookings(control, shootId) {
  const [date, cast, status] = useWatch({ control, name: ['date', 'memberIds', 'status'] });
  const findMember = useMemberLookup();
  const day = !isCalledOff({ status }) && readDay(date).value;
  const { data: sameDay = [] } = useLive(day && shootsOnDaySource(day));

  function describe(other, memberId) {
    const name = findMember(memberId)?.fullName ?? 'Someone';
    const state = other.status === 'option' ? 'on option' : 'booked';
    return `${name} is already ${state} that day: ${other.projectTitle}, ${callOf(other, memberId).time}.`;
  }

  const lines = sameDay
    .filter((other) => other.id !== shootId && !isCalledOff(other))
    .flatMap((other) => other.memberIds.filter((id) => cast.includes(id)).map((id) => describe(other, id)));
  const rest = lines.length > NAMED ? [`And ${lines.length - NAMED} more.`] : [];
  return [...lines.slice(0, NAMED), ...rest].join('\n');
}
