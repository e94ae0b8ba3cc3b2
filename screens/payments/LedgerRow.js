import { StyleSheet } from 'react-native';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { showAmount, showLira } from '../../functions/shared/amount.js';
import { effectOnBalance } from '../../functions/shared/dues.js';
import { labelOf, t } from '../../functions/shared/language.js';
import { describeDoubt, describeEntry, LEDGER_TYPES } from '../../functions/shared/payments.js';
import { localDay, showDay } from '../../utils/dates';
import { joinFacts } from '../../utils/words';

const BADGE_TONES = {
  paid: 'success',
  overdue: 'danger',
  late: 'danger',
  pending: 'accent',
  succeeded: 'success',
  failed: 'danger',
  mismatch: 'danger',
  unconfirmed: 'danger',
  reversal: 'raised',
  reversed: 'raised',
};

export const moneyBadge = (state) =>
  state in BADGE_TONES ? { label: t(`payments.badge.${state}`), tone: BADGE_TONES[state] } : {};

function badgeOf({ type, status, failure, reverses }, { isReversed, unpaid }) {
  if (reverses || isReversed) return moneyBadge(reverses ? 'reversal' : 'reversed');
  if (unpaid?.isOverdue) return moneyBadge('late');
  return (type === 'payment' || status !== 'succeeded') && moneyBadge(failure in BADGE_TONES ? failure : status);
}

function showEffect(entry) {
  const effect = effectOnBalance(entry);
  return effect === null ? showLira(Math.abs(entry.amount)) : `${effect > 0 ? '+' : ''}${showAmount(effect)}`;
}

/** `unpaid` is what the balance lists of a charge with a due date. */
export function LedgerRow({ entry, isReversed, unpaid, onPress }) {
  const { type, status, dueDate, reason, createdAt } = entry;
  return (
    <Row
      title={describeEntry(entry)}
      subtitle={joinFacts(
        labelOf(LEDGER_TYPES, type),
        showDay(localDay(createdAt)),
        dueDate && t('payments.schedule.due', { day: showDay(dueDate) }),
        unpaid?.remainder < entry.amount && t('payments.schedule.left', { amount: showLira(unpaid.remainder) }),
        reason,
        describeDoubt(entry),
      )}
      badge={badgeOf(entry, { isReversed, unpaid })}
      onPress={onPress}
    >
      <Text variant="heading" tone={status !== 'succeeded' && 'hint'} style={status === 'failed' && styles.struck}>
        {showEffect(entry)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
});
