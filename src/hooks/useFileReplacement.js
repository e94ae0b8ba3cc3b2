import { useRef, useState } from 'react';
import { useToast } from '../../contexts/ToastContext';
import { describeFailure } from '../firebase/failures';
import { useFileRemoval } from './useFileRemoval';
import { useSubmit } from './useSubmit';
import { UPLOAD_PATIENCE_MS, useUpload } from './useUpload';

/**
 * For a file that a member has one of. `choose()` picks the next, uploads it to `place` and calls `attach(key)`;
 * `clear()` attaches null. Only then is `currentKey` removed. `confirm(picked)` and `success` are `useSubmit`'s.
 */
export function useFileReplacement({ currentKey, place, pick, attach, confirm, success }) {
  const showToast = useToast();
  const upload = useUpload();
  const removeFile = useFileRemoval();
  const [isPicking, setIsPicking] = useState(false);
  const lastPicked = useRef(null);
  const isRetry = (picked) => picked !== null && picked === lastPicked.current;

  async function replace(picked, requestId) {
    lastPicked.current = picked;
    const key = picked && (await upload(picked, place));
    await attach(key, requestId);
    if (currentKey && currentKey !== key) removeFile(currentKey);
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
