// Documents hold lira. Every sum and comparison here is in whole kuruş.
import { toKurus, toLira } from './amount.js';

const clamp = (kurus, most) => Math.max(0, Math.min(kurus, most));

/** The same date in a later month, or that month's last day if it is shorter. */
function shiftMonth(day, count) {
  const [year, month, date] = day.split('-').map(Number);
  const time = Math.min(Date.UTC(year, month - 1 + count, date), Date.UTC(year, month + count, 0));
  return new Date(time).toISOString().slice(0, 10);
}

/** `total` kuruş in monthly items, of which the last takes the rounding. */
export function splitInstallments({ total, count, firstDueDate }) {
  const share = Math.floor(total / count);
  return Array.from({ length: count }, (_, place) => ({
    no: place + 1,
    dueDate: shiftMonth(firstDueDate, place),
    amount: toLira(place < count - 1 ? share : total - share * place),
    paid: false,
  }));
}

/** What each item gets when `kurus` fills them oldest first. */
function fillInOrder(items, kurus) {
  let left = kurus;
  return items.map((item) => {
    const share = clamp(left, toKurus(item.amount));
    left -= share;
    return { item, share, remainder: toKurus(item.amount) - share };
  });
}

/** A plan's items, each with the `remainder` still to pay, in lira. */
export function scheduleOf({ items, credited }) {
  return fillInOrder(items, toKurus(credited)).map(({ item, remainder }) => ({
    ...item,
    remainder: toLira(remainder),
  }));
}

/** A plan never asks for more than is owed: a reversed charge takes its last items away, or all of it. */
function fitPlan(plan, credited, owed) {
  const total = Math.min(toKurus(plan.total), credited + Math.max(owed, 0));
  if (total === 0) return null;
  const kept = fillInOrder(plan.items, total)
    .filter(({ share }) => share > 0)
    .map(({ item, share }) => ({ ...item, amount: toLira(share) }));
  const items = fillInOrder(kept, credited).map(({ item, remainder }) => ({ ...item, paid: remainder === 0 }));
  return { ...plan, total: toLira(total), credited: toLira(credited), items };
}

export const effectOnBalance = ({ type, amount }) => toKurus(type === 'charge' ? amount : -amount);

/**
 * A member's books, `{ owed, plan }`, after one more succeeded entry. A reversal has the type and `planId` of the
 * entry that it undoes and the opposite amount, so it takes back from a plan only what that plan was given.
 */
export function applyEntry(books, entry) {
  const owed = books.owed + effectOnBalance(entry);
  const { plan } = books;
  if (!plan) return { ...books, owed };
  const countsTowardPlan = entry.type !== 'charge' && entry.planId === plan.planId;
  const credited = toKurus(plan.credited) + (countsTowardPlan ? toKurus(entry.amount) : 0);
  return { ...books, owed, plan: fitPlan(plan, credited, owed) };
}

/** What a balance document, or null for none yet, comes to at `now`: kuruş `owed` and `overdue`, and the `next` item. */
export function summariseDues(balance, now) {
  const { amount = 0, installments: items = [], pendingPaymentId } = balance ?? {};
  const installments = items.map((item) => ({ ...item, isOverdue: !item.paid && item.overdueAt <= now }));
  const late = installments.filter(({ isOverdue }) => isOverdue);
  return {
    hasEntries: Boolean(balance),
    installments,
    pendingPaymentId,
    owed: toKurus(amount),
    overdue: late.reduce((sum, { remainder }) => sum + toKurus(remainder), 0),
    next: installments.find(({ paid }) => !paid),
  };
}
