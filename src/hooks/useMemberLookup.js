import { useMemo } from 'react';
import { MOST_BY_ID, membersByIdSource } from '../firebase/members';
import { useLive } from './useLive';
import { useRoster } from './useRoster';

/** For staff screens: gives `findMember(id)` for any of `memberIds`. It gives undefined while they load. */
export function useMemberLookup(memberIds) {
  const ids = [...new Set(memberIds)].filter(Boolean).sort();
  const areMany = ids.length > MOST_BY_ID;
  const roster = useRoster(areMany);
  const few = useLive(!areMany && ids.length > 0 && membersByIdSource(ids));
  const data = roster.data ?? few.data;
  const byId = useMemo(() => new Map(data?.map((member) => [member.id, member])), [data]);
  return (id) => byId.get(id);
}
