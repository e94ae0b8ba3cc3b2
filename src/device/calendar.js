import {
  AlarmMethod,
  EntityTypes,
  getCalendarPermissions,
  getCalendars,
  getDefaultCalendarSync,
  requestCalendarPermissions,
} from 'expo-calendar';
import { Platform } from 'react-native';
import {
  CALENDAR_REMINDER_MINUTES,
  calendarKeyIn,
  calendarNotesOf,
  calendarTitleOf,
  CANCELLED_TITLE_PREFIX,
} from '../../functions/shared/calendarEntry.js';
import { DAY_MS } from '../../functions/shared/days.js';
import { Refusal } from '../../functions/shared/refusal.js';

/** Wide enough to find an item whose year was mistyped and then corrected. */
const SEARCH_MS = 400 * DAY_MS;
const REMINDER = { relativeOffset: -CALENDAR_REMINDER_MINUTES, method: AlarmMethod.ALERT };

let lastWork = Promise.resolve();

/** One search-then-write at a time, or two could both find nothing and both create. */
function inTurn(work) {
  const result = lastWork.then(work);
  lastWork = result.catch(() => {});
  return result;
}

const hasAccess = async () => (await getCalendarPermissions()).granted;

async function listWritableCalendars() {
  // Without the type, iOS also demands access to Reminders. Android cannot search a hidden calendar.
  const calendars = await getCalendars(EntityTypes.EVENT);
  return calendars.filter(({ allowsModifications, isVisible }) => allowsModifications && isVisible !== false);
}

async function chooseCalendar() {
  const calendars = await listWritableCalendars();
  if (calendars.length === 0)
    throw new Refusal('This phone has no calendar yet. Set one up in its Calendar app first.');
  if (Platform.OS === 'ios') return getDefaultCalendarSync();
  return calendars.find(({ isPrimary }) => isPrimary) ?? calendars[0];
}

// Items are found by the link in their notes. A stored id would go at sign-out, and on iOS
// `ExpoCalendarEvent.get` looks up another identifier than the `id` that it gives out.
async function listItemsAround(instant) {
  const [from, to] = [new Date(instant - SEARCH_MS), new Date(instant + SEARCH_MS)];
  const lists = [];
  // The module's own `listEvents` gives items whose `update` does not take dates.
  // One at a time: on Android, searches share a date parser that is not safe across threads.
  for (const calendar of await listWritableCalendars()) lists.push(await calendar.listEvents(from, to));
  return lists.flat();
}

async function findItems({ key, startsAt }, memberId) {
  return (await listItemsAround(startsAt)).filter(({ notes }) => calendarKeyIn(notes, memberId) === key);
}

const alarmsOf = ({ isCancelled }) => (isCancelled ? [] : [REMINDER]);

const detailsOf = (entry, memberId) => ({
  title: calendarTitleOf(entry),
  startDate: new Date(entry.startsAt),
  endDate: new Date(entry.endsAt),
  timeZone: entry.timeZone,
  ...(Platform.OS === 'android' && { endTimeZone: entry.timeZone }),
  location: entry.location,
  notes: calendarNotesOf(entry, memberId),
});

async function rewriteItems(entry, memberId) {
  const items = await findItems(entry, memberId);
  for (const item of items) {
    // Reminders that the member has changed stay, unless it is cancelled or back on.
    const resetsAlarms = entry.isCancelled || item.title?.startsWith(CANCELLED_TITLE_PREFIX);
    await item.update({ ...detailsOf(entry, memberId), ...(resetsAlarms && { alarms: alarmsOf(entry) }) });
  }
  return items.length > 0;
}

/** The only call that may prompt. Resolves to 'added', 'updated' or 'no-access'; on web, to 'downloaded'. */
export async function addToCalendar(entry, memberId) {
  if (!(await requestCalendarPermissions()).granted) return 'no-access';
  return inTurn(async () => {
    if (await rewriteItems(entry, memberId)) return 'updated';
    const calendar = await chooseCalendar();
    await calendar.createEvent({ ...detailsOf(entry, memberId), alarms: alarmsOf(entry) });
    return 'added';
  });
}

/** Resolves to 'updated', 'no-access', or 'missing' for an item that the member has deleted. */
export const updateInCalendar = (entry, memberId) =>
  inTurn(async () => {
    if (!(await hasAccess())) return 'no-access';
    return (await rewriteItems(entry, memberId)) ? 'updated' : 'missing';
  });

/** Resolves to 'removed' or 'no-access'. */
export const removeFromCalendar = (entry, memberId) =>
  inTurn(async () => {
    if (!(await hasAccess())) return 'no-access';
    for (const item of await findItems(entry, memberId)) await item.delete();
    return 'removed';
  });

/** What Kulis once added for this member and starts after `since`, as `{ key, title, startsAt }`. */
export async function listInCalendar(memberId, since) {
  if (!(await hasAccess())) return [];
  return (await inTurn(() => listItemsAround(since + SEARCH_MS)))
    .map(({ notes, title, startDate }) => ({
      key: calendarKeyIn(notes, memberId),
      title,
      startsAt: Date.parse(startDate),
    }))
    .filter(({ key }) => key);
}
