import { openSettings } from 'expo-linking';
import { startTransition, useState } from 'react';
import { useConfirm } from '../../contexts/DialogContext';
import { useToast } from '../../contexts/ToastContext';
import { t } from '../../functions/shared/language.js';
import { discardFile } from '../device/files';
import { describeFailure } from '../firebase/failures';
import { useSubmit } from './useSubmit';
import { UPLOAD_PATIENCE_MS, useFileRemoval, useUpload } from './useUpload';

/** The last choice for each place. It outlives the screen, as an upload does. */
const lastChoices = new Map();

/**
 * For a file that a member has one of. `choose(options)` picks the next, uploads it to `place` and calls
 * `attach({ key, picked, requestId })`; `clear()` attaches a null key. Only then is `currentKey` removed.
 * A picked file is `unsaved` until then, and `retry()` sends it again.
 * Where a folder holds several such files, `place.slot` tells them apart.
 * `confirm(picked)` may give a question to ask first, and `success(key)` gives the toast.
 */
export function useFileReplacement({ currentKey, place, pick, attach, confirm: questionFor, success }) {
  const showToast = useToast();
  const confirm = useConfirm();
  const upload = useUpload();
  const removeFile = useFileRemoval();
  const [isPicking, setIsPicking] = useState(false);
  const [unsaved, setUnsaved] = useState(null);
  const placeId = JSON.stringify(place);
  const retry = () => lastChoices.get(placeId) && send(lastChoices.get(placeId));

  async function replace(picked, requestId) {
    const key = picked && (await upload(picked, place));
    // An upload that crawled in after a later choice must not undo it.
    if (lastChoices.get(placeId) !== picked) return void removeFile(key);
    await attach({ key, picked, requestId });
    if (currentKey && currentKey !== key) removeFile(currentKey);
    setUnsaved((current) => (current === picked ? null : current));
    return success(key);
  }

  function explain(error) {
    const action = {
      unreachable: { label: t('files.retry'), onPress: retry },
      'no-permission': { label: t('common.openSettings'), onPress: openSettings },
    }[error.reason];
    showToast(describeFailure(error), { tone: 'danger', action });
    return true;
  }

  const { submit, isBusy, delivery } = useSubmit(replace, {
    success: (words) => words,
    patienceMs: (picked) => picked && UPLOAD_PATIENCE_MS,
    onFailure: explain,
  });

  function send(picked) {
    showToast(null);
    submit(picked);
  }

  /** Resolves to whether the user went on. */
  async function want(picked) {
    const question = questionFor?.(picked);
    if (question && !(await confirm(question))) {
      if (picked) discardFile(picked.uri);
      return false;
    }
    lastChoices.set(placeId, picked);
    // Drawn together with the busy state, or the file would first look as if it had failed.
    startTransition(() => setUnsaved(picked));
    send(picked);
    return true;
  }

  async function choose(options) {
    setIsPicking(true);
    const picked = await pick(options).catch((error) => void explain(error));
    setIsPicking(false);
    return Boolean(picked) && want(picked);
  }

  return { choose, clear: () => want(null), retry, unsaved, delivery, isBusy: isPicking || isBusy };
}
