import { randomUUID } from 'node:crypto';
import * as logger from 'firebase-functions/logger';
import * as z from 'zod';
import { auth, db, FieldValue } from '../core/admin.js';
import { attemptEach } from '../core/attemptEach.js';
import { isWritable, recordOf, requireMember } from '../core/records.js';
import { runOnce } from '../core/runOnce.js';
import { agencyName } from '../core/settings.js';
import { updateMember } from '../core/updateMember.js';
import { signed } from '../mail/composeNotice.js';
import { dropMail, queueMail } from '../mail/outbox.js';
import { sendMail } from '../mail/sendMail.js';
import { INVITATIONS_PER_CALL } from '../shared/accounts.js';
import { HOUR_MS, MINUTE_MS } from '../shared/days.js';
import { recordId, requestId } from '../shared/fields.js';
import { inLanguage, t } from '../shared/language.js';
import { isInvitable, TEMPORARY_PASSWORD_HOURS } from '../shared/member.js';
import { Refusal } from '../shared/refusal.js';
import { endSessions, randomText, resetSignIn, unlessNoSignIn } from './credentials.js';
import { acceptNewPassword } from './passwordChange.js';

/** Longer than an action may run. */
const TAKE_OVER_AFTER_MS = 6 * MINUTE_MS;

function wordInvitation({ fullName, signInEmail }, password) {
  const [iosUrl, androidUrl] = [process.env.KULIS_IOS_APP_URL, process.env.KULIS_ANDROID_APP_URL];
  const stores = [
    iosUrl && t('accounts.mail.iosApp', { url: iosUrl }),
    androidUrl && t('accounts.mail.androidApp', { url: androidUrl }),
  ].filter(Boolean);
  const paragraphs = [
    t('accounts.mail.greeting', { name: fullName }),
    t('accounts.mail.invited', { agency: agencyName() }),
    stores.length > 0 ? [t('accounts.mail.getApp'), ...stores].join('\n') : t('accounts.mail.askForApp'),
    t('accounts.mail.details', { email: signInEmail, password }),
    t('accounts.mail.validFor', { hours: TEMPORARY_PASSWORD_HOURS }),
  ];
  return { subject: t('accounts.mail.invitationSubject'), text: signed(...paragraphs) };
}

/** Sets a temporary password, and gives the mail that is its only copy. */
async function issueTemporaryPassword(member, now) {
  const password = randomText(14);
  const expiresAt = new Date(now.getTime() + TEMPORARY_PASSWORD_HOURS * HOUR_MS);
  await resetSignIn(member, password);
  await endSessions(member.id, {
    member: { mustChangePassword: true, invitation: 'queued' },
    credentials: { expiresAt, changeDueBy: FieldValue.delete() },
  });
  return inLanguage(member.language, () => wordInvitation(member, password));
}

function queueInvitations(writer, memberIds, now) {
  for (const memberId of memberIds) updateMember(writer, memberId, { invitation: 'queued' });
  queueMail(writer, { key: 'invitation', letter: 'invitation', memberIds, isBulk: memberIds.length > 1, now });
  return writer;
}

function recordOutcome(transaction, member, { isSent }) {
  if (member.invitation !== 'queued') return;
  const isMended = isSent && member.mailProblem?.address === member.signInEmail;
  updateMember(transaction, member.id, {
    invitation: isSent ? 'sent' : 'failed',
    ...(isMended && { mailProblem: FieldValue.delete() }),
  });
}

function endInvitation(memberId, isSent) {
  return db.runTransaction(async (transaction) => {
    const member = recordOf(await transaction.get(db.doc(`members/${memberId}`)));
    dropMail(transaction, { key: 'invitation', memberIds: [memberId] });
    if (isWritable(member)) recordOutcome(transaction, member, { isSent });
  });
}

/** They may have chosen one by a reset link, or by a change that was cut off, since the server last looked. */
async function hasChosenPassword({ id, mustChangePassword }) {
  const user = mustChangePassword && (await auth.getUser(id).catch(unlessNoSignIn));
  return Boolean(user) && acceptNewPassword(user);
}

/** The password is made as the mail leaves, so the outbox never holds one and a long queue uses up none of its time. */
export const invitation = {
  async compose(member, facts, now) {
    if (member.invitation === 'queued' && member.status !== 'inactive' && !(await hasChosenPassword(member))) {
      // Each attempt voids the last one's password, so a mailbox must not drop it as a second copy.
      return { to: [member.signInEmail], mailId: randomUUID(), ...(await issueTemporaryPassword(member, now)) };
    }
    await endInvitation(member.id, false);
    return null;
  },
  onEnd: recordOutcome,
};

/** Mails one invitation while the caller waits, and gives `{ mailed }`. If this run dies, the outbox takes over. */
export async function inviteNow(member, now) {
  await queueInvitations(db.batch(), [member.id], new Date(now.getTime() + TAKE_OVER_AFTER_MS)).commit();
  const mailed = await sendMail({ to: member.signInEmail, ...(await issueTemporaryPassword(member, now)) }).then(
    () => true,
    (error) => {
      logger.warn('Sign-in details were not delivered', { cause: error.code ?? error.message });
      return false;
    },
  );
  await endInvitation(member.id, mailed);
  return { mailed };
}

/** Passes over whoever has joined, has left or is already in the queue. Gives the `count` of the others. */
export const inviteMembers = {
  schema: z.object({ memberIds: z.array(recordId).min(1).max(INVITATIONS_PER_CALL), requestId }),
  run: (request) =>
    runOnce(request, async (transaction) => {
      const refs = [...new Set(request.input.memberIds)].map((id) => db.doc(`members/${id}`));
      const memberIds = (await transaction.getAll(...refs))
        .map(recordOf)
        .filter((member) => isWritable(member) && isInvitable(member))
        .map(({ id }) => id);
      queueInvitations(transaction, memberIds, request.now);
      return { count: memberIds.length };
    }),
};

export const reissuePassword = {
  schema: z.object({ memberId: recordId }),
  async run({ caller, input, now }) {
    if (input.memberId === caller.id) throw new Refusal(t('accounts.refusal.ownPassword'));
    const member = await requireMember(input.memberId);
    if (member.status === 'inactive') throw new Refusal(t('accounts.refusal.reactivateFirst'));
    return inviteNow(member, now);
  },
};

async function expirePassword({ id }) {
  const member = recordOf(await db.doc(`members/${id}`).get());
  if (!isWritable(member) || !member.mustChangePassword) return;
  if (await hasChosenPassword(member)) return;
  await resetSignIn(member, randomText(40));
  await endSessions(id, {
    member: { invitation: member.invitation === 'sent' ? 'expired' : member.invitation },
    credentials: { expiresAt: FieldValue.delete() },
  });
}

export async function expirePasswords(now) {
  const expired = await db.collection('credentials').where('expiresAt', '<=', now).limit(100).get();
  await attemptEach(expired.docs, expirePassword);
}
