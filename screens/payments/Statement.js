import { Card } from '../../components/Card';
import { LiveList } from '../../components/LiveList';
import { Text } from '../../components/Text';
import { showAmount } from '../../functions/shared/amount.js';
import { t } from '../../functions/shared/language.js';
import { ledgerSource } from '../../src/firebase/payments';
import { usePagedLive } from '../../src/hooks/usePagedLive';
import { DueLines, useDues } from './dues';
import { InstallmentSchedule } from './InstallmentSchedule';
import { LedgerRow } from './LedgerRow';

/** From a million lira, the largest type no longer fits a small phone. */
const WIDE_KURUS = 1_000_000 * 100;

/** The balance leads: nothing shows without it, and it does not wait for the history. */
function joinReads(balance, history) {
  return {
    ...history,
    data: balance.data && (history.data ?? []),
    hasMore: history.hasMore || (balance.data?.hasEntries && !history.data),
    savedAt: balance.savedAt,
    error: balance.error ?? history.error,
    retry: () => [balance, history].forEach((live) => live.retry()),
  };
}

/**
 * A member's balance, installments and history, for them and for staff. `renderActions(dues)` goes under the
 * balance, and `openerOf(entry)` gives a row's `onPress`, if any. A reversed pair opens nothing.
 */
export function Statement({ memberId, renderActions, openerOf, emptyMessage }) {
  const balance = useDues(memberId);
  const history = usePagedLive((count) => ledgerSource(memberId, count));
  const dues = balance.data;

  const header = dues && (
    <>
      {dues.hasEntries && (
        <Card outlined>
          <Text variant="label">
            {dues.owed < 0 ? t('payments.balance.creditLabel') : t('payments.balance.owedLabel')}
          </Text>
          <Text
            variant={Math.abs(dues.owed) < WIDE_KURUS ? 'display' : 'figure'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {showAmount(Math.abs(dues.owed))}
          </Text>
          <DueLines dues={dues} />
        </Card>
      )}
      {renderActions(dues)}
      {dues.installments.length > 0 && <InstallmentSchedule items={dues.installments} />}
    </>
  );

  function renderRow(entry) {
    const isReversed = dues.reversedIds.includes(entry.id);
    const onPress = isReversed || entry.reverses ? undefined : openerOf(entry);
    const unpaid = dues.charges.find(({ id }) => id === entry.id);
    return <LedgerRow entry={entry} isReversed={isReversed} unpaid={unpaid} onPress={onPress} />;
  }

  return (
    <LiveList
      live={joinReads(balance, history)}
      header={header}
      groupOf={() => t('payments.history.title')}
      renderRow={renderRow}
      empty={{ icon: 'card-outline', title: t('payments.history.empty'), message: emptyMessage }}
    />
  );
}
