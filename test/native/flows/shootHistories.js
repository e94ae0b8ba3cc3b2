import { screen, waitFor } from '@testing-library/react-native';
import { callTermsOf } from '../../../functions/shared/shoots/terms.js';
import { bookingSource, upcomingBookingsSource } from '../../../src/firebase/bookings';
import { findSavedRead } from '../../../src/storage/savedReads';
import { phoneCalendar } from '../mocks/calendar';
import { openApp, tap, visit } from '../support/app';
import { backend } from '../support/backend';

const STEPS = 16;

const isOn = ({ status }) => status !== 'cancelled';
const itemOf = ({ id }) => phoneCalendar.items.find(({ notes }) => notes.includes(`shoots/${id}?`));

function expectSavedCopy(days, memberId, everyId) {
  const describeSaved = (bookings) =>
    bookings
      .filter((booking) => booking?.isCast)
      .map(({ shoot }) => ({ id: shoot.id, ...callTermsOf(shoot, memberId) }))
      .map(({ id, date, callTime, status }) => [id, date, callTime, status].join());
  const truth = days.map(({ id, date, time, status }) => [id, date, time, status].join()).sort();
  expect(describeSaved(findSavedRead(upcomingBookingsSource(memberId)).data).sort()).toEqual(truth);
  const pages = [...everyId].map((id) => findSavedRead(bookingSource(id, memberId))?.data);
  expect(describeSaved(pages).sort()).toEqual(truth);
}

function expectCalendar(days) {
  const added = days.filter(itemOf);
  expect(phoneCalendar.items).toHaveLength(added.length);
  for (const day of added) {
    const title = { option: /^Option/, confirmed: /^Shoot/, cancelled: /^Cancelled/ }[day.status];
    expect(itemOf(day)).toMatchObject({
      startDate: new Date(day.startsAt).toISOString(),
      title: expect.stringMatching(title),
    });
  }
}

async function addToCalendar(day) {
  await visit(`shoots/${day.id}`);
  await tap('Add to calendar');
  await waitFor(() => expect(itemOf(day)).toBeDefined());
  await tap('Back');
}

// Each of the three members holds the phone for one seed. Their mail is checked in test/server/shootHistories.test.js.
test.each([0, 1, 2])('Home, the saved copy and the calendar follow a random history (seed %i)', async (seed) => {
  const [staff, ...members] = await backend.addMembers([{ role: 'staff' }, {}, {}]);
  const member = await backend.addPerson();
  members.splice(seed, 0, member);
  await openApp(member);

  const everyId = new Set();
  for (const step of await backend.historyOf(seed, STEPS)) {
    await backend.playStep({ staff, members }, step);
    const days = await backend.trueDaysOf(member);
    const lead = await backend.trueLeadOf(days);
    days.forEach(({ id }) => everyId.add(id));
    await waitFor(() => {
      expectSavedCopy(days, member.id, everyId);
      expectCalendar(days);
      const leadingCalls = screen.queryAllByText(/^\d\d:\d\d$/).map(({ props }) => props.children);
      expect(leadingCalls).toEqual(lead ? [lead.time] : []);
    });
    for (const day of days.filter((each) => isOn(each) && !itemOf(each))) await addToCalendar(day);
  }
  expect(everyId.size).toBeGreaterThan(0);
});
