import { useWatch } from 'react-hook-form';
import { AmountField } from '../../../components/fields/AmountField';
import { DayField } from '../../../components/fields/DayField';
import { SelectField } from '../../../components/fields/SelectField';
import { TextField } from '../../../components/fields/TextField';
import { FormPage } from '../../../components/FormPage';
import { LoadedPage } from '../../../components/Loaded';
import { WhoseRecord } from '../../../components/WhoseRecord';
import { OFFER_KINDS, offerSchema } from '../../../functions/shared/offers.js';
import { contractsSource } from '../../../src/firebase/contracts';
import { offerSource, saveOffer } from '../../../src/firebase/offers';
import { useEditor } from '../../../src/hooks/useEditor';
import { useLive } from '../../../src/hooks/useLive';
import { showDay } from '../../../utils/dates';

const CONTRACTS_OFFERED = 100;

export function EditOfferScreen({ route }) {
  const { id, memberId, contractId } = route.params;
  const heading = id ? 'Edit offer' : 'New offer';
  const renewable = useLive(contractsSource(memberId, ['active', 'expired'], CONTRACTS_OFFERED));
  const existing = useLive(id && offerSource(id));

  const blankOffer = (contracts) => ({
    memberId,
    kind: contracts.length > 0 ? 'renewal' : 'scholarship',
    contractId: contracts.length === 1 ? contracts[0].id : contractId,
  });
  if (id && !existing.data) return <LoadedPage title={heading} live={existing} />;
  return (
    <LoadedPage title={heading} live={renewable}>
      {(contracts) => (
        <OfferForm heading={heading} offer={existing.data ?? blankOffer(contracts)} contracts={contracts} />
      )}
    </LoadedPage>
  );
}

function OfferForm({ heading, offer, contracts }) {
  const { id, memberId } = offer;
  const editor = useEditor({
    schema: offerSchema,
    values: Object.fromEntries(Object.keys(offerSchema.shape).map((field) => [field, String(offer[field] || '')])),
    save: ({ typed, requestId }) => saveOffer({ ...typed, id, memberId, requestId }),
    success: 'Offer sent',
  });
  const [kind, contractId] = useWatch({ control: editor.form.control, name: ['kind', 'contractId'] });
  const optional = kind === 'renewal' ? ' (optional)' : '';

  return (
    <FormPage title={heading} editor={editor} submitLabel="Send offer">
      <WhoseRecord memberId={memberId} />
      <SelectField name="kind" label="Kind" options={OFFER_KINDS} />
      {kind === 'renewal' && <RenewalFields contracts={contracts} contractId={contractId} />}
      <AmountField name="amount" label={`Amount${optional}`} />
      <TextField name="discountPct" label={`Discount${optional}`} kind="number" suffix="%" />
      <TextField name="terms" label="Terms" kind="note" />
      <DayField name="answerBy" label="Answer by" hint="The offer expires when this day ends at the agency." />
    </FormPage>
  );
}

function RenewalFields({ contracts, contractId }) {
  const endDate = contracts.find(({ id }) => id === contractId)?.endDate;
  return (
    <>
      <SelectField
        name="contractId"
        label="Contract"
        options={Object.fromEntries(
          contracts.map(({ id, title, startDate }) => [id, `${title} (${startDate.slice(0, 4)})`]),
        )}
        hint={contracts.length === 0 && 'This member has no contract to renew.'}
      />
      <DayField
        name="newEndDate"
        label="New end date"
        openingDay={endDate}
        hint={endDate && `The current end date is ${showDay(endDate, { year: true })}.`}
      />
    </>
  );
}
