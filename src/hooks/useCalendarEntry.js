import { useState } from 'react';
import { useSession } from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import { t } from '../../functions/shared/language.js';
import { addToCalendar } from '../device/calendar';
import { describeFailure } from '../firebase/failures';
import { CALENDAR_ENTRIES, isSameEntry, rememberEntry } from '../storage/calendarEntries';
import { usePreference } from './usePreference';

/**
 * "Add to calendar" for a shoot's or an event's entry; pass the result to `CalendarNotice` as well.
 * It needs no server, so it works offline. Keep `add` within reach once `isAdded`: the member may have deleted the item.
 */
export function useCalendarEntry(entry) {
  const { uid } = useSession();
  const showToast = useToast();
  const [entries] = usePreference(CALENDAR_ENTRIES, {});
  const [isBusy, setIsBusy] = useState(false);
  const [isRefused, setIsRefused] = useState(false);

  async function add() {
    setIsBusy(true);
    setIsRefused(false);
    try {
      const outcome = await addToCalendar(entry, uid);
      if (outcome === 'no-access') return setIsRefused(true);
      rememberEntry(entry);
      const isWholeDay = outcome === 'added' && entry.wholeDay;
      showToast(isWholeDay ? t('calendar.entry.addedWholeDay') : t(`calendar.entry.outcome.${outcome}`));
    } catch (error) {
      showToast(describeFailure(error), { tone: 'danger' });
    } finally {
      setIsBusy(false);
    }
  }

  const added = entries[entry.key];
  const isOutOfDate = Boolean(added?.isStuck) && !isSameEntry(added.entry, entry);
  return { add, isBusy, isAdded: Boolean(added), isRefused, isOutOfDate };
}
