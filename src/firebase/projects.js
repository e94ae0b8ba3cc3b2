import { limit, orderBy } from 'firebase/firestore';
import { callAsStaff } from './actions';
import { documentSource, listSource, where } from './sources';

export const projectSource = (id) => documentSource('projects', id);

/** Latest first. Staff pass no `memberId`, and get the whole agency's. */
export function projectsSource(count, memberId) {
  const own = memberId ? [where('memberIds', 'array-contains', memberId)] : [];
  const latest = [orderBy('startDate', 'desc'), limit(count)];
  return listSource('projects', `of=${memberId ?? 'all'}&first=${count}`, [...own, ...latest]);
}

export const saveProject = (project) => callAsStaff('saveProject', project);
export const deleteProject = (id) => callAsStaff('deleteProject', { id });
