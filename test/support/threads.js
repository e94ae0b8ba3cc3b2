import { randomUUID } from 'node:crypto';
import { db, FieldValue } from '../../functions/core/admin.js';
import { MINUTE_MS } from '../../functions/shared/days.js';
import { actAs } from './people.js';

const messageOf = ({ id: threadId, memberId }, fields) => ({
  ...{ memberId, threadId, senderRole: 'member', imageKey: null, sentAt: FieldValue.serverTimestamp() },
  ...fields,
});

/** Writes what the app writes for a new request. Gives the thread's `{ id, memberId }`. */
export async function addThread(member, fields = {}) {
  const { subject = 'March invoice', category = 'payment', text = 'Has my transfer arrived?', ...rest } = fields;
  const thread = { id: randomUUID(), memberId: member.id };
  const message = messageOf(thread, { text, ...rest });
  const ref = db.doc(`threads/${thread.id}`);
  await db
    .batch()
    .set(ref, {
      memberId: member.id,
      subject,
      category,
      status: 'open',
      updatedAt: message.sentAt,
      waitingSince: message.sentAt,
    })
    .set(ref.collection('messages').doc(thread.id), message)
    .commit();
  return thread;
}

/** Writes what the app writes for a member's message, and gives its id. */
export async function addMessage(thread, fields) {
  const id = randomUUID();
  await db.doc(`threads/${thread.id}/messages/${id}`).set(messageOf(thread, fields));
  return id;
}

/** A thread of "Message 1" to "Message `length`". Call it inside `withoutTriggers`. */
export async function addLongThread(member, length, fields) {
  const timeOf = (number) => new Date(Date.now() - (length + 1 - number) * MINUTE_MS);
  const thread = await addThread(member, { ...fields, text: 'Message 1', sentAt: timeOf(1) });
  const writer = db.bulkWriter({ throttling: false });
  for (let number = 2; number <= length; number += 1) {
    const message = { text: `Message ${number}`, senderRole: number % 2 ? 'member' : 'staff', sentAt: timeOf(number) };
    writer.set(db.doc(`threads/${thread.id}/messages/${randomUUID()}`), messageOf(thread, message));
  }
  await writer.close();
  return thread;
}

/** Replies to a thread or closes it, as staff who have read all of it unless `input` names a `lastSeenId`. */
export async function handleThread(staff, action, { id: threadId }, input) {
  const { docs } = await db.collection(`threads/${threadId}/messages`).orderBy('sentAt', 'desc').limit(1).get();
  return actAs(staff, action, { threadId, lastSeenId: docs[0].id, ...input });
}
