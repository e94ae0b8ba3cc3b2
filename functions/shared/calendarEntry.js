// An entry is `{ key, title, startsAt, endsAt, timeZone, location, notes, isCancelled }`, and has `wholeDay`
// (YYYY-MM-DD) while its time is not known. Its key is the path of its deep link.
import { t } from './language.js';

export const CALENDAR_REMINDER_MINUTES = 120;

const SILENT = '&silent';
const APP_LINK = /kulis:\/\/((?:shoots|events)\/[\w-]+)\?for=([\w-]+)(&(?:amp;)?silent)?/g;

export const hasReminder = ({ isCancelled, wholeDay }) => !isCancelled && !wholeDay;

export const calendarTitleOf = ({ title, isCancelled }) =>
  isCancelled ? t('calendar.entry.cancelled', { title }) : title;

/** The link opens the app, and is how it finds the entry again. It names the member: siblings may share a phone. */
export function calendarNotesOf(entry, memberId) {
  const link = `kulis://${entry.key}?for=${memberId}${hasReminder(entry) ? '' : SILENT}`;
  return [entry.notes, t('calendar.entry.open', { link })].filter(Boolean).join('\n\n');
}

/** Gives `{ key, hadReminder }` if Kulis wrote a calendar item's `notes` for this member. */
export function readCalendarNotes(notes, memberId) {
  const [, key, owner, silent] = [...(notes ?? '').matchAll(APP_LINK)].at(-1) ?? [];
  return owner === memberId ? { key, hadReminder: !silent } : undefined;
}
