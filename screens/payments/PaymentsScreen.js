import { Button, ButtonRow } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useSession } from '../../contexts/SessionContext';
import { t } from '../../functions/shared/language.js';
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
            label={t('payments.pay.title')}
            disabled={Boolean(obstacle)}
            onPress={() => navigation.navigate('PayByCard')}
          />
          <Button label={t('payments.method.transfer')} onPress={() => navigation.navigate('BankTransfer')} />
        </ButtonRow>
      </>
    );
  }

  return (
    <Page title={t('payments.title')} scrolls={false}>
      <Statement
        memberId={member.id}
        renderActions={renderActions}
        openerOf={({ id, method }) =>
          method === 'card' ? () => navigation.navigate('CardPayment', { id }) : undefined
        }
        emptyMessage={t('payments.history.emptyForMember')}
      />
    </Page>
  );
}
