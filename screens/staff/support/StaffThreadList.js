import { LiveList } from '../../../components/LiveList';
import { useMemberLookup } from '../../../src/hooks/useMemberLookup';
import { usePagedLive } from '../../../src/hooks/usePagedLive';
import { ThreadRow } from '../../support/ThreadRow';

export function StaffThreadList({ sourceOf, ...list }) {
  const threads = usePagedLive(sourceOf);
  const findMember = useMemberLookup(threads.data?.map(({ memberId }) => memberId));
  return (
    <LiveList
      live={threads}
      renderRow={(thread) => <ThreadRow thread={thread} memberName={findMember(thread.memberId)?.fullName} />}
      {...list}
    />
  );
}
