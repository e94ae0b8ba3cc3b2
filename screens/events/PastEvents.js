import { LiveList } from '../../components/LiveList';
import { startedEventsSource } from '../../src/firebase/events';
import { useNow } from '../../src/hooks/useNow';
import { usePagedLive } from '../../src/hooks/usePagedLive';
import { EventRow } from './EventRow';

export function PastEvents() {
  const now = useNow();
  return (
    <LiveList
      live={usePagedLive(startedEventsSource)}
      arrange={(events) => events.filter(({ endsAt }) => endsAt <= now)}
      renderRow={(event) => <EventRow event={event} />}
      empty={{ icon: 'time-outline', title: 'No past events', message: 'Events move here once they are over.' }}
    />
  );
}
