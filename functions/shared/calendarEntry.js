// An entry is `{ key, title, startsAt, endsAt, timeZone, location, notes, isCancelled }`. Its key is its record's path.

export const CALENDAR_REMINDER_MINUTES = 120;
export const CANCELLED_TITLE_PREFIX = 'Cancelled: ';

const APP_LINK = /kulis:\/\/((?:shoots|events)\/[\w-]+)\?for=([\w-]+)/g;

export const calendarTitleOf = ({ title, isCancelled }) => (isCancelled ? CANCELLED_TITLE_PREFIX + title : title);

/** The link opens the app, and is how it finds the entry again. It names the member: siblings may share a phone. */
export function calendarNotesOf({ key, notes }, memberId) {
  return [notes, `Open in Kulis: kulis://${key}?for=${memberId}`].filter(Boolean).join('\n\n');
}

/** The key in a calendar item's notes, if Kulis added the item for this member. */
export function calendarKeyIn(notes, memberId) {
  const [, key, owner] = [...(notes ?? '').matchAll(APP_LINK)].at(-1) ?? [];
  return owner === memberId ? key : undefined;
}
