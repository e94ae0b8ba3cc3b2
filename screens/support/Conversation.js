import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { ListCell, MoreRows } from '../../components/LiveList';
import { Loaded } from '../../components/Loaded';
import { useSession } from '../../contexts/SessionContext';
import { t } from '../../functions/shared/language.js';
import { Bubble } from './Bubble';

// Opens at the newest message, and follows new ones unless the reader has scrolled back.
const FROM_THE_END = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

/** `messages` is a paged live read, newest first. */
export function Conversation({ messages, memberName, listRef }) {
  const { role } = useSession().member;
  const inOrder = useMemo(() => messages.data && [...messages.data].reverse(), [messages.data]);
  const senders = { member: memberName, staff: t('support.agency') };
  return (
    <Loaded live={messages}>
      {() => (
        <FlashList
          CellRendererComponent={ListCell}
          ref={listRef}
          data={inOrder}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <Bubble message={item} sender={senders[item.senderRole]} isOwn={item.senderRole === role} />
          )}
          ListHeaderComponent={messages.hasMore ? <MoreRows live={messages} /> : null}
          onStartReached={messages.loadMore}
          maintainVisibleContentPosition={FROM_THE_END}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          tabIndex={0}
        />
      )}
    </Loaded>
  );
}
