import { useNavigation } from '@react-navigation/native';
import { LiveList } from '../../../components/LiveList';
import { Page } from '../../../components/Page';
import { Row } from '../../../components/Row';
import { t } from '../../../functions/shared/language.js';
import { closedThreadsSource, ongoingThreadsSource } from '../../../src/firebase/threads';
import { usePagedLive } from '../../../src/hooks/usePagedLive';
import { useMemberLookup } from '../../../src/hooks/useRoster';
import { ThreadRow } from '../../support/ThreadRow';

export function SupportInbox() {
  const navigation = useNavigation();
  const openClosed = () => navigation.navigate('ClosedThreads');
  return (
    <ThreadList
      sourceOf={ongoingThreadsSource}
      groupOf={({ status }) => t(`support.inbox.heading.${status}`)}
      header={<Row icon="archive-outline" title={t('support.closed.title')} onPress={openClosed} />}
      empty={{ icon: 'chatbubbles-outline', title: t('support.inbox.empty'), message: t('support.inbox.emptyMessage') }}
    />
  );
}

export function ClosedThreadsScreen() {
  return (
    <Page title={t('support.closed.title')} scrolls={false}>
      <ThreadList
        sourceOf={closedThreadsSource}
        empty={{ icon: 'archive-outline', title: t('support.closed.empty'), message: t('support.closed.emptyMessage') }}
      />
    </Page>
  );
}

function ThreadList({ sourceOf, ...list }) {
  const threads = usePagedLive(sourceOf);
  const findMember = useMemberLookup(threads.data?.map(({ memberId }) => memberId));
  return (
    <LiveList
      live={threads}
      renderRow={(thread) => (
        <ThreadRow thread={thread} time={thread.waitingSince} memberName={findMember(thread.memberId)?.fullName} />
      )}
      {...list}
    />
  );
}
