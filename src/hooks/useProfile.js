import { useMemo } from 'react';
import { useSession } from '../../contexts/SessionContext';
import { keepUnknownEntries } from '../../functions/shared/profile.js';
import { memberSource, saveMemberAsStaff, saveOwnProfile } from '../firebase/members';
import { useLive } from './useLive';

/**
 * The profile that a screen is about: `memberId`'s for staff, else one's own.
 * A live read with `isOwn` and `save(changes, { confirmsSizes })`.
 */
export function useProfile(memberId) {
  const { member, savedAt, isStaff } = useSession();
  const isOwn = !isStaff || !memberId;
  const other = useLive(!isOwn && memberSource(memberId));

  return useMemo(() => {
    async function save(changes, options) {
      if (Object.keys(changes).length === 0 && !options?.confirmsSizes) return;
      await (isOwn
        ? saveOwnProfile(member.id, keepUnknownEntries(changes, member), options)
        : saveMemberAsStaff(memberId, changes, options));
    }

    return { ...(isOwn ? { data: member, savedAt } : other), isOwn, save };
  }, [member, savedAt, other, isOwn, memberId]);
}
