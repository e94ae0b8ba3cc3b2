import { db } from '../core/admin.js';
import { recordsOf } from '../core/records.js';
import { endOfDay } from '../core/time.js';
import { notify, withdrawMail } from '../notifications/notify.js';
import { toKurus, toLira } from '../shared/amount.js';
import { listVacancies } from '../shared/corrections.js';
import { findNextDue, NO_DUE_DATE, workOutDues } from '../shared/dues.js';

export const balanceRef = (memberId) => db.doc(`balances/${memberId}`);
const planRef = (memberId) => db.doc(`installmentPlans/${memberId}`);

export const entryRef = (id) => db.doc(`ledger/${id}`);
export const BLANK_ENTRY = {
  description: '',
  dueDate: null,
  method: null,
  providerRef: null,
  planId: null,
  offerId: null,
  replaces: null,
};

/** Every change to a member's money reads and writes this document, so Firestore puts such changes in one order. */
export async function readBalance(transaction, memberId) {
  const { amount = 0, pendingPaymentId = null } = (await transaction.get(balanceRef(memberId))).data() ?? {};
  return { owed: toKurus(amount), pendingPaymentId };
}

/** The balance, with the `plan` (or null) and the succeeded `entries` that it is worked out from. */
export async function readBooks(transaction, memberId) {
  const succeeded = db.collection('ledger').where('memberId', '==', memberId).where('status', '==', 'succeeded');
  const balance = await readBalance(transaction, memberId);
  const [stored, ledger] = await Promise.all([transaction.get(planRef(memberId)), transaction.get(succeeded)]);
  const entries = recordsOf(ledger)
    .map((entry) => ({ ...entry, postedAt: (entry.settledAt ?? entry.createdAt).toDate() }))
    .sort((a, b) => a.postedAt - b.postedAt);
  const plan = stored.exists ? { ...stored.data(), createdAt: stored.get('createdAt').toDate() } : null;
  return { ...balance, memberId, plan, entries };
}

export const withEntry = (books, entry, now) => ({
  ...books,
  entries: [...books.entries, { ...entry, postedAt: now }],
});

const firstUnpaid = (items = []) => items.find(({ paid }) => !paid)?.no;

export function writeBooks(transaction, { memberId, pendingPaymentId, plan, entries }, now) {
  const dues = workOutDues(entries, plan);
  // With the instant at which each day ends for the agency, a phone anywhere can tell what is overdue.
  const withDeadline = (debt) => ({ ...debt, overdueAt: endOfDay(debt.dueDate) });
  transaction.set(balanceRef(memberId), {
    memberId,
    amount: toLira(dues.owed),
    installments: dues.installments.map(withDeadline),
    charges: dues.charges.map(withDeadline),
    reversedIds: entries.flatMap(({ reverses }) => reverses ?? []),
    vacancies: listVacancies(entries, plan),
    pendingPaymentId,
    updatedAt: now,
    // Only those who owe have it, so ordering by it lists them.
    ...(dues.owed > 0 && { overdueAt: endOfDay(findNextDue(dues)?.dueDate ?? NO_DUE_DATE) }),
  });

  const total = toLira(dues.installments.reduce((sum, { amount }) => sum + toKurus(amount), 0));
  if (plan) transaction.set(planRef(memberId), { ...plan, total, items: dues.installments });
  else transaction.delete(planRef(memberId));
  if (!plan || firstUnpaid(plan.items) !== firstUnpaid(dues.installments)) {
    withdrawMail(transaction, { mailTopic: 'installment', memberIds: [memberId] });
  }
}

/** Adds one of staff's entries to the ledger, and tells the member. */
export function postEntry(transaction, books, entry, now) {
  const { id, ...stored } = entry;
  const { memberId, type, amount, description, method, offerId, reverses } = entry;
  transaction.create(entryRef(id), { ...stored, status: 'succeeded', createdAt: now });
  writeBooks(transaction, withEntry(books, entry, now), now);
  notify(transaction, {
    id: `ledger_${id}`,
    memberIds: [memberId],
    type: reverses ? 'entryReversed' : 'entryRecorded',
    values: { kind: type, amount: Math.abs(amount), description, method, offerId },
    targetId: reverses ?? id,
    now,
  });
}
