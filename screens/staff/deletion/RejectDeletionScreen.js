import { TextField } from '../../../components/fields/TextField';
import { FormPage } from '../../../components/FormPage';
import { LoadedPage } from '../../../components/Loaded';
import { deletionRejectionSchema } from '../../../functions/shared/deletion.js';
import { t } from '../../../functions/shared/language.js';
import { deletionRequestSource, rejectDeletion } from '../../../src/firebase/deletionRequests';
import { useEditor } from '../../../src/hooks/useEditor';
import { useLive } from '../../../src/hooks/useLive';
import { RequestCard } from './RequestCard';

export function RejectDeletionScreen({ route }) {
  const { id } = route.params;
  const editor = useEditor({
    schema: deletionRejectionSchema,
    values: { reason: '' },
    save: ({ typed, requestId }) => rejectDeletion({ ...typed, id, requestId }),
    success: t('deletion.staff.rejected'),
  });
  return (
    <LoadedPage title={t('deletion.staff.rejectTitle')} live={useLive(deletionRequestSource(id))}>
      {(request) => (
        <FormPage
          title={t('deletion.staff.rejectTitle')}
          editor={editor}
          submitLabel={t('deletion.staff.rejectRequest')}
        >
          <RequestCard request={request} />
          <TextField
            name="reason"
            label={t('deletion.staff.reason')}
            kind="note"
            hint={t('deletion.staff.rejectHint')}
          />
        </FormPage>
      )}
    </LoadedPage>
  );
}
