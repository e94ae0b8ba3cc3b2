import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking, Platform } from 'react-native';
import { followRemoval } from '../../../screens/calendar/followEntry';
import { endSignIn } from '../../../src/firebase/auth';
import { CALENDAR_ENTRIES } from '../../../src/storage/calendarEntries';
import { readPreference } from '../../../src/storage/preferences';
import { EVENT_DAY, sampleEvent } from '../../support/sampleEvent';
import { phoneCalendar } from '../mocks/calendar';
import { openApp, sees, tap, visit } from '../support/app';
import { backend } from '../support/backend';

const REMINDER = { relativeOffset: -120, method: 'alert' };
const OUT_OF_DATE = 'The entry in your calendar is out of date.';

const utc = (clock) => `${EVENT_DAY}T${clock}:00.000Z`;
const holds = (...items) => waitFor(() => expect(phoneCalendar.items).toMatchObject(items));

async function openEvent() {
  const [staff, member] = [await backend.addStaff(), await backend.addPerson()];
  const { id } = await backend.actAs(staff, 'saveEvent', sampleEvent());
  await openApp(member);
  await visit(`events/${id}`);
  return { id, staff, member, change: (changes) => backend.changeEvent(staff, { id }, changes) };
}

async function addToCalendar() {
  await tap(/^Add to calendar/);
  await sees(/^Added to your calendar/);
}

async function signOut() {
  await endSignIn();
  await screen.findByLabelText('Password');
  screen.unmount();
}

test('acceptance 10: with calendar permission denied, an explanation links to Settings', async () => {
  phoneCalendar.answer = 'denied';
  await openEvent();
  await tap('Add to calendar');
  await sees(/^Kulis needs full calendar access/);
  await tap('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  expect(phoneCalendar).toMatchObject({ requests: 1, items: [] });

  Object.assign(phoneCalendar, { permission: 'granted', hasAccount: false });
  await tap('Add to calendar');
  await sees(/^This phone has no calendar yet/);
  expect(screen.queryByText('Open Settings')).toBeNull();
});

test('an event is one entry however often it is added, and stays deleted until added again', async () => {
  const { change } = await openEvent();
  await addToCalendar();
  await tap('Add to calendar');
  await sees('Your calendar entry is up to date');
  await holds({
    calendarId: 'personal',
    title: 'Denim casting',
    location: 'Atölye Bomonti, İstanbul',
    startDate: utc('11:00'),
    endDate: utc('14:00'),
    timeZone: 'Europe/Istanbul',
    alarms: [REMINDER],
  });

  phoneCalendar.items = [];
  await change({ venue: 'Hall B' });
  await waitFor(() => expect(readPreference(CALENDAR_ENTRIES)).toEqual({}));
  await holds();
  await addToCalendar();
  await holds({ location: 'Hall B, İstanbul' });
});

test('an entry outlives the session, and follows again after the next sign-in', async () => {
  const { id, staff, member, change } = await openEvent();
  await addToCalendar();
  const ownAlarms = (phoneCalendar.items[0].alarms = [{ relativeOffset: -30 }]);
  await signOut();
  const written = { key: `events/${id}`, startsAt: Date.parse(utc('11:00')) };
  await expect(followRemoval(written, member.id, written.key)).rejects.toMatchObject({ code: 'permission-denied' });

  await change({ startTime: '15:30' });
  await openApp(member);
  await holds({ startDate: utc('12:30'), alarms: ownAlarms });
  expect(phoneCalendar.requests).toBe(1);

  await visit(/kulis:\/\/(\S+)/.exec(phoneCalendar.items[0].notes)[1]);
  await tap('Add to calendar');
  await sees('Your calendar entry is up to date');
  await backend.actAs(staff, 'cancelEvent', { id });
  await holds({ title: 'Cancelled: Denim casting', alarms: [] });
});

test('without permission a changed entry is out of date, until the member returns from Settings', async () => {
  const { change } = await openEvent();
  await addToCalendar();
  phoneCalendar.permission = 'denied';
  AppState.addEventListener.mockClear();
  await change({ startTime: '15:30' });
  await sees(OUT_OF_DATE);
  expect(phoneCalendar).toMatchObject({ requests: 1, items: [{ startDate: utc('11:00') }] });

  phoneCalendar.permission = 'granted';
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, onChange]) => onChange('active')));
  await holds({ startDate: utc('12:30') });
  await waitFor(() => expect(screen.queryAllByText(OUT_OF_DATE).length).toBe(0));
});

