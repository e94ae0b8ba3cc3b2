import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { LoadedPage } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { InlineToastHost } from '../../components/ToastHost';
import { t } from '../../functions/shared/language.js';
import { latestMessagesSource, threadSource } from '../../src/firebase/threads';
import { useLive } from '../../src/hooks/useLive';
import { usePagedLive } from '../../src/hooks/usePagedLive';
import { Composer } from './Composer';
import { Conversation } from './Conversation';
import { threadBadge } from './ThreadRow';

/** Live reads of a `thread` and its `messages`. */
export function useThread(threadId) {
  const thread = useLive(threadSource(threadId));
  const messages = usePagedLive((count) => latestMessagesSource(threadId, count));
  return { thread, messages };
}

/** The chat that member and staff share, from `useThread`. `children` follow its status. */
export function ThreadPage({ thread: live, messages, title, action, memberName, warning, send, children }) {
  const list = useRef(null);
  const showNewest = () => list.current?.scrollToEnd({ animated: false });
  return (
    <LoadedPage title={title} live={live}>
      {(thread) => (
        <Page
          title={title}
          action={action}
          scrolls={false}
          footer={<Composer thread={thread} send={send} onSent={showNewest} />}
        >
          <View style={[styles.line, styles.wrapping]}>
            <Text variant="heading" role="heading" aria-level={2} numberOfLines={2} style={styles.subject}>
              {thread.subject}
            </Text>
            <View style={styles.line}>
              <Badge {...threadBadge(thread.status)} />
              {children}
            </View>
          </View>
          {thread.status === 'closed' && <Text variant="hint">{t('support.reopens')}</Text>}
          {Boolean(warning) && <Notice message={warning} />}
          <Conversation messages={messages} memberName={memberName} listRef={list} />
          <InlineToastHost />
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
