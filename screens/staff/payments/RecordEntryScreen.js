import { useWatch } from 'react-hook-form';
import { DayField } from '../../../components/fields/DayField';
import { SelectField } from '../../../components/fields/Select';
import { AmountField, TextField } from '../../../components/fields/TextField';
import { FormPage } from '../../../components/FormPage';
import { WhoseRecord } from '../../../components/WhoseRecord';
import { echoAmount, toKurus, typeAmount } from '../../../functions/shared/amount.js';
import { t } from '../../../functions/shared/language.js';
import { awaitsAgency } from '../../../functions/shared/offers.js';
import { LEDGER_SCHEMAS, RECORDED_METHODS } from '../../../functions/shared/payments.js';
import { acceptedScholarshipsSource } from '../../../src/firebase/offers';
import { recordEntry } from '../../../src/firebase/payments';
import { useEditor } from '../../../src/hooks/useEditor';
import { useLive } from '../../../src/hooks/useLive';
import { useProfile } from '../../../src/hooks/useProfile';
import { localDay, showDay } from '../../../utils/dates';
import { joinFacts } from '../../../utils/words';
import { figuresOf } from '../../contracts/standing';

/** `offerId` names the scholarship that an adjustment is opened for. */
export function RecordEntryScreen({ route }) {
  const { memberId, type, offerId = '' } = route.params;
  const { data: scholarships = [] } = useLive(type === 'adjustment' && acceptedScholarshipsSource(memberId));
  const offered = scholarships.find(({ id }) => id === offerId)?.amount;
  const extras = { charge: { dueDate: '' }, payment: { method: 'transfer' }, adjustment: { offerId } };
  const editor = useEditor({
    schema: LEDGER_SCHEMAS[type],
    values: { amount: offered ? typeAmount(toKurus(offered)) : '', description: '', ...extras[type] },
    save: ({ typed, requestId }) => recordEntry(type, { ...typed, memberId, requestId }),
  });
  const [typedAmount, chosenId] = useWatch({ control: editor.form.control, name: ['amount', 'offerId'] });
  const amount = echoAmount(typedAmount);
  const toApply = scholarships.filter((offer) => awaitsAgency(offer) || offer.id === chosenId);

  return (
    <FormPage
      title={t(`payments.record.${type}.title`)}
      editor={editor}
      submitLabel={amount ? t(`payments.record.${type}.submitAmount`, { amount }) : t(`payments.record.${type}.submit`)}
    >
      <WhoseRecord memberId={memberId} />
      <AmountField name="amount" label={t('payments.amount')} hint={t(`payments.record.${type}.effect`)} />
      {type === 'payment' && <MethodField memberId={memberId} />}
      {toApply.length > 0 && <ScholarshipField offers={toApply} />}
      <TextField
        name="description"
        label={
          type === 'payment' || chosenId ? t('payments.staff.optionalDescription') : t('payments.staff.description')
        }
        hint={t('payments.staff.memberSees')}
      />
      {type === 'charge' && <DayField name="dueDate" label={t('payments.staff.dueDate')} isOptional />}
    </FormPage>
  );
}

function MethodField({ memberId }) {
  const code = useProfile(memberId).data?.referenceCode;
  const hint = code && t('payments.staff.theirCode', { code });
  return <SelectField name="method" label={t('payments.staff.method')} options={RECORDED_METHODS} hint={hint} />;
}

function ScholarshipField({ offers }) {
  const nameOf = (offer) => joinFacts(...figuresOf(offer).map(({ value }) => value), showDay(localDay(offer.sentAt)));
  return (
    <SelectField
      name="offerId"
      label={t('payments.staff.scholarship')}
      options={Object.fromEntries(offers.map((offer) => [offer.id, nameOf(offer)]))}
      emptyLabel={t('payments.staff.noScholarship')}
    />
  );
}
