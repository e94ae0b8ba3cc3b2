import { limit, orderBy } from 'firebase/firestore';
import { callAsStaff } from './actions';
import { documentSource, listSource, where } from './sources';

// These records are the way to a document that was saved for offline use.
const KEPT = { pinned: true };

export const contractSource = (id) => documentSource('contracts', id, KEPT);

export const contractsSource = (memberId, statuses, count) =>
  listSource(
    'contracts',
    `member=${memberId}&status=${statuses}&first=${count}`,
    [where('memberId', '==', memberId), where('status', 'in', statuses), orderBy('endDate', 'desc'), limit(count)],
    KEPT,
  );

export const saveContract = (contract) => callAsStaff('saveContract', contract);
export const terminateContract = (id) => callAsStaff('terminateContract', { id });
export const removeContract = (id) => callAsStaff('removeContract', { id });
