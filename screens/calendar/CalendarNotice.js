import { openSettings } from 'expo-linking';
import { Notice } from '../../components/Notice';

/** What stands between a `useCalendarEntry` and the phone's calendar, if anything. */
export function CalendarNotice({ calendar }) {
  return (
    <>
      {calendar.isOutOfDate && (
        <Notice
          icon="alert-circle-outline"
          message="The entry in your calendar is out of date."
          action={{ label: 'Update entry', onPress: calendar.add }}
        />
      )}
      {calendar.isRefused && (
        <Notice
          icon="calendar-outline"
          message="Kulis needs full calendar access to add the reminder and to move it when plans change. Allow it in Settings, then try again."
          action={{ label: 'Open Settings', onPress: openSettings }}
        />
      )}
    </>
  );
}
