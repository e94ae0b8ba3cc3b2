import { saying, t } from '../../functions/shared/language.js';
import { SESSION_ENDINGS } from '../../functions/shared/member.js';
import { Refusal } from '../../functions/shared/refusal.js';

export const WRONG_CREDENTIALS = [
  'auth/invalid-credential',
  'auth/wrong-password',
  'auth/user-not-found',
  'auth/invalid-email',
];
const LOST_ANSWERS = ['functions/internal', 'functions/unavailable', 'functions/deadline-exceeded', 'unavailable'];

const WORDINGS = [
  [WRONG_CREDENTIALS, () => SESSION_ENDINGS.stranger],
  [['auth/user-disabled'], () => SESSION_ENDINGS.inactive],
  [['auth/user-token-expired', 'functions/unauthenticated'], () => SESSION_ENDINGS.expired],
  [['auth/too-many-requests'], saying('kit.failure.tooManyAttempts')],
  [['auth/weak-password', 'auth/password-does-not-meet-requirements'], saying('kit.failure.weakPassword')],
  [['auth/network-request-failed', ...LOST_ANSWERS], saying('kit.failure.unreachable')],
  [['permission-denied'], saying('kit.failure.notAllowed')],
];

export function describeFailure(error) {
  if (error instanceof Refusal) return error.message;
  const [, word] = WORDINGS.find(([codes]) => codes.includes(error?.code)) ?? [];
  return word ? word() : t('kit.failure.unknown');
}

/** True when a request may have been carried out although it failed here. */
export const isAnswerLost = (error) => LOST_ANSWERS.includes(error.code);
