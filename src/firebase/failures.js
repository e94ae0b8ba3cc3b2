import { SESSION_ENDINGS } from '../../functions/shared/member.js';
import { Refusal } from '../../functions/shared/refusal.js';

const UNREACHABLE = 'The agency could not be reached. Check your connection and try again.';

export const WRONG_CREDENTIALS = [
  'auth/invalid-credential',
  'auth/wrong-password',
  'auth/user-not-found',
  'auth/invalid-email',
];

const MESSAGES = {
  ...Object.fromEntries(WRONG_CREDENTIALS.map((code) => [code, SESSION_ENDINGS.stranger])),
  'auth/user-disabled': SESSION_ENDINGS.inactive,
  'auth/user-token-expired': SESSION_ENDINGS.expired,
  'auth/too-many-requests': 'Too many attempts. Wait a few minutes and try again.',
  'auth/weak-password': 'Choose a stronger password.',
  'auth/password-does-not-meet-requirements': 'Choose a stronger password.',
  'auth/network-request-failed': UNREACHABLE,
  'functions/unauthenticated': SESSION_ENDINGS.expired,
  'functions/internal': UNREACHABLE,
  'functions/unavailable': UNREACHABLE,
  'functions/deadline-exceeded': UNREACHABLE,
  unavailable: UNREACHABLE,
  'permission-denied': 'Your account is not allowed to do this.',
};

export function describeFailure(error) {
  return error instanceof Refusal ? error.message : (MESSAGES[error?.code] ?? 'Something went wrong. Try again.');
}
