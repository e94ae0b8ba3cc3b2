import { TextField } from '../../../components/fields/TextField';
import { FormPage } from '../../../components/FormPage';
import { LoadedPage } from '../../../components/Loaded';
import { deletionRejectionSchema } from '../../../functions/shared/deletion.js';
import { deletionRequestSource, rejectDeletion } from '../../../src/firebase/deletionRequests';
import { useEditor } from '../../../src/hooks/useEditor';
import { useLive } from '../../../src/hooks/useLive';
import { RequestCard } from './RequestCard';

const TITLE = 'Reject deletion';

export function RejectDeletionScreen({ route }) {
  const { id } = route.params;
  const editor = useEditor({
    schema: deletionRejectionSchema,
    values: { reason: '' },
    save: ({ typed, requestId }) => rejectDeletion({ ...typed, id, requestId }),
    success: 'Request rejected',
  });
  return (
    <LoadedPage title={TITLE} live={useLive(deletionRequestSource(id))}>
      {(request) => (
        <FormPage title={TITLE} editor={editor} submitLabel="Reject request">
          <RequestCard request={request} />
          <TextField name="reason" label="Reason" kind="note" hint="They will read this, and can ask again later." />
        </FormPage>
      )}
    </LoadedPage>
  );
}
