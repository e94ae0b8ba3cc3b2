import { db, FieldValue } from '../../functions/core/admin.js';
import { readBooks, writeBooks } from '../../functions/payments/books.js';
import { CURRENCY } from '../../functions/shared/payments.js';
import { rewrite } from './rewrite.js';

const OWN_DESCRIPTIONS = { card: 'Card payment', transfer: 'Bank transfer', other: 'Cash or other' };

function readCharged(reason) {
  const [, digits, currency = CURRENCY] = /charged ₺?(\S+)(?: (\S+))? instead/.exec(reason);
  return { amount: Number(digits.replaceAll(',', '')), currency };
}

/** What Kulis itself wrote into the ledger becomes facts, which are worded for whoever reads them. */
function unwordLedger() {
  return rewrite('ledger', (entry) => {
    if ('offerId' in entry) return undefined;
    const { description, method, failure, reason } = entry;
    return {
      offerId: null,
      description: description === OWN_DESCRIPTIONS[method] ? '' : description,
      ...(failure && { reason: FieldValue.delete() }),
      ...(failure === 'mismatch' && reason && { charged: readCharged(reason) }),
    };
  });
}

/** Adds the due dates of charges to each balance, and keeps each plan's items as the ones agreed. */
function reworkBalances() {
  return rewrite('balances', async ({ id, charges, updatedAt }, transaction) => {
    if (charges) return;
    const books = await readBooks(transaction, id);
    const { credited, ...plan } = books.plan ?? {};
    const agreed = plan.items?.map(({ paid, ...item }) => item);
    writeBooks(transaction, { ...books, plan: books.plan && { ...plan, agreed } }, updatedAt);
  });
}

/** A scholarship was applied if an adjustment of its amount, or called one, followed its acceptance, and still stands. */
function markAppliedScholarships() {
  return rewrite('offers', async ({ id, memberId, kind, status, amount, respondedAt, ...offer }, transaction) => {
    if (kind !== 'scholarship' || status !== 'accepted' || 'confirmedAt' in offer || offer.voidedAt) return undefined;
    const { entries } = await readBooks(transaction, memberId);
    const adjustment = entries
      .filter((entry) => entry.type === 'adjustment' && !('offerId' in entry))
      .filter((entry) => entry.amount === amount || /burs(?!a)|scholarship/i.test(entry.description))
      .find((entry) => entry.createdAt > respondedAt && !entries.some(({ reverses }) => reverses === entry.id));
    if (!adjustment) return undefined;
    transaction.update(db.doc(`ledger/${adjustment.id}`), { offerId: id });
    return { confirmedAt: adjustment.createdAt, appliedAmount: adjustment.amount };
  });
}

export default [markAppliedScholarships, unwordLedger, reworkBalances];
