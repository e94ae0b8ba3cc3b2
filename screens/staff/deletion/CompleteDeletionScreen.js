import * as z from 'zod';
import { ConfirmPasswordField } from '../../../components/fields/ConfirmPasswordField';
import { FormPage } from '../../../components/FormPage';
import { LoadedPage } from '../../../components/Loaded';
import { Text } from '../../../components/Text';
import { enteredPassword } from '../../../functions/shared/accounts.js';
import { MINUTE_MS } from '../../../functions/shared/days.js';
import { confirmPassword } from '../../../src/firebase/auth';
import { completeDeletion, deletionRequestSource } from '../../../src/firebase/deletionRequests';
import { useEditor } from '../../../src/hooks/useEditor';
import { useLive } from '../../../src/hooks/useLive';
import { WhatIsErased } from '../../deletion/WhatIsErased';
import { RequestCard } from './RequestCard';

const TITLE = 'Complete deletion';
const schema = z.object({ password: enteredPassword });

export function CompleteDeletionScreen({ route }) {
  const { id } = route.params;
  const editor = useEditor({
    schema,
    values: { password: '' },
    save: ({ typed }) => confirmPassword(typed.password).then(() => completeDeletion(id)),
    success: 'Account erased',
    patienceMs: MINUTE_MS,
  });
  return (
    <LoadedPage title={TITLE} live={useLive(deletionRequestSource(id))}>
      {(request) => (
        <FormPage title={TITLE} editor={editor} submitLabel="Erase account" submitVariant="danger">
          <RequestCard request={request} />
          <WhatIsErased />
          <Text>First copy any record that the agency must keep by law.</Text>
          <ConfirmPasswordField />
        </FormPage>
      )}
    </LoadedPage>
  );
}
