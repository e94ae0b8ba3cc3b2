import { randomUUID } from 'expo-crypto';
import { useAdapters } from '../../contexts/AdaptersContext';
import { MINUTE_MS } from '../../functions/shared/days.js';
import { buildFileKey } from '../../functions/shared/files.js';
import { discardFile, readAsBlob } from '../device/files';

/** The `patienceMs` of a write that includes an upload: 10 MB at under 1 Mbit/s. */
export const UPLOAD_PATIENCE_MS = 2 * MINUTE_MS;

/** By URI, because a form hands out copies of its values. */
const randomNames = new Map();
const sentKeys = new Set();

/**
 * Gives `upload(picked, { memberId, folder })` → the key. The picked copy is discarded once it has arrived;
 * a retry gets the same key without sending it again.
 */
export function useUpload() {
  const { mediaStore } = useAdapters();
  return async ({ uri }, place) => {
    if (!randomNames.has(uri)) randomNames.set(uri, randomUUID());
    const key = buildFileKey(place, randomNames.get(uri));
    if (sentKeys.has(key)) return key;
    await mediaStore.put(key, await readAsBlob(uri));
    sentKeys.add(key);
    discardFile(uri);
    return key;
  };
}

/** Gives `removeFile(key)`, for a file that its record no longer shows. If the request is lost, the store's sweep finds it. */
export function useFileRemoval() {
  const { mediaStore } = useAdapters();
  return (key) => void mediaStore.remove(key).catch(() => {});
}
