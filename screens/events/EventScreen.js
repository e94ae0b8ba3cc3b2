import { Button } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useSession } from '../../contexts/SessionContext';
import { eventSource } from '../../src/firebase/events';
import { invitationSource } from '../../src/firebase/invitations';
import { useCalendarEntry } from '../../src/hooks/useCalendarEntry';
import { useLive } from '../../src/hooks/useLive';
import { useNow } from '../../src/hooks/useNow';
import { CalendarNotice } from '../calendar/CalendarNotice';
import { eventCalendarEntry } from './calendarEntry';
import { eventOf } from './eventLists';
import { EventSummary } from './EventSummary';
import { InvitationCard } from './InvitationCard';

export function EventScreen({ route }) {
  const { uid } = useSession();
  const event = useLive(eventSource(route.params.id));
  const { data: invitation, savedAt } = useLive(invitationSource(route.params.id, uid));
  // Coming from Home, the invitation's copy may be the only one on the phone, or the newer one.
  const prefersCopy = invitation && !event.isLive && savedAt > (event.savedAt ?? 0);
  return (
    <Page title="Event">
      <Loaded live={prefersCopy ? { ...event, data: eventOf(invitation), savedAt } : event}>
        {(shown) => <EventDetails event={shown} rsvp={invitation?.rsvp} />}
      </Loaded>
    </Page>
  );
}

function EventDetails({ event, rsvp }) {
  const now = useNow();
  const calendar = useCalendarEntry(eventCalendarEntry(event));
  const isOn = event.status === 'scheduled';
  return (
    <>
      <EventSummary event={event} rsvp={rsvp} />
      {!isOn && <Notice message="The agency has cancelled this event." />}
      {isOn && rsvp && <InvitationCard event={event} rsvp={rsvp} now={now} />}
      <CalendarNotice calendar={calendar} />
      {isOn && event.endsAt > now && (
        <Button
          icon={calendar.isAdded ? 'checkmark-circle-outline' : 'calendar-outline'}
          label="Add to calendar"
          onPress={calendar.add}
          isBusy={calendar.isBusy}
        />
      )}
    </>
  );
}
