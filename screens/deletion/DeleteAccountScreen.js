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
import { DELETION_DAYS, deletionRequestSchema, deletionWord } from '../../functions/shared/deletion.js';
import { t } from '../../functions/shared/language.js';
import { confirmPassword } from '../../src/firebase/auth';
import { lastDeletionRequestSource, requestDeletion } from '../../src/firebase/deletionRequests';
import { useLive } from '../../src/hooks/useLive';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { RequestDates, WhatIsErased } from './parts';
import { DownloadDataRow } from './rows';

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
    <Page title={t('deletion.title')}>
      <Card outlined>
        <Spread>
          <Text variant="heading">{t('deletion.yourRequest')}</Text>
          <Badge label={t('deletion.status.pending')} />
        </Spread>
        {request?.status === 'pending' && <RequestDates request={request} />}
        <Text>{t('deletion.whilePending')}</Text>
      </Card>
      {!isStaff && (
        <Row
          icon="chatbubbles-outline"
          title={t('deletion.writeToAgency')}
          onPress={() => navigation.navigate('NewThread')}
        />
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
    success: t('deletion.requested'),
  });
  return (
    <FormPage title={t('deletion.title')} editor={editor} submitLabel={t('deletion.request')} submitVariant="danger">
      {last?.status === 'rejected' && (
        <Card outlined title={t('deletion.lastRejected')}>
          <Detail label={t('deletion.agencyReason')} value={last.reason} />
        </Card>
      )}
      <Text>{t('deletion.intro', { days: DELETION_DAYS })}</Text>
      <DownloadDataRow />
      <WhatIsErased />
      <ConfirmPasswordField />
      <TextField name="confirmation" label={t('deletion.typeToConfirm', { word: deletionWord() })} kind="code" />
    </FormPage>
  );
}
