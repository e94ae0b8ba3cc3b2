import { Card } from '../../components/Card';
import { Detail } from '../../components/Detail';
import { LiveList } from '../../components/LiveList';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { callTermsOf } from '../../functions/shared/shoots/terms.js';
import { projectShootsSource } from '../../src/firebase/shoots';
import { usePagedLive } from '../../src/hooks/usePagedLive';
import { showPeriod } from '../../utils/dates';
import { ShootRow } from '../shoots/ShootRow';
import { useWaitingAcks } from '../shoots/useUpcomingShoots';
import { showWeekday } from '../shoots/wording';

/** A project above its shoots: `memberId`'s own, or all of them for staff. `empty` is for when there are none. */
export function ProjectDetail({ project, memberId, empty }) {
  const shoots = usePagedLive((count) => projectShootsSource(project.id, count, memberId));
  const waitingAckOf = useWaitingAcks(memberId);
  const summary = (
    <>
      <Card outlined>
        <Text variant="figure">{project.title}</Text>
        <Detail label="Client" value={project.client} />
        <Detail label="Dates" value={showPeriod(project.startDate, project.endDate)} />
        <Detail label="Role" value={project.role} />
      </Card>
      <SectionTitle title="Shoots" />
    </>
  );
  return (
    <>
      {/* The list draws its header only once it has loaded. */}
      {!shoots.data && summary}
      <LiveList
        live={shoots}
        header={summary}
        empty={{ icon: 'camera-outline', title: 'No shoots yet', ...empty }}
        renderRow={(shoot) => (
          <ShootRow
            shoot={shoot}
            memberId={memberId}
            ack={waitingAckOf(shoot)}
            title={showWeekday(callTermsOf(shoot, memberId).date)}
          />
        )}
      />
    </>
  );
}
