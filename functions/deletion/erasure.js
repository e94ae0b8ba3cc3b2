import * as logger from 'firebase-functions/logger';
import { auth, db } from '../core/admin.js';
import { attemptEach } from '../core/attemptEach.js';
import { recordsOf } from '../core/records.js';
import { agencyName } from '../core/settings.js';
import { sendMail } from '../mail/sendMail.js';
import { removeFilesOf } from '../media/files.js';
import { removeFromCasts } from '../shoots/removeFromCasts.js';
import { eraseRecords, eraseSubcollections, removeFromOutbox } from './eraseRecords.js';

function unlessAlreadyGone(error) {
  if (error.code !== 'auth/user-not-found') throw error;
}

const disableSignIn = (memberId) => auth.updateUser(memberId, { disabled: true }).catch(unlessAlreadyGone);
const eraseSignIn = (memberId) => auth.deleteUser(memberId).catch(unlessAlreadyGone);

/** Each step can be repeated, so an erasure that was cut off simply starts again. */
export const ERASURE_STEPS = [
  disableSignIn,
  removeFromCasts,
  eraseSubcollections,
  eraseRecords,
  removeFromOutbox,
  removeFilesOf,
  eraseSignIn,
];

/** Gives the member document that it deleted, unless another run got there first. */
function closeRequest({ id, memberId, requestedAt }, now) {
  return db.runTransaction(async (transaction) => {
    const member = await transaction.get(db.doc(`members/${memberId}`));
    transaction.delete(member.ref);
    transaction.set(db.doc(`deletionRequests/${id}`), { status: 'done', requestedAt, closedAt: now });
    return member.data();
  });
}

// Tried once: a retry would mean keeping the address.
async function confirmByMail(to) {
  const subject = 'Your Kulis account has been deleted';
  const text = `As you asked, your account and its records and files have been erased from Kulis.\n\n${agencyName()}\n`;
  await sendMail({ to, subject, text }).catch(({ code }) =>
    logger.warn('A deletion was not confirmed by mail', { code }),
  );
}

export async function runErasure(request, now) {
  for (const step of ERASURE_STEPS) await step(request.memberId);
  const erased = await closeRequest(request, now);
  if (erased) await confirmByMail(erased.email);
}

export async function resumeErasures(now) {
  const begun = await db.collection('deletionRequests').where('erasing', '==', true).limit(5).get();
  await attemptEach(recordsOf(begun), (request) => runErasure(request, now));
}
