import { useRoster } from './useRoster';

// Shared by every screen that looks members up in the same roster.
const indexes = new WeakMap();

/** For staff screens: gives `findMember(id)`, from the roster already in memory. Undefined while it loads. */
export function useMemberLookup() {
  const { data } = useRoster();
  return (id) => {
    if (!data) return undefined;
    if (!indexes.has(data)) indexes.set(data, new Map(data.map((member) => [member.id, member])));
    return indexes.get(data).get(id);
  };
}
