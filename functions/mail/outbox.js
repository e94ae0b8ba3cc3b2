import * as logger from 'firebase-functions/logger';
import { db } from '../core/admin.js';
import { attemptEach } from '../core/attemptEach.js';
import { isWritable } from '../core/records.js';
import { agencyName } from '../core/settings.js';
import { MINUTE_MS } from '../shared/days.js';
import { sendMail } from './sendMail.js';

const RECIPIENTS_PER_ENTRY = 25;
/** The wait after each attempt. The first is longer than a delivery may run, so it is also the lease. */
const RETRY_MINUTES = [6, 10, 15, 30, 60, 120, 240, 480];
/** After any other failure the server itself is out, and each further recipient would only wait for it too. */
const ONE_MAIL_REFUSED = ['EENVELOPE', 'EMESSAGE'];

/** Retrying such an address would only harm the agency's standing as a sender. */
const isDeadAddress = ({ command, responseCode }) => command === 'RCPT TO' && responseCode >= 500;

/** Addresses are looked up at delivery, so the outbox holds none. */
export function queueMail(writer, { id, memberIds, subject, now }) {
  for (let start = 0; start < memberIds.length; start += RECIPIENTS_PER_ENTRY) {
    const recipients = memberIds.slice(start, start + RECIPIENTS_PER_ENTRY);
    writer.set(db.doc(`outbox/${id}_${start}`), { memberIds: recipients, subject, attempts: 0, dueAt: now });
  }
}

function claim(ref, now) {
  return db.runTransaction(async (transaction) => {
    const entry = (await transaction.get(ref)).data();
    if (!entry || (entry.attempts > 0 && entry.dueAt.toDate() > now)) return null;
    if (entry.attempts >= RETRY_MINUTES.length) {
      logger.error('Gave up on a notice', { subject: entry.subject, recipients: entry.memberIds.length });
      transaction.delete(ref);
      return null;
    }
    const dueAt = new Date(now.getTime() + RETRY_MINUTES[entry.attempts] * MINUTE_MS);
    transaction.update(ref, { attempts: entry.attempts + 1, dueAt });
    return entry;
  });
}

async function mailMember(memberId, subject) {
  const member = (await db.doc(`members/${memberId}`).get()).data();
  if (!isWritable(member) || member.status === 'inactive') return;
  await sendMail({ to: member.email, subject, text: `${subject}\n\nOpen Kulis for the details.\n\n${agencyName()}\n` });
}

/** One by one, so a run that is cut short does not mail the same people again. Gives whether anyone still waits. */
function tickOff(ref, memberId) {
  return db.runTransaction(async (transaction) => {
    const entry = (await transaction.get(ref)).data();
    // With no attempts, it is later news of the same occasion, which took this entry's place meanwhile.
    if (!entry?.attempts) return false;
    const memberIds = entry.memberIds.filter((id) => id !== memberId);
    if (memberIds.length > 0) transaction.update(ref, { memberIds });
    else transaction.delete(ref);
    return memberIds.length > 0;
  });
}

export async function deliverEntry(ref, now) {
  const entry = await claim(ref, now);
  if (!entry) return;
  for (const memberId of entry.memberIds) {
    try {
      await mailMember(memberId, entry.subject);
    } catch (error) {
      logger.warn('A notice was not delivered', { cause: error.code ?? error.message, status: error.responseCode });
      if (!ONE_MAIL_REFUSED.includes(error.code)) return;
      if (!isDeadAddress(error)) continue;
    }
    if (!(await tickOff(ref, memberId))) return;
  }
}

export async function retryMail(now) {
  const due = await db.collection('outbox').where('dueAt', '<=', now).limit(40).get();
  await attemptEach(due.docs, (entry) => deliverEntry(entry.ref, now));
}
