import { db } from '../core/admin.js';
import { endOfDay } from '../core/time.js';
import { notify } from '../notifications/notify.js';
import { toKurus, toLira } from '../shared/amount.js';
import { scheduleOf } from '../shared/dues.js';

const balanceRef = (memberId) => db.doc(`balances/${memberId}`);
const planRef = (memberId) => db.doc(`installmentPlans/${memberId}`);

export const entryRef = (id) => db.doc(`ledger/${id}`);
export const BLANK_ENTRY = { dueDate: null, method: null, providerRef: null, planId: null };

/** Every change to a member's money reads and writes these, so Firestore puts such changes in one order. */
export async function readBooks(transaction, memberId) {
  const snapshots = await transaction.getAll(balanceRef(memberId), planRef(memberId));
  const [balance, plan = null] = snapshots.map((snapshot) => snapshot.data());
  return { memberId, owed: toKurus(balance?.amount ?? 0), pendingPaymentId: balance?.pendingPaymentId ?? null, plan };
}

export function writeBooks(transaction, { memberId, owed, pendingPaymentId, plan }, now) {
  // With the instant at which each day ends for the agency, a phone anywhere can tell what is overdue.
  const installments = (plan ? scheduleOf(plan) : []).map((item) => ({ ...item, overdueAt: endOfDay(item.dueDate) }));
  const balance = { memberId, amount: toLira(owed), installments, pendingPaymentId, updatedAt: now };
  transaction.set(balanceRef(memberId), balance);
  if (plan) transaction.set(planRef(memberId), plan);
  else transaction.delete(planRef(memberId));
}

export function tellPayer(transaction, memberId, notice) {
  notify(transaction, { memberIds: [memberId], kind: 'payment', target: { screen: 'Payments' }, ...notice });
}
