import { useController } from 'react-hook-form';
import { t } from '../../functions/shared/language.js';
import { IconButton } from '../IconButton';
import { DayPicker } from './DayPicker';
import { FieldFrame } from './FieldFrame';

/**
 * A YYYY-MM-DD day, or ''. An empty picker opens on `openingDay`, by default today.
 * `onPick(day)` hears only of what the user picks.
 */
export function DayField({ name, label, hint, isOptional, openingDay, onPick }) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ name });
  function pick(day) {
    onChange(day);
    onPick?.(day);
  }
  return (
    <FieldFrame ref={ref} label={label} hint={hint} error={fieldState.error?.message}>
      <DayPicker label={label} day={value ?? ''} openingDay={openingDay} onChange={pick} />
      {isOptional && Boolean(value) && (
        <IconButton icon="close" tone="hint" label={t('kit.fields.clear', { label })} onPress={() => pick('')} />
      )}
    </FieldFrame>
  );
}
