import { useState } from 'react';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { SectionTitle } from '../../components/SectionTitle';
import { showLira } from '../../functions/shared/amount.js';
import { t } from '../../functions/shared/language.js';
import { showDay } from '../../utils/dates';
import { joinFacts } from '../../utils/words';
import { moneyBadge } from './LedgerRow';

const SHOWN_AT_FIRST = 4;

/** A long plan opens at its first unpaid item, so that the history stays within reach. */
export function InstallmentSchedule({ items }) {
  const [showsAll, setShowsAll] = useState(false);
  const paidCount = items.filter(({ paid }) => paid).length;
  const shown = showsAll ? items : items.slice(0, paidCount + SHOWN_AT_FIRST).slice(-SHOWN_AT_FIRST);
  return (
    <>
      <SectionTitle
        title={t('payments.schedule.title')}
        note={t('payments.schedule.progress', { paid: paidCount, total: items.length })}
      />
      {shown.map((item) => (
        <Row
          key={item.no}
          title={showLira(item.amount)}
          subtitle={joinFacts(
            t('payments.schedule.number', { no: item.no }),
            t('payments.schedule.due', { day: showDay(item.dueDate) }),
            !item.paid &&
              item.remainder !== item.amount &&
              t('payments.schedule.left', { amount: showLira(item.remainder) }),
          )}
          badge={item.paid ? moneyBadge('paid') : item.isOverdue && moneyBadge('overdue')}
        />
      ))}
      {shown.length < items.length && (
        <Button
          variant="link"
          label={t('payments.schedule.showAll', { total: items.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}
