import { SegmentedPage } from '../../../components/SegmentedPage';
import { StaffEventList } from '../events/StaffEventList';
import { StaffProjectList } from '../projects/StaffProjectList';
import { StaffShootList } from '../shoots/StaffShootList';

export function StaffWorkScreen({ navigation }) {
  const adding = (label, editor) => ({ icon: 'add-circle', label, onPress: () => navigation.navigate(editor) });
  const parts = {
    shoots: { label: 'Shoots', List: StaffShootList, action: adding('New shoot', 'EditShoot') },
    projects: { label: 'Projects', List: StaffProjectList, action: adding('New project', 'EditProject') },
    events: { label: 'Events', List: StaffEventList, action: adding('New event', 'EditEvent') },
  };
  return <SegmentedPage title="Work" parts={parts} />;
}
