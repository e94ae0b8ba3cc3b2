import { useSession } from '../../contexts/SessionContext';
import { eventOf, isWithdrawn } from '../../functions/shared/events.js';
import { t } from '../../functions/shared/language.js';
import { upcomingEventsSource } from '../../src/firebase/events';
import { upcomingInvitationsSource } from '../../src/firebase/invitations';
import { useLive } from '../../src/hooks/useLive';
import { PAGE_SIZE, usePagedLive } from '../../src/hooks/usePagedLive';
import { ComingEvents, EventFilters } from './EventFilters';

const LISTS = { upcoming: UpcomingEvents, invited: InvitedEvents };

export function EventList() {
  return <EventFilters lists={LISTS} />;
}

function UpcomingEvents() {
  const { uid } = useSession();
  const events = usePagedLive(upcomingEventsSource);
  // Both lists are in the same order, so as many invitations as events cover every row.
  const count = Math.max(PAGE_SIZE, events.data?.length ?? 0);
  const invitations = useLive(upcomingInvitationsSource(uid, count), { isKept: count === PAGE_SIZE });
  const answers = new Map(invitations.data?.map(({ eventId, rsvp }) => [eventId, rsvp]));
  return (
    <ComingEvents
      live={events}
      eventsOf={(all) => all.map((event) => ({ ...event, rsvp: answers.get(event.id) }))}
      empty={{ message: t('events.empty.upcomingHint') }}
    />
  );
}

function InvitedEvents() {
  const { uid } = useSession();
  return (
    <ComingEvents
      live={usePagedLive((count) => upcomingInvitationsSource(uid, count))}
      eventsOf={(invitations) => invitations.filter((invitation) => !isWithdrawn(invitation)).map(eventOf)}
      empty={{ icon: 'mail-open-outline', title: t('events.empty.invited'), message: t('events.empty.invitedHint') }}
    />
  );
}
