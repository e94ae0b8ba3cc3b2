import { Button, ButtonRow } from '../../../components/Button';
import { Detail } from '../../../components/Detail';
import { Loaded } from '../../../components/Loaded';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { Row } from '../../../components/Row';
import { t } from '../../../functions/shared/language.js';
import { deletionRequestSource } from '../../../src/firebase/deletionRequests';
import { useLive } from '../../../src/hooks/useLive';
import { RequestDates } from '../../deletion/parts';
import { RequestCard } from './RequestCard';

export function DeletionRequestScreen({ navigation, route }) {
  const { id } = route.params;
  return (
    <Page title={t('deletion.staff.request')}>
      <Loaded live={useLive(deletionRequestSource(id))}>
        {(request) => (
          <>
            <RequestCard request={request}>
              <RequestDates request={request} />
              <Detail label={t('deletion.staff.reason')} value={request.reason} />
            </RequestCard>
            {request.erasing && <Notice message={t('deletion.staff.locked')} />}
            {request.status === 'pending' && !request.erasing && (
              <>
                <Row
                  icon="person-outline"
                  title={t('deletion.staff.memberFile')}
                  onPress={() => navigation.navigate('MemberFile', { id: request.memberId })}
                />
                <Row
                  icon="card-outline"
                  title={t('deletion.staff.payments')}
                  onPress={() => navigation.navigate('MemberPayments', { memberId: request.memberId })}
                />
                <ButtonRow>
                  <Button
                    label={t('deletion.staff.reject')}
                    onPress={() => navigation.navigate('RejectDeletion', { id })}
                  />
                  <Button
                    variant="primary"
                    label={t('deletion.staff.complete')}
                    onPress={() => navigation.navigate('CompleteDeletion', { id })}
                  />
                </ButtonRow>
              </>
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
}
