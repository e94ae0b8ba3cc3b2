import * as z from 'zod';
import { DayField } from '../../../components/fields/DayField';
import { FileField } from '../../../components/fields/FileField';
import { TextField } from '../../../components/fields/TextField';
import { FormPage } from '../../../components/FormPage';
import { LoadedPage } from '../../../components/Loaded';
import { WhoseRecord } from '../../../components/WhoseRecord';
import { contractSchema } from '../../../functions/shared/contracts.js';
import { contractSource, saveContract } from '../../../src/firebase/contracts';
import { useEditor } from '../../../src/hooks/useEditor';
import { useFileRemoval } from '../../../src/hooks/useFileRemoval';
import { useLive } from '../../../src/hooks/useLive';
import { UPLOAD_PATIENCE_MS, useUpload } from '../../../src/hooks/useUpload';

const NEW = {
  heading: 'New contract',
  fileLabel: 'Signed document',
  schema: contractSchema.safeExtend({ file: z.any().refine(Boolean, 'Add the signed document.') }),
};
const EXISTING = {
  heading: 'Edit contract',
  fileLabel: 'Replace the document (optional)',
  schema: contractSchema,
};

export function EditContractScreen({ route }) {
  const { id, memberId } = route.params;
  const live = useLive(id && contractSource(id));
  if (!id)
    return <ContractForm {...NEW} contract={{ memberId, title: '', startDate: '', endDate: '', feeTerms: '' }} />;
  return (
    <LoadedPage title={EXISTING.heading} live={live}>
      {(contract) => <ContractForm {...EXISTING} contract={contract} />}
    </LoadedPage>
  );
}

function ContractForm({ heading, fileLabel, schema, contract }) {
  const { id, memberId, title, startDate, endDate, feeTerms } = contract;
  const upload = useUpload();
  const removeFile = useFileRemoval();
  const editor = useEditor({
    schema,
    values: { title, startDate, endDate, feeTerms, file: null },
    patienceMs: ({ typed }) => (typed.file ? UPLOAD_PATIENCE_MS : undefined),
    async save({ typed: { file, ...typed }, requestId }) {
      const documentKey = file ? await upload(file, { memberId, folder: 'contract' }) : contract.documentKey;
      await saveContract({ ...typed, id, memberId, documentKey, requestId });
      if (id && documentKey !== contract.documentKey) removeFile(contract.documentKey);
    },
  });
  return (
    <FormPage title={heading} editor={editor}>
      <WhoseRecord memberId={memberId} />
      <TextField name="title" label="Title" />
      <DayField name="startDate" label="First day" />
      <DayField name="endDate" label="Last day" />
      <TextField name="feeTerms" label="Fee terms" kind="note" />
      <FileField name="file" label={fileLabel} />
    </FormPage>
  );
}
