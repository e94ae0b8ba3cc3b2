import { createHash } from 'node:crypto';
import { DAY_MS } from '../shared/days.js';
import { t } from '../shared/language.js';
import { Refusal } from '../shared/refusal.js';
import { db } from './admin.js';

const RECEIPT_DAYS = 7;

const digest = (value) => createHash('sha256').update(JSON.stringify(value)).digest('hex');

/**
 * Runs `work(transaction)` once for the request's `input.requestId`; a repeat gets the first result.
 * The result is stored and outlives an erasure, so it must not name a member.
 */
export function runOnce({ caller, input, now }, work) {
  const receiptRef = db.doc(`receipts/${digest(input.requestId)}`);
  const sender = digest([caller.id, input.requestId]);
  const fingerprint = digest([caller.id, input]);
  return db.runTransaction(async (transaction) => {
    const receipt = (await transaction.get(receiptRef)).data();
    if (receipt?.fingerprint === fingerprint) return receipt.result;
    if (receipt)
      throw new Refusal(t('server.alreadySaved'), {
        reason: 'already-saved',
        result: receipt.sender === sender ? receipt.result : null,
      });
    const result = (await work(transaction)) ?? null;
    transaction.create(receiptRef, {
      sender,
      fingerprint,
      result,
      expiresAt: new Date(now.getTime() + RECEIPT_DAYS * DAY_MS),
    });
    return result;
  });
}

export async function dropOldReceipts(now) {
  const old = await db.collection('receipts').where('expiresAt', '<=', now).limit(500).get();
  await Promise.all(old.docs.map((receipt) => receipt.ref.delete()));
}
