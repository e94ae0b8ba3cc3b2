import { randomInt } from 'node:crypto';
import { auth, db } from '../core/admin.js';
import { updateMember } from '../core/updateMember.js';
import { addressTaken } from './guards.js';

// No 0, O, 1, I or l: people copy these by eye.
export const CLEAR_CAPITALS = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const CLEAR_CHARACTERS = `${CLEAR_CAPITALS}abcdefghjkmnpqrstuvwxyz`;

export const randomText = (length, alphabet = CLEAR_CHARACTERS) =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');

export const credentialsRef = (memberId) => db.doc(`credentials/${memberId}`);

/** In whole seconds. Auth moves it on a new password or address, a revocation, and a restore from backup. */
export const validAfterOf = (user) => Math.floor(Date.parse(user.tokensValidAfterTime) / 1000);

/** For `catch`: a member has no Auth user until they are invited. */
export function unlessNoSignIn(error) {
  if (error.code !== 'auth/user-not-found') throw error;
}

/** An Auth user with no member document is a stranger's, or was left by a crash, and has no claim to an address. */
async function freeAddress(email, memberId) {
  const holder = await auth.getUserByEmail(email).catch(unlessNoSignIn);
  if (!holder || holder.uid === memberId) return;
  if ((await db.doc(`members/${holder.uid}`).get()).exists) throw addressTaken();
  await auth.deleteUser(holder.uid).catch(unlessNoSignIn);
}

/** Gives the member an Auth user with this password, and with the address, role and status of their document. */
export async function resetSignIn({ id, signInEmail: email, role, status }, password) {
  const user = { email, password, emailVerified: false, disabled: status === 'inactive' };
  await freeAddress(email, id);
  if (!(await auth.updateUser(id, user).catch(unlessNoSignIn))) await auth.createUser({ ...user, uid: id });
  await auth.setCustomUserClaims(id, { role });
}

/** Gives the Auth user, if the member has one. */
export async function moveSignIn(memberId, email) {
  await freeAddress(email, memberId);
  return auth.updateUser(memberId, { email }).catch(unlessNoSignIn);
}

/** Signs the account out everywhere, and records Auth's new time so that it is not taken for a password change. */
export async function endSessions(memberId, { member = {}, credentials = {} } = {}) {
  await auth.revokeRefreshTokens(memberId).catch(unlessNoSignIn);
  const user = await auth.getUser(memberId).catch(unlessNoSignIn);
  const validAfter = user ? validAfterOf(user) : 0;
  await updateMember(db.batch(), memberId, { ...member, sessionsValidFrom: validAfter })
    .set(credentialsRef(memberId), { ...credentials, validAfter }, { merge: true })
    .commit();
}
