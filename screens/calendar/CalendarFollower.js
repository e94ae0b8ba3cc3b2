import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useSession } from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import { t } from '../../functions/shared/language.js';
import { shootCalendarEntry } from '../../functions/shared/shoots/calendarEntry.js';
import { listInCalendar } from '../../src/device/calendar';
import { bookingSource, upcomingBookingsSource } from '../../src/firebase/bookings';
import { useLive } from '../../src/hooks/useLive';
import { usePreference } from '../../src/hooks/usePreference';
import { CALENDAR_ENTRIES, rememberFoundEntries } from '../../src/storage/calendarEntries';
import { useOwnEvent } from '../events/useOwnEvent';
import { eventCalendarEntry } from '../events/wording';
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

  return Object.values(entries ?? {}).map(({ entry }) => {
    const [collection, id] = entry.key.split('/');
    const Followed = collection === 'shoots' ? FollowedShoot : FollowedEvent;
    return <Followed key={entry.key} id={id} written={entry} memberId={uid} />;
  });
}

/** Home's list holds every coming day, so only one that has left it costs a read of its own. */
function FollowedShoot({ id, written, memberId }) {
  const source = bookingSource(id, memberId);
  const upcoming = useLive(upcomingBookingsSource(memberId));
  const listed = upcoming.data?.find(({ shootId }) => shootId === id);
  const alone = useLive(upcoming.isLive && !listed && source);
  const live = listed ? { ...upcoming, data: listed } : alone;
  const entryOf = ({ shoot, isCast }) => isCast && shootCalendarEntry(shoot, memberId);
  useFollowing(live, { path: source.key, entryOf, written, memberId });
  return null;
}

function FollowedEvent({ id, written, memberId }) {
  useFollowing(useOwnEvent(id, memberId), { path: written.key, entryOf: eventCalendarEntry, written, memberId });
  return null;
}

/** Follows the live record at `path`. `entryOf(record)` gives nothing for one that is off the member's schedule. */
function useFollowing({ data: record, isLive }, { path, entryOf, written, memberId }) {
  const showToast = useToast();
  const follow = useEffectEvent(async () => {
    const entry = record && entryOf(record);
    if (entry) await followChange(written, entry, memberId);
    else if (await followRemoval(written, memberId, !record && path)) {
      showToast(t('calendar.entry.deleteByHand', { title: written.title }), { tone: 'info' });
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
}
