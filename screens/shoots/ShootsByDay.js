import { Chips } from '../../components/Chips';
import { LiveList } from '../../components/LiveList';
import { callTermsOf } from '../../functions/shared/shoots/terms.js';
import { pastShootsSource } from '../../src/firebase/shoots';
import { usePagedLive } from '../../src/hooks/usePagedLive';
import { useRouteChoice } from '../../src/hooks/useRouteChoice';
import { ShootRow } from './ShootRow';
import { byCallOf, useUpcomingShoots } from './useUpcomingShoots';
import { showWeekday } from './wording';

const PERIODS = { upcoming: 'Upcoming', past: 'Past' };

/** A member's shoots, or the agency's without `memberId`. `renderRow` and `empty` are for the live read `upcoming`. */
export function ShootsByDay({ memberId, upcoming, renderRow, empty }) {
  const [period, choose] = useRouteChoice('shoots', PERIODS);
  const groupOf = (shoot) => showWeekday(callTermsOf(shoot, memberId).date);
  return (
    <>
      <Chips label="Shoots" options={PERIODS} value={period} onChange={choose} />
      {period === 'past' ? (
        <PastShoots memberId={memberId} groupOf={groupOf} />
      ) : (
        <UpcomingShoots live={upcoming} memberId={memberId} groupOf={groupOf} renderRow={renderRow} empty={empty} />
      )}
    </>
  );
}

function UpcomingShoots({ live, memberId, empty, ...list }) {
  const nothing = { icon: 'camera-outline', title: 'No shoots coming up', ...empty };
  return <LiveList live={useUpcomingShoots(live, memberId)} empty={nothing} {...list} />;
}

function PastShoots({ memberId, groupOf }) {
  return (
    <LiveList
      live={usePagedLive((count) => pastShootsSource(count, memberId))}
      arrange={(shoots) => [...shoots].sort(byCallOf(memberId)).reverse()}
      groupOf={groupOf}
      renderRow={(shoot) => <ShootRow shoot={shoot} memberId={memberId} />}
      empty={{ icon: 'images-outline', title: 'No past shoots', message: 'A shoot moves here once its day is over.' }}
    />
  );
}
