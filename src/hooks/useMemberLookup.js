import { useMemo } from 'react';
import { MOST_BY_ID, membersByIdSource } from '../firebase/members';
import { ROSTER } from '../firebase/roster';
import { useLive } from './useLive';

/** For staff screens: gives `findMember(id)` for any of `memberIds`. It gives undefined while they load. */
export function useMemberLookup(memberIds) {
  const ids = [...new Set(memberIds)].filter(Boolean).sort();
  const { data } = useLive(ids.length > MOST_BY_ID ? ROSTER : ids.length > 0 && membersByIdSource(ids));
  const byId = useMemo(() => new Map(data?.map((member) => [member.id, member])), [data]);
  return (id) => byId.get(id);
}
