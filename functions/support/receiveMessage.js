import { db } from '../core/admin.js';
import { isWritable, recordOf } from '../core/records.js';
import { listStaffIds, notify } from '../notifications/notify.js';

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

    const isLatest = sentAt >= thread.updatedAt;
    transaction.update(threadRef, { announcedAt: sentAt, ...(isLatest && { status: 'open', updatedAt: sentAt }) });
    notify(transaction, {
      // One for each thread, or a chat would bury all other news.
      id: `support-${threadId}`,
      memberIds: staffIds,
      aboutMemberId: memberId,
      kind: 'other',
      title: id === threadId ? 'New support request' : 'New support message',
      body: thread.subject,
      target: { screen: 'SupportThread', id: threadId },
      now: sentAt.toDate(),
    });
  });
}
