import { ACCOUNT_STATUSES } from '../../../functions/shared/member.js';

/** What sets this account apart from an ordinary active member, as a Badge's props; else null. */
export function accountBadge({ status, role, mustChangePassword }) {
  if (status !== 'active')
    return { label: ACCOUNT_STATUSES[status], tone: status === 'inactive' ? 'raised' : 'danger' };
  if (mustChangePassword) return { label: 'Invited', tone: 'raised' };
  return role === 'staff' ? { label: 'Staff', tone: 'info' } : null;
}
