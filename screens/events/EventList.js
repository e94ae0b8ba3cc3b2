import { LiveList } from '../../components/LiveList';
import { useSession } from '../../contexts/SessionContext';
import { upcomingEventsSource } from '../../src/firebase/events';
import { upcomingInvitationsSource } from '../../src/firebase/invitations';
import { useLive } from '../../src/hooks/useLive';
import { useNow } from '../../src/hooks/useNow';
import { PAGE_SIZE, usePagedLive } from '../../src/hooks/usePagedLive';
import { EventFilters } from './EventFilters';
import { eventOf, keepUpcoming } from './eventLists';
import { EventRow } from './EventRow';
import { PastEvents } from './PastEvents';

const LISTS = { upcoming: UpcomingEvents, invited: InvitedEvents, past: PastEvents };

export function EventList() {
  return <EventFilters lists={LISTS} />;
}

function UpcomingEvents() {
  const { uid } = useSession();
  const now = useNow();
  const events = usePagedLive(upcomingEventsSource);
  // Both lists are in the same order, so as many invitations as events cover every row.
  const count = Math.max(PAGE_SIZE, events.data?.length ?? 0);
  const invitations = useLive(upcomingInvitationsSource(uid, count), { isKept: count === PAGE_SIZE });
  const answers = new Map(invitations.data?.map(({ eventId, rsvp }) => [eventId, rsvp]));
  return (
    <LiveList
      live={events}
      arrange={(all) => keepUpcoming(all, now)}
      renderRow={(event) => <EventRow event={event} rsvp={answers.get(event.id)} />}
      empty={{
        icon: 'ticket-outline',
        title: 'No upcoming events',
        message: 'Shows, castings and workshops appear here once the agency announces them.',
      }}
    />
  );
}

function InvitedEvents() {
  const { uid } = useSession();
  const now = useNow();
  return (
    <LiveList
      live={usePagedLive((count) => upcomingInvitationsSource(uid, count))}
      arrange={(invitations) => keepUpcoming(invitations.map(eventOf), now)}
      renderRow={(event) => <EventRow event={event} rsvp={event.rsvp} />}
      empty={{
        icon: 'mail-open-outline',
        title: 'No invitations',
        message: 'You get a notification and an email when the agency invites you.',
      }}
    />
  );
}
