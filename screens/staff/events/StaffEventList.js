import { useNavigation } from '@react-navigation/native';
import { LiveList } from '../../../components/LiveList';
import { upcomingEventsSource } from '../../../src/firebase/events';
import { useNow } from '../../../src/hooks/useNow';
import { usePagedLive } from '../../../src/hooks/usePagedLive';
import { EventFilters } from '../../events/EventFilters';
import { keepUpcoming } from '../../events/eventLists';
import { EventRow } from '../../events/EventRow';
import { PastEvents } from '../../events/PastEvents';

const LISTS = { upcoming: PlannedEvents, past: PastEvents };

export function StaffEventList() {
  return <EventFilters lists={LISTS} />;
}

function PlannedEvents() {
  const navigation = useNavigation();
  const now = useNow();
  return (
    <LiveList
      live={usePagedLive(upcomingEventsSource)}
      arrange={(events) => keepUpcoming(events, now)}
      renderRow={(event) => <EventRow event={event} />}
      empty={{
        icon: 'ticket-outline',
        title: 'No upcoming events',
        message: 'Every member sees an event. Those you invite can confirm or decline.',
        action: { label: 'Plan an event', onPress: () => navigation.navigate('EditEvent') },
      }}
    />
  );
}
