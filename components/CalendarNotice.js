import { openSettings } from 'expo-linking';
import { t } from '../functions/shared/language.js';
import { Notice } from './Notice';

/** What stands between a `useCalendarEntry` and the phone's calendar, if anything. */
export function CalendarNotice({ calendar }) {
  return (
    <>
      {calendar.isOutOfDate && (
        <Notice
          icon="alert-circle-outline"
          message={t('calendar.entry.outOfDate')}
          action={{ label: t('calendar.entry.update'), onPress: calendar.add }}
        />
      )}
      {calendar.isRefused && (
        <Notice
          icon="calendar-outline"
          message={t('calendar.entry.refused')}
          action={{ label: t('common.openSettings'), onPress: openSettings }}
        />
      )}
    </>
  );
}
