import { SegmentedPage } from '../../../components/SegmentedPage';
import { t } from '../../../functions/shared/language.js';
import { ProjectList } from '../../projects/ProjectList';
import { StaffEventList } from '../events/StaffEventList';
import { StaffShootList } from '../shoots/StaffShootList';
import { TodayBlock } from './TodayBlock';

export function StaffWorkScreen({ navigation }) {
  const adding = (label, editor) => ({ icon: 'add-circle', label, onPress: () => navigation.navigate(editor) });
  const parts = {
    shoots: {
      label: t('callSheet.list.title'),
      List: Shoots,
      action: adding(t('projects.staff.newShoot'), 'EditShoot'),
    },
    projects: { label: t('projects.list'), List: Projects, action: adding(t('projects.staff.create'), 'EditProject') },
    events: { label: t('events.list'), List: StaffEventList, action: adding(t('events.staff.add'), 'EditEvent') },
  };
  return <SegmentedPage title={t('kit.tabs.Work')} parts={parts} listProps={{ navigation }} />;
}

function Shoots() {
  return <StaffShootList header={<TodayBlock />} />;
}

function Projects({ navigation }) {
  const action = { label: t('projects.staff.add'), onPress: () => navigation.navigate('EditProject') };
  return <ProjectList empty={{ message: t('projects.staff.noneHint'), action }} />;
}
