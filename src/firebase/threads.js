import { doc, getDocFromServer, limit, orderBy, serverTimestamp, where, writeBatch } from 'firebase/firestore';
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

async function commitMessage(batch, { requestId, memberId, threadId, text, imageKey }) {
  const ref = doc(firebase.db, 'threads', threadId, 'messages', requestId);
  const message = { memberId, threadId, senderRole: 'member', text, imageKey, sentAt: serverTimestamp() };
  try {
    await batch.set(ref, message).commit();
  } catch (error) {
    // The rules refuse a second write of a message, which is how a retry learns that the first one arrived.
    const sent = (await getDocFromServer(ref).catch(() => null))?.data();
    if (!sent) throw error;
    if (sent.text !== text || sent.imageKey !== imageKey) throw new Refusal(ALREADY_SENT, { reason: 'already-saved' });
  }
}

export const addOwnMessage = (message) => commitMessage(writeBatch(firebase.db), message);

/** Gives the id of the new thread. */
export async function openThread({ subject, category, ...message }) {
  const { memberId, requestId: threadId } = message;
  const thread = { memberId, subject, category, status: 'open', updatedAt: serverTimestamp() };
  const batch = writeBatch(firebase.db).set(doc(firebase.db, 'threads', threadId), thread);
  await commitMessage(batch, { ...message, threadId });
  return threadId;
}

export const replyToThread = (reply) => callAsStaff('replyToThread', reply);
export const closeThread = (threadId) => callAsStaff('closeThread', { threadId });
