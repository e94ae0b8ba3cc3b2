import * as logger from 'firebase-functions/logger';
import { db, FieldValue } from '../core/admin.js';
import { isWritable, recordOf } from '../core/records.js';
import { listStaffIds, notify } from '../notifications/notify.js';
import { showAmount, showLira, toKurus, toLira } from '../shared/amount.js';
import { applyEntry } from '../shared/dues.js';
import { entryRef, readBooks, tellPayer, writeBooks } from './books.js';
import { CURRENCY } from './gateway.js';

const FINISHED_STATES = ['succeeded', 'declined', 'cancelled'];

const NOTICES = {
  succeeded: { title: 'Your card payment was received', mail: true },
  declined: { title: 'Your card payment was declined' },
  expired: { title: 'Your card payment was not completed' },
  mismatch: { title: 'The agency is checking your card payment', mail: true },
};

/** What a report changes: 'succeeded', the cause of a failure, or null for nothing. */
function findOutcome(entry, { state, kurus, currency }, isAbandoned) {
  if (entry.status === 'succeeded') return null;
  if (state === 'succeeded') {
    // Even after a failure: the card was charged.
    if (kurus === toKurus(entry.amount) && currency === CURRENCY) return 'succeeded';
    return entry.failure === 'mismatch' ? null : 'mismatch';
  }
  if (entry.status === 'failed') return null;
  return state === 'cancelled' && isAbandoned ? 'expired' : state;
}

function describeMismatch(entry, { kurus, currency, providerRef }) {
  const charged = currency === CURRENCY ? showAmount(kurus) : `${toLira(kurus)} ${currency}`;
  return `The card was charged ${charged} instead of ${showLira(entry.amount)}, under ${providerRef}.`;
}

async function referToStaff(transaction, entry, reason, now) {
  notify(transaction, {
    id: `card_${entry.id}_review`,
    memberIds: await listStaffIds(),
    kind: 'payment',
    title: 'A card payment needs checking',
    body: `${reason} Nothing was credited.`,
    target: { screen: 'MemberPayments' },
    aboutMemberId: entry.memberId,
    mail: true,
    now,
  });
}

/** The one step that ends a card payment. Reports may come twice, late or out of order. */
export async function settlePayment(report, now, { isAbandoned = false } = {}) {
  const { reference, state, providerRef = null } = report;
  if (!FINISHED_STATES.includes(state)) return;
  await db.runTransaction(async (transaction) => {
    const entry = recordOf(await transaction.get(entryRef(reference)));
    const member = entry?.method === 'card' && (await transaction.get(db.doc(`members/${entry.memberId}`))).data();
    if (!isWritable(member)) {
      if (state === 'succeeded') logger.error('A card was charged with no account to credit', { providerRef });
      return;
    }
    const outcome = findOutcome(entry, report, isAbandoned);
    if (!outcome) return;

    const books = await readBooks(transaction, entry.memberId);
    // A late success must not release a newer payment's place.
    if (books.pendingPaymentId === entry.id) books.pendingPaymentId = null;
    const isPaid = outcome === 'succeeded';
    const changes = {
      status: isPaid ? 'succeeded' : 'failed',
      failure: isPaid ? null : outcome,
      reason: outcome === 'mismatch' ? describeMismatch(entry, report) : '',
      providerRef,
      planId: books.plan?.planId ?? null,
      settledAt: now,
      recheckAt: FieldValue.delete(),
    };
    transaction.update(entryRef(entry.id), changes);
    writeBooks(transaction, isPaid ? applyEntry(books, { ...entry, ...changes }) : books, now);

    if (outcome === 'mismatch') await referToStaff(transaction, entry, changes.reason, now);
    if (!NOTICES[outcome]) return;
    tellPayer(transaction, entry.memberId, {
      ...NOTICES[outcome],
      id: `card_${entry.id}_${outcome}`,
      body: showLira(entry.amount),
      target: { screen: 'CardPayment', id: entry.id },
      now,
    });
  });
}
