import { Text } from '../../components/Text';
import { showAmount, showLira } from '../../functions/shared/amount.js';
import { showDay } from '../../utils/dates';

/** The line under a balance: what is overdue, or else what comes next. */
export function DueLine({ dues: { overdue, next }, variant }) {
  if (!next) return null;
  return (
    <Text variant={variant} tone={overdue > 0 && 'danger'}>
      {overdue > 0
        ? `${showAmount(overdue)} overdue`
        : `Next installment ${showLira(next.remainder)} on ${showDay(next.dueDate)}`}
    </Text>
  );
}
