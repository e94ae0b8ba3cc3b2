import { limit, orderBy } from 'firebase/firestore';
import { callAsStaff } from './actions';
import { listSource, where } from './sources';

export const waitingMailSource = (count) =>
  listSource('outbox', `first=${count}`, [where('isBulk', '==', false), orderBy('dueAt'), limit(count)]);

export const unreachedMembersSource = (count) =>
  listSource('members', `unreached=${count}`, [orderBy('mailProblem.at', 'desc'), limit(count)]);

export const sendTestMail = () => callAsStaff('sendTestMail');
