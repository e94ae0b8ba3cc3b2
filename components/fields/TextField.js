import { useController, useWatch } from 'react-hook-form';
import { echoAmount } from '../../functions/shared/amount.js';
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

/** Lira, shown back as understood: "2.000" is two thousand to some and two to others. */
export function AmountField({ name, ...props }) {
  return <TextField name={name} kind="number" suffix={echoAmount(useWatch({ name })) ?? '₺'} {...props} />;
}
