import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useSession } from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import { listInCalendar } from '../../src/device/calendar';
import { eventSource } from '../../src/firebase/events';
import { shootSource } from '../../src/firebase/shoots';
import { useLive } from '../../src/hooks/useLive';
import { usePreference } from '../../src/hooks/usePreference';
import { CALENDAR_ENTRIES, rememberFoundEntries } from '../../src/storage/calendarEntries';
import { eventCalendarEntry } from '../events/calendarEntry';
import { shootCalendarEntry } from '../shoots/calendarEntry';
import { followChange, followRemoval } from './followEntry';

// What fails here is tried again when the app next starts or comes to the front.
const leaveForLater = () => {};

/** Keeps what the member added to the calendar in step with the agency. It never asks for permission. */
export function CalendarFollower() {
  const { uid } = useSession();
  const [entries] = usePreference(CALENDAR_ENTRIES, null);

  // Signing out forgets what was added, but leaves it in the calendar.
  const isNewSignIn = entries === null;
  useEffect(() => {
    if (isNewSignIn) listInCalendar(uid, Date.now()).then(rememberFoundEntries, leaveForLater);
  }, [isNewSignIn, uid]);

  return Object.values(entries ?? {}).map(({ entry }) => (
    <FollowedEntry key={entry.key} written={entry} memberId={uid} />
  ));
}

function FollowedEntry({ written, memberId }) {
  const showToast = useToast();
  const [collection, id] = written.key.split('/');
  const [sourceOf, entryOf] =
    collection === 'shoots' ? [shootSource, shootCalendarEntry] : [eventSource, eventCalendarEntry];
  const { data: record, isLive } = useLive(sourceOf(id));

  const follow = useEffectEvent(async () => {
    if (record) await followChange(written, entryOf(record, memberId), memberId);
    else if (await followRemoval(written, memberId)) {
      showToast(`${written.title} is off your schedule. Delete it from your calendar.`, { tone: 'info' });
    }
  });

  // A change may be undone while it is still being written, so each write is checked again.
  const writtenJson = JSON.stringify(written);
  useEffect(() => {
    if (!isLive) return;
    follow().catch(leaveForLater);
    const foreground = AppState.addEventListener(
      'change',
      (state) => state === 'active' && follow().catch(leaveForLater),
    );
    return () => foreground.remove();
  }, [isLive, record, writtenJson]);

  return null;
}
