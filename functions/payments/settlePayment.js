import * as logger from 'firebase-functions/logger';
import { db, FieldValue } from '../core/admin.js';
import { isWritable, recordOf } from '../core/records.js';
import { listStaffIds, notify } from '../notifications/notify.js';
import { toKurus, toLira } from '../shared/amount.js';
import { CURRENCY } from '../shared/payments.js';
import { entryRef, readBooks, withEntry, writeBooks } from './books.js';

const FINISHED_STATES = ['succeeded', 'declined', 'cancelled', 'expired', 'unconfirmed'];
/** The failures after which staff must look at the gateway. */
const DOUBTS = ['mismatch', 'unconfirmed'];

const NOTICES = {
  succeeded: 'cardPaid',
  declined: 'cardFailed',
  expired: 'cardFailed',
  mismatch: 'cardInDoubt',
  unconfirmed: 'cardInDoubt',
};

/** What a report changes: 'succeeded', the cause of a failure, or null for nothing. */
function findOutcome(entry, { state, kurus, currency }) {
  if (entry.status === 'succeeded') return null;
  if (state === 'succeeded') {
    // Even after a failure: the card was charged.
    if (kurus === toKurus(entry.amount) && currency === CURRENCY) return 'succeeded';
    return entry.failure === 'mismatch' ? null : 'mismatch';
  }
  return entry.status === 'failed' ? null : state;
}

async function referToStaff(transaction, { id, memberId, failure, amount, charged, providerRef }, now) {
  notify(transaction, {
    id: `card_${id}_review`,
    memberIds: await listStaffIds(),
    type: 'cardNeedsChecking',
    values: { id, failure, amount, charged, providerRef },
    mailAbout: id,
    aboutMemberId: memberId,
    now,
  });
}

/** The one step that ends a card payment. Reports may come twice, late or out of order. */
export async function settlePayment(report, now) {
  const { reference, state, providerRef = null } = report;
  if (!FINISHED_STATES.includes(state)) return;
  await db.runTransaction(async (transaction) => {
    const entry = recordOf(await transaction.get(entryRef(reference)));
    const member = entry?.method === 'card' && (await transaction.get(db.doc(`members/${entry.memberId}`))).data();
    if (!isWritable(member)) {
      if (state === 'succeeded') logger.error('A card was charged with no account to credit', { providerRef });
      return;
    }
    const outcome = findOutcome(entry, report);
    if (!outcome) return;

    const books = await readBooks(transaction, entry.memberId);
    // A late success must not release a newer payment's place.
    if (books.pendingPaymentId === entry.id) books.pendingPaymentId = null;
    const isPaid = outcome === 'succeeded';
    const changes = {
      status: isPaid ? 'succeeded' : 'failed',
      failure: isPaid ? null : outcome,
      charged: outcome === 'mismatch' ? { amount: toLira(report.kurus), currency: report.currency } : null,
      providerRef,
      planId: books.plan?.planId ?? null,
      settledAt: now,
    };
    const settled = { ...entry, ...changes };
    transaction.update(entryRef(entry.id), { ...changes, recheckAt: FieldValue.delete() });
    writeBooks(transaction, isPaid ? withEntry(books, settled, now) : books, now);

    if (DOUBTS.includes(outcome) || DOUBTS.includes(entry.failure)) await referToStaff(transaction, settled, now);
    if (!NOTICES[outcome]) return;
    notify(transaction, {
      id: `card_${entry.id}_${outcome}`,
      memberIds: [entry.memberId],
      type: NOTICES[outcome],
      values: { status: outcome, amount: entry.amount },
      targetId: entry.id,
      now,
    });
  });
}
