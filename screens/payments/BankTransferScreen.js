import { Card } from '../../components/Card';
import { Detail } from '../../components/Detail';
import { IconButton } from '../../components/IconButton';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { Spread } from '../../components/Spread';
import { Text } from '../../components/Text';
import { useSession } from '../../contexts/SessionContext';
import { showIban } from '../../functions/shared/iban.js';
import { bankDetailsSource } from '../../src/firebase/bankInfo';
import { useCopy } from '../../src/hooks/useCopy';
import { useLive } from '../../src/hooks/useLive';

const NO_DETAILS = {
  icon: 'business-outline',
  title: 'No bank details yet',
  message: 'They will appear here once the agency adds them.',
};

export function BankTransferScreen() {
  const { member } = useSession();
  return (
    <Page title="Bank transfer">
      <Loaded live={useLive(bankDetailsSource())} missing={NO_DETAILS}>
        {({ bankName, holder, iban }) => (
          <>
            <Card>
              <CopyableDetail label="Bank name" value={bankName} />
              <CopyableDetail label="Account holder" value={holder} />
              <CopyableDetail label="IBAN" value={iban} shown={showIban(iban)} />
            </Card>
            <Card outlined>
              <CopyableDetail label="Reference code" value={member.referenceCode} />
              <Text>Put this in the description of your transfer, so the agency knows it is yours.</Text>
            </Card>
            <Text variant="hint">Your balance changes once the agency has recorded the transfer.</Text>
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
      <IconButton icon="copy-outline" label={`Copy ${label}`} onPress={() => copy(value, label)} />
    </Spread>
  );
}
