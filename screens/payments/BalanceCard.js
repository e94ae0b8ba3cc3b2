import { useNavigation } from '@react-navigation/native';
import { Row } from '../../components/Row';
import { useSession } from '../../contexts/SessionContext';
import { showAmount } from '../../functions/shared/amount.js';
import { t } from '../../functions/shared/language.js';
import { DueLines, useDues } from './dues';

function describeOwed(owed) {
  if (owed === 0) return t('payments.balance.settled');
  const amount = showAmount(Math.abs(owed));
  return owed > 0 ? t('payments.balance.owed', { amount }) : t('payments.balance.credit', { amount });
}

export function BalanceCard() {
  const navigation = useNavigation();
  const { data: dues } = useDues(useSession().member.id);
  if (!dues) return null;
  return (
    <Row
      icon="card-outline"
      title={describeOwed(dues.owed)}
      badge={dues.pendingPaymentId && { label: t('payments.balance.pending') }}
      onPress={() => navigation.navigate('Payments')}
    >
      <DueLines dues={dues} variant="hint" />
    </Row>
  );
}
