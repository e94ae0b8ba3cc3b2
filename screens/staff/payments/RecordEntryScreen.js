import { useEffect } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { DayField } from '../../../components/fields/DayField';
import { Select, SelectField } from '../../../components/fields/Select';
import { AmountField, TextField } from '../../../components/fields/TextField';
import { FormPage } from '../../../components/FormPage';
import { WhoseRecord } from '../../../components/WhoseRecord';
import { echoAmount, readAmount, showLira, toKurus, toLira, typeAmount } from '../../../functions/shared/amount.js';
import { canReplace, chooseReplaced } from '../../../functions/shared/corrections.js';
import { t } from '../../../functions/shared/language.js';
import { awaitsAgency } from '../../../functions/shared/offers.js';
import { describeEntry, LEDGER_SCHEMAS, RECORDED_METHODS } from '../../../functions/shared/payments.js';
import { acceptedScholarshipsSource } from '../../../src/firebase/offers';
import { balanceSource, recordEntry } from '../../../src/firebase/payments';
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
    values: { amount: offered ? typeAmount(toKurus(offered)) : '', description: '', replaces: null, ...extras[type] },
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
      <ReplacesField memberId={memberId} offers={toApply} type={type} amount={toLira(readAmount(typedAmount).value)} />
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

/** Shows only while a reversed entry waits for its correction. It follows the amount until staff choose. */
function ReplacesField({ memberId, offers, ...entry }) {
  const { field, fieldState } = useController({ name: 'replaces' });
  const { data: balance } = useLive(balanceSource(memberId));
  const vacancies = (balance?.vacancies ?? []).filter((vacancy) => canReplace(entry, vacancy));
  const replaces = chooseReplaced({ ...entry, replaces: field.value }, vacancies);

  // Reversing a scholarship's adjustment reopened it. Left open, it could be deducted twice.
  const offerId = entry.type === 'adjustment' && vacancies.find(({ id }) => id === replaces)?.offerId;
  const isReopened = offers.some(({ id }) => id === offerId);
  const { setValue } = useFormContext();
  useEffect(() => {
    if (isReopened) setValue('offerId', offerId, { shouldDirty: true });
  }, [isReopened, offerId, setValue]);

  if (vacancies.length === 0 && !field.value) return null;
  const nameOf = (vacancy) => joinFacts(showLira(vacancy.amount), describeEntry(vacancy));
  return (
    <Select
      label={t('payments.correction.label')}
      hint={entry.type === 'charge' ? t('payments.correction.ofCharge') : t('payments.correction.ofCredit')}
      options={Object.fromEntries(vacancies.map((vacancy) => [vacancy.id, nameOf(vacancy)]))}
      emptyLabel={t('payments.correction.none')}
      value={replaces}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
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
