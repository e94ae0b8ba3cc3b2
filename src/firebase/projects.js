import { limit, orderBy } from 'firebase/firestore';
import { callAsStaff } from './actions';
import { documentSource, listSource } from './sources';

/** A member reads their own copies, which name nobody else. Staff pass no `memberId`, and get the agency's. */
const pathOf = (memberId) => (memberId ? `members/${memberId}/ownProjects` : 'projects');

export const projectSource = (id, memberId) => documentSource(pathOf(memberId), id);

export const projectsSource = (count, memberId) =>
  listSource(pathOf(memberId), `latest=${count}`, [orderBy('startDate', 'desc'), limit(count)]);

export const saveProject = (project) => callAsStaff('saveProject', project);
export const deleteProject = (id) => callAsStaff('deleteProject', { id });
