// Stands in for expo-calendar's Swift and Kotlin, with the refusals that they make. Its own JavaScript still runs.
import { Platform } from 'react-native';

// Kulis runs in a build of its own, and in Expo Go the library disables itself.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

/** `permission` is undetermined, granted or denied; `answer` is what the user will say to the prompt. */
export const phoneCalendar = {};
beforeEach(() => {
  Object.assign(phoneCalendar, {
    permission: 'undetermined',
    answer: 'granted',
    requests: 0,
    hasAccount: true,
    items: [],
    unreadableIds: [],
  });
});

function requireAccess() {
  if (phoneCalendar.permission !== 'granted') throw new Error('CALENDAR permission is required');
}

function requireDates(...dates) {
  if (!dates.every((date) => typeof date === 'string')) throw new Error('A date must arrive as text');
}

class ExpoCalendarEvent {
  constructor(item) {
    Object.assign(this, item, { item });
  }

  async update(details) {
    requireAccess();
    requireDates(details.startDate, details.endDate);
    Object.assign(this.item, details);
  }

  async delete() {
    requireAccess();
    phoneCalendar.items = phoneCalendar.items.filter((item) => item !== this.item);
  }
}

class ExpoCalendar {
  constructor(id, allowsModifications, androidFields) {
    Object.assign(this, { id, allowsModifications }, Platform.OS === 'android' && androidFields);
  }

  async createEvent(details) {
    requireAccess();
    requireDates(details.startDate, details.endDate);
    phoneCalendar.items.push({ ...details, calendarId: this.id });
    return new ExpoCalendarEvent(phoneCalendar.items.at(-1));
  }

  async listEvents(from, to) {
    requireAccess();
    requireDates(from, to);
    if (phoneCalendar.unreadableIds.includes(this.id)) throw new Error('Cursor returned by query is null');
    if (phoneCalendar.isSearching) throw new Error('Two threads are using one date parser');
    phoneCalendar.isSearching = true;
    await new Promise(setImmediate);
    phoneCalendar.isSearching = false;
    return phoneCalendar.items
      .filter(({ calendarId, startDate, endDate }) => calendarId === this.id && endDate >= from && startDate <= to)
      .map((item) => new ExpoCalendarEvent(item));
  }
}

const personalCalendar = () => new ExpoCalendar('personal', true, { isVisible: true, isPrimary: true });
const describePermission = () => ({
  status: phoneCalendar.permission,
  granted: phoneCalendar.permission === 'granted',
});

export const nativeCalendar = {
  ExpoCalendar,
  ExpoCalendarEvent,
  ExpoCalendarAttendee: class {},
  ExpoCalendarReminder: class {},
  getCalendarPermissions: async () => describePermission(),
  async requestCalendarPermissions() {
    phoneCalendar.requests += 1;
    if (phoneCalendar.permission === 'undetermined') phoneCalendar.permission = phoneCalendar.answer;
    return describePermission();
  },
  async getCalendars(type) {
    requireAccess();
    if (Platform.OS === 'ios' && type !== 'event') throw new Error('REMINDERS permission is required');
    return [
      new ExpoCalendar('holidays', false, { isVisible: true, isPrimary: false }),
      ...(phoneCalendar.hasAccount
        ? [
            new ExpoCalendar('old account', true, { isVisible: false, isPrimary: true }),
            new ExpoCalendar('office', true, { isVisible: true, isPrimary: false }),
            personalCalendar(),
          ]
        : []),
    ];
  },
  ...(Platform.OS === 'ios' && { getDefaultCalendarSync: personalCalendar }),
};

globalThis.expo.modules.CalendarNext = nativeCalendar;
