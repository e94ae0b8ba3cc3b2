import { zodResolver } from '@hookform/resolvers/zod';
import { startTransition, useEffect, useRef, useState } from 'react';
import { get, useForm } from 'react-hook-form';
import { useToast } from '../../contexts/ToastContext';
import { t } from '../../functions/shared/language.js';
import { describeFailure, isAnswerLost } from '../firebase/failures';
import { useSubmit } from './useSubmit';

const isDirty = (mark) => mark === true || (Boolean(mark) && Object.values(mark).some(isDirty));
const pick = (object, isWanted) => Object.fromEntries(Object.entries(object).filter(([field]) => isWanted(field)));

/**
 * A form checked by a zod `schema` and sent through `useSubmit`, whose options it also takes.
 * `values` may change live: fields that the user has not touched follow it.
 *
 * `save({ typed, parsed, changed, resent, requestId, unlessDiscarded })` gets the input as typed (send this to an action
 * with the same schema), as parsed, and the parsed top-level fields to write: those that differ from `values`, and
 * those named in `resent`, which an earlier attempt may have changed. `confirm` as a function gets the same.
 */
export function useSchemaForm({ schema, values, save, onFailure, ...submitOptions }) {
  const showToast = useToast();
  // A field stops following `values` once it is sent, or a slow save would undo typing its old value back.
  const [beforeSending, setBeforeSending] = useState({});
  const form = useForm({
    resolver: zodResolver(schema),
    mode: 'onTouched',
    defaultValues: values,
    values: { ...values, ...beforeSending },
    resetOptions: { keepDirtyValues: true, keepErrors: true, keepTouched: true, keepIsSubmitted: true },
  });
  const { dirtyFields } = form.formState;
  const [failure, setFailure] = useState(null);
  const isOpen = useRef(false);
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);

  function write(input, requestId, unlessDiscarded) {
    const replaced = pick(values, (field) => field in input.changed);
    startTransition(() => setBeforeSending((earlier) => ({ ...replaced, ...earlier })));
    return save({ ...input, requestId, unlessDiscarded });
  }

  function showFailure(error) {
    const reason = describeFailure(error);
    if (!isOpen.current) {
      const words = isAnswerLost(error) ? t('kit.sending.lostAfterLeaving') : t('kit.sending.notSaved', { reason });
      showToast(words, { tone: 'danger' });
    } else if (error.field && get(form.getValues(), error.field) !== undefined) {
      form.setError(error.field, { message: error.message }, { shouldFocus: true });
    } else setFailure(reason);
    return true;
  }

  const { submit, isBusy, delivery } = useSubmit(write, {
    ...submitOptions,
    onFailure: (error) => (isOpen.current && onFailure?.(error)) || showFailure(error),
  });

  const showErrors = form.handleSubmit(() => {});

  function checkAndSubmit() {
    if (failure) setFailure(null);
    const typed = form.getValues();
    // Parsed here, because handleSubmit would redraw every field before a valid form is sent.
    const { success, data: parsed } = schema.safeParse(typed);
    if (!success) return showErrors();
    const refused = Object.keys(typed).filter((field) => form.getFieldState(field).invalid);
    if (refused.length > 0) form.clearErrors(refused);
    const sent = JSON.stringify(typed);
    submit({
      typed,
      parsed,
      changed: pick(parsed, (field) => isDirty(dirtyFields[field]) || field in beforeSending),
      resent: Object.keys(beforeSending),
      isStillTyped: () => JSON.stringify(form.getValues()) === sent,
      // Two attempts are alike when the same was typed.
      toJSON: () => sent,
    });
  }

  return { form, submit: checkAndSubmit, isBusy, delivery, failure, hasChanges: isDirty(dirtyFields) };
}
