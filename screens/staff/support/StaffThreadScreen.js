import { Button } from '../../../components/Button';
import { closeThread, threadSource } from '../../../src/firebase/threads';
import { useLive } from '../../../src/hooks/useLive';
import { useMemberLookup } from '../../../src/hooks/useMemberLookup';
import { useSubmit } from '../../../src/hooks/useSubmit';
import { firstNameOf } from '../../../utils/words';
import { ThreadPage } from '../../support/ThreadPage';

const CLOSE = {
  title: 'Close this request?',
  message: 'It leaves the inbox until someone writes in it again.',
  confirmLabel: 'Close request',
};

export function StaffThreadScreen({ navigation, route }) {
  const { id } = route.params;
  const thread = useLive(threadSource(id));
  const memberId = thread.data?.memberId;
  const member = useMemberLookup([memberId])(memberId);
  const close = useSubmit(() => closeThread(id), { confirm: CLOSE, success: 'Request closed' });
  const openFile = () => navigation.navigate('MemberFile', { id: member.id });
  return (
    <ThreadPage
      threadId={id}
      live={thread}
      title={member?.fullName ?? 'Support'}
      action={member && { icon: 'person-outline', label: "Open the member's file", onPress: openFile }}
      memberName={member && firstNameOf(member.fullName)}
    >
      {thread.data?.status !== 'closed' && (
        <Button compact label="Close" spokenLabel="Close request" onPress={close.submit} isBusy={close.isBusy} />
      )}
    </ThreadPage>
  );
}
