import { Button } from '../../components/Button';
import { CalendarNotice } from '../../components/CalendarNotice';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useSession } from '../../contexts/SessionContext';
import { isWithdrawn } from '../../functions/shared/events.js';
import { t } from '../../functions/shared/language.js';
import { useCalendarEntry } from '../../src/hooks/useCalendarEntry';
import { useNow } from '../../src/hooks/useNow';
import { EventSummary } from './EventSummary';
import { InvitationCard } from './InvitationCard';
import { useOwnEvent } from './useOwnEvent';
import { eventCalendarEntry } from './wording';

export function EventScreen({ route }) {
  const { uid } = useSession();
  return (
    <Page title={t('events.title')}>
      <Loaded live={useOwnEvent(route.params.id, uid)}>
        {(event) => (
          <>
            <EventSummary event={event} />
            {isWithdrawn(event) ? <Notice message={t('events.withdrawn')} /> : <Attendance event={event} />}
          </>
        )}
      </Loaded>
    </Page>
  );
}

function Attendance({ event }) {
  const now = useNow();
  const calendar = useCalendarEntry(eventCalendarEntry(event));
  const isOn = event.status === 'scheduled';
  return (
    <>
      {!isOn && <Notice message={event.status === 'cancelled' ? t('events.cancelled') : t('events.unknownStatus')} />}
      {isOn && event.rsvp && <InvitationCard event={event} now={now} />}
      <CalendarNotice calendar={calendar} />
      {isOn && event.endsAt > now && (
        <Button
          icon={calendar.isAdded ? 'checkmark-circle-outline' : 'calendar-outline'}
          label={t('calendar.entry.add')}
          onPress={calendar.add}
          isBusy={calendar.isBusy}
        />
      )}
    </>
  );
}
