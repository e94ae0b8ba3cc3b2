import { useRef, useState } from 'react';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useToast } from '../../contexts/ToastContext';
import { describeFailure } from '../firebase/failures';
import { useSubmit } from './useSubmit';
import { UPLOAD_PATIENCE_MS, useUpload } from './useUpload';

/**
 * For a file that a member has one of. `choose()` picks the next, uploads it to `place` and calls `attach(key)`;
 * `clear()` attaches null. Only then is `currentKey` removed. `confirm(picked)` and `success` are `useSubmit`'s.
 */
export function useFileReplacement({ currentKey, place, pick, attach, confirm, success }) {
  const { mediaStore } = useAdapters();
  const showToast = useToast();
  const upload = useUpload();
  const [isPicking, setIsPicking] = useState(false);
  const lastPicked = useRef(null);
  const isRetry = (picked) => picked !== null && picked === lastPicked.current;

  async function replace(picked, requestId) {
    lastPicked.current = picked;
    const key = picked && (await upload(picked, place));
    await attach(key, requestId);
    // If this request is lost, the server's sweep finds the file.
    if (currentKey && currentKey !== key) mediaStore.remove(currentKey).catch(() => {});
    return key;
  }

  const { submit, isBusy } = useSubmit(replace, {
    success,
    confirm: (picked) => !isRetry(picked) && confirm(picked),
    patienceMs: (picked) => picked && UPLOAD_PATIENCE_MS,
    onFailure({ reason, message }) {
      if (reason !== 'unreachable') return false;
      showToast(message, { tone: 'danger', action: { label: 'Retry', onPress: () => submit(lastPicked.current) } });
      return true;
    },
  });

  async function choose() {
    setIsPicking(true);
    const picked = await pick().catch((error) => showToast(describeFailure(error), { tone: 'danger' }));
    setIsPicking(false);
    if (picked) submit(picked);
  }

  return { choose, clear: () => submit(null), isBusy: isPicking || isBusy };
}
