import { LiveList } from '../../../components/LiveList';
import { useMemberLookup } from '../../../src/hooks/useMemberLookup';
import { usePagedLive } from '../../../src/hooks/usePagedLive';
import { ThreadRow } from '../../support/ThreadRow';

export function StaffThreadList({ sourceOf, ...list }) {
  const findMember = useMemberLookup();
  return (
    <LiveList
      live={usePagedLive(sourceOf)}
      renderRow={(thread) => <ThreadRow thread={thread} memberName={findMember(thread.memberId)?.fullName} />}
      {...list}
    />
  );
}
