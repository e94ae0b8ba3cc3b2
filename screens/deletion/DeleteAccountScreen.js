import { useNavigation } from '@react-navigation/native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Detail } from '../../components/Detail';
import { ConfirmPasswordField } from '../../components/fields/ConfirmPasswordField';
import { TextField } from '../../components/fields/TextField';
import { FormPage } from '../../components/FormPage';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { Spread } from '../../components/Spread';
import { Text } from '../../components/Text';
import { useSession } from '../../contexts/SessionContext';
import { enteredPassword } from '../../functions/shared/accounts.js';
import { DELETION_DAYS, DELETION_WORD, deletionRequestSchema } from '../../functions/shared/deletion.js';
import { confirmPassword } from '../../src/firebase/auth';
import { lastDeletionRequestSource, requestDeletion } from '../../src/firebase/deletionRequests';
import { useLive } from '../../src/hooks/useLive';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { RequestDates } from './RequestDates';
import { WhatIsErased } from './WhatIsErased';

const TITLE = 'Delete my account';
const schema = deletionRequestSchema.extend({ password: enteredPassword });

export function DeleteAccountScreen() {
  const { member } = useSession();
  const request = useLive(lastDeletionRequestSource(member.id)).data?.[0];
  return member.status === 'deletion_pending' ? <PendingPage request={request} /> : <RequestForm last={request} />;
}

function PendingPage({ request }) {
  const navigation = useNavigation();
  const { isStaff } = useSession();
  return (
    <Page title={TITLE}>
      <Card outlined>
        <Spread>
          <Text variant="heading">Your request</Text>
          <Badge label="Pending" />
        </Spread>
        {request?.status === 'pending' && <RequestDates request={request} />}
        <Text>
          You can still sign in until the agency completes it, but you cannot make payments. If you change your mind,
          tell the agency before then.
        </Text>
      </Card>
      {!isStaff && (
        <Row icon="chatbubbles-outline" title="Write to the agency" onPress={() => navigation.navigate('NewThread')} />
      )}
      <WhatIsErased />
    </Page>
  );
}

function RequestForm({ last }) {
  const editor = useSchemaForm({
    schema,
    values: { password: '', confirmation: '' },
    async save({ typed: { password, confirmation }, requestId }) {
      await confirmPassword(password);
      await requestDeletion({ confirmation, requestId });
    },
    success: 'Deletion requested',
  });
  return (
    <FormPage title={TITLE} editor={editor} submitLabel="Request deletion" submitVariant="danger">
      {last?.status === 'rejected' && (
        <Card outlined title="Your last request was rejected">
          <Detail label="The agency's reason" value={last.reason} />
        </Card>
      )}
      <Text>
        The agency deletes your account within {DELETION_DAYS} days, and you cannot make payments in the meantime. Save
        any document that you want to keep.
      </Text>
      <WhatIsErased />
      <ConfirmPasswordField />
      <TextField name="confirmation" label={`Type ${DELETION_WORD} to confirm`} kind="code" />
    </FormPage>
  );
}
