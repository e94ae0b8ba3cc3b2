import { Button } from '../../components/Button';
import { LiveList } from '../../components/LiveList';
import { Page } from '../../components/Page';
import { useSession } from '../../contexts/SessionContext';
import { ownThreadsSource } from '../../src/firebase/threads';
import { usePagedLive } from '../../src/hooks/usePagedLive';
import { ThreadRow } from './ThreadRow';

const EMPTY = {
  icon: 'chatbubbles-outline',
  title: 'No requests yet',
  message: 'Ask the agency about a payment, a contract or anything else. The answer appears here.',
};

export function OwnThreadsScreen({ navigation }) {
  const { uid } = useSession();
  const threads = usePagedLive((count) => ownThreadsSource(uid, count));
  return (
    <Page
      title="Support"
      scrolls={false}
      footer={<Button variant="primary" label="New request" onPress={() => navigation.navigate('NewThread')} />}
    >
      <LiveList live={threads} empty={EMPTY} renderRow={(thread) => <ThreadRow thread={thread} />} />
    </Page>
  );
}
