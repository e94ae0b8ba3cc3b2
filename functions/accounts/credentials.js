import { randomInt } from 'node:crypto';
import * as logger from 'firebase-functions/logger';
import { auth, db } from '../core/admin.js';
import { agencyName } from '../core/settings.js';
import { updateMember } from '../core/updateMember.js';
import { sendMail } from '../mail/sendMail.js';
import { HOUR_MS } from '../shared/days.js';
import { TEMPORARY_PASSWORD_HOURS } from '../shared/member.js';

// No 0, O, 1, I or l: people copy these by eye.
export const CLEAR_CAPITALS = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const CLEAR_CHARACTERS = `${CLEAR_CAPITALS}abcdefghjkmnpqrstuvwxyz`;

export const randomText = (length, alphabet = CLEAR_CHARACTERS) =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');

export const credentialsRef = (memberId) => db.doc(`credentials/${memberId}`);

/** Auth moves this time whenever the password changes, which is the server's only proof that it did. */
export const validAfterOf = (user) => Math.floor(Date.parse(user.tokensValidAfterTime) / 1000);

export async function hasOwnPassword(user, { signInEmail }) {
  // A new e-mail moves Auth's time too, and is no new password.
  if (user.email !== signInEmail) return false;
  const credentials = (await credentialsRef(user.uid).get()).data();
  return Boolean(credentials) && validAfterOf(user) > credentials.validAfter;
}

/** Accepts the password that `user` has now as their own, and ends the sessions that began before it. */
export function acceptPassword(user) {
  const validAfter = validAfterOf(user);
  return updateMember(db.batch(), user.uid, { mustChangePassword: false, sessionsValidFrom: validAfter })
    .set(credentialsRef(user.uid), { validAfter })
    .commit();
}

/** Signs the account out everywhere, and records Auth's new time so that it is not taken for a password change. */
export async function endSessions(memberId, { member = {}, credentials = {} } = {}) {
  await auth.revokeRefreshTokens(memberId);
  const validAfter = validAfterOf(await auth.getUser(memberId));
  await updateMember(db.batch(), memberId, { ...member, sessionsValidFrom: validAfter })
    .set(credentialsRef(memberId), { ...credentials, validAfter }, { merge: true })
    .commit();
}

/** The password exists only in the mail. Gives `{ mailed }`. */
export async function issueTemporaryPassword({ id, signInEmail }, now) {
  const password = randomText(14);
  const expiresAt = new Date(now.getTime() + TEMPORARY_PASSWORD_HOURS * HOUR_MS);
  await auth.updateUser(id, { password });
  await endSessions(id, { member: { mustChangePassword: true }, credentials: { expiresAt } });
  const text = [
    `${agencyName()} has set up your sign-in for the Kulis app.`,
    `Email: ${signInEmail}\nTemporary password: ${password}`,
    `It works for ${TEMPORARY_PASSWORD_HOURS} hours. You will choose your own password when you sign in.\n`,
  ].join('\n\n');
  try {
    await sendMail({ to: signInEmail, subject: 'Your Kulis sign-in details', text });
    return { mailed: true };
  } catch (error) {
    logger.warn('Sign-in details were not delivered', { cause: error.code ?? error.message });
    return { mailed: false };
  }
}
