import { lightFormat } from 'date-fns/lightFormat';
import { orderBy } from 'firebase/firestore';
import { callAsMember, callAsStaff } from './actions';
import { documentSource, listSource, where } from './sources';

export const dayOffSource = (id) => documentSource('daysOff', id);

/** From `fromDay`, or else the start of this month. The server limits how many are still to come. */
export function daysOffSource(memberId, fromDay) {
  const from = fromDay ?? lightFormat(Date.now(), 'yyyy-MM-01');
  const constraints = [where('memberId', '==', memberId), where('lastDay', '>=', from), orderBy('lastDay')];
  return listSource('daysOff', `of=${memberId}&from=${fromDay ?? 'now'}`, constraints, { pinned: !fromDay });
}

/** Staff name the member; a member names nobody. */
const callAbout = (memberId, action, input) =>
  memberId ? callAsStaff(action, { ...input, memberId }) : callAsMember(action, input);

export const saveDaysOff = (range, memberId) => callAbout(memberId, 'saveDaysOff', range);
export const removeDaysOff = (id, memberId) => callAbout(memberId, 'removeDaysOff', { id });
