import { limit, orderBy, where } from 'firebase/firestore';
import { shiftDay } from '../../functions/shared/days.js';
import { callAsStaff } from './actions';
import { documentSource, listSource } from './sources';

export const shootSource = (id) => documentSource('shoots', id);

/** Staff pass no `memberId`, and get the whole agency's. */
function shootsSource(name, constraints, { memberId, count }) {
  const cast = memberId ? [where('memberIds', 'array-contains', memberId)] : [];
  const key = `${name}&of=${memberId ?? 'all'}&first=${count}`;
  return listSource('shoots', key, [...cast, ...constraints, limit(count)]);
}

const upcoming = () => [where('closesAt', '>', new Date()), orderBy('closesAt')];

/** Not paged, since every one of them must open with no signal. One person's diary does not grow with the agency. */
export function ownUpcomingShootsSource(memberId) {
  const constraints = [where('memberIds', 'array-contains', memberId), ...upcoming()];
  return listSource('shoots', `upcoming&of=${memberId}`, constraints, { pinned: true });
}

export const upcomingShootsSource = (count) => shootsSource('upcoming', upcoming(), { count });

export const pastShootsSource = (count, memberId) =>
  shootsSource('past', [where('closesAt', '<=', new Date()), orderBy('closesAt', 'desc')], { memberId, count });

export const projectShootsSource = (projectId, count, memberId) =>
  shootsSource(`project=${projectId}`, [where('projectId', '==', projectId), orderBy('startsAt')], { memberId, count });

export const shootsAroundDaySource = (day) =>
  listSource('shoots', `around=${day}`, [where('date', 'in', [shiftDay(day, -1), day, shiftDay(day, 1)])]);

export const saveShoot = (shoot) => callAsStaff('saveShoot', shoot);
export const deleteShoot = (id, requestId) => callAsStaff('deleteShoot', { id, requestId });
