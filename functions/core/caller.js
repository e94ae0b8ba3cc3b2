import { t } from '../shared/language.js';
import { findSessionEnding, SESSION_ENDINGS } from '../shared/member.js';
import { db } from './admin.js';
import { httpsRefusal } from './httpsRefusal.js';
import { recordOf } from './records.js';

const RECENT_SIGN_IN_SECONDS = 5 * 60;

const deny = (reason, message) => httpsRefusal('permission-denied', { message, reason });

/** Checks a verified ID token against its member document, and gives that document with its `id`. */
export async function identifyCaller(token, { staffOnly, openDuringForcedChange } = {}) {
  if (!token) throw httpsRefusal('unauthenticated', { message: SESSION_ENDINGS.expired, reason: 'expired' });
  const caller = recordOf(await db.doc(`members/${token.uid}`).get());
  const ending = findSessionEnding(caller, token);
  if (ending) throw deny(ending, SESSION_ENDINGS[ending]);
  if (caller.mustChangePassword && !openDuringForcedChange) throw deny('forced-change', t('server.forcedChange'));
  if (staffOnly && caller.role !== 'staff') throw deny('staff-only', t('server.staffOnly'));
  return caller;
}

export function requireRecentSignIn(token, now) {
  if (now.getTime() / 1000 - token.auth_time > RECENT_SIGN_IN_SECONDS) {
    throw deny('recent-sign-in', t('server.recentSignIn'));
  }
}
