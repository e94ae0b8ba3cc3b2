import { AmountField } from '../../../components/fields/AmountField';
import { DayField } from '../../../components/fields/DayField';
import { SelectField } from '../../../components/fields/SelectField';
import { TextField } from '../../../components/fields/TextField';
import { FormPage } from '../../../components/FormPage';
import { WhoseRecord } from '../../../components/WhoseRecord';
import { LEDGER_SCHEMAS, RECORDED_METHODS } from '../../../functions/shared/payments.js';
import { recordEntry } from '../../../src/firebase/ledger';
import { useEditor } from '../../../src/hooks/useEditor';
import { useProfile } from '../../../src/hooks/useProfile';
import { useShownAmount } from '../../payments/useShownAmount';

const EDITORS = {
  charge: { title: 'New charge', verb: 'Charge', effect: 'Raises what the member owes.', extras: { dueDate: '' } },
  payment: {
    title: 'Received payment',
    verb: 'Record',
    effect: 'Money that has reached the agency. Card payments record themselves.',
    extras: { method: 'transfer' },
  },
  adjustment: {
    title: 'New adjustment',
    verb: 'Deduct',
    effect: 'Lowers what the member owes, as for a scholarship or a discount.',
  },
};

export function RecordEntryScreen({ route }) {
  const { memberId, type } = route.params;
  const { title, verb, effect, extras } = EDITORS[type];
  const editor = useEditor({
    schema: LEDGER_SCHEMAS[type],
    values: { amount: '', description: '', ...extras },
    save: ({ typed, requestId }) => recordEntry(type, { ...typed, memberId, requestId }),
  });
  const shown = useShownAmount(editor);

  return (
    <FormPage title={title} editor={editor} submitLabel={shown ? `${verb} ${shown}` : verb}>
      <WhoseRecord memberId={memberId} />
      <AmountField name="amount" label="Amount" hint={effect} />
      {type === 'payment' && <MethodField memberId={memberId} />}
      <TextField
        name="description"
        label={type === 'payment' ? 'Description (optional)' : 'Description'}
        hint="The member sees this in their history."
      />
      {type === 'charge' && <DayField name="dueDate" label="Due date (optional)" isOptional />}
    </FormPage>
  );
}

function MethodField({ memberId }) {
  const code = useProfile(memberId).data?.referenceCode;
  const hint = code && `Their transfers carry the reference code ${code}.`;
  return <SelectField name="method" label="Paid by" options={RECORDED_METHODS} hint={hint} />;
}
