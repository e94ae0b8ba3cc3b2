import { startTransition, useEffect, useState } from 'react';
import { useIsOffline } from '../../contexts/ConnectionContext';
import { useConfirm } from '../../contexts/DialogContext';
import { useToast } from '../../contexts/ToastContext';
import { t } from '../../functions/shared/language.js';
import { describeFailure } from '../firebase/failures';
import { Attempts } from './Attempts';

const PATIENCE_MS = 10 * 1000;

export const resolveOption = (option, ...facts) => (typeof option === 'function' ? option(...facts) : option);

/**
 * Sends a write. `submit(value)` calls `write(value, requestId, unlessDiscarded)` unless offline or already busy.
 * The request id stays the same until a write has landed, or for good with `keepsRequestId`, so a retry makes no
 * second record. A write that starts with an upload awaits `unlessDiscarded(upload)`, which lets it go on only if the
 * screen is still open. `delivery` is 'onItsWay' while a write is unanswered, and 'unknown' if its answer was lost.
 *
 * Options: `confirm` (dialog wording) and `patienceMs`, or functions of the value; `success` (toast text), or a
 * function of the result; `onDone(result, value)`; `onFailure(error)`, which returns true if it showed the error.
 */
export function useSubmit(write, { confirm: question, success, onDone, onFailure, patienceMs, keepsRequestId } = {}) {
  const isOffline = useIsOffline();
  const confirm = useConfirm();
  const showToast = useToast();
  const [attempts] = useState(() => new Attempts());
  const [isBusy, setIsBusy] = useState(false);
  const [delivery, setDelivery] = useState(null);
  useEffect(() => () => attempts.discardUnsent(), [attempts]);

  function showProgress() {
    setIsBusy(attempts.isBusy);
    setDelivery(attempts.delivery);
  }

  async function submit(value) {
    if (attempts.isBusy) return;
    if (isOffline) return showToast(t('kit.sending.offline'), { tone: 'danger' });
    const wording = resolveOption(question, value);
    if (wording && !(await confirm(wording))) return;

    const attempt = attempts.begin(value);
    function mark(progress) {
      Object.assign(attempt, progress);
      // The write leaves first; drawing can wait for it.
      startTransition(showProgress);
    }
    async function unlessDiscarded(preparing) {
      mark({ isPreparing: true });
      const prepared = await preparing;
      if (!attempts.open.includes(attempt)) throw new Error('Discarded before it was sent.');
      mark({ isPreparing: false });
      return prepared;
    }
    function stopWaiting() {
      if (!attempts.open.includes(attempt)) return;
      mark({ isAwaited: false });
      showToast(t('kit.sending.unconfirmed'), { tone: 'info' });
    }
    mark({ isPreparing: false });
    showToast(null);
    const timer = setTimeout(stopWaiting, resolveOption(patienceMs, value) || PATIENCE_MS);

    let result;
    try {
      result = await write(value, attempt.requestId, unlessDiscarded);
    } catch (error) {
      const isNews = attempts.fail(attempt, error);
      showProgress();
      if (!isNews) return;
      if (error.reason === 'already-saved' && !keepsRequestId) attempts.retire(attempt);
      return showToast(!onFailure?.(error) && describeFailure(error), { tone: 'danger' });
    } finally {
      clearTimeout(timer);
    }
    if (!attempts.succeed(attempt)) return;
    showProgress();
    if (!keepsRequestId) attempts.retire(attempt);
    showToast(resolveOption(success, result, value));
    onDone?.(result, value);
  }

  return { submit, isBusy, delivery };
}
