import * as logger from 'firebase-functions/logger';
import { auth, db } from '../core/admin.js';
import { attemptEach } from '../core/attemptEach.js';
import { recordsOf } from '../core/records.js';
import { signed } from '../mail/composeNotice.js';
import { sendMail } from '../mail/sendMail.js';
import { inLanguage, t } from '../shared/language.js';

function unlessAlreadyGone(error) {
  if (error.code !== 'auth/user-not-found') throw error;
}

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
async function confirmByMail({ email: to, language }) {
  const mail = inLanguage(language, () => ({
    subject: t('deletion.mail.subject'),
    text: signed(t('deletion.mail.text')),
  }));
  await sendMail({ to, ...mail }).catch(({ code }) => logger.warn('A deletion was not confirmed by mail', { code }));
}

/** Each step can be repeated, so an erasure that was cut off simply starts again. */
export async function runErasure(request, { memberData, now }) {
  const { memberId } = request;
  await auth.updateUser(memberId, { disabled: true }).catch(unlessAlreadyGone);
  for (const entry of memberData) await entry.erase(memberId);
  await auth.deleteUser(memberId).catch(unlessAlreadyGone);
  const erased = await closeRequest(request, now);
  // A mistaken account may carry a stranger's address.
  if (erased && !request.isByStaff) await confirmByMail(erased);
}

export async function resumeErasures({ memberData, now }) {
  const begun = await db.collection('deletionRequests').where('erasing', '==', true).limit(5).get();
  await attemptEach(recordsOf(begun), (request) => runErasure(request, { memberData, now }));
}
