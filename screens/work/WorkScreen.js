import { SegmentedPage } from '../../components/SegmentedPage';
import { EventList } from '../events/EventList';
import { ProjectList } from '../projects/ProjectList';
import { ShootList } from '../shoots/ShootList';

const PARTS = {
  shoots: { label: 'Shoots', List: ShootList },
  projects: { label: 'Projects', List: ProjectList },
  events: { label: 'Events', List: EventList },
};

export function WorkScreen() {
  return <SegmentedPage title="Work" parts={PARTS} />;
}
