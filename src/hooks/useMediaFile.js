import { useEffect, useEffectEvent } from 'react';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useIsOffline } from '../../contexts/ConnectionContext';
import { useSession } from '../../contexts/SessionContext';
import { markOnScreen } from '../device/downloadQueue';
import { fileSource } from '../device/fileSource';
import { useLive } from './useLive';

/**
 * A live read of a stored file (or of nothing, for no key), whose `data` is `{ uri, type }` on this phone.
 * A member's files stay for offline use; a staff phone holds one only while it is shown.
 */
export function useMediaFile(key) {
  const { mediaStore } = useAdapters();
  const { isStaff } = useSession();
  const isOffline = useIsOffline();
  const file = useLive(key && fileSource(key, { mediaStore, isSaved: !isStaff }), { isKept: false });
  const retry = useEffectEvent(() => file.error && file.retry());

  useEffect(() => (key ? markOnScreen(key) : undefined), [key]);

  useEffect(() => {
    if (!isOffline) retry();
  }, [isOffline]);

  return file;
}
