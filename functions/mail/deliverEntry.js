import * as logger from 'firebase-functions/logger';
import { db, FieldValue } from '../core/admin.js';
import { isWritable, recordOf } from '../core/records.js';
import { speaking } from '../core/speaking.js';
import { updateMember } from '../core/updateMember.js';
import { listStaffIds, notify } from '../notifications/notify.js';
import { DAY_MS, MINUTE_MS } from '../shared/days.js';
import { AGENCY_LANGUAGE } from '../shared/language.js';
import { causeOf } from './sendMail.js';

/** The wait after each failed attempt. The last repeats until the mail is given up. */
const RETRY_MINUTES = [1, 4, 9, 14, 29, 59];
const GIVE_UP_AFTER_MS = 2 * DAY_MS;

/** Sends to each address that this entry has not yet been to. Gives `[{ address, cause? }]`. */
async function sendToEach(send, { to, ...mail }, { mailId, served = [] }) {
  const outcomes = [];
  for (const [place, address] of [...new Set(to)].entries()) {
    if (served.includes(address)) continue;
    try {
      await send({ ...mail, to: address, mailId: `${mail.mailId ?? mailId}.${place}` });
      outcomes.push({ address });
    } catch (error) {
      logger.warn('A mail was not delivered', { code: error.code, status: error.responseCode });
      outcomes.push({ address, cause: causeOf(error) });
    }
  }
  return outcomes;
}

function recordProblem(transaction, member, { address, cause }, { staffIds, now }) {
  if (member.mailProblem?.address === address && member.mailProblem.cause === cause) return;
  updateMember(transaction, member.id, { mailProblem: { address, cause, at: now } });
  // Any other cause is the server's, of which staff hear once and not for each member.
  if (cause !== 'address') return;
  const about = { targetId: member.id, aboutMemberId: member.id };
  notify(transaction, { id: `bounce-${member.id}`, memberIds: staffIds, type: 'mailBounced', ...about, now });
}

async function settle(entry, letter, outcomes, now) {
  const isTooOld = now - entry.queuedAt.toDate() >= GIVE_UP_AFTER_MS;
  const failed = outcomes.filter(({ cause }) => cause);
  const toRetry = isTooOld ? [] : failed.filter(({ cause }) => cause !== 'address');
  const lost = failed.find((outcome) => !toRetry.includes(outcome));
  const staffIds = lost ? await listStaffIds() : [];
  const ref = db.doc(`outbox/${entry.id}`);

  await db.runTransaction(async (transaction) => {
    const [current, member] = (await transaction.getAll(ref, db.doc(`members/${entry.memberId}`))).map(recordOf);
    // Later news may have taken this entry's place while it was being sent. That is sent next.
    if (current?.mailId !== entry.mailId) return;
    if (toRetry.length === 0) transaction.delete(ref);
    else {
      const served = outcomes.filter((outcome) => !toRetry.includes(outcome)).map(({ address }) => address);
      transaction.update(ref, {
        served: [...(entry.served ?? []), ...served],
        cause: toRetry[0].cause,
        attempts: entry.attempts + 1,
        dueAt: new Date(now.getTime() + (RETRY_MINUTES[entry.attempts] ?? RETRY_MINUTES.at(-1)) * MINUTE_MS),
      });
    }
    if (!isWritable(member)) return;
    if (lost) recordProblem(transaction, member, lost, { staffIds, now });
    else if (outcomes.some(({ address, cause }) => !cause && address === member.mailProblem?.address)) {
      updateMember(transaction, member.id, { mailProblem: FieldValue.delete() });
    }
    if (toRetry.length === 0 && outcomes.length > 0) letter.onEnd?.(transaction, member, { isSent: !lost, now });
  });
}

/**
 * Composes and sends one outbox entry in its member's language, and gives the causes of what failed.
 * A letter is `{ compose(member, facts, now), onEnd?(transaction, member, { isSent, now }) }`, where `compose`
 * gives `{ to: addresses, subject, text }`, or null when nothing is left to say.
 */
export async function deliverEntry(entry, { letters, send, now }) {
  const letter = letters[entry.letter];
  const member = recordOf(await db.doc(`members/${entry.memberId}`).get());
  const outcomes = await speaking(member?.language ?? AGENCY_LANGUAGE, async () => {
    const mail = isWritable(member) && (await letter.compose(member, entry.facts, now));
    return mail ? sendToEach(send, mail, entry) : [];
  }).catch((error) => {
    // Put off like any failure, so that it cannot hold up the mail behind it.
    logger.error('A mail could not be composed', error);
    return [{ address: member.email, cause: 'unwritten' }];
  });
  await settle(entry, letter, outcomes, now);
  return outcomes.map(({ cause }) => cause).filter(Boolean);
}
