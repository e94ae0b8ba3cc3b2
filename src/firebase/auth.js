import {
  EmailAuthProvider,
  onIdTokenChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
} from 'firebase/auth';
import { Refusal } from '../../functions/shared/refusal.js';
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

export const signInWithPassword = (email, password) => signInWithEmailAndPassword(firebase.auth, email, password);

export const endSignIn = () => signOut(firebase.auth);

/** Answers the same whether or not the address has an account. */
export async function sendResetLink(email) {
  try {
    await sendPasswordResetEmail(firebase.auth, email);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

/** Makes the sign-in recent. A wrong password is refused beside `field`. */
export async function confirmPassword(password, field = 'password') {
  const user = firebase.auth.currentUser;
  try {
    await reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email, password));
  } catch (error) {
    throw WRONG_CREDENTIALS.includes(error.code) ? new Refusal('This password is not right.', { field }) : error;
  }
}

export const finishPasswordChange = () => callAsMember('finishPasswordChange');

export async function changePassword({ current, password }) {
  const user = firebase.auth.currentUser;
  // An earlier attempt may have changed the password and then lost its connection.
  await confirmPassword(current, 'current').catch((error) =>
    confirmPassword(password).catch(() => Promise.reject(error)),
  );
  await updatePassword(user, password);
  // The server is about to refuse every session older than the change, including this one.
  await signInWithPassword(user.email, password);
  await finishPasswordChange();
}
