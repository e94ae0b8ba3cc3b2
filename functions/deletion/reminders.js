import { db } from '../core/admin.js';
import { attemptEach } from '../core/attemptEach.js';
import { recordOf } from '../core/records.js';
import { listStaffIds, notify } from '../notifications/notify.js';
import { DAY_MS } from '../shared/days.js';
import { DELETION_REMINDER_DAYS, deletionDaysLeft, deletionDueAt } from '../shared/deletion.js';

/** Null after the last one. */
export function nextReminderAt(requestedAt, now) {
  const dueAt = deletionDueAt(requestedAt.getTime());
  return DELETION_REMINDER_DAYS.map((days) => new Date(dueAt - days * DAY_MS)).find((time) => time > now) ?? null;
}

export function tellStaff(transaction, { id, memberId }, { staffIds, occasion, ...notice }) {
  notify(transaction, {
    id: `deletion-${id}-${occasion}`,
    memberIds: staffIds.filter((staffId) => staffId !== memberId),
    aboutMemberId: memberId,
    targetId: id,
    ...notice,
  });
}

async function remind(ref, now) {
  const staffIds = await listStaffIds();
  await db.runTransaction(async (transaction) => {
    const request = recordOf(await transaction.get(ref));
    if (!request.remindAt || request.remindAt.toDate() > now) return;
    const days = deletionDaysLeft(request.requestedAt.toMillis(), now.getTime());
    const notice = { type: 'deletionDue', values: { count: days } };
    transaction.update(ref, { remindAt: nextReminderAt(request.requestedAt.toDate(), now) });
    tellStaff(transaction, request, { staffIds, occasion: `${days}-left`, ...notice, now });
  });
}

export async function remindOfDeletions(now) {
  const due = await db.collection('deletionRequests').where('remindAt', '<=', now).limit(50).get();
  await attemptEach(due.docs, ({ ref }) => remind(ref, now));
}
