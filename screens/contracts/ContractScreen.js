import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Detail } from '../../components/Detail';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { Spread } from '../../components/Spread';
import { Text } from '../../components/Text';
import { WhoseRecord } from '../../components/WhoseRecord';
import { useSession } from '../../contexts/SessionContext';
import { contractSource } from '../../src/firebase/contracts';
import { useLive } from '../../src/hooks/useLive';
import { useNow } from '../../src/hooks/useNow';
import { showDay, showPeriod } from '../../utils/dates';
import { ContractTools } from '../staff/contracts/ContractTools';
import { badgeAt } from './standing';

export function ContractScreen({ navigation, route }) {
  const { id } = route.params;
  const { isStaff } = useSession();
  const now = useNow();
  return (
    <Page title="Contract">
      <Loaded live={useLive(contractSource(id))}>
        {(contract) => (
          <>
            <WhoseRecord memberId={contract.memberId} />
            <Card outlined>
              <Text variant="heading">{contract.title}</Text>
              <Spread>
                <Detail label="Period" value={showPeriod(contract.startDate, contract.endDate)} />
                <Badge {...badgeAt(contract, now)} />
              </Spread>
              <Detail
                label="Terminated on"
                value={contract.terminatedOn && showDay(contract.terminatedOn, { year: true })}
              />
              <Button
                variant="primary"
                icon="document-text-outline"
                label="Open document"
                onPress={() => navigation.navigate('ContractDocument', { id })}
              />
            </Card>
            <Card title="Fee terms">
              <Text selectable>{contract.feeTerms}</Text>
            </Card>
            {isStaff && <ContractTools contract={contract} />}
          </>
        )}
      </Loaded>
    </Page>
  );
}
