import { LiveList } from '../../components/LiveList';
import { Chips } from '../../components/Segments';
import { labelsOf, t } from '../../functions/shared/language.js';
import { byCall } from '../../functions/shared/shoots/bookings.js';
import { callTermsOf } from '../../functions/shared/shoots/terms.js';
import { usePagedLive } from '../../src/hooks/usePagedLive';
import { useRouteChoice } from '../../src/hooks/useRouteChoice';
import { ShootRow } from './ShootRow';
import { useStillOpen } from './useBookings';
import { showWeekday } from './wording';

const PERIODS = labelsOf('callSheet.list.period', ['upcoming', 'past']);

const asBooking = (record) => (record.shoot ? record : { shoot: record });
const inOrder = (records) => [...records].sort((a, b) => byCall(asBooking(a), asBooking(b)));

const renderPlainRow = (record) => (record.shoot ? <ShootRow booking={record} /> : <ShootRow shoot={record} />);

function groupOf(record) {
  const { shoot, memberId } = asBooking(record);
  return showWeekday(callTermsOf(shoot, memberId).date);
}

/**
 * A member's bookings or the agency's shoots, under their days. `renderRow`, `header` and `empty` are for the live
 * read `upcoming`, and `pastSourceOf(count)` gives the others.
 */
export function ShootsByDay({ upcoming, pastSourceOf, renderRow = renderPlainRow, header, empty }) {
  const [period, choose] = useRouteChoice('shoots', PERIODS);
  const stillOpen = useStillOpen(upcoming.data);
  return (
    <>
      <Chips label={t('callSheet.list.title')} options={PERIODS} value={period} onChange={choose} />
      {period === 'past' ? (
        <PastShoots sourceOf={pastSourceOf} />
      ) : (
        <LiveList
          live={{ ...upcoming, data: stillOpen }}
          arrange={inOrder}
          groupOf={groupOf}
          renderRow={renderRow}
          header={header}
          empty={{ icon: 'camera-outline', title: t('callSheet.list.none'), ...empty }}
        />
      )}
    </>
  );
}

function PastShoots({ sourceOf }) {
  return (
    <LiveList
      live={usePagedLive(sourceOf)}
      arrange={(records) => inOrder(records).reverse()}
      groupOf={groupOf}
      renderRow={renderPlainRow}
      empty={{ icon: 'images-outline', title: t('callSheet.list.noPast'), message: t('callSheet.list.noPastHint') }}
    />
  );
}
