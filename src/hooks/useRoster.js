import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useDeferredValue, useEffect, useMemo } from 'react';
import { useAdapters } from '../../contexts/AdaptersContext';
import { PREVIEWS_A_REQUEST } from '../../functions/shared/files.js';
import { QUEUES } from '../device/downloadQueue';
import { fileSource } from '../device/fileSource';
import { membersByIdSource, MOST_BY_ID } from '../firebase/members';
import { ROSTER, showRoster } from '../firebase/roster';
import { watchRead } from '../storage/liveReads';
import { useLive } from './useLive';

/** Asks for the top screenful's thumbnails before their rows exist. The rows then find the same reads. */
function useFirstPhotos(entries) {
  const { mediaStore } = useAdapters();
  const firstRows = entries && !entries.isWhole ? entries : null;
  useEffect(() => {
    const keys = firstRows?.slice(0, PREVIEWS_A_REQUEST).flatMap(({ photoKey }) => photoKey ?? []) ?? [];
    const stops = keys.flatMap((key) => [
      watchRead(fileSource(key, { size: 'thumbnail', mediaStore }), { keep: false }, () => {}),
      QUEUES.thumbnail.markOnScreen(key),
    ]);
    return () => stops.forEach((stop) => stop());
  }, [firstRows, mediaStore]);
}

/** Every account's roster entry. Until `isWhole`, a search, count or export must not pass `data` off as everyone. */
export function useRoster(isWanted = true) {
  const latest = useLive(isWanted && ROSTER);
  useFirstPhotos(latest.data);
  // A slow phone draws the first rows for a second. Deferred, that passes while the index and the photos are on their way.
  const isDrawn = useDeferredValue(Boolean(latest.data));
  const roster = isDrawn ? latest : { ...latest, data: undefined };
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
