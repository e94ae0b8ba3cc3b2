import { Card } from '../../components/Card';
import { Detail } from '../../components/Detail';
import { IconButton } from '../../components/IconButton';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { Spread } from '../../components/Spread';
import { Text } from '../../components/Text';
import { useSession } from '../../contexts/SessionContext';
import { showIban } from '../../functions/shared/iban.js';
import { t } from '../../functions/shared/language.js';
import { bankDetailsSource } from '../../src/firebase/payments';
import { useCopy } from '../../src/hooks/handOver';
import { useLive } from '../../src/hooks/useLive';

export function BankTransferScreen() {
  const { member } = useSession();
  const missing = { icon: 'business-outline', title: t('payments.bank.none'), message: t('payments.bank.noneMessage') };
  return (
    <Page title={t('payments.method.transfer')}>
      <Loaded live={useLive(bankDetailsSource())} missing={missing}>
        {({ bankName, holder, iban }) => (
          <>
            <Card>
              <CopyableDetail label={t('payments.bank.name')} value={bankName} />
              <CopyableDetail label={t('payments.bank.holder')} value={holder} />
              <CopyableDetail label={t('payments.bank.iban')} value={iban} shown={showIban(iban)} />
            </Card>
            <Card outlined>
              <CopyableDetail label={t('payments.bank.code')} value={member.referenceCode} />
              <Text>{t('payments.bank.useCode')}</Text>
            </Card>
            <Text variant="hint">{t('payments.bank.whenRecorded')}</Text>
          </>
        )}
      </Loaded>
    </Page>
  );
}

function CopyableDetail({ label, value, shown = value }) {
  const copy = useCopy();
  return (
    <Spread>
      <Detail label={label} value={shown} />
      <IconButton icon="copy-outline" label={t('payments.bank.copy', { label })} onPress={() => copy(value, label)} />
    </Spread>
  );
}
