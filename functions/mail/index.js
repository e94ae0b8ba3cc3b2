import { onRequest } from 'firebase-functions/https';
import * as z from 'zod';
import { db } from '../core/admin.js';
import { bookkeeping, ownedRecords } from '../core/memberData.js';
import { dayAt } from '../core/time.js';
import { listStaffIds, notify } from '../notifications/notify.js';
import { t } from '../shared/language.js';
import { composeNotice, signed } from './composeNotice.js';
import { sendToApp } from './links.js';
import { OUTAGE_AFTER, SERVER_CAUSES } from './mailRun.js';
import { causeOf, sendMail } from './sendMail.js';

/** One failure is often a server asking a new sender to wait. */
const STUCK_AFTER_ATTEMPTS = 3;

export const open = onRequest(sendToApp);

/** Gives `{ to }`, with `cause` and the server's own `answer` if it failed. */
const sendTestMail = {
  schema: z.object({}),
  run: ({ caller: { email: to } }) =>
    sendMail({ to, subject: t('mail.test.subject'), text: signed(t('mail.test.text')) }).then(
      () => ({ to }),
      (error) => ({ to, cause: causeOf(error), answer: error.response ?? error.message }),
    ),
};

/** In an outage each run tries only a few mails, so in a long queue none reaches its third attempt for hours. */
async function isMailStuck() {
  const outbox = db.collection('outbox');
  if (!(await outbox.where('attempts', '>=', STUCK_AFTER_ATTEMPTS).limit(1).get()).empty) return true;
  const { count } = (await outbox.where('cause', 'in', SERVER_CAUSES).count().get()).data();
  return count >= STUCK_AFTER_ATTEMPTS * OUTAGE_AFTER;
}

/** Once a day at most, and in the app, since mail cannot say it. */
async function warnOfStuckMail(now) {
  if (!(await isMailStuck())) return;
  const [day, memberIds, warned] = [dayAt(now), await listStaffIds(), db.doc('sweeps/mailWarning')];
  await db.runTransaction(async (transaction) => {
    if ((await transaction.get(warned)).get('day') === day) return;
    transaction.set(warned, { day });
    notify(transaction, { id: 'mail-stuck', memberIds, type: 'mailStuck', now });
  });
}

export default {
  staffActions: { sendTestMail },
  sweepSteps: [warnOfStuckMail],
  letters: { notice: { compose: composeNotice } },
  memberData: [ownedRecords('outbox'), ownedRecords('outbox', { field: 'facts.aboutMemberId' })].map(bookkeeping),
};
