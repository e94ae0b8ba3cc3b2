import { LiveList } from '../../components/LiveList';
import { Chips } from '../../components/Segments';
import { keepUpcoming } from '../../functions/shared/events.js';
import { labelsOf, t } from '../../functions/shared/language.js';
import { startedEventsSource } from '../../src/firebase/events';
import { useNow } from '../../src/hooks/useNow';
import { usePagedLive } from '../../src/hooks/usePagedLive';
import { useRouteChoice } from '../../src/hooks/useRouteChoice';
import { EventRow } from './EventRow';

const renderEvent = (event) => <EventRow event={event} />;

/**
 * `lists` maps a filter to its list, and past events follow them.
 * The choice is the route's `events` parameter, so a link can open any of them.
 */
export function EventFilters({ lists }) {
  const all = { ...lists, past: PastEvents };
  const [filter, choose] = useRouteChoice('events', all);
  const List = all[filter];
  const options = labelsOf('events.filter', Object.keys(all));
  return (
    <>
      <Chips label={t('events.filters')} options={options} value={filter} onChange={choose} />
      <List />
    </>
  );
}

/** The events that are not over. `eventsOf(records)` finds them in the live read. */
export function ComingEvents({ live, eventsOf = (events) => events, empty }) {
  const now = useNow();
  return (
    <LiveList
      live={live}
      arrange={(records) => keepUpcoming(eventsOf(records), now)}
      renderRow={renderEvent}
      empty={{ icon: 'ticket-outline', title: t('events.empty.upcoming'), ...empty }}
    />
  );
}

function PastEvents() {
  const now = useNow();
  return (
    <LiveList
      live={usePagedLive(startedEventsSource)}
      arrange={(events) => events.filter(({ endsAt }) => endsAt <= now)}
      renderRow={renderEvent}
      empty={{ icon: 'time-outline', title: t('events.empty.past'), message: t('events.empty.pastHint') }}
    />
  );
}
