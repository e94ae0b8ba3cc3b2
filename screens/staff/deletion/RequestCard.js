import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Detail } from '../../../components/Detail';
import { Spread } from '../../../components/Spread';
import { Text } from '../../../components/Text';
import { showLira } from '../../../functions/shared/amount.js';
import { DELETION_REMINDER_DAYS, deletionDaysLeft } from '../../../functions/shared/deletion.js';
import { labelOf, labelsOf, t } from '../../../functions/shared/language.js';
import { memberSource } from '../../../src/firebase/members';
import { balanceSource } from '../../../src/firebase/payments';
import { useLive } from '../../../src/hooks/useLive';
import { useNow } from '../../../src/hooks/useNow';
import { joinFacts } from '../../../utils/words';

const STATUSES = labelsOf('deletion.status', ['pending', 'done', 'rejected']);

export function deletionBadge({ status, erasing, requestedAt }, now) {
  if (status !== 'pending') return { label: labelOf(STATUSES, status), tone: status === 'done' ? 'success' : 'raised' };
  if (erasing) return { label: t('deletion.erasing'), tone: 'info' };
  const count = deletionDaysLeft(requestedAt, now);
  return {
    label: count > 0 ? t('deletion.daysLeft', { count }) : t('deletion.overdue'),
    tone: count > DELETION_REMINDER_DAYS[0] ? 'accent' : 'danger',
  };
}

function showDues(lira) {
  if (lira === 0) return t('deletion.staff.owesNothing');
  return t(lira > 0 ? 'deletion.staff.owes' : 'deletion.staff.inCredit', { amount: showLira(Math.abs(lira)) });
}

/** What is still open between a member and the agency, in words. An unknown balance never reads as none. */
export function useDuesSummary(memberId) {
  const { data: balance } = useLive(memberId && balanceSource(memberId));
  if (balance === undefined) return t('deletion.staff.balanceUnknown');
  return joinFacts(showDues(balance?.amount ?? 0), balance?.pendingPaymentId && t('deletion.staff.cardPending'));
}

/** Whose account is at stake. Without a `request`, staff are erasing it unasked. */
export function RequestCard({ request, memberId = request.memberId, children }) {
  const { data: member } = useLive(memberId && memberSource(memberId));
  const dues = useDuesSummary(memberId);
  const now = useNow();
  return (
    <Card outlined>
      <Spread>
        <Text variant="heading">
          {member?.fullName ?? t(memberId ? 'deletion.staff.member' : 'deletion.staff.erasedAccount')}
        </Text>
        {request && <Badge {...deletionBadge(request, now)} />}
      </Spread>
      <Detail label={t('deletion.staff.signInEmail')} value={member?.signInEmail} />
      {memberId && <Detail label={t('deletion.staff.balance')} value={dues} />}
      {children}
    </Card>
  );
}
