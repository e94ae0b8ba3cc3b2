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
  calendarNotesOf,
  calendarTitleOf,
  hasReminder,
  readCalendarNotes,
} from '../../functions/shared/calendarEntry.js';
import { DAY_MS, shiftDay } from '../../functions/shared/days.js';
import { t } from '../../functions/shared/language.js';
import { Refusal } from '../../functions/shared/refusal.js';
import { dayToDate } from '../../utils/dates';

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

/**
 * The member's items around `instant`, as `found: [{ item, key, hadReminder }]`, and the calendars that were `readable`
 * and `unreadable`. Items are found by the link in their notes. A stored id would go at sign-out, and on iOS
 * `ExpoCalendarEvent.get` looks up another identifier than the `id` that it gives out.
 */
async function searchAround(instant, memberId) {
  const [from, to] = [new Date(instant - SEARCH_MS), new Date(instant + SEARCH_MS)];
  const search = { found: [], readable: [], unreadable: [] };
  // The module's own `listEvents` gives items whose `update` does not take dates.
  // One at a time: on Android, searches share a date parser that is not safe across threads.
  for (const calendar of await listWritableCalendars()) {
    const items = await calendar.listEvents(from, to).catch(() => null);
    (items ? search.readable : search.unreadable).push(calendar);
    for (const item of items ?? []) {
      const ours = readCalendarNotes(item.notes, memberId);
      if (ours) search.found.push({ item, ...ours });
    }
  }
  return search;
}

/** `isInDoubt` says that no item was found, but one may be in a calendar that could not be read. */
async function searchFor(entry, memberId) {
  const search = await searchAround(entry.startsAt, memberId);
  const found = search.found.filter(({ key }) => key === entry.key);
  return { ...search, found, isInDoubt: found.length === 0 && search.unreadable.length > 0 };
}

/** The phone's usual calendar, unless an item could not be found again in it and can in another. */
function chooseCalendar({ readable, unreadable }) {
  const calendars = readable.length > 0 ? readable : unreadable;
  if (calendars.length === 0) throw new Refusal(t('calendar.entry.noCalendar'));
  const usual = Platform.OS === 'ios' ? getDefaultCalendarSync() : calendars.find(({ isPrimary }) => isPrimary);
  return calendars.find(({ id }) => id === usual?.id) ?? calendars[0];
}

function timesOf({ startsAt, endsAt, timeZone, wholeDay }) {
  if (!wholeDay) return { startDate: new Date(startsAt), endDate: new Date(endsAt), timeZone };
  // iOS takes a whole day on the phone's own clock, and Android from one UTC midnight to the next.
  if (Platform.OS === 'ios') return { startDate: dayToDate(wholeDay), endDate: dayToDate(wholeDay) };
  return { startDate: new Date(wholeDay), endDate: new Date(shiftDay(wholeDay, 1)), timeZone: 'UTC' };
}

function detailsOf(entry, memberId) {
  const times = timesOf(entry);
  return {
    ...times,
    ...(Platform.OS === 'android' && { endTimeZone: times.timeZone }),
    allDay: Boolean(entry.wholeDay),
    title: calendarTitleOf(entry),
    location: entry.location,
    notes: calendarNotesOf(entry, memberId),
  };
}

const alarmsOf = (entry) => (hasReminder(entry) ? [REMINDER] : []);

async function rewriteItems(found, entry, memberId) {
  const details = detailsOf(entry, memberId);
  for (const { item, hadReminder } of found) {
    // The iOS module sets the times before it clears "all day", so they are set once more after.
    if (item.allDay && !details.allDay) await item.update(details);
    // Reminders that the member has changed stay, unless it is cancelled, back on, or has just got its time.
    await item.update({ ...details, ...(hadReminder !== hasReminder(entry) && { alarms: alarmsOf(entry) }) });
  }
}

/** The only call that may prompt. Resolves to 'added', 'updated' or 'no-access'; on web, to 'downloaded'. */
export async function addToCalendar(entry, memberId) {
  if (!(await requestCalendarPermissions()).granted) return 'no-access';
  return inTurn(async () => {
    const search = await searchFor(entry, memberId);
    await rewriteItems(search.found, entry, memberId);
    if (search.found.length > 0) return 'updated';
    await chooseCalendar(search).createEvent({ ...detailsOf(entry, memberId), alarms: alarmsOf(entry) });
    return 'added';
  });
}

/** Calls `work(found)` with an entry's items, or resolves to 'no-access' if they are out of reach. */
const withItemsOf = (entry, memberId, work) =>
  inTurn(async () => {
    if (!(await hasAccess())) return 'no-access';
    const { found, isInDoubt } = await searchFor(entry, memberId);
    return isInDoubt ? 'no-access' : work(found);
  });

/** Resolves to 'updated', 'no-access', or 'missing' for an item that the member has deleted. */
export const updateInCalendar = (entry, memberId) =>
  withItemsOf(entry, memberId, async (found) => {
    await rewriteItems(found, entry, memberId);
    return found.length > 0 ? 'updated' : 'missing';
  });

/** Resolves to 'removed' or 'no-access'. */
export const removeFromCalendar = (entry, memberId) =>
  withItemsOf(entry, memberId, async (found) => {
    for (const { item } of found) await item.delete();
    return 'removed';
  });

/** What Kulis once added for this member and starts after `since`, as `{ key, title, startsAt }`. */
export async function listInCalendar(memberId, since) {
  if (!(await hasAccess())) return [];
  const { found } = await inTurn(() => searchAround(since + SEARCH_MS, memberId));
  return found.map(({ key, item }) => ({ key, title: item.title, startsAt: Date.parse(item.startDate) }));
}
