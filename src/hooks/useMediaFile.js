import { useEffect, useEffectEvent } from 'react';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useIsOffline } from '../../contexts/ConnectionContext';
import { useSession } from '../../contexts/SessionContext';
import { QUEUES } from '../device/downloadQueue';
import { fetchPrints, fileSource } from '../device/fileSource';
import { useLive } from './useLive';

/**
 * A live read of a stored file (or of nothing, for no key), whose `data` is `{ uri, type }` on this phone. For a
 * `size` of PREVIEW_SIZES it is `{ uri }`. A member's files stay for offline use; a staff phone holds one only while
 * it is shown.
 */
export function useMediaFile(key, size = 'whole') {
  const { mediaStore } = useAdapters();
  const { isStaff } = useSession();
  const isOffline = useIsOffline();
  const file = useLive(key && fileSource(key, { size, mediaStore, isSaved: !isStaff }), { isKept: false });
  const retry = useEffectEvent(() => file.error && file.retry());

  useEffect(() => (key ? QUEUES[size].markOnScreen(key) : undefined), [key, size]);

  useEffect(() => {
    if (!isOffline) retry();
  }, [isOffline]);

  return file;
}

/** Gives `fetchPictures(keys, { signal, onProgress(done, total) })` for a PDF, which rejects only when cancelled. */
export function usePictureFetch() {
  const { mediaStore } = useAdapters();
  return (keys, options) => fetchPrints(keys, { ...options, mediaStore });
}
