import { Button } from '../../components/Button';
import { LiveList } from '../../components/LiveList';
import { Page } from '../../components/Page';
import { useSession } from '../../contexts/SessionContext';
import { t } from '../../functions/shared/language.js';
import { addOwnMessage, ownThreadsSource } from '../../src/firebase/threads';
import { usePagedLive } from '../../src/hooks/usePagedLive';
import { ThreadPage, useThread } from './ThreadPage';
import { ThreadRow } from './ThreadRow';

export function OwnThreadsScreen({ navigation }) {
  const { uid } = useSession();
  const threads = usePagedLive((count) => ownThreadsSource(uid, count));
  return (
    <Page
      title={t('support.title')}
      scrolls={false}
      footer={
        <Button variant="primary" label={t('support.request.new')} onPress={() => navigation.navigate('NewThread')} />
      }
    >
      <LiveList
        live={threads}
        empty={{ icon: 'chatbubbles-outline', title: t('support.empty'), message: t('support.emptyMessage') }}
        renderRow={(thread) => <ThreadRow thread={thread} time={thread.updatedAt} />}
      />
    </Page>
  );
}

export function OwnThreadScreen({ route }) {
  const { uid: memberId } = useSession();
  const send = (message) => addOwnMessage({ ...message, memberId });
  return (
    <ThreadPage {...useThread(route.params.id)} title={t('support.title')} memberName={t('support.you')} send={send} />
  );
}
