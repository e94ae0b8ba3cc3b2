import { FormProvider } from 'react-hook-form';
import { t } from '../functions/shared/language.js';
import { Button } from './Button';
import { Notice } from './Notice';
import { Page } from './Page';

/** The one control that sends a form from `useSchemaForm` or `useEditor`, with its busy and failed states. */
export function SubmitButton({ editor, label, variant = 'primary', disabled }) {
  return (
    <>
      {editor.failure && <Notice icon="alert-circle-outline" message={editor.failure} />}
      <Button variant={variant} label={label} onPress={editor.submit} isBusy={editor.isBusy} disabled={disabled} />
    </>
  );
}

/** A page of fields, with its submit button kept above the keyboard. */
export function FormPage({ editor, submitLabel = t('common.save'), submitVariant, ...page }) {
  return (
    <FormProvider {...editor.form}>
      <Page footer={<SubmitButton editor={editor} label={submitLabel} variant={submitVariant} />} {...page} />
    </FormProvider>
  );
}
