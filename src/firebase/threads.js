import {
  doc,
  FieldValue,
  getDocFromServer,
  limit,
  orderBy,
  serverTimestamp,
  where,
  writeBatch,
} from 'firebase/firestore';
import { Refusal } from '../../functions/shared/refusal.js';
import { callAsStaff } from './actions';
import { firebase } from './client';
import { documentSource, listSource } from './sources';

const ALREADY_SENT = 'Your first attempt was sent after all, without these last edits.';

const latestThreads = (name, constraints, count) =>
  listSource('threads', `${name}&first=${count}`, [...constraints, orderBy('updatedAt', 'desc'), limit(count)]);

export const threadSource = (threadId) => documentSource('threads', threadId);

export const ownThreadsSource = (memberId, count) =>
  latestThreads(`member=${memberId}`, [where('memberId', '==', memberId)], count);

/** Open threads come first, so that no amount of answered ones can bury them. */
export const ongoingThreadsSource = (count) =>
  latestThreads('ongoing', [where('status', 'in', ['open', 'answered']), orderBy('status', 'desc')], count);

export const closedThreadsSource = (count) => latestThreads('closed', [where('status', '==', 'closed')], count);

export const latestMessagesSource = (threadId, count) =>
  listSource(`threads/${encodeURIComponent(threadId)}/messages`, `last=${count}`, [
    orderBy('sentAt', 'desc'),
    limit(count),
  ]);

const holds = (snapshot, data) =>
  Object.entries(data).every(([field, value]) => value instanceof FieldValue || snapshot.get(field) === value);

/** The rules refuse a second write of the same documents, which is how a retry learns that the first one arrived. */
async function createOnce(...writes) {
  const batch = writeBatch(firebase.db);
  writes.forEach(({ ref, data }) => batch.set(ref, data));
  try {
    await batch.commit();
  } catch (error) {
    for (const { ref, data } of writes) {
      const stored = await getDocFromServer(ref).catch(() => null);
      if (!stored?.exists()) throw error;
      if (!holds(stored, data)) throw new Refusal(ALREADY_SENT, { reason: 'already-saved' });
    }
  }
}

const messageWrite = ({ requestId, memberId, threadId, text, imageKey }) => ({
  ref: doc(firebase.db, 'threads', threadId, 'messages', requestId),
  data: { memberId, threadId, senderRole: 'member', text, imageKey, sentAt: serverTimestamp() },
});

export const addOwnMessage = (message) => createOnce(messageWrite(message));

/** Gives the id of the new thread. */
export async function openThread({ subject, category, ...message }) {
  const { memberId, requestId: threadId } = message;
  const data = { memberId, subject, category, status: 'open', updatedAt: serverTimestamp() };
  await createOnce({ ref: doc(firebase.db, 'threads', threadId), data }, messageWrite({ ...message, threadId }));
  return threadId;
}

export const replyToThread = (reply) => callAsStaff('replyToThread', reply);
export const closeThread = (threadId) => callAsStaff('closeThread', { threadId });
