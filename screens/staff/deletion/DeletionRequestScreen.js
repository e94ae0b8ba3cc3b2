import { Button, ButtonRow } from '../../../components/Button';
import { Detail } from '../../../components/Detail';
import { Loaded } from '../../../components/Loaded';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { Row } from '../../../components/Row';
import { deletionRequestSource } from '../../../src/firebase/deletionRequests';
import { useLive } from '../../../src/hooks/useLive';
import { RequestDates } from '../../deletion/RequestDates';
import { RequestCard } from './RequestCard';

export function DeletionRequestScreen({ navigation, route }) {
  const { id } = route.params;
  return (
    <Page title="Deletion request">
      <Loaded live={useLive(deletionRequestSource(id))}>
        {(request) => (
          <>
            <RequestCard request={request}>
              <RequestDates request={request} />
              <Detail label="Reason" value={request.reason} />
            </RequestCard>
            {request.erasing && <Notice message="The account is locked. The erasure finishes by itself." />}
            {request.status === 'pending' && !request.erasing && (
              <>
                <Row
                  icon="person-outline"
                  title="Member's file"
                  onPress={() => navigation.navigate('MemberFile', { id: request.memberId })}
                />
                <Row
                  icon="card-outline"
                  title="Payments"
                  onPress={() => navigation.navigate('MemberPayments', { memberId: request.memberId })}
                />
                <ButtonRow>
                  <Button label="Reject" onPress={() => navigation.navigate('RejectDeletion', { id })} />
                  <Button
                    variant="primary"
                    label="Complete"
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
