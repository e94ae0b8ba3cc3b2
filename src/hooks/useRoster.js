import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { membersByIdSource, MOST_BY_ID } from '../firebase/members';
import { ROSTER, showRoster } from '../firebase/roster';
import { useLive } from './useLive';

/** Every account's roster entry. Until `isWhole`, a search, count or export must not pass `data` off as everyone. */
export function useRoster(isWanted = true) {
  const roster = useLive(isWanted && ROSTER);
  useFocusEffect(useCallback(() => (isWanted ? showRoster() : undefined), [isWanted]));
  return { ...roster, isWhole: Boolean(roster.data?.isWhole) };
}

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
