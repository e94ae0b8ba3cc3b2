import { Button } from '../../../components/Button';
import { t } from '../../../functions/shared/language.js';
import { closeThread, replyToThread } from '../../../src/firebase/threads';
import { useMemberLookup } from '../../../src/hooks/useRoster';
import { useSubmit } from '../../../src/hooks/useSubmit';
import { firstNameOf } from '../../../utils/words';
import { ThreadPage, useThread } from '../../support/ThreadPage';

export function StaffThreadScreen({ navigation, route }) {
  const { id: threadId } = route.params;
  const { thread, messages } = useThread(threadId);
  const memberId = thread.data?.memberId;
  const member = useMemberLookup([memberId])(memberId);
  const lastSeenId = messages.data?.[0]?.id ?? threadId;
  const close = useSubmit(closeThread, {
    confirm: {
      title: t('support.close.question'),
      message: t('support.close.consequence'),
      confirmLabel: t('support.close.label'),
    },
    success: t('support.close.done'),
  });
  const openFile = () => navigation.navigate('MemberFile', { id: member.id });
  return (
    <ThreadPage
      thread={thread}
      messages={messages}
      title={member?.fullName ?? t('support.title')}
      action={member && { icon: 'person-outline', label: t('support.inbox.openFile'), onPress: openFile }}
      memberName={member && firstNameOf(member.fullName)}
      warning={member?.status === 'inactive' && t('support.inbox.deactivated')}
      send={(reply) => replyToThread({ ...reply, lastSeenId })}
    >
      {thread.data?.status !== 'closed' && (
        <Button
          compact
          label={t('common.close')}
          spokenLabel={t('support.close.label')}
          onPress={() => close.submit({ threadId, lastSeenId })}
          isBusy={close.isBusy}
        />
      )}
    </ThreadPage>
  );
}
