import { LiveList } from '../../../components/LiveList';
import { Page } from '../../../components/Page';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { showLira } from '../../../functions/shared/amount.js';
import { summariseDues } from '../../../functions/shared/dues.js';
import { t } from '../../../functions/shared/language.js';
import { debtorsSource } from '../../../src/firebase/payments';
import { useNow } from '../../../src/hooks/useNow';
import { usePagedLive } from '../../../src/hooks/usePagedLive';
import { useMemberLookup } from '../../../src/hooks/useRoster';
import { DueLines } from '../../payments/dues';

export function DebtorsScreen({ navigation }) {
  const balances = usePagedLive(debtorsSource);
  const findMember = useMemberLookup(balances.data?.map(({ memberId }) => memberId));
  const now = useNow();
  return (
    <Page title={t('payments.debtors.title')} scrolls={false}>
      <LiveList
        live={balances}
        groupOf={({ overdueAt }) => (overdueAt <= now ? t('payments.debtors.pastDue') : t('payments.debtors.others'))}
        empty={{
          icon: 'card-outline',
          title: t('payments.debtors.empty'),
          message: t('payments.debtors.emptyMessage'),
        }}
        renderRow={(balance) => (
          <Row
            title={findMember(balance.memberId)?.fullName ?? '…'}
            onPress={() => navigation.navigate('MemberPayments', { memberId: balance.memberId })}
          >
            <Text variant="heading">{showLira(balance.amount)}</Text>
            <DueLines dues={summariseDues(balance, now)} variant="hint" />
          </Row>
        )}
      />
    </Page>
  );
}
