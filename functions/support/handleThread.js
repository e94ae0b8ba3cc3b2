import * as z from 'zod';
import { db, FieldValue } from '../core/admin.js';
import { requireMember, requireRecord } from '../core/records.js';
import { runOnce } from '../core/runOnce.js';
import { requireFile } from '../media/files.js';
import { readNotices } from '../notifications/notify.js';
import { recordId, requestId } from '../shared/fields.js';
import { t } from '../shared/language.js';
import { Refusal } from '../shared/refusal.js';
import { messageSchema } from '../shared/support.js';
import { notifyOfThread, threadOccasion } from './receiveMessage.js';

/** `lastSeenId` is the newest message that the caller had on screen. */
const SEEN_THREAD = { threadId: recordId, lastSeenId: recordId };

/** The `thread`, the member's first `unseen` message if there is one, staff's `notices` of it, and `hasUnreadReply`. */
async function readThread(transaction, { threadId, lastSeenId }) {
  const thread = await requireRecord(`threads/${threadId}`, 'request', transaction);
  await requireMember(thread.memberId, transaction);
  const { sentAt } = await requireRecord(`threads/${threadId}/messages/${lastSeenId}`, 'request', transaction);
  const later = await transaction.get(db.collection(`threads/${threadId}/messages`).where('sentAt', '>', sentAt));
  const everyones = await readNotices(transaction, threadOccasion(threadId));
  const notices = everyones.filter((notice) => notice.get('aboutMemberId'));
  const hasUnreadReply = everyones.some((notice) => notice.get('type') === 'threadAnswered' && !notice.get('read'));
  const unseen = later.docs.find((message) => message.get('senderRole') === 'member');
  return { thread, notices, hasUnreadReply, unseen };
}

function markHandled(transaction, { thread, notices }, status) {
  // The database's clock, which also dates the member's messages.
  const updatedAt = FieldValue.serverTimestamp();
  transaction.update(db.doc(`threads/${thread.id}`), { status, updatedAt, waitingSince: updatedAt });
  for (const { ref } of notices) transaction.update(ref, { read: true });
}

function keepWaiting(transaction, { thread, unseen }) {
  const waiting = { status: 'open', updatedAt: FieldValue.serverTimestamp(), waitingSince: unseen.get('sentAt') };
  transaction.update(db.doc(`threads/${thread.id}`), waiting);
}

/** A reply that crosses a new message is sent, but does not count as its answer. */
export const replyToThread = {
  schema: messageSchema.extend({ ...SEEN_THREAD, imageKey: z.string().nullable().default(null), requestId }),
  // A retry is the same reply, even if more has been seen since.
  run: ({ caller, input: { lastSeenId, ...reply }, now }) =>
    runOnce({ caller, input: reply, now }, async (transaction) => {
      const { threadId, text, imageKey, requestId: id } = reply;
      const state = await readThread(transaction, { threadId, lastSeenId });
      const { memberId } = state.thread;
      if (imageKey !== null) await requireFile(imageKey, { memberId, folder: 'support' }, transaction);

      const message = { memberId, threadId, senderRole: 'staff', text, imageKey, sentAt: FieldValue.serverTimestamp() };
      transaction.create(db.doc(`threads/${threadId}/messages/${id}`), message);
      if (state.unseen) keepWaiting(transaction, state);
      else markHandled(transaction, state, 'answered');
      notifyOfThread(transaction, state.thread, { type: 'threadAnswered', memberIds: [memberId], now });
    }),
};

export const closeThread = {
  schema: z.object(SEEN_THREAD),
  run: ({ input, now }) =>
    db.runTransaction(async (transaction) => {
      const state = await readThread(transaction, input);
      const { thread, unseen, hasUnreadReply } = state;
      if (unseen) throw new Refusal(t('support.close.crossed'), { reason: 'crossed' });
      if (thread.status === 'closed') return;
      markHandled(transaction, state, 'closed');
      const type = hasUnreadReply ? 'threadAnsweredAndClosed' : 'threadClosed';
      notifyOfThread(transaction, thread, { type, memberIds: [thread.memberId], now });
    }),
};
