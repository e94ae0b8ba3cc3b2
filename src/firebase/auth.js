import {
  EmailAuthProvider,
  onIdTokenChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
} from 'firebase/auth';
import { currentLanguage, t } from '../../functions/shared/language.js';
import { Refusal } from '../../functions/shared/refusal.js';
import { tidyLine } from '../../functions/shared/text.js';
import { callAsMember } from './actions';
import { firebase } from './client';
import { WRONG_CREDENTIALS } from './failures';

/** Reports the uid, or null, at start and whenever the token changes. */
export const watchSignIn = (onChange) => onIdTokenChanged(firebase.auth, (user) => onChange(user?.uid ?? null));

export async function readIdToken() {
  // Screens drawn from the saved copy ask before Auth has restored the user.
  await firebase.auth.authStateReady();
  return firebase.auth.currentUser.getIdToken();
}

export const readClaims = async () => (await firebase.auth.currentUser.getIdTokenResult()).claims;

const isWrongPassword = (error) => WRONG_CREDENTIALS.includes(error.code);

/** A password pasted from a mail may trail a space. So may one of their own, which is why it is tried as typed first. */
async function tryPassword(typed, attempt) {
  try {
    await attempt(typed);
  } catch (error) {
    const tidied = tidyLine(typed);
    if (!isWrongPassword(error) || !tidied || tidied === typed) throw error;
    await attempt(tidied);
  }
}

export const finishPasswordChange = () => callAsMember('finishPasswordChange');

export async function signInWithPassword(email, typed) {
  await tryPassword(typed, (password) => signInWithEmailAndPassword(firebase.auth, email, password));
  // After a reset link, this signs out the other phones. If it is lost, the sweep does.
  finishPasswordChange().catch(() => {});
}

export const endSignIn = () => signOut(firebase.auth);

/** Answers the same whether or not the address has an account. */
export async function sendResetLink(email) {
  firebase.auth.languageCode = currentLanguage();
  try {
    await sendPasswordResetEmail(firebase.auth, email);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

async function isOwnPassword(typed) {
  const user = firebase.auth.currentUser;
  try {
    await tryPassword(typed, (password) =>
      reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email, password)),
    );
    return true;
  } catch (error) {
    if (isWrongPassword(error)) return false;
    throw error;
  }
}

/** Makes the sign-in recent. A wrong password is refused beside `field`. */
export async function confirmPassword(password, field = 'password') {
  if (!(await isOwnPassword(password))) throw new Refusal(t('accounts.password.wrong'), { field });
}

/**
 * Gives `changePassword({ current, password }, { isForced })` for one form. It remembers the password that it last
 * sent to Auth, because an attempt that was cut off may have set it.
 */
export function preparePasswordChange() {
  let sent = null;

  async function replacePassword(password, isForced) {
    if (isForced) await callAsMember('beginPasswordChange');
    sent = password;
    await updatePassword(firebase.auth.currentUser, password).catch((error) => {
      throw error.code === 'auth/network-request-failed' ? new Refusal(t('accounts.change.unsure')) : error;
    });
  }

  return async function changePassword({ current, password }, { isForced }) {
    const { email } = firebase.auth.currentUser;
    const wasSet = sent !== null && (await isOwnPassword(sent));
    if (!wasSet) await confirmPassword(current, 'current');
    if (!wasSet || sent !== password) await replacePassword(password, isForced);
    try {
      // The server is about to refuse every session older than the change, including this one.
      await signInWithEmailAndPassword(firebase.auth, email, password);
      await finishPasswordChange();
    } catch {
      // The password has changed all the same, and the sweep will find that out.
      if (isForced) throw new Refusal(t('accounts.change.notOpened'));
    }
  };
}
