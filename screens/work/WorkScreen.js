import { SegmentedPage } from '../../components/SegmentedPage';
import { t } from '../../functions/shared/language.js';
import { MonthCalendar } from '../calendar/MonthCalendar';
import { EventList } from '../events/EventList';
import { ProjectList } from '../projects/ProjectList';
import { ShootList } from '../shoots/ShootList';

export function WorkScreen({ navigation }) {
  const addDaysOff = {
    icon: 'add-circle',
    label: t('calendar.daysOff.add'),
    onPress: () => navigation.navigate('EditDaysOff'),
  };
  const parts = {
    calendar: { label: t('calendar.title'), List: MonthCalendar, action: addDaysOff },
    shoots: { label: t('callSheet.list.title'), List: ShootList },
    projects: { label: t('projects.list'), List: ProjectList },
    events: { label: t('events.list'), List: EventList },
  };
  return <SegmentedPage title={t('kit.tabs.Work')} parts={parts} />;
}
