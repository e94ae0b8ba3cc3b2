import { limit, orderBy } from 'firebase/firestore';
import { callAsMember, callAsStaff } from './actions';
import { documentSource, listSource, where } from './sources';

const REQUESTS = 'deletionRequests';

export const deletionRequestSource = (id) => documentSource(REQUESTS, id);

/** A list of at most one. */
export const lastDeletionRequestSource = (memberId) =>
  listSource(REQUESTS, `last=${memberId}`, [
    where('memberId', '==', memberId),
    orderBy('requestedAt', 'desc'),
    limit(1),
  ]);

export const deletionQueueSource = (count) =>
  listSource(REQUESTS, `pending=${count}`, [where('status', '==', 'pending'), orderBy('requestedAt'), limit(count)]);

export const requestDeletion = (request) => callAsMember('requestDeletion', request);
export const completeDeletion = (id) => callAsStaff('completeDeletion', { id });
export const eraseAccount = (memberId) => callAsStaff('eraseAccount', { memberId });
export const exportData = (memberId) =>
  memberId ? callAsStaff('exportMemberData', { memberId }) : callAsMember('exportOwnData');
export const rejectDeletion = (rejection) => callAsStaff('rejectDeletion', rejection);
