import { limit, orderBy } from 'firebase/firestore';
import { callAsStaff } from './actions';
import { listSource } from './sources';

/** In the order of sending. */
export const waitingMailSource = (count) =>
  listSource('outbox', `first=${count}`, [orderBy('isBulk'), orderBy('dueAt'), limit(count)]);

export const unreachedMembersSource = (count) =>
  listSource('members', `unreached=${count}`, [orderBy('mailProblem.at', 'desc'), limit(count)]);

export const sendTestMail = () => callAsStaff('sendTestMail');