test("a shoot's entry follows a new call, a cancellation, its return, and leaving the cast", async () => {
  const [staff, member] = [await backend.addStaff(), await backend.addPerson()];
  const shoot = await backend.addShoot(staff, { date: EVENT_DAY, memberIds: [member.id] });
  const dentist = { calendarId: 'personal', title: 'Dentist', startDate: utc('06:00'), endDate: utc('07:00') };
  phoneCalendar.items.push({ ...dentist });
  await openApp(member);
  await visit(`shoots/${shoot.id}`);
  expect(phoneCalendar.requests).toBe(0);
  await addToCalendar();
  await holds(dentist, { startDate: utc('06:00'), alarms: [REMINDER] });

  await backend.changeShoot(staff, shoot, { callTime: '06:30' });
  await holds(dentist, { startDate: utc('03:30'), alarms: [REMINDER] });
  await backend.changeShoot(staff, shoot, { status: 'cancelled' });
  await holds(dentist, { title: expect.stringMatching(/^Cancelled: /), alarms: [] });
  await backend.changeShoot(staff, shoot, { status: 'confirmed' });
  await holds(dentist, { title: expect.not.stringMatching(/Cancelled/), alarms: [REMINDER] });
  await backend.changeShoot(staff, shoot, { memberIds: [] });
  await holds(dentist);
});

test('one unreadable calendar neither stops an entry nor loses one', async () => {
  phoneCalendar.unreadableIds = ['office'];
  const { change } = await openEvent();
  await addToCalendar();
  await change({ startTime: '15:30' });
  await holds({ calendarId: 'personal', startDate: utc('12:30') });

  phoneCalendar.unreadableIds = ['personal'];
  await change({ startTime: '16:00' });
  await sees(OUT_OF_DATE);
  phoneCalendar.unreadableIds = [];
  await tap('Update entry');
  await holds({ calendarId: 'personal', startDate: utc('13:00') });
});

test('a withdrawn invitation leaves the calendar', async () => {
  const { member, change } = await openEvent();
  await change({ invite: [member.id] });
  await addToCalendar();
  await change({ uninvite: [member.id] });
  await holds();
});

test('an option with no time is a whole day, and then runs from the pickup to the end', async () => {
  const [staff, member] = [await backend.addStaff(), await backend.addPerson()];
  const shoot = await backend.addShoot(staff, {
    status: 'option',
    date: EVENT_DAY,
    callTime: '',
    memberIds: [member.id],
  });
  await openApp(member);
  await visit(`shoots/${shoot.id}`);
  await addToCalendar();
  const onAndroid = Platform.OS === 'android' && { startDate: utc('00:00'), timeZone: 'UTC' };
  await holds({ title: 'Option: Spring knitwear lookbook', allDay: true, alarms: [], ...onAndroid });

  const schedule = [{ time: '06:00', label: 'Pickup' }];
  await backend.changeShoot(staff, shoot, { status: 'confirmed', callTime: '09:00', endTime: '17:00', schedule });
  await holds({
    title: 'Shoot: Spring knitwear lookbook',
    allDay: false,
    startDate: utc('03:00'),
    endDate: utc('14:00'),
    timeZone: 'Europe/Istanbul',
    alarms: [REMINDER],
  });
});
