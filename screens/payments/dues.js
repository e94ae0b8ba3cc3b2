import { Text } from '../../components/Text';
import { showAmount, showLira } from '../../functions/shared/amount.js';
import { summariseDues } from '../../functions/shared/dues.js';
import { t } from '../../functions/shared/language.js';
import { balanceSource } from '../../src/firebase/payments';
import { useLive } from '../../src/hooks/useLive';
import { useNow } from '../../src/hooks/useNow';
import { showDay } from '../../utils/dates';

/** A live read of `summariseDues`. A balance that is not known yet stays undefined: it is never taken for zero. */
export function useDues(memberId) {
  const live = useLive(balanceSource(memberId));
  const now = useNow();
  return live.data === undefined ? live : { ...live, data: summariseDues(live.data, now) };
}

export const isInstallment = (debt) => 'no' in debt;

/** What goes under a balance: what is past due, or else what comes next. */
export function DueLines({ dues: { overdue, late, charges, next }, variant }) {
  if (!next) return null;
  if (!next.isOverdue) {
    const values = { amount: showLira(next.remainder), day: showDay(next.dueDate) };
    return (
      <Text variant={variant}>
        {isInstallment(next) ? t('payments.balance.nextInstallment', values) : t('payments.balance.nextCharge', values)}
      </Text>
    );
  }
  const warnings = [
    overdue > 0 && t('payments.balance.overdue', { amount: showAmount(overdue) }),
    late > 0 && t('payments.balance.late', { amount: showAmount(late), day: showDay(charges[0].dueDate) }),
  ];
  return warnings.filter(Boolean).map((warning) => (
    <Text key={warning} variant={variant} tone="danger">
      {warning}
    </Text>
  ));
}
