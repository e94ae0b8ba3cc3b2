import { TextField } from '../../../components/fields/TextField';
import { FormPage } from '../../../components/FormPage';
import { LoadedPage } from '../../../components/Loaded';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { WhoseRecord } from '../../../components/WhoseRecord';
import { showLira } from '../../../functions/shared/amount.js';
import { t } from '../../../functions/shared/language.js';
import { reversalSchema } from '../../../functions/shared/payments.js';
import { ledgerEntrySource, reverseEntry } from '../../../src/firebase/payments';
import { useEditor } from '../../../src/hooks/useEditor';
import { useLive } from '../../../src/hooks/useLive';
import { LedgerRow } from '../../payments/LedgerRow';

export function ReverseEntryScreen({ route }) {
  return (
    <LoadedPage title={t('payments.reverse.title')} live={useLive(ledgerEntrySource(route.params.id))}>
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
      title: t(`payments.reverse.question.${type}`),
      message:
        type === 'charge'
          ? t('payments.reverse.lowers', { amount: showLira(amount) })
          : t('payments.reverse.raises', { amount: showLira(amount) }),
      confirmLabel: t('payments.reverse.confirm'),
      isDestructive: true,
    },
    success: t('payments.reverse.done'),
  });
  return (
    <FormPage
      title={t('payments.reverse.title')}
      editor={editor}
      submitLabel={t('payments.reverse.submit')}
      submitVariant="danger"
    >
      <WhoseRecord memberId={memberId} />
      <LedgerRow entry={entry} />
      <Text>{t('payments.reverse.howItWorks')}</Text>
      {method === 'card' && <Notice message={t('payments.reverse.noRefund', { reference: entry.providerRef ?? id })} />}
      <TextField name="reason" label={t('payments.reverse.reason')} hint={t('payments.staff.memberSees')} />
    </FormPage>
  );
}
