import * as z from 'zod';
import { DayField } from '../../../components/fields/DayField';
import { FileField } from '../../../components/fields/FileField';
import { TextField } from '../../../components/fields/TextField';
import { FirstRead } from '../../../components/Loaded';
import { MergingFormPage } from '../../../components/MergingFormPage';
import { WhoseRecord } from '../../../components/WhoseRecord';
import { contractSchema } from '../../../functions/shared/contracts.js';
import { labelsOf, saying, t } from '../../../functions/shared/language.js';
import { contractSource, saveContract } from '../../../src/firebase/contracts';
import { useMergingEditor } from '../../../src/hooks/useMergingEditor';
import { UPLOAD_PATIENCE_MS, useFileRemoval, useUpload } from '../../../src/hooks/useUpload';
import { showDay } from '../../../utils/dates';

const FIELDS = ['title', 'startDate', 'endDate', 'feeTerms', 'documentKey'];
const LABELS = labelsOf('contracts.field', FIELDS);
const withDocument = contractSchema.safeExtend({
  file: z.any().refine(Boolean, { error: saying('contracts.fault.noDocument') }),
});

const draftOf = (contract) => Object.fromEntries(FIELDS.map((field) => [field, contract[field] ?? '']));

function showField(contract, field) {
  if (field === 'documentKey') return t('contracts.contract.documentReplaced');
  return field.endsWith('Date') ? showDay(contract[field], { year: true }) : contract[field];
}

export function EditContractScreen({ route }) {
  const { id, memberId } = route.params;
  if (!id) return <ContractForm title={t('contracts.contract.new')} contract={{ memberId }} />;
  return (
    <FirstRead title={t('contracts.contract.edit')} source={contractSource(id)}>
      {(contract) => <ContractForm title={t('contracts.contract.edit')} contract={contract} />}
    </FirstRead>
  );
}

function ContractForm({ title, contract }) {
  const { id, revision, memberId } = contract;
  const upload = useUpload();
  const removeFile = useFileRemoval();
  const start = { id, revision, draft: { ...draftOf(contract), file: null } };
  const editing = useMergingEditor(start, {
    schema: id ? contractSchema : withDocument,
    sourceOf: contractSource,
    draftOf,
    patienceMs: ({ typed }) => typed.file && UPLOAD_PATIENCE_MS,
    async save({ file, documentKey: oldKey, ...fields }, unlessDiscarded) {
      const documentKey = file ? await unlessDiscarded(upload(file, { memberId, folder: 'contract' })) : oldKey;
      const saved = await saveContract({ ...fields, memberId, documentKey });
      if (oldKey && oldKey !== documentKey) removeFile(oldKey);
      return saved;
    },
  });
  return (
    <MergingFormPage title={title} labels={LABELS} showField={showField} {...editing}>
      <WhoseRecord memberId={memberId} />
      <TextField name="title" label={LABELS.title} />
      <DayField name="startDate" label={LABELS.startDate} />
      <DayField name="endDate" label={LABELS.endDate} />
      <TextField name="feeTerms" label={LABELS.feeTerms} kind="note" />
      <FileField name="file" label={id ? t('contracts.contract.replaceDocument') : LABELS.documentKey} />
    </MergingFormPage>
  );
}
