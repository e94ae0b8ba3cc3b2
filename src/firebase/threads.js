import {
  doc,
  FieldValue,
  getDocFromServer,
  increment,
  limit,
  orderBy,
  serverTimestamp,
  writeBatch,
} from 'firebase/firestore';
import { allowancePath, requireAllowance } from '../../functions/shared/allowances.js';
import { t } from '../../functions/shared/language.js';
import { Refusal } from '../../functions/shared/refusal.js';
import { callAsStaff } from './actions';
import { firebase } from './client';
import { documentSource, listSource, where } from './sources';

const latestThreads = (name, constraints, count) =>
  listSource('threads', `${name}&first=${count}`, [...constraints, orderBy('updatedAt', 'desc'), limit(count)]);

export const threadSource = (threadId) => documentSource('threads', threadId);

export const ownThreadsSource = (memberId, count) =>
  latestThreads(`member=${memberId}`, [where('memberId', '==', memberId)], count);

/** Open threads come first, so that no amount of answered ones can bury them, and then the longest wait. */
export const ongoingThreadsSource = (count) =>
  listSource('threads', `ongoing&first=${count}`, [
    where('status', 'in', ['open', 'answered']),
    orderBy('status', 'desc'),
    orderBy('waitingSince'),
    limit(count),
  ]);

export const closedThreadsSource = (count) => latestThreads('closed', [where('status', '==', 'closed')], count);

export const latestMessagesSource = (threadId, count) =>
  listSource(`threads/${encodeURIComponent(threadId)}/messages`, `last=${count}`, [
    orderBy('sentAt', 'desc'),
    limit(count),
  ]);

const holds = (snapshot, data) =>
  Object.entries(data).every(([field, value]) => value instanceof FieldValue || snapshot.get(field) === value);

const readStored = (ref) => getDocFromServer(ref).catch(() => null);

/**
 * Creates documents, and counts the first against the member's allowance of `kind`. The rules give no reason for a
 * refusal, so what is stored must tell a retry whose first attempt arrived from an allowance that is spent.
 */
async function createOnce(kind, memberId, writes) {
  const batch = writeBatch(firebase.db);
  const allowance = doc(firebase.db, allowancePath(memberId, kind));
  batch.set(allowance, { memberId, count: increment(1), spentOn: writes[0].ref.path }, { merge: true });
  writes.forEach(({ ref, data }) => batch.set(ref, data));
  try {
    await batch.commit();
  } catch (error) {
    const [spent, ...stored] = await Promise.all([allowance, ...writes.map(({ ref }) => ref)].map(readStored));
    if (!stored.every((snapshot) => snapshot?.exists())) {
      requireAllowance(kind, spent?.get('count'));
      throw error;
    }
    if (!writes.every(({ data }, place) => holds(stored[place], data))) {
      throw new Refusal(t('support.alreadySent'), { reason: 'already-saved' });
    }
  }
}

const messageWrite = ({ requestId, memberId, threadId, text, imageKey }) => ({
  ref: doc(firebase.db, 'threads', threadId, 'messages', requestId),
  data: { memberId, threadId, senderRole: 'member', text, imageKey, sentAt: serverTimestamp() },
});

export const addOwnMessage = (message) => createOnce('messages', message.memberId, [messageWrite(message)]);

/** Gives the id of the new thread. */
export async function openThread({ subject, category, ...message }) {
  const { memberId, requestId: threadId } = message;
  const times = { updatedAt: serverTimestamp(), waitingSince: serverTimestamp() };
  const thread = {
    ref: doc(firebase.db, 'threads', threadId),
    data: { memberId, subject, category, status: 'open', ...times },
  };
  await createOnce('threads', memberId, [thread, messageWrite({ ...message, threadId })]);
  return threadId;
}

// Both take `lastSeenId`, the newest message on screen.
export const replyToThread = (reply) => callAsStaff('replyToThread', reply);
export const closeThread = (seen) => callAsStaff('closeThread', seen);
