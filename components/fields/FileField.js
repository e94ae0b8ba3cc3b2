import { useState } from 'react';
import { useController } from 'react-hook-form';
import { DOCUMENT_FILES, MEGABYTE } from '../../functions/shared/files.js';
import { t } from '../../functions/shared/language.js';
import { LIMITS } from '../../functions/shared/limits.js';
import { pickDocument } from '../../src/device/picker';
import { describeFailure } from '../../src/firebase/failures';
import { IconButton } from '../IconButton';
import { ChoiceButton } from './ChoiceButton';
import { FieldFrame } from './FieldFrame';

const describeLimits = () =>
  t('kit.fields.fileHint', { types: DOCUMENT_FILES.label, megabytes: LIMITS.fileBytes / MEGABYTE });

/** Its value is a file from `pickDocument`, or null. A refused file leaves the earlier choice in place. */
export function FileField({ name, label, hint = describeLimits() }) {
  const {
    field: { value, onChange, ref },
    fieldState,
  } = useController({ name });
  const [refusal, setRefusal] = useState(null);

  function change(picked) {
    setRefusal(null);
    onChange(picked);
  }

  const choose = () =>
    pickDocument().then(
      (picked) => picked && change(picked),
      (error) => setRefusal(describeFailure(error)),
    );

  return (
    <FieldFrame ref={ref} label={label} hint={hint} error={refusal ?? fieldState.error?.message}>
      <ChoiceButton
        label={label}
        shown={value?.name}
        placeholder={t('kit.fields.chooseFile')}
        icon="attach"
        onPress={choose}
      />
      {Boolean(value) && (
        <IconButton
          icon="close"
          label={t('kit.fields.removeFile', { name: value.name })}
          onPress={() => change(null)}
        />
      )}
    </FieldFrame>
  );
}
