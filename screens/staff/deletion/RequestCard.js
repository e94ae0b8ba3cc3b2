import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Detail } from '../../../components/Detail';
import { Spread } from '../../../components/Spread';
import { Text } from '../../../components/Text';
import { useMemberLookup } from '../../../src/hooks/useMemberLookup';
import { useNow } from '../../../src/hooks/useNow';
import { deletionBadge } from './deletionBadge';
import { useDuesSummary } from './useDuesSummary';

export function RequestCard({ request, children }) {
  const member = useMemberLookup([request.memberId])(request.memberId);
  const dues = useDuesSummary(request.memberId);
  const isDone = request.status === 'done';
  return (
    <Card outlined>
      <Spread>
        <Text variant="heading">{isDone ? 'Erased account' : (member?.fullName ?? 'Member')}</Text>
        <Badge {...deletionBadge(request, useNow())} />
      </Spread>
      <Detail label="Sign-in email" value={member?.signInEmail} />
      {!isDone && <Detail label="Balance" value={dues} />}
      {children}
    </Card>
  );
}
