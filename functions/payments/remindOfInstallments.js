import { db } from '../core/admin.js';
import { attemptEach } from '../core/attemptEach.js';
import { isWritable } from '../core/records.js';
import { dayAt, instantOf } from '../core/time.js';
import { showLira } from '../shared/amount.js';
import { shiftDay } from '../shared/days.js';
import { scheduleOf } from '../shared/dues.js';
import { tellPayer } from './books.js';

const DAYS_FROM_DUE = [-3, 1];
const REMINDER_CLOCK = '09:00';

const spellDay = (day) => new Date(day).toLocaleDateString('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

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

    const reminders = remindersOf(scheduleOf(plan));
    transaction.update(planRef, { remindAt: reminders.find(({ at }) => at > now)?.at ?? null });
    // A plan that starts in the past has several behind it, and one is enough.
    const latest = reminders.findLast(({ item, at }) => !item.paid && at >= plan.remindAt.toDate() && at <= now);
    if (!latest) return;
    const { no, dueDate, remainder } = latest.item;
    const isLate = dueDate < dayAt(now);
    tellPayer(transaction, plan.memberId, {
      id: `plan_${plan.planId}_${no}_${isLate ? 'overdue' : 'due'}`,
      title: isLate ? 'An installment is overdue' : 'An installment is due soon',
      body: `${showLira(remainder)} ${isLate ? 'was' : 'is'} due on ${spellDay(dueDate)}.`,
      mail: true,
      now,
    });
  });
}

export async function remindOfInstallments(now) {
  const due = await db.collection('installmentPlans').where('remindAt', '<=', now).select().limit(100).get();
  await attemptEach(due.docs, ({ ref }) => remind(ref, now));
}
