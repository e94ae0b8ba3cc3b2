import { useNavigation } from '@react-navigation/native';
import * as z from 'zod';
import { ConfirmPasswordField } from '../../../components/fields/ConfirmPasswordField';
import { FormPage } from '../../../components/FormPage';
import { Icon } from '../../../components/Icon';
import { LoadedPage } from '../../../components/Loaded';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { enteredPassword } from '../../../functions/shared/accounts.js';
import { MINUTE_MS } from '../../../functions/shared/days.js';
import { mayBeErasedUnasked } from '../../../functions/shared/deletion.js';
import { t } from '../../../functions/shared/language.js';
import { confirmPassword } from '../../../src/firebase/auth';
import { completeDeletion, deletionRequestSource, eraseAccount } from '../../../src/firebase/deletionRequests';
import { useLive } from '../../../src/hooks/useLive';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { WhatIsErased } from '../../deletion/parts';
import { DownloadDataRow } from '../../deletion/rows';
import { RequestCard } from './RequestCard';

const schema = z.object({ password: enteredPassword });

function ErasureForm({ title, request, memberId, erase, onDone }) {
  const editor = useSchemaForm({
    schema,
    values: { password: '' },
    save: ({ typed }) => confirmPassword(typed.password).then(erase),
    success: t('deletion.staff.erased'),
    patienceMs: MINUTE_MS,
    onDone,
  });
  return (
    <FormPage title={title} editor={editor} submitLabel={t('deletion.staff.erase')} submitVariant="danger">
      <RequestCard request={request} memberId={memberId} />
      <WhatIsErased />
      <Text>{t('deletion.staff.keepByLaw')}</Text>
      {memberId && <DownloadDataRow memberId={memberId} />}
      <ConfirmPasswordField />
    </FormPage>
  );
}

export function CompleteDeletionScreen({ navigation, route }) {
  const { id } = route.params;
  const title = t('deletion.staff.completeTitle');
  return (
    <LoadedPage title={title} live={useLive(deletionRequestSource(id))}>
      {(request) => (
        <ErasureForm
          title={title}
          request={request}
          memberId={request.memberId}
          erase={() => completeDeletion(id)}
          onDone={() => navigation.isFocused() && navigation.goBack()}
        />
      )}
    </LoadedPage>
  );
}

export function EraseAccountScreen({ navigation, route }) {
  const { memberId } = route.params;
  return (
    <ErasureForm
      title={t('deletion.staff.eraseTitle')}
      memberId={memberId}
      erase={() => eraseAccount(memberId)}
      // The screens below were about this member.
      onDone={() => navigation.isFocused() && navigation.popToTop()}
    />
  );
}

export function EraseAccountRow({ member }) {
  const navigation = useNavigation();
  const isAllowed = mayBeErasedUnasked(member);
  return (
    <Row
      leading={<Icon name="trash-outline" tone={isAllowed ? 'danger' : 'hint'} />}
      title={t('deletion.staff.eraseTitle')}
      subtitle={!isAllowed && t('deletion.refused.inUse')}
      onPress={isAllowed ? () => navigation.navigate('EraseAccount', { memberId: member.id }) : undefined}
    />
  );
}
