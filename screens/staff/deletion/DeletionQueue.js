import { useNavigation } from '@react-navigation/native';
import { LiveList } from '../../../components/LiveList';
import { Row } from '../../../components/Row';
import { DELETION_DAYS } from '../../../functions/shared/deletion.js';
import { t } from '../../../functions/shared/language.js';
import { deletionQueueSource } from '../../../src/firebase/deletionRequests';
import { useNow } from '../../../src/hooks/useNow';
import { usePagedLive } from '../../../src/hooks/usePagedLive';
import { useMemberLookup } from '../../../src/hooks/useRoster';
import { deletionBadge, useDuesSummary } from './RequestCard';

export function DeletionQueue() {
  const queue = usePagedLive(deletionQueueSource);
  const findMember = useMemberLookup(queue.data?.map(({ memberId }) => memberId));
  const now = useNow();
  return (
    <LiveList
      live={queue}
      empty={{
        icon: 'trash-outline',
        title: t('deletion.staff.emptyQueue'),
        message: t('deletion.staff.emptyQueueBody', { days: DELETION_DAYS }),
      }}
      renderRow={(request) => <RequestRow request={request} member={findMember(request.memberId)} now={now} />}
    />
  );
}

function RequestRow({ request, member, now }) {
  const navigation = useNavigation();
  return (
    <Row
      title={member?.fullName ?? t('deletion.staff.member')}
      subtitle={useDuesSummary(request.memberId)}
      badge={deletionBadge(request, now)}
      onPress={() => navigation.navigate('DeletionRequest', { id: request.id })}
    />
  );
}
