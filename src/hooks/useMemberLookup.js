import { useMemo } from 'react';
import { MOST_BY_ID, membersByIdSource } from '../firebase/members';
import { ROSTER } from '../firebase/roster';
import { useLive } from './useLive';
import { useRoster } from './useRoster';

/** Until the server answers, it takes whoever the roster already has. */
const lookupSource = (ids) => ({
  ...membersByIdSource(ids),
  key: `members?lookup=${ids}`,
  borrowFrom: (lender, entries) => lender === ROSTER && entries.filter(({ id }) => ids.includes(id)),
});

/**
 * For staff screens: gives `findMember(id)` for any of `memberIds`, or undefined while they load.
 * Only the fields of a roster entry are sure to be there; `membersByIdSource` gives whole documents.
 */
export function useMemberLookup(memberIds) {
  const ids = [...new Set(memberIds)].filter(Boolean).sort();
  const areMany = ids.length > MOST_BY_ID;
  const roster = useRoster(areMany);
  const few = useLive(!areMany && ids.length > 0 && lookupSource(ids));
  const data = roster.data ?? few.data;
  const byId = useMemo(() => new Map(data?.map((member) => [member.id, member])), [data]);
  return (id) => byId.get(id);
}
