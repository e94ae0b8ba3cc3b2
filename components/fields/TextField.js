import { useController } from 'react-hook-form';
import { Input } from './Input';

/** An `Input` bound to the field `name` of the form around it. */
export function TextField({ name, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ name });
  return (
    <Input
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      // A field that was only passed through gets no error until the form is sent.
      onBlur={() => value && onBlur()}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
