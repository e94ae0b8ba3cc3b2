import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { get, useForm } from 'react-hook-form';
import { describeFailure } from '../firebase/failures';
import { useSubmit } from './useSubmit';

const isDirty = (mark) => mark === true || (Boolean(mark) && Object.values(mark).some(isDirty));

/**
 * A form checked by a zod `schema` and sent through `useSubmit`, whose options it also takes.
 * `values` may change live: fields that the user has not touched follow it.
 *
 * `save({ typed, parsed, changed, requestId })` gets the input as typed (send this to an action with the same schema),
 * as parsed, and the parsed top-level fields that differ from `values`. `confirm` as a function gets the same.
 */
export function useSchemaForm({ schema, values, save, onFailure, ...submitOptions }) {
  const form = useForm({
    resolver: zodResolver(schema),
    mode: 'onTouched',
    defaultValues: values,
    values,
    resetOptions: { keepDirtyValues: true, keepErrors: true, keepTouched: true, keepIsSubmitted: true },
  });
  const { dirtyFields } = form.formState;
  const [failure, setFailure] = useState(null);

  const { submit, isBusy } = useSubmit((input, requestId) => save({ ...input, requestId }), {
    ...submitOptions,
    onFailure(error) {
      if (onFailure?.(error)) return true;
      const hasField = error.field && get(form.getValues(), error.field) !== undefined;
      if (hasField) form.setError(error.field, { message: error.message }, { shouldFocus: true });
      else setFailure(describeFailure(error));
      return true;
    },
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
    const changed = Object.fromEntries(Object.entries(parsed).filter(([field]) => isDirty(dirtyFields[field])));
    const sent = JSON.stringify(typed);
    submit({ typed, parsed, changed, isStillTyped: () => JSON.stringify(form.getValues()) === sent });
  }

  return { form, submit: checkAndSubmit, isBusy, failure, hasChanges: isDirty(dirtyFields) };
}
