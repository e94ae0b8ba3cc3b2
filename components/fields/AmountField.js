import { useWatch } from 'react-hook-form';
import { echoAmount } from '../../functions/shared/amount.js';
import { TextField } from './TextField';

/** Lira, shown back as understood: "2.000" is two thousand to some and two to others. */
export function AmountField({ name, ...props }) {
  return <TextField name={name} kind="number" suffix={echoAmount(useWatch({ name })) ?? '₺'} {...props} />;
}
