import { useController } from 'react-hook-form';
import { Select } from './Select';

/** A `Select` bound to the field `name` of the form around it. */
export function SelectField({ name, ...props }) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ name });
  return <Select ref={ref} value={value} onChange={onChange} error={fieldState.error?.message} {...props} />;
}
