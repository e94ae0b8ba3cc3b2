// Passwords change in Auth, which tells nobody. This is how the server finds out.
import * as z from 'zod';
import { auth, db } from '../core/admin.js';
import { attemptEach } from '../core/attemptEach.js';
import { isWritable, recordOf, requireMember } from '../core/records.js';
import { updateMember } from '../core/updateMember.js';
import { DAY_MS } from '../shared/days.js';
import { t } from '../shared/language.js';
import { Refusal } from '../shared/refusal.js';
import { credentialsRef, validAfterOf } from './credentials.js';

const CHANGE_WINDOW_SECONDS = 5 * 60;
const USERS_PER_PAGE = 1000;

function hasNewPassword(user, member, { validAfter, changeDueBy = 0 }) {
  const movedAt = validAfterOf(user);
  if (user.email !== member.signInEmail || !(movedAt > validAfter)) return false;
  // A restore moves the time too. A temporary password gives way only to a reset link, which verifies the
  // address, or to a change that the app announced.
  return !member.mustChangePassword || user.emailVerified || movedAt <= changeDueBy;
}

/** If the Auth `user` has a new password, accepts it as their own, ends the sessions from before it, and gives true. */
export function acceptNewPassword(user) {
  const refs = [db.doc(`members/${user.uid}`), credentialsRef(user.uid)];
  return db.runTransaction(async (transaction) => {
    const [member, credentials] = (await transaction.getAll(...refs)).map(recordOf);
    if (!isWritable(member) || !credentials || !hasNewPassword(user, member, credentials)) return false;
    const validAfter = validAfterOf(user);
    updateMember(transaction, user.uid, { mustChangePassword: false, invitation: null, sessionsValidFrom: validAfter });
    transaction.set(credentialsRef(user.uid), { validAfter });
    return true;
  });
}

export const beginPasswordChange = {
  schema: z.object({}),
  openDuringForcedChange: true,
  async run({ caller, now }) {
    if (!caller.mustChangePassword) return;
    const validAfter = validAfterOf(await auth.getUser(caller.id));
    const changeDueBy = now.getTime() / 1000 + CHANGE_WINDOW_SECONDS;
    await credentialsRef(caller.id).update({ validAfter, changeDueBy });
  },
};

/**
 * Gives whether the member still has a temporary password. Being signed in with it, they did get its mail, whatever
 * the mail server answered, so no further attempt may void it.
 */
function noteTemporarySignIn(memberId) {
  return db.runTransaction(async (transaction) => {
    const { mustChangePassword, invitation } = await requireMember(memberId, transaction);
    if (mustChangePassword && ['queued', 'failed'].includes(invitation)) {
      updateMember(transaction, memberId, { invitation: 'sent' });
    }
    return mustChangePassword;
  });
}

/** The app also calls this at each sign-in. */
export const finishPasswordChange = {
  schema: z.object({}),
  openDuringForcedChange: true,
  async run({ caller }) {
    await acceptNewPassword(await auth.getUser(caller.id));
    // Read again, since another call or the sweep may have been the one to accept it.
    if (caller.mustChangePassword && (await noteTemporarySignIn(caller.id))) {
      throw new Refusal(t('accounts.refusal.unchanged'), { reason: 'unchanged' });
    }
  },
};

/** Signs out the other phones of someone who used a reset link and has not signed in since. */
export async function acceptResetPasswords(now, pageToken) {
  const page = await auth.listUsers(USERS_PER_PAGE, pageToken);
  const isRecent = (user) => user.metadata.lastSignInTime && validAfterOf(user) * 1000 > now.getTime() - DAY_MS;
  const recent = page.users.filter(isRecent);
  const known = recent.length > 0 ? await db.getAll(...recent.map(({ uid }) => credentialsRef(uid))) : [];
  const moved = recent.filter((user, place) => validAfterOf(user) > known[place].get('validAfter'));
  await attemptEach(moved, acceptNewPassword);
  if (page.pageToken) await acceptResetPasswords(now, page.pageToken);
}
