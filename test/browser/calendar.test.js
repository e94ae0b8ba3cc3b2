import { shiftMonth } from '../../functions/shared/agenda.js';
import { readAll } from '../support/database.js';
import { actAs, addPerson, addStaff } from '../support/people.js';
import { sampleEvent } from '../support/sampleEvent.js';
import { addDaysOff, addShoot, bookingOf, dayFromToday } from '../support/shoots.js';
import { expect, test } from './support/test.js';

const NEXT_MONTH = shiftMonth(dayFromToday(0).slice(0, 7), 1);
const the = (day) => `${NEXT_MONTH}-${day}`;

/** The grid's button for a day. A row under it has no comma before its further words. */
const cell = (phone, day) => phone.button(new RegExp(`^\\w+ ${day} \\w+( \\d{4})?(, .*)?$`));

/** "11 Booked" for each marked day of the month that is shown. */
async function marksOn(phone) {
  const marked = phone.button(/, (Booked|Option|Event|Unavailable)$/);
  const labels = await marked.evaluateAll((days) => days.map(({ ariaLabel }) => ariaLabel));
  return labels.map((label) => label.replace(/^\w+ (\d+) [^,]+,/, '$1'));
}

async function turnToNextMonth(phone) {
  // In the first hours of a month in Istanbul, New York is still in the last one.
  const shown = await phone.page.evaluate(() => new Date().toLocaleDateString('sv').slice(0, 7));
  for (let month = shown; month < NEXT_MONTH; month = shiftMonth(month, 1)) await phone.tap('Next month');
}

async function openCalendar(phone) {
  await phone.tapTab('Work');
  await turnToNextMonth(phone);
}

test('phones in Istanbul and New York mark the same days, also with no signal', async ({ openPhone }) => {
  const [staff, member] = await Promise.all([addStaff(), addPerson()]);
  const memberIds = [member.id];
  await addShoot(staff, { date: the('01'), callTime: '05:00', memberIds });
  await addShoot(staff, { date: the(11), callTime: '18:00', endTime: '02:00', memberIds });
  await addShoot(staff, { date: the(17), status: 'option', callTime: '', location: '', memberIds });
  const event = await actAs(staff, 'saveEvent', sampleEvent({ date: the(17), startTime: '00:30', invite: memberIds }));
  await actAs(member, 'answerInvitation', { eventId: event.id, rsvp: 'confirmed' });
  await actAs(staff, 'saveEvent', sampleEvent({ date: the(19), invite: memberIds }));

  const abroad = await openPhone(member, { timezoneId: 'America/New_York' });
  await openCalendar(abroad);
  await cell(abroad, 21).click();
  await abroad.sees('For several days, tap the last one too.');
  await cell(abroad, 22).click();
  await abroad.fill({ Reason: 'Exams' });
  await abroad.tap('Save');
  await abroad.sees('Unavailable · Exams');
  expect(await readAll('daysOff')).toMatchObject([{ firstDay: the(21), lastDay: the(22) }]);

  const marks = ['1 Booked', '11 Booked', '12 Booked', '17 Option, Event', '21 Unavailable', '22 Unavailable'];
  const atHome = await openPhone(member);
  await openCalendar(atHome);
  for (const phone of [abroad, atHome]) await expect.poll(() => marksOn(phone)).toEqual(marks);

  await abroad.goOffline();
  await abroad.visit('/');
  await openCalendar(abroad);
  await expect.poll(() => marksOn(abroad)).toEqual(marks);
  await abroad.seesNo(/^Not all of this month is saved/);
  await cell(abroad, 17).click();
  await abroad.seesNo('Unavailable · Exams');
  await abroad.sees('00:30 Istanbul time · Denim casting');
  await abroad.tap(/Time to be confirmed/);
  await abroad.sees('Place to be confirmed');
});

test('a calendar that was never opened shows its shoots offline, and says what may be missing', async ({
  openPhone,
}) => {
  const [staff, member] = await Promise.all([addStaff(), addPerson()]);
  await addShoot(staff, { date: the(11), memberIds: [member.id] });
  await addDaysOff(member, { firstDay: the(21) });
  const phone = await openPhone(member);
  await phone.sees('09:00');
  await phone.goOffline();
  await phone.visit('/');
  await openCalendar(phone);
  await phone.sees(/^Not all of this month is saved/);
  await expect.poll(() => marksOn(phone)).toEqual(['11 Booked']);
});

test('marking booked days says so, and leads to one "I can\'t make it" for them all', async ({ openPhone }) => {
  const [staff, member] = await Promise.all([addStaff(), addPerson()]);
  const shoots = [];
  for (const times of [{ date: the(10), callTime: '20:00', endTime: '03:00' }, { date: the(13) }, { date: the(14) }]) {
    shoots.push(await addShoot(staff, { ...times, memberIds: [member.id] }));
  }
  const phone = await openPhone(member);
  await openCalendar(phone);
  await phone.button('Add days off').last().click();
  await phone.tap('Save');
  await phone.sees('Choose a date.');
  await cell(phone, 11).click();
  await cell(phone, 13).click();
  await phone.sees(/^You are expected on these days/);
  await phone.fill({ Reason: 'Surgery' });
  await phone.tap('Save and continue');
  await phone.tap('Tell the agency');
  await expect(phone.text("Can't make it")).toHaveCount(2);
  const no = { answer: 'no', reason: 'Surgery' };
  expect(await Promise.all(shoots.map((shoot) => bookingOf(member, shoot)))).toMatchObject([no, no, { answer: null }]);
});

test('staff mark days for a member, who can make them free again', async ({ openPhone }) => {
  const [staff, member] = await Promise.all([addStaff(), addPerson()]);
  await addShoot(staff, { date: the(12), memberIds: [member.id] });
  const [desk, phone] = await Promise.all([openPhone(staff), openPhone(member)]);
  await desk.visit(`/days-off?memberId=${member.id}`);
  await desk.sees('İpek Işık');
  await turnToNextMonth(desk);
  await cell(desk, 12).click();
  await desk.sees(/^This member is expected on these days/);
  await desk.tap('Save');

  await phone.tapTab('Work');
  await phone.tap(/Unavailable · marked by the agency.*Still expected/);
  await phone.tap('Remove');
  await phone.answer('Remove');
  await phone.sees('Days off removed');
  expect(await readAll('daysOff')).toEqual([]);
});
