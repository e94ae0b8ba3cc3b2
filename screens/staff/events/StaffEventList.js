import { useNavigation } from '@react-navigation/native';
import { t } from '../../../functions/shared/language.js';
import { upcomingEventsSource } from '../../../src/firebase/events';
import { usePagedLive } from '../../../src/hooks/usePagedLive';
import { ComingEvents, EventFilters } from '../../events/EventFilters';

const LISTS = { upcoming: PlannedEvents };

export function StaffEventList() {
  return <EventFilters lists={LISTS} />;
}

function PlannedEvents() {
  const navigation = useNavigation();
  const action = { label: t('events.staff.plan'), onPress: () => navigation.navigate('EditEvent') };
  return (
    <ComingEvents live={usePagedLive(upcomingEventsSource)} empty={{ message: t('events.staff.planHint'), action }} />
  );
}
