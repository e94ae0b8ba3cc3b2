import { useNavigation } from '@react-navigation/native';
import { Row } from '../../components/Row';
import { useSession } from '../../contexts/SessionContext';
import { showAmount } from '../../functions/shared/amount.js';
import { DueLine } from './DueLine';
import { useDues } from './useDues';

function describeOwed(owed) {
  if (owed === 0) return 'Nothing outstanding';
  return `${showAmount(Math.abs(owed))} ${owed > 0 ? 'outstanding' : 'in credit'}`;
}

export function BalanceCard() {
  const navigation = useNavigation();
  const { data: dues } = useDues(useSession().member.id);
  if (!dues) return null;
  return (
    <Row
      icon="card-outline"
      title={describeOwed(dues.owed)}
      badge={dues.pendingPaymentId && { label: 'Payment pending' }}
      onPress={() => navigation.navigate('Payments')}
    >
      <DueLine dues={dues} variant="hint" />
    </Row>
  );
}
