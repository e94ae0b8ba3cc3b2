import { Button, ButtonRow } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useSession } from '../../contexts/SessionContext';
import { findCardObstacle } from './cardObstacle';
import { Statement } from './Statement';

export function PaymentsScreen({ navigation }) {
  const { member } = useSession();

  function renderActions(dues) {
    const obstacle = findCardObstacle(member, dues, navigation);
    return (
      <>
        {obstacle && !obstacle.isEvident && <Notice message={obstacle.message} action={obstacle.action} />}
        <ButtonRow minWidth={130}>
          <Button
            variant="primary"
            label="Pay by card"
            disabled={Boolean(obstacle)}
            onPress={() => navigation.navigate('PayByCard')}
          />
          <Button label="Bank transfer" onPress={() => navigation.navigate('BankTransfer')} />
        </ButtonRow>
      </>
    );
  }

  return (
    <Page title="Payments" scrolls={false}>
      <Statement
        memberId={member.id}
        renderActions={renderActions}
        openerOf={({ id, method }) =>
          method === 'card' ? () => navigation.navigate('CardPayment', { id }) : undefined
        }
        emptyMessage="You owe nothing. When the agency adds a charge, you will be notified and can pay it here."
      />
    </Page>
  );
}
