import { useState } from 'react';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { SectionTitle } from '../../components/SectionTitle';
import { showLira } from '../../functions/shared/amount.js';
import { showDay } from '../../utils/dates';
import { joinFacts } from '../../utils/words';

const SHOWN_AT_FIRST = 4;

function badgeOf({ paid, isOverdue }) {
  if (paid) return { label: 'Paid', tone: 'success' };
  return isOverdue && { label: 'Overdue', tone: 'danger' };
}

/** A long plan opens at its first unpaid item, so that the history stays within reach. */
export function InstallmentSchedule({ items }) {
  const [showsAll, setShowsAll] = useState(false);
  const paidCount = items.filter(({ paid }) => paid).length;
  const shown = showsAll ? items : items.slice(0, paidCount + SHOWN_AT_FIRST).slice(-SHOWN_AT_FIRST);
  return (
    <>
      <SectionTitle title="Installments" note={`${paidCount} of ${items.length} paid`} />
      {shown.map((item) => (
        <Row
          key={item.no}
          title={showLira(item.amount)}
          subtitle={joinFacts(
            `No. ${item.no}`,
            `due ${showDay(item.dueDate)}`,
            !item.paid && item.remainder !== item.amount && `${showLira(item.remainder)} left`,
          )}
          badge={badgeOf(item)}
        />
      ))}
      {shown.length < items.length && (
        <Button variant="link" label={`Show all ${items.length} installments`} onPress={() => setShowsAll(true)} />
      )}
    </>
  );
}
