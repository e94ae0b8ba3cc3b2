import { labelsOf } from './language.js';

export const GENDERS = labelsOf('accounts.gender', ['female', 'male', 'other']);
export const ROLES = labelsOf('accounts.kind', ['member', 'staff']);
export const ACCOUNT_STATUSES = labelsOf('accounts.kind', ['active', 'inactive', 'deletion_pending']);

/** The kind of account for each stored `invitation`. */
const INVITATION_KINDS = {
  none: 'notInvited',
  queued: 'inviting',
  sent: 'invited',
  failed: 'inviteFailed',
  expired: 'inviteExpired',
};

export const ACCOUNT_KINDS = labelsOf('accounts.kind', [
  ...Object.keys(ROLES),
  ...Object.values(INVITATION_KINDS),
  'inactive',
  'deletion_pending',
]);

export const TEMPORARY_PASSWORD_HOURS = 72;

/** Until they choose their own password, they see nothing in Kulis. */
export const hasJoined = ({ mustChangePassword }) => !mustChangePassword;

/** Not while a password works or is on its way, since another invitation would void it. */
export const isInvitable = (member) => ['notInvited', 'inviteFailed', 'inviteExpired'].includes(accountKindOf(member));

/** They have never heard of Kulis, so it sends them no mail. */
export const isUninvited = (member) => !hasJoined(member) && member.invitation === 'none';

/** `{ address, cause }` if mail was given up on at an address that is still one of theirs. */
export function mailProblemOf({ mailProblem, email, signInEmail, guardian }) {
  return mailProblem && [email, signInEmail, guardian?.email].includes(mailProblem.address) ? mailProblem : null;
}

/** A key of ACCOUNT_KINDS, or a status or role that only a later release knows. */
export function accountKindOf(member) {
  if (member.status !== 'active') return member.status;
  return hasJoined(member) ? member.role : (INVITATION_KINDS[member.invitation] ?? 'invited');
}

/** Why a session is over, in the words that the sign-in screen shows. */
export const SESSION_ENDINGS = labelsOf('accounts.ending', ['stranger', 'inactive', 'expired']);

/** A token outlives changes to its account, so the member document has the last word. Null while the session holds. */
export function findSessionEnding(member, claims) {
  if (!member) return 'stranger';
  if (member.status === 'inactive') return 'inactive';
  const isCurrent = Number(claims.auth_time) >= member.sessionsValidFrom;
  return isCurrent && (member.role === 'staff') === (claims.role === 'staff') ? null : 'expired';
}
