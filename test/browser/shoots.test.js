import { readFile } from 'node:fs/promises';
import { FieldValue } from '../../functions/core/admin.js';
import { instantOf } from '../../functions/core/time.js';
import { db } from '../support/database.js';
import { actAs, addPerson, addStaff } from '../support/people.js';
import {
  addProject,
  addShoot,
  answer,
  bookingOf,
  callIn,
  changeShoot,
  dayFromToday,
  daysOfJob,
  setStatus,
} from '../support/shoots.js';
import { expect, test } from './support/test.js';

const COMING = "I'll be there";
const ANSWERED = 'The agency knows you are coming';

/** Gives the address that tapping `control` hands to the browser, without going there. */
async function addressOpenedBy(phone, control) {
  await phone.page.evaluate(() => void (window.open = (url) => (window.opened = url)));
  await control.click();
  return phone.page.evaluate(() => window.opened);
}

const setAgencyPhone = (staff) => actAs(staff, 'saveAgencyContact', { changes: { phone: '0501 234 56 00' } });
const isSaved = (phone, text) =>
  phone.page.waitForFunction((words) => JSON.stringify(localStorage).includes(words), text);

test('a call moves from 09:00 to 06:30, each sees what is new to them, and it opens with no signal', async ({
  openPhone,
}) => {
  const [staff, ipek, can] = await Promise.all([addStaff(), addPerson(), addPerson({ fullName: 'Can Demir' })]);
  const shoot = await addShoot(staff, { memberIds: [ipek.id, can.id], prepNotes: '- Dry hair\n- Natural nails' });
  await Promise.all([ipek, can].map((member) => answer(member, shoot)));
  await addShoot(staff, {
    projectId: (await addProject(staff, { title: 'Night film' })).id,
    date: dayFromToday(9),
    callTime: '18:00',
    memberIds: [ipek.id],
    directions: 'Pier 2, blue gate',
    contactName: 'Burcu',
    schedule: [{ time: '02:00', label: 'Wrap' }],
    costumeNotes: '- Warm coat',
  });
  const [hers, his] = await Promise.all([ipek, can].map((person) => openPhone(person)));
  await hers.sees('09:00');

  await changeShoot(staff, shoot, { callTime: '06:30' });
  await hers.sees('Time changed');
  await hers.tap('See what changed');
  await hers.sees('06:30');
  await hers.sees(/^was 09:00 · changed /);
  await hers.tap(COMING);
  await hers.sees(ANSWERED);
  await hers.role('checkbox', 'Dry hair').click();

  await changeShoot(staff, shoot, { location: 'Basement studio, Karaköy' });
  await his.tap('See what changed');
  await his.sees(/^was 09:00/);
  await his.sees('was Studio 4, Maslak');
  await hers.sees('was Studio 4, Maslak');
  await hers.seesNo(/^was 09:00/);
  await hers.tap(COMING);
  await hers.sees(ANSWERED);

  await hers.goOffline();
  await hers.visit('/');
  await hers.sees('Offline');
  await hers.tap('Open call sheet');
  for (const words of ['06:30', 'Basement studio, Karaköy', /^Last updated/]) await hers.sees(words);
  await hers.role('checkbox', 'Natural nails').click();
  await expect(hers.page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await hers.tap('Back');
  await hers.tapTab('Work');
  await hers.tap(/Night film.*New booking/);
  for (const words of ['18:00', 'Pier 2, blue gate', 'On set: Burcu', 'Wrap · next day', 'Warm coat']) {
    await hers.sees(words);
  }
});

test('a phone in New York shows, shares and files an Istanbul call in Istanbul time', async ({ openPhone }) => {
  const [staff, member] = await Promise.all([addStaff(), addPerson()]);
  await addShoot(staff, {
    date: '2098-03-15',
    endTime: '17:00',
    schedule: [{ time: '06:00', label: 'Pickup' }],
    memberIds: [member.id],
    location: 'Işık & Gölge #4',
    contactPhone: '0501 234 56 01',
    costumeNotes: '- Heels as in www.example.com/looks.',
  });
  const permissions = ['clipboard-read', 'clipboard-write'];
  const phone = await openPhone(member, { timezoneId: 'America/New_York', permissions });
  await phone.sees('Istanbul time');
  await phone.tap('See the booking');
  for (const words of ['Your call · Saturday 15 March 2098', '09:00', 'Istanbul time']) await phone.sees(words);
  await phone.sees('Pickup 06:00 · Until about 17:00');

  const map = new URL(await addressOpenedBy(phone, phone.button('Directions')));
  expect(map.searchParams.get('q')).toBe('Işık & Gölge #4');
  expect(await addressOpenedBy(phone, phone.button('Call set'))).toBe('tel:+905012345601');
  expect(await addressOpenedBy(phone, phone.role('link', 'example.com/looks'))).toBe('https://www.example.com/looks');

  await phone.tap('Share details');
  await phone.sees(/Copied/);
  expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toContain('2098, call 09:00 Istanbul time');
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Add to calendar')]);
  expect(await readFile(await download.path(), 'utf8')).toContain('DTSTART:20980315T030000Z\r\nDTEND:20980315T140000Z');
});

test('days booked together take one answer, and a no to one of them cancels nothing', async ({ openPhone }) => {
  const [staff, member] = await Promise.all([addStaff(), addPerson()]);
  const moreDays = [{ date: '2098-03-16' }, { date: '2098-03-17' }];
  const job = await addShoot(staff, { status: 'option', date: '2098-03-15', moreDays, memberIds: [member.id] });
  const days = await daysOfJob(job);
  const answers = () => Promise.all(days.map(async (day) => (await bookingOf(member, day)).answer));
  const phone = await openPhone(member);
  await phone.tap('See the booking');
  await phone.sees('Shoot · Day 1 of 3');
  await changeShoot(staff, days[2], { location: 'Pier 2' });
  await phone.sees('Sunday 16 March 2098 · 09:00');
  await phone.sees('Place: Pier 2 was Studio 4, Maslak');
  await phone.tap("I'll hold the days");
  await phone.sees('The agency knows you are holding the day');
  expect(await answers()).toEqual(['yes', 'yes', 'yes']);

  await phone.tap(/^Sunday 16 March/);
  await phone.tap("I can't make it");
  await expect(phone.page.getByRole('checkbox', { checked: true })).toHaveText([/16 March/]);
  await phone.sees(/^This does not cancel the booking/);
  await phone.fill({ Reason: 'Exam' });
  await phone.tap('Tell the agency');
  await phone.sees(/^You told the agency you can't make it\. This does not cancel/);
  expect(await answers()).toEqual(['yes', 'no', 'yes']);
  expect(await bookingOf(member, days[1])).toMatchObject({ reason: 'Exam', isCast: true });
  await changeShoot(staff, days[1], { callTime: '14:00' });
  await phone.tap("I still can't make it");
  await phone.seesNo("I still can't make it");
  await expect.poll(() => bookingOf(member, days[1])).toMatchObject({ reason: 'Exam', isWaiting: false });
  await phone.tap('I can make it after all');
  await phone.sees('The agency knows you are holding the day');

  for (const day of days) await setStatus(staff, day, [member], 'released');
  await phone.visit('/');
  await phone.sees(/^Saturday 15 March 2098, .* and Monday 17 March/);
  await expect(phone.text('Option released')).toHaveCount(1);
  await phone.seesNo(/no longer booked/i);
  await phone.tap('Got it');
  await phone.seesNo('Option released');
});

test("running late is told from Home, and with no signal the agency's phone is at hand", async ({ openPhone }) => {
  const [staff, member] = await Promise.all([addStaff(), addPerson()]);
  await setAgencyPhone(staff);
  const shoot = await addShoot(staff, { ...callIn(45), memberIds: [member.id] });
  await answer(member, shoot);
  const phone = await openPhone(member);
  await isSaved(phone, '+905012345600');

  await phone.goOffline();
  await phone.visit('/');
  await phone.tap('Running late');
  await phone.tapTab('20 min');
  await phone.tap('Tell the agency');
  await phone.sees(/offline, so nothing was sent/);
  expect(await addressOpenedBy(phone, phone.button('Call agency'))).toBe('tel:+905012345600');

  await phone.goOnline();
  await phone.seesNo('Offline');
  await phone.tap('Tell the agency');
  await phone.sees('The agency knows you will be 20 minutes late');
  await phone.tap('Open call sheet');
  await phone.sees(/^Agency: .*501\s234\s56\s00$/);
  await phone.tap('Running late');
  await phone.tap("I'll be on time after all");
  await phone.sees(ANSWERED);
});

test('new notes are marked until they have been seen, and ask for no answer', async ({ openPhone }) => {
  const [staff, member] = await Promise.all([addStaff(), addPerson()]);
  const shoot = await addShoot(staff, { memberIds: [member.id], prepNotes: '- Dry hair', costumeNotes: '- Heels' });
  await answer(member, shoot);
  const phone = await openPhone(member);
  await changeShoot(staff, shoot, { prepNotes: '- Dry hair\n- Bring your passport' });
  await phone.sees('Updated');
  await phone.tap('Open call sheet');
  await expect.poll(async () => (await bookingOf(member, shoot)).news).toEqual([]);
  await changeShoot(staff, shoot, { directions: 'Side door' });
  for (const words of ['Updated: On arrival and Preparation', ANSWERED]) await phone.sees(words);
  await expect(phone.text('Updated')).toHaveCount(2);
  await phone.tap('Back');
  await phone.seesNo('Updated');
});

test('Home keeps a shoot through its day, carries the news of later ones, and saves them all', async ({
  openPhone,
}) => {
  const [staff, member] = await Promise.all([addStaff(), addPerson()]);
  const shoots = [];
  for (const [days, callTime] of Object.entries({ 1: '07:00', 4: '08:00', 6: '10:00' })) {
    shoots.push(await addShoot(staff, { date: dayFromToday(Number(days)), callTime, memberIds: [member.id] }));
    await answer(member, shoots.at(-1));
  }
  const [first, second, third] = shoots;
  const phone = await openPhone(member);

  await changeShoot(staff, second, { status: 'cancelled' });
  await phone.tap(/08:00.*Cancelled/);
  await phone.tap("Got it, it's cancelled");
  await phone.sees('The agency knows you have seen this');
  await phone.tap('Back');
  await phone.seesNo('Cancelled');

  await changeShoot(staff, third, { location: 'Studio 9' });
  await phone.sees('Place changed');
  await changeShoot(staff, third, { location: third.location });
  await phone.sees('Changed back');

  const { id, ...booking } = await bookingOf(member, third);
  const batch = db.batch();
  for (let day = 10; day < 70; day++) {
    const shoot = { ...booking.shoot, id: `series-${day}`, location: `Set ${day}` };
    batch.set(db.doc(`bookings/${shoot.id}_${member.id}`), { ...booking, shoot, shootId: shoot.id, jobId: shoot.id });
  }
  await batch.commit();
  await isSaved(phone, 'Set 69');

  await phone.goOffline();
  await phone.page.clock.setFixedTime(instantOf(first.date, '23:50'));
  await phone.visit('/');
  for (const words of ['Your shoot · today', '07:00']) await phone.sees(words);
  await phone.page.clock.setFixedTime(first.closesAt.toDate());
  await phone.visit('/');
  await phone.sees('10:00');
  await phone.visit('/shoots/series-69');
  await phone.sees('Set 69');
});

test('a shoot that wrapped at 10:00 gives the lead of Home to the one at 19:00', async ({ openPhone }) => {
  const [staff, member] = await Promise.all([addStaff(), addPerson()]);
  const { date } = await addShoot(staff, { callTime: '06:00', endTime: '10:00', memberIds: [member.id] });
  await addShoot(staff, { callTime: '19:00', memberIds: [member.id] });
  const phone = await openPhone(member);
  await phone.sees('06:00');
  await phone.goOffline();
  for (const [clock, lead] of Object.entries({ '09:59': '06:00', '10:01': '19:00' })) {
    await phone.page.clock.setFixedTime(instantOf(date, clock));
    await phone.visit('/');
    await expect(phone.text(/^\d\d:\d\d$/)).toHaveText([lead]);
  }
});

test('taken off after a move, she reads the day she agreed to, and no saved page says otherwise', async ({
  openPhone,
}) => {
  const [staff, member] = await Promise.all([addStaff(), addPerson()]);
  const lost = await addShoot(staff, { date: '2098-03-25', callTime: '06:45', memberIds: [member.id] });
  const { projectId } = lost;
  const cancelled = await addShoot(staff, { projectId, date: '2098-04-02', memberIds: [member.id] });
  await answer(member, [lost, cancelled]);
  const phone = await openPhone(member);
  await phone.tap('Open call sheet');
  await phone.tap(/^Project/);
  await phone.sees('Tuesday 25 March 2098');
  await phone.visit('/');

  await changeShoot(staff, lost, { date: '2098-03-28' });
  await changeShoot(staff, lost, { memberIds: [] });
  await changeShoot(staff, cancelled, { status: 'cancelled' });
  await phone.sees('Tuesday 25 March 2098 (moved to 28 March 2098)');
  await phone.sees('Your 06:45 call for Spring knitwear lookbook is off.');
  await phone.tap("Got it, I won't go");
  await phone.seesNo('No longer booked');

  await phone.goOffline();
  await phone.visit(`/shoots/${lost.id}`);
  await phone.sees('No longer booked');
  await phone.seesNo('Confirmed');
  await phone.visit(`/projects/${projectId}`);
  await expect(phone.button(/ 2098/)).toHaveText([/2 April 2098.*Cancelled/]);
});

test('taken off one night of a job, she reads that the other stands, and that it ends the next day', async ({
  openPhone,
}) => {
  const [staff, member] = await Promise.all([addStaff(), addPerson()]);
  const nights = { date: '2098-03-25', moreDays: [{ date: '2098-03-27' }], callTime: '22:00', endTime: '03:00' };
  const lost = await addShoot(staff, { ...nights, memberIds: [member.id] });
  await changeShoot(staff, lost, { memberIds: [] });
  const phone = await openPhone(member);
  await phone.sees(/^The rest of this job stands:\s27 March 2098 · 22:00 · Day 2 of 2$/);
  await phone.tap('See the booking');
  await phone.sees('Until about 03:00 (next day)');
  await phone.visit(`/shoots/${lost.id}`);
  await phone.sees(/^The rest of this job stands:\s27 March 2098 · 22:00 · Day 2 of 2$/);
});

test('a booking of an unknown status and kind, with parts missing, opens and promises nothing', async ({
  openPhone,
}) => {
  const [staff, member] = await Promise.all([addStaff(), addPerson()]);
  const shoot = await addShoot(staff, { memberIds: [member.id] });
  const booking = db.doc(`bookings/${shoot.id}_${member.id}`);
  const missing = [
    'news',
    'shoot.ownCalls',
    'shoot.schedule',
    'shoot.photoLinks',
    'shoot.directions',
    'shoot.prepNotes',
  ];
  await booking.update(Object.fromEntries(missing.map((part) => [part, FieldValue.delete()])));
  const phone = await openPhone(member);
  await phone.tap('See the booking');
  await phone.sees(COMING);

  await booking.update({ 'shoot.status': 'postponed', 'shoot.kind': 'podcast' });
  for (const words of ['Job', 'Unknown', /^Update the app or ask the agency/]) await phone.sees(words);
  await phone.seesNo(COMING);
  await phone.tap('Back');
  await expect(phone.button(/^Spring knitwear lookbook/)).toContainText('Unknown');
  await phone.tapTab('Work');
  await expect(phone.button(/09:00 · Spring knitwear lookbook/)).toContainText('Unknown');
});

test('new photos get a card on Home, and leaving the cast closes the shoot and its project', async ({ openPhone }) => {
  const [staff, member] = await Promise.all([addStaff(), addPerson()]);
  const shoot = await addShoot(staff, {
    date: dayFromToday(-5),
    memberIds: [member.id],
    photoCredit: 'Photo: Deniz Arslan',
    embargoDate: dayFromToday(5),
  });
  const phone = await openPhone(member);
  await phone.sees('No shoot coming up');
  await changeShoot(staff, shoot, { photoLinks: [{ url: 'photos.example.com/set/7', label: 'Finals' }] });
  await phone.tap(/^New photos: Spring knitwear lookbook.*Do not post before/);
  for (const words of ['Photo: Deniz Arslan', /^Do not post before/]) await phone.sees(words);
  await phone.seesNo(COMING);
  expect(await addressOpenedBy(phone, phone.role('link', /^Finals/))).toBe('https://photos.example.com/set/7');
  await phone.tap('Back');
  await phone.seesNo(/^New photos/);

  await phone.tapTab('Work');
  await phone.tapTab('Shoots');
  await phone.tapTab('Past');
  await phone.tap(/Spring knitwear lookbook.*Photos/);
  await phone.tap(/^Project/);
  await phone.sees('Yün Atölye');
  await phone.tap(/09:00 · Studio 4/);

  await changeShoot(staff, shoot, { memberIds: [] });
  await phone.sees("You're not booked for this shoot");
  await phone.tap('See your shoots');
  await phone.tapTab('Projects');
  await phone.sees('No projects yet');
});

test('an answer that a change overtakes on a slow line does not count for the new time', async ({ openPhone }) => {
  const [staff, member] = await Promise.all([addStaff(), addPerson()]);
  const shoot = await addShoot(staff, { memberIds: [member.id] });
  const phone = await openPhone(member);
  await phone.tap('See the booking');
  let change;
  await phone.page.route('**/memberAction', async (route) => {
    // The page's read mark goes to the same address.
    const isAnswer = route.request().postData()?.includes('answerBookings');
    if (isAnswer) await (change ??= changeShoot(staff, shoot, { callTime: '06:30' }));
    await route.continue();
  });
  await phone.tap(COMING);
  for (const words of [/^This shoot has just changed again/, '06:30', /^was 09:00/]) await phone.sees(words);
  expect(await bookingOf(member, shoot)).toMatchObject({ answer: null, isWaiting: true });
  await phone.tap(COMING);
  await phone.sees(ANSWERED);
});
