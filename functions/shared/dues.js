// Documents hold lira. Every sum and comparison here is in whole kuruş.
import { toKurus, toLira } from './amount.js';
import { correctLedger, isCharge } from './corrections.js';

/** Sorts after every real due date. */
export const NO_DUE_DATE = '2999-12-31';
const SIGNS = { charge: 1, payment: -1, adjustment: -1 };

/** Null for a type that this release does not know. */
export const effectOnBalance = ({ type, amount }) => (type in SIGNS ? SIGNS[type] * toKurus(amount) : null);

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
  }));
}

const dueTime = ({ dueDate }) => Date.parse(dueDate ?? NO_DUE_DATE);
const soonestFirst = (debts) => [...debts].sort((a, b) => dueTime(a) - dueTime(b));

/** Takes `kurus` off what is `left` of each debt in turn, and gives what remains of it. */
function cover(debts, kurus) {
  return debts.reduce((unspent, debt) => {
    const share = Math.min(unspent, debt.left);
    debt.left -= share;
    return unspent - share;
  }, kurus);
}

/** A plan takes over the largest charges first. If one has been reversed, it loses its last items, or all of them. */
function startPlan(agreed, charges) {
  const largestFirst = [...charges].sort((a, b) => b.size - a.size);
  return agreed.flatMap((item) => {
    const left = toKurus(item.amount) - cover(largestFirst, toKurus(item.amount));
    return left > 0 ? [{ ...item, amount: toLira(left), left }] : [];
  });
}

function listDatedCharges(charges) {
  const byId = new Map();
  for (const { id, dueDate, left } of soonestFirst(charges)) {
    if (dueDate && left > 0) byId.set(id, { id, dueDate, left: left + (byId.get(id)?.left ?? 0) });
  }
  return [...byId.values()].map(({ left, ...charge }) => ({ ...charge, remainder: toLira(left) }));
}

/**
 * What a member's succeeded `entries`, in order, and their `plan` (or null) come to: kuruş `owed`, the `installments`,
 * and the unpaid `charges` outside the plan that have a due date. A credit covers installments oldest first, and then
 * other charges as they fall due.
 */
export function workOutDues(entries, plan) {
  const standing = correctLedger(entries.filter(({ type }) => type in SIGNS));
  const isSincePlan = ({ original }) => Boolean(plan) && original.planId === plan.planId;
  let [charges, installments, credit] = [[], [], 0];

  function post({ entry, original }) {
    const kurus = toKurus(entry.amount);
    if (isCharge(entry)) charges.push({ id: entry.id, dueDate: entry.dueDate, size: original.amount, left: kurus });
    else credit += kurus;
    if (credit === 0) return;
    credit = cover([...installments, ...soonestFirst(charges)], credit);
    charges = charges.filter(({ left }) => left > 0);
  }
  standing.filter((placed) => !isSincePlan(placed)).forEach(post);
  if (plan) installments = startPlan(plan.agreed, charges);
  standing.filter(isSincePlan).forEach(post);

  return {
    owed: entries.reduce((sum, entry) => sum + effectOnBalance(entry), 0),
    installments: installments.map(({ left, ...item }) => ({ ...item, paid: left === 0, remainder: toLira(left) })),
    charges: listDatedCharges(charges),
  };
}

/** The unpaid installment or charge that falls due first. */
export const findNextDue = ({ installments, charges }) =>
  soonestFirst([...installments, ...charges]).find(({ paid }) => !paid);

/**
 * What a balance document, or null for none yet, comes to at `now`. `owed`, `overdue` (installments) and `late`
 * (charges outside the plan) are kuruş.
 */
export function summariseDues(balance, now) {
  const mark = (debts = []) => debts.map((debt) => ({ ...debt, isOverdue: !debt.paid && debt.overdueAt <= now }));
  const pastDue = (debts) => debts.reduce((sum, debt) => sum + (debt.isOverdue ? toKurus(debt.remainder) : 0), 0);
  const [installments, charges] = [mark(balance?.installments), mark(balance?.charges)];
  return {
    hasEntries: Boolean(balance),
    installments,
    charges,
    pendingPaymentId: balance?.pendingPaymentId,
    reversedIds: balance?.reversedIds ?? [],
    owed: toKurus(balance?.amount ?? 0),
    overdue: pastDue(installments),
    late: pastDue(charges),
    next: findNextDue({ installments, charges }),
  };
}
