import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Detail } from '../../components/Detail';
import { FileViewerPage } from '../../components/FileViewerPage';
import { Loaded, LoadedPage } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { Spread } from '../../components/Spread';
import { Text } from '../../components/Text';
import { WhoseRecord } from '../../components/WhoseRecord';
import { t } from '../../functions/shared/language.js';
import { contractSource } from '../../src/firebase/contracts';
import { useLive } from '../../src/hooks/useLive';
import { useNow } from '../../src/hooks/useNow';
import { showDay, showPeriod } from '../../utils/dates';
import { badgeAt } from './standing';

/** Staff's version adds its `Tools`. */
export function ContractScreen({ navigation, route, Tools }) {
  const { id } = route.params;
  const now = useNow();
  return (
    <Page title={t('contracts.contract.title')}>
      <Loaded live={useLive(contractSource(id))}>
        {(contract) => (
          <>
            <WhoseRecord memberId={contract.memberId} />
            <Card outlined>
              <Text variant="heading">{contract.title}</Text>
              <Spread>
                <Detail
                  label={t('contracts.contract.period')}
                  value={showPeriod(contract.startDate, contract.endDate)}
                />
                <Badge {...badgeAt(contract, now)} />
              </Spread>
              <Detail
                label={t('contracts.contract.terminatedOn')}
                value={contract.terminatedOn && showDay(contract.terminatedOn, { year: true })}
              />
              <Button
                variant="primary"
                icon="document-text-outline"
                label={t('contracts.contract.openDocument')}
                onPress={() => navigation.navigate('ContractDocument', { id })}
              />
            </Card>
            <Card title={t('contracts.field.feeTerms')}>
              <Text selectable>{contract.feeTerms}</Text>
            </Card>
            {Tools && <Tools contract={contract} />}
          </>
        )}
      </Loaded>
    </Page>
  );
}

export function ContractDocumentScreen({ route }) {
  return (
    <LoadedPage title={t('contracts.contract.document')} live={useLive(contractSource(route.params.id))}>
      {({ title, documentKey }) => <FileViewerPage title={title} fileKey={documentKey} fileName={title} />}
    </LoadedPage>
  );
}
