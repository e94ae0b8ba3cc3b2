import { StyleSheet } from 'react-native';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { showAmount } from '../../functions/shared/amount.js';
import { effectOnBalance } from '../../functions/shared/dues.js';
import { LEDGER_TYPES } from '../../functions/shared/payments.js';
import { localDay, showDay } from '../../utils/dates';
import { joinFacts } from '../../utils/words';

const PAYMENT_BADGES = {
  pending: { label: 'Pending' },
  succeeded: { label: 'Succeeded', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
  mismatch: { label: 'Wrong amount', tone: 'danger' },
  unconfirmed: { label: 'Unconfirmed', tone: 'danger' },
};

function badgeOf({ type, status, failure, reverses }, isReversed) {
  if (reverses || isReversed) return { label: reverses ? 'Reversal' : 'Reversed', tone: 'raised' };
  return type === 'payment' && (PAYMENT_BADGES[failure] ?? PAYMENT_BADGES[status]);
}

export function LedgerRow({ entry, isReversed, onPress }) {
  const { type, description, status, dueDate, reason, createdAt } = entry;
  const effect = effectOnBalance(entry);
  return (
    <Row
      title={description}
      subtitle={joinFacts(
        LEDGER_TYPES[type],
        showDay(localDay(createdAt)),
        dueDate && `due ${showDay(dueDate)}`,
        reason,
      )}
      badge={badgeOf(entry, isReversed)}
      onPress={onPress}
    >
      <Text variant="heading" tone={status !== 'succeeded' && 'hint'} style={status === 'failed' && styles.struck}>
        {`${effect > 0 ? '+' : ''}${showAmount(effect)}`}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
});
