import { useWatch } from 'react-hook-form';
import { echoAmount } from '../../functions/shared/amount.js';

/** An editor's `amount` as it was understood, for the label of the button that sends it. */
export const useShownAmount = ({ form }) => echoAmount(useWatch({ control: form.control, name: 'amount' }));
