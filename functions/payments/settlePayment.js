import * as logger from 'firebase-functions/logger';
import { db, FieldValue } from '../core/admin.js';
import { isWritable, recordOf } from '../core/records.js';
import { listStaffIds, notify } from '../notifications/notify.js';
import { showAmount, showLira, toKurus, toLira } from '../shared/amount.js';
import { applyEntry } from '../shared/dues.js';
import { entryRef, readBooks, tellPayer, writeBooks } from './books.js';
import { CURRENCY } from './gateway.js';

const FINISHED_STATES = ['succeeded', 'declined', 'cancelled', 'expired', 'unconfirmed'];

const BEING_CHECKED = { title: 'The agency is checking your card payment', mail: true };
const NOTICES = {
  succeeded: { title: 'Your card payment was received', mail: true },
  declined: { title: 'Your card payment was declined' },
  expired: { title: 'Your card payment was not completed' },
  mismatch: BEING_CHECKED,
  unconfirmed: BEING_CHECKED,
};

const NOT_CREDITED = 'Nothing was credited: record what the gateway shows.';
const CREDITED_AFTER_ALL = 'The bank has confirmed it after all. If you recorded it yourself, reverse that entry.';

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

/** Why staff must look at the gateway, or '' if they need not. */
function describeDoubt(outcome, entry, { kurus, currency, providerRef }) {
  if (outcome === 'unconfirmed') return `The bank never said how payment ${providerRef ?? entry.id} ended.`;
  if (outcome !== 'mismatch') return '';
  const charged = currency === CURRENCY ? showAmount(kurus) : `${toLira(kurus)} ${currency}`;
  return `The card was charged ${charged} instead of ${showLira(entry.amount)}, under ${providerRef}.`;
}

async function referToStaff(transaction, entry, body, now) {
  notify(transaction, {
    id: `card_${entry.id}_review`,
    memberIds: await listStaffIds(),
    kind: 'payment',
    title: 'A card payment needs checking',
    body,
    target: { screen: 'MemberPayments' },
    aboutMemberId: entry.memberId,
    mail: true,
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
      reason: describeDoubt(outcome, entry, report),
      providerRef,
      planId: books.plan?.planId ?? null,
      settledAt: now,
      recheckAt: FieldValue.delete(),
    };
    transaction.update(entryRef(entry.id), changes);
    writeBooks(transaction, isPaid ? applyEntry(books, { ...entry, ...changes }) : books, now);

    if (changes.reason) await referToStaff(transaction, entry, `${NOT_CREDITED} ${changes.reason}`, now);
    else if (entry.reason) await referToStaff(transaction, entry, CREDITED_AFTER_ALL, now);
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
