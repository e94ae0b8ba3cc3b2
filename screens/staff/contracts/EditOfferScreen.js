import { useWatch } from 'react-hook-form';
import { DayField } from '../../../components/fields/DayField';
import { SelectField } from '../../../components/fields/Select';
import { AmountField, TextField } from '../../../components/fields/TextField';
import { FirstRead, LoadedPage } from '../../../components/Loaded';
import { MergingFormPage } from '../../../components/MergingFormPage';
import { WhoseRecord } from '../../../components/WhoseRecord';
import { toKurus, typeAmount } from '../../../functions/shared/amount.js';
import { labelOf, labelsOf, showNumber, t } from '../../../functions/shared/language.js';
import { OFFER_KINDS } from '../../../functions/shared/offers.js';
import { offerSchema } from '../../../functions/shared/offerSchemas.js';
import { contractsSource } from '../../../src/firebase/contracts';
import { offerSource, saveOffer } from '../../../src/firebase/offers';
import { useLive } from '../../../src/hooks/useLive';
import { useMergingEditor } from '../../../src/hooks/useMergingEditor';
import { showDay } from '../../../utils/dates';

const CONTRACTS_OFFERED = 100;
const FIELDS = Object.keys(offerSchema.shape);
const LABELS = labelsOf('contracts.field', FIELDS);

const draftOf = (offer) => ({
  ...Object.fromEntries(FIELDS.map((field) => [field, offer[field] ?? ''])),
  amount: offer.amount ? typeAmount(toKurus(offer.amount)) : '',
  discountPct: offer.discountPct ? showNumber(offer.discountPct) : '',
});

export function EditOfferScreen({ route }) {
  const { id, memberId, contractId } = route.params;
  const title = id ? t('contracts.offer.edit') : t('contracts.offer.new');
  const renewable = useLive(contractsSource(memberId, ['active', 'expired'], CONTRACTS_OFFERED));
  const contracts = renewable.data;
  if (!contracts) return <LoadedPage title={title} live={renewable} />;

  const renderForm = (offer) => <OfferForm title={title} offer={offer} contracts={contracts} />;
  if (id) {
    return (
      <FirstRead title={title} source={offerSource(id)}>
        {renderForm}
      </FirstRead>
    );
  }
  return renderForm({
    memberId,
    kind: contracts.length > 0 ? 'renewal' : 'scholarship',
    contractId: contracts.length === 1 ? contracts[0].id : contractId,
  });
}

function OfferForm({ title, offer, contracts }) {
  const { id, revision, memberId } = offer;
  const start = { id, revision, draft: draftOf(offer) };
  const editing = useMergingEditor(start, {
    schema: offerSchema,
    sourceOf: offerSource,
    draftOf,
    save: (fields) => saveOffer({ ...fields, memberId }),
    success: t('contracts.offer.sent'),
  });
  const [kind, contractId] = useWatch({ control: editing.editor.form.control, name: ['kind', 'contractId'] });
  const figureLabel = (label) => (kind === 'renewal' ? t('contracts.optional', { label }) : label);

  function showField(theirs, field) {
    const value = theirs[field];
    if (field === 'kind') return labelOf(OFFER_KINDS, value);
    if (field === 'contractId') return contracts.find((contract) => contract.id === value)?.title;
    return value && ['newEndDate', 'answerBy'].includes(field) ? showDay(value) : value;
  }

  return (
    <MergingFormPage
      title={title}
      submitLabel={t('contracts.offer.send')}
      labels={LABELS}
      showField={showField}
      {...editing}
    >
      <WhoseRecord memberId={memberId} />
      <SelectField name="kind" label={LABELS.kind} options={OFFER_KINDS} />
      {kind === 'renewal' && <RenewalFields contracts={contracts} contractId={contractId} />}
      <AmountField name="amount" label={figureLabel(LABELS.amount)} />
      <TextField name="discountPct" label={figureLabel(LABELS.discountPct)} kind="number" suffix="%" />
      <TextField name="terms" label={LABELS.terms} kind="note" />
      <DayField name="answerBy" label={LABELS.answerBy} hint={t('contracts.offer.expiryHint')} />
    </MergingFormPage>
  );
}

function RenewalFields({ contracts, contractId }) {
  const endDate = contracts.find(({ id }) => id === contractId)?.endDate;
  return (
    <>
      <SelectField
        name="contractId"
        label={LABELS.contractId}
        options={Object.fromEntries(
          contracts.map(({ id, title, startDate }) => [id, `${title} (${startDate.slice(0, 4)})`]),
        )}
        hint={contracts.length === 0 && t('contracts.offer.nothingToRenew')}
      />
      <DayField
        name="newEndDate"
        label={LABELS.newEndDate}
        openingDay={endDate}
        hint={endDate && t('contracts.offer.currentEnd', { day: showDay(endDate, { year: true }) })}
      />
    </>
  );
}
