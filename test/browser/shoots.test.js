import { readFile } from 'node:fs/promises';
import { instantOf } from '../../functions/core/time.js';
import { db } from '../support/database.js';
import { addPerson, addStaff } from '../support/people.js';
import { acknowledge, addProject, addShoot, changeShoot, dayFromToday } from '../support/shoots.js';
import { expect, test } from './support/test.js';

const GOT_IT = "Got it, I'll be there";
const ANSWERED = 'The agency knows you have seen this';

/** Gives the address that tapping `control` hands to the browser, without going there. */
async function addressOpenedBy(phone, control) {
  await phone.page.evaluate(() => void (window.open = (url) => (window.opened = url)));
  await control.click();
  return phone.page.evaluate(() => window.opened);
}

test('a call moves from 09:00 to 06:30, the booker sees who knows, and it opens with no signal', async ({
  openPhone,
}) => {
  const [staff, ipek, can] = await Promise.all([
    addStaff(),
    addPerson(),
    addPerson({ fullName: 'Can Demir', phone: '+905012345675' }),
  ]);
  const shoot = await addShoot(staff, { memberIds: [ipek.id, can.id], prepNotes: '- Dry hair\n- Natural nails' });
  await Promise.all([ipek, can].map((member) => acknowledge(member, shoot)));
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
  const [desk, hers, his] = await Promise.all([staff, ipek, can].map((person) => openPhone(person)));
  await hers.sees('09:00');

  await desk.tapTab('Work');
  await desk.tap(/Spring knitwear lookbook.*Everyone has acknowledged/);
  await desk.tap('Edit shoot');
  await desk.fill({ 'Call time': '6.30' });
  await desk.tap('Save');
  await desk.sees('0 of 2 acknowledged');

  await hers.sees('Time changed');
  await hers.tap('See what changed');
  await hers.sees('06:30');
  await hers.sees(/^was 09:00 · changed /);
  await hers.tap(GOT_IT);
  await hers.sees(ANSWERED);
  await hers.role('checkbox', 'Dry hair').click();

  await desk.sees('1 of 2 acknowledged');
  await desk.tap('Remind 1 person');
  await desk.sees(/^Has not acknowledged the new call time · reminded/);
  expect(await addressOpenedBy(desk, desk.button('Ring Can Demir'))).toBe('tel:+905012345675');

  await changeShoot(staff, shoot, { location: 'Basement studio, Karaköy' });
  await his.tap('See what changed');
  await his.sees(/^was 09:00/);
  await his.sees('was Studio 4, Maslak');
  await hers.sees('was Studio 4, Maslak');
  await hers.seesNo(/^was 09:00/);
  await Promise.all([hers.tap(GOT_IT), his.tap(GOT_IT)]);
  await Promise.all([desk.sees('Everyone has acknowledged'), hers.sees(ANSWERED)]);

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
    callTime: '06:30',
    memberIds: [member.id],
    location: 'Işık & Gölge #4',
    contactPhone: '0501 234 56 01',
    costumeNotes: '- Heels as in www.example.com/looks.',
  });
  const permissions = ['clipboard-read', 'clipboard-write'];
  const phone = await openPhone(member, { timezoneId: 'America/New_York', permissions });
  await phone.sees('Istanbul time');
  await phone.tap('See the booking');
  for (const words of ['Your call · Saturday 15 March 2098', '06:30', 'Istanbul time']) await phone.sees(words);

  const map = new URL(await addressOpenedBy(phone, phone.button('Directions')));
  expect(map.searchParams.get('q')).toBe('Işık & Gölge #4');
  expect(await addressOpenedBy(phone, phone.button('Call set'))).toBe('tel:+905012345601');
  expect(await addressOpenedBy(phone, phone.role('link', 'example.com/looks'))).toBe('https://www.example.com/looks');

  await phone.tap('Share details');
  await phone.sees(/Copied/);
  expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toContain('2098, call 06:30 Istanbul time');
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Add to calendar')]);
  expect(await readFile(await download.path(), 'utf8')).toContain('DTSTART:20980315T033000Z');
});

test('Home keeps a shoot through its day, carries the news of later ones, and saves them all', async ({
  openPhone,
}) => {
  const [staff, member] = await Promise.all([addStaff(), addPerson()]);
  const shoots = [];
  for (const [days, callTime] of Object.entries({ 1: '07:00', 4: '08:00', 6: '10:00', 8: '11:00' })) {
    shoots.push(await addShoot(staff, { date: dayFromToday(Number(days)), callTime, memberIds: [member.id] }));
    await acknowledge(member, shoots.at(-1));
  }
  const [first, second, third, fourth] = shoots;
  const phone = await openPhone(member);

  await changeShoot(staff, second, { status: 'cancelled' });
  await phone.tap(/08:00.*Cancelled/);
  await phone.tap("Got it, it's cancelled");
  await phone.sees(ANSWERED);
  await phone.tap('Back');
  await phone.seesNo('Cancelled');

  await changeShoot(staff, third, { location: 'Studio 9' });
  await phone.sees('Place changed');
  await changeShoot(staff, third, { location: third.location });
  await phone.sees('Changed back');

  await changeShoot(staff, fourth, { memberIds: [] });
  await phone.sees('Your 11:00 call for Spring knitwear lookbook is off.');
  await phone.tap(/^Notifications/);
  await phone.tap(/^You are no longer booked/);
  await phone.tap("Got it, I won't go");
  await phone.sees("You're not booked for this shoot");

  const { id, ...series } = fourth;
  const batch = db.batch();
  for (let day = 10; day < 70; day++) batch.set(db.doc(`shoots/${id}-${day}`), { ...series, location: `Set ${day}` });
  await batch.commit();
  await phone.page.waitForFunction(() => JSON.stringify(localStorage).includes('Set 69'));

  await phone.goOffline();
  await phone.page.clock.setFixedTime(instantOf(first.date, '23:50'));
  await phone.visit('/');
  for (const words of ['Your shoot · today', '07:00']) await phone.sees(words);
  await phone.page.clock.setFixedTime(first.closesAt.toDate());
  await phone.visit('/');
  await phone.sees('10:00');
  await phone.visit(`/shoots/${id}-69`);
  await phone.sees('Set 69');
});

test('photos show on a past shoot, and leaving the cast closes it and its project', async ({ openPhone }) => {
  const [staff, member] = await Promise.all([addStaff(), addPerson()]);
  const shoot = await addShoot(staff, {
    date: dayFromToday(-5),
    memberIds: [member.id],
    photoLinks: [{ url: 'photos.example.com/set/7', label: 'Finals' }],
    photoCredit: 'Photo: Deniz Arslan',
    embargoDate: dayFromToday(5),
  });
  const phone = await openPhone(member);
  await phone.sees('No shoot coming up');
  await phone.tapTab('Work');
  await phone.tapTab('Past');
  await phone.tap(/Spring knitwear lookbook.*Photos/);
  for (const words of ['Photo: Deniz Arslan', /^Do not post before/]) await phone.sees(words);
  await phone.seesNo(GOT_IT);
  expect(await addressOpenedBy(phone, phone.role('link', /^Finals/))).toBe('https://photos.example.com/set/7');
  await phone.tap(/^Project/);
  await phone.sees('Yün Atölye');
  await phone.tap(/09:00 · Studio 4/);

  await changeShoot(staff, shoot, { memberIds: [] });
  await phone.sees("You're not booked for this shoot");
  await phone.tap('See your shoots');
  await phone.tapTab('Projects');
  await phone.sees('No projects yet');
});
