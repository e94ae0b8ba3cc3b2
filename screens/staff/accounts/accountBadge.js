import { labelOf, t } from '../../../functions/shared/language.js';
import { ACCOUNT_KINDS, accountKindOf, mailProblemOf } from '../../../functions/shared/member.js';

const TONES = { staff: 'info', inviteFailed: 'danger', deletion_pending: 'danger' };

/** What sets this account apart from an ordinary active member, as a Badge's props; else null. */
export function accountBadge(member) {
  const kind = accountKindOf(member);
  if (member.status === 'active' && kind !== 'inviting' && mailProblemOf(member)) {
    return { label: t('accounts.mailProblem.badge'), tone: 'danger' };
  }
  return kind === 'member' ? null : { label: labelOf(ACCOUNT_KINDS, kind), tone: TONES[kind] ?? 'raised' };
}
