import { randomUUID } from 'expo-crypto';
import { startTransition, useRef, useState } from 'react';
import { useIsOffline } from '../../contexts/ConnectionContext';
import { useConfirm } from '../../contexts/DialogContext';
import { useToast } from '../../contexts/ToastContext';
import { describeFailure } from '../firebase/failures';

const PATIENCE_MS = 10 * 1000;
const OFFLINE = "You're offline, so nothing was sent. Try again when you're connected.";
const UNCONFIRMED = 'Not confirmed yet. Check your connection; what you entered is still here.';

/**
 * The one way to write. `submit(value)` calls `write(value, requestId)` unless offline or already busy.
 * The request id stays the same until a write succeeds, so a retry makes no second record.
 *
 * Options: `confirm` (dialog wording) and `patienceMs`, or functions of the value; `success` (toast text), or a
 * function of the result; `onDone(result, value)`; `onFailure(error)`, which returns true if it showed the error.
 */
export function useSubmit(write, { confirm: question, success, onDone, onFailure, patienceMs } = {}) {
  const isOffline = useIsOffline();
  const confirm = useConfirm();
  const showToast = useToast();
  const [isBusy, setIsBusy] = useState(false);
  const awaited = useRef(null);
  const requestId = useRef(null);
  const lastSaved = useRef(null);

  async function submit(value) {
    if (awaited.current) return;
    if (isOffline) return showToast(OFFLINE, { tone: 'danger' });
    const wording = resolve(question, value);
    if (wording && !(await confirm(wording))) return;

    const attempt = { id: (requestId.current ??= randomUUID()), sent: JSON.stringify(value) };
    // A slow attempt and its retry may both be answered. The second answer is news only if the retry was edited.
    const isOldNews = () => lastSaved.current?.id === attempt.id && lastSaved.current.sent === attempt.sent;
    const stopWaiting = () => {
      if (awaited.current !== attempt) return;
      awaited.current = null;
      setIsBusy(false);
    };
    awaited.current = attempt;
    // The write leaves first; drawing the busy state can wait for it.
    startTransition(() => setIsBusy(true));
    const timer = setTimeout(
      () => {
        stopWaiting();
        showToast(UNCONFIRMED, { tone: 'info' });
      },
      resolve(patienceMs, value) || PATIENCE_MS,
    );

    try {
      const result = await write(value, attempt.id);
      if (isOldNews()) return;
      lastSaved.current = attempt;
      if (requestId.current === attempt.id) requestId.current = null;
      const message = resolve(success, result);
      if (message) showToast(message);
      onDone?.(result, value);
    } catch (error) {
      if (isOldNews()) return;
      if (error.reason === 'already-saved') requestId.current = null;
      if (!onFailure?.(error)) showToast(describeFailure(error), { tone: 'danger' });
    } finally {
      clearTimeout(timer);
      stopWaiting();
    }
  }

  return { submit, isBusy };
}

const resolve = (option, argument) => (typeof option === 'function' ? option(argument) : option);
