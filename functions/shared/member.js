export const GENDERS = { female: 'Female', male: 'Male', other: 'Other' };
export const ROLES = { member: 'Member', staff: 'Staff' };
export const ACCOUNT_STATUSES = { active: 'Active', inactive: 'Inactive', deletion_pending: 'Deletion pending' };

export const TEMPORARY_PASSWORD_HOURS = 72;

/** Why a session is over, in the words that the sign-in screen shows. */
export const SESSION_ENDINGS = {
  stranger: 'Check your details or contact the agency',
  inactive: 'Account inactive',
  expired: 'Your session has expired. Sign in again.',
};

/** A token outlives changes to its account, so the member document has the last word. Null while the session holds. */
export function findSessionEnding(member, claims) {
  if (!member) return 'stranger';
  if (member.status === 'inactive') return 'inactive';
  const isCurrent = Number(claims.auth_time) >= member.sessionsValidFrom;
  return isCurrent && (member.role === 'staff') === (claims.role === 'staff') ? null : 'expired';
}
