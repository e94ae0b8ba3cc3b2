import { db } from '../core/admin.js';
import { isWritable, recordOf } from '../core/records.js';
import { listStaffIds, notify } from '../notifications/notify.js';

/** Everyone has one notification for each thread, or a chat would bury all other news. */
export const threadOccasion = (threadId) => `support-${threadId}`;

export function notifyOfThread(transaction, { id, subject }, notice) {
  notify(transaction, { id: threadOccasion(id), values: { subject }, targetId: id, ...notice });
}

/**
 * Opens the thread of a member's message and tells staff.
 * A trigger may repeat or arrive late, so the message's own time decides what is still news.
 */
export async function receiveMessage({ id, threadId, memberId, senderRole, sentAt }) {
  if (senderRole !== 'member') return;
  const staffIds = await listStaffIds();
  const threadRef = db.doc(`threads/${threadId}`);
  await db.runTransaction(async (transaction) => {
    const [thread, member] = (await transaction.getAll(threadRef, db.doc(`members/${memberId}`))).map(recordOf);
    if (!thread || !isWritable(member) || thread.announcedAt >= sentAt) return;
    const [isLatest, isOpen] = [sentAt >= thread.updatedAt, thread.status === 'open'];
    if (!isLatest && !isOpen) return;

    // Writing again must not send a member to the back of the inbox.
    const opened = { status: 'open', updatedAt: sentAt, ...(!isOpen && { waitingSince: sentAt }) };
    transaction.update(threadRef, { announcedAt: sentAt, ...(isLatest && opened) });
    notifyOfThread(transaction, thread, {
      type: id === threadId ? 'threadOpened' : 'threadMessage',
      memberIds: staffIds,
      aboutMemberId: memberId,
      now: sentAt.toDate(),
    });
  });
}
