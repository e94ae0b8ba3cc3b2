import { db } from '../core/admin.js';
import { attemptEach } from '../core/attemptEach.js';
import { isWritable } from '../core/records.js';
import { dayAt, instantOf } from '../core/time.js';
import { notify } from '../notifications/notify.js';
import { shiftDay } from '../shared/days.js';

const DAYS_FROM_DUE = [-3, 1];
const REMINDER_CLOCK = '09:00';

/** Each moment at which an item, if it is still unpaid, is worth a reminder. Earliest first. */
export function remindersOf(items) {
  return items.flatMap((item) =>
    DAYS_FROM_DUE.map((days) => ({ item, at: instantOf(shiftDay(item.dueDate, days), REMINDER_CLOCK) })),
  );
}

function remind(planRef, now) {
  return db.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(db.doc(`members/${planRef.id}`), planRef);
    const [member, plan] = snapshots.map((snapshot) => snapshot.data());
    if (!isWritable(member) || !plan?.remindAt || plan.remindAt.toDate() > now) return;

    transaction.update(planRef, { remindAt: remindersOf(plan.agreed).find(({ at }) => at > now)?.at ?? null });
    // A plan that starts in the past has several behind it, and one is enough.
    const isDue = ({ item, at }) => !item.paid && at >= plan.remindAt.toDate() && at <= now;
    const latest = remindersOf(plan.items).findLast(isDue);
    if (!latest) return;
    const { no, dueDate, remainder } = latest.item;
    const status = dueDate < dayAt(now) ? 'overdue' : 'due';
    notify(transaction, {
      id: `plan_${plan.planId}_${no}_${status}`,
      memberIds: [plan.memberId],
      type: 'installmentReminder',
      values: { status, amount: remainder, day: dueDate },
      now,
    });
  });
}

export async function remindOfInstallments(now) {
  const due = await db.collection('installmentPlans').where('remindAt', '<=', now).select().limit(100).get();
  await attemptEach(due.docs, ({ ref }) => remind(ref, now));
}
