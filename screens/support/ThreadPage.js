import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { LoadedPage } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { latestMessagesSource } from '../../src/firebase/threads';
import { usePagedLive } from '../../src/hooks/usePagedLive';
import { Composer } from './Composer';
import { Conversation } from './Conversation';
import { THREAD_BADGES } from './threadBadges';

/** The chat that member and staff share. `live` reads the thread, and `children` follow its status. */
export function ThreadPage({ threadId, live, title, action, memberName, children }) {
  const messages = usePagedLive((count) => latestMessagesSource(threadId, count));
  const list = useRef(null);
  const showNewest = () => list.current?.scrollToEnd({ animated: false });
  return (
    <LoadedPage title={title} live={live}>
      {(thread) => (
        <Page title={title} action={action} scrolls={false} footer={<Composer thread={thread} onSent={showNewest} />}>
          <View style={[styles.line, styles.wrapping]}>
            <Text variant="heading" role="heading" aria-level={2} numberOfLines={2} style={styles.subject}>
              {thread.subject}
            </Text>
            <View style={styles.line}>
              <Badge {...THREAD_BADGES[thread.status]} />
              {children}
            </View>
          </View>
          {thread.status === 'closed' && <Text variant="hint">A new message reopens this request.</Text>}
          <Conversation messages={messages} memberName={memberName} listRef={list} />
        </Page>
      )}
    </LoadedPage>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrapping: { flexWrap: 'wrap', rowGap: space.xs },
  subject: { flexGrow: 1, flexBasis: 160 },
});
