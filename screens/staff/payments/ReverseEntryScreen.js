import { TextField } from '../../../components/fields/TextField';
import { FormPage } from '../../../components/FormPage';
import { LoadedPage } from '../../../components/Loaded';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { WhoseRecord } from '../../../components/WhoseRecord';
import { showLira } from '../../../functions/shared/amount.js';
import { reversalSchema } from '../../../functions/shared/payments.js';
import { ledgerEntrySource, reverseEntry } from '../../../src/firebase/ledger';
import { useEditor } from '../../../src/hooks/useEditor';
import { useLive } from '../../../src/hooks/useLive';
import { LedgerRow } from '../../payments/LedgerRow';

const TITLE = 'Reverse an entry';

export function ReverseEntryScreen({ route }) {
  return (
    <LoadedPage title={TITLE} live={useLive(ledgerEntrySource(route.params.id))}>
      {(entry) => <ReversalForm entry={entry} />}
    </LoadedPage>
  );
}

function ReversalForm({ entry }) {
  const { id, memberId, type, amount, method } = entry;
  const editor = useEditor({
    schema: reversalSchema,
    values: { reason: '' },
    save: ({ typed, requestId }) => reverseEntry({ ...typed, id, requestId }),
    confirm: {
      title: `Reverse this ${type}?`,
      message:
        type === 'charge'
          ? `The balance goes down by ${showLira(amount)}. An installment plan is cut to what is still owed.`
          : `The balance goes up by ${showLira(amount)}.`,
      confirmLabel: 'Reverse',
      isDestructive: true,
    },
    success: 'Entry reversed',
  });
  return (
    <FormPage title={TITLE} editor={editor} submitLabel="Reverse entry" submitVariant="danger">
      <WhoseRecord memberId={memberId} />
      <LedgerRow entry={entry} />
      <Text>An entry is never edited. Reversing adds its opposite, and both stay in the history.</Text>
      {method === 'card' && (
        <Notice message={`This does not refund the card. Do that at the gateway, under ${entry.providerRef}.`} />
      )}
      <TextField name="reason" label="Reason (optional)" hint="The member sees this in their history." />
    </FormPage>
  );
}
