import { readFile } from 'node:fs/promises';
import { shiftDay } from '../../functions/shared/days.js';
import { db, readAll } from '../support/database.js';
import { changeEvent } from '../support/events.js';
import { actAs, addMembers, addPerson, addStaff } from '../support/people.js';
import { EVENT_DAY, sampleEvent } from '../support/sampleEvent.js';
import { expect, test } from './support/test.js';

async function toggleGuests(desk, ...names) {
  await desk.tap(/^Invited/);
  for (const name of names) await desk.role('checkbox', name).click();
  await desk.tap(/^Done/);
}

async function download(phone, button) {
  const [file] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(button)]);
  expect(file.suggestedFilename()).toMatch(/\.ics$/);
  return readFile(await file.path(), 'utf8');
}

test('acceptance 9: an invited member confirms, and staff see it live', async ({ openPhone }) => {
  const [phone, desk] = await Promise.all([openPhone(await addPerson()), openPhone(await addStaff())]);
  await desk.tapTab('Work');
  await desk.tapTab('Events');
  await desk.tap('New event');
  await desk.choose('Type', 'Casting');
  await desk.fill({
    Title: 'Denim casting',
    City: 'İzmir',
    Venue: 'Hall B',
    Date: EVENT_DAY,
    'Start time': '21.00',
    'End time': '1',
  });
  await desk.tap('Publish event');
  await desk.sees(/The end must be after the start/);
  await desk.fill({ 'Last day': shiftDay(EVENT_DAY, 1) });
  await desk.seesNo(/The end must be after the start/);
  await toggleGuests(desk, /İpek Işık/);
  await desk.tap('Publish event');
  await desk.sees('0 confirmed · 1 waiting · 0 declined');

  await phone.tap(/Invitation: Denim casting/);
  await phone.tap('Confirm');
  await phone.sees('Confirmed');
  await expect(desk.button(/İpek Işık/)).toContainText('Confirmed');
  await phone.tap('Back');
  await phone.sees('Next event: Denim casting');
  await phone.seesNo('Invitation: Denim casting');

  await desk.tap('Cancel event');
  await desk.answer('Cancel event');
  await phone.seesNo('Next event: Denim casting');
  await phone.tapTab('Work');
  await phone.tapTab('Events');
  await phone.tapTab('Invited');
  await expect(phone.button(/Denim casting/)).toContainText('Cancelled');
});

test("an edit that crosses a colleague's is refused once, and then keeps both and the answers", async ({
  openPhone,
}) => {
  const staff = await addStaff();
  const [ipek, can, nil, mert] = await addMembers(
    ['İpek Işık', 'Can Demir', 'Nil Ünal', 'Mert Aydın'].map((fullName) => ({ fullName })),
  );
  const { id } = await actAs(staff, 'saveEvent', sampleEvent({ invite: [ipek.id, mert.id] }));
  const desk = await openPhone(staff);
  await desk.visit(`/events/${id}`);
  await desk.tap('Edit or invite');
  await desk.fill({ 'Start time': '15:00', Notes: 'Bring heels' });
  await toggleGuests(desk, /Can Demir/, /Mert Aydın/);

  await actAs(ipek, 'answerInvitation', { eventId: id, rsvp: 'confirmed' });
  await changeEvent(staff, { id }, { venue: 'Hall B', notes: 'Side door', invite: [nil.id] });
  await desk.tap('Save');
  await desk.sees('Withdraw 1 invitation?');
  await desk.answer('Withdraw');
  for (const words of [/^Someone else saved/, 'Side door']) await desk.sees(words);
  await expect(desk.field('Venue')).toHaveValue('Hall B');
  await expect(desk.field('Notes')).toHaveValue('Bring heels');
  expect(await readAll('events')).toMatchObject([{ notes: 'Side door', startTime: '14:00' }]);

  await desk.tap('Save');
  await desk.answer('Withdraw');
  await desk.sees('Saved');

  const invitations = await readAll('invitations');
  expect(Object.fromEntries(invitations.map(({ memberId, rsvp }) => [memberId, rsvp]))).toEqual({
    [ipek.id]: 'confirmed',
    [can.id]: 'pending',
    [nil.id]: 'pending',
    [mert.id]: 'withdrawn',
  });
  expect(await readAll('events')).toMatchObject([{ venue: 'Hall B', startTime: '15:00' }]);
});

test('an overnight event keeps its length when its date moves, unless a last day was picked', async ({ openPhone }) => {
  const staff = await addStaff();
  const night = { startTime: '21:00', endTime: '01:00', endDate: shiftDay(EVENT_DAY, 1) };
  const { id } = await actAs(staff, 'saveEvent', sampleEvent(night));
  const desk = await openPhone(staff);
  await desk.visit(`/events/${id}`);
  await desk.tap('Edit or invite');
  await desk.fill({ Date: shiftDay(EVENT_DAY, -3) });
  await desk.tap('Save');
  await desk.sees('Saved');
  expect(await readAll('events')).toMatchObject([{ endDate: shiftDay(EVENT_DAY, -2) }]);

  await desk.tap('Edit or invite');
  await desk.fill({ 'Last day': shiftDay(EVENT_DAY, 9), Date: shiftDay(EVENT_DAY, 7) });
  await expect(desk.field('Last day')).toHaveValue(shiftDay(EVENT_DAY, 9));

  await desk.visit(`/events/${id}`);
  await desk.tap('Edit or invite');
  await desk.tap(/^Clear.*Last day/);
  await desk.fill({ Date: EVENT_DAY });
  await expect(desk.field('Last day')).toHaveValue('');
});

test('abroad, an event keeps its own time, and a downloaded entry says when it is out of date', async ({
  openPhone,
}) => {
  const [staff, member] = await Promise.all([addStaff(), addPerson()]);
  const { id } = await actAs(staff, 'saveEvent', sampleEvent());
  const phone = await openPhone(member, { timezoneId: 'America/New_York' });
  await phone.tap(/Next event: Denim casting/);
  await phone.sees(/14:00 Istanbul time$/);
  await expect(phone.button('Confirm')).toHaveCount(0);
  const day = EVENT_DAY.replaceAll('-', '');
  expect(await download(phone, 'Add to calendar')).toContain(`DTSTART:${day}T110000Z`);

  await changeEvent(staff, { id }, { startTime: '15:30', invite: [member.id] });
  await phone.sees('The entry in your calendar is out of date.');
  expect(await download(phone, 'Update entry')).toContain(`DTSTART:${day}T123000Z`);
  await phone.seesNo('The entry in your calendar is out of date.');
  await phone.sees('You are invited');
});

test('offline, an invitation opens from Home but cannot be answered', async ({ openPhone }) => {
  const member = await addPerson();
  await actAs(await addStaff(), 'saveEvent', sampleEvent({ invite: [member.id] }));
  const phone = await openPhone(member);
  await phone.sees('Invitation: Denim casting');
  await phone.goOffline();
  await phone.visit('/');
  await phone.tap(/Invitation: Denim casting/);
  await phone.sees('Atölye Bomonti');
  await phone.tap('Confirm');
  await phone.sees(/offline, so nothing was sent/);
  expect(await readAll('invitations')).toMatchObject([{ rsvp: 'pending' }]);
});

test('Home shows the first three invitations, and leads to the rest', async ({ openPhone }) => {
  const [staff, member] = await Promise.all([addStaff(), addPerson()]);
  for (const round of [1, 2, 3, 4]) {
    await actAs(
      staff,
      'saveEvent',
      sampleEvent({ title: `Round ${round}`, date: shiftDay(EVENT_DAY, round), invite: [member.id] }),
    );
  }
  const phone = await openPhone(member);
  await expect(phone.text(/^(Invitation|Next event):/)).toHaveText([/Round 1/, /Round 2/, /Round 3/]);
  await phone.tap('All invitations');
  await expect(phone.role('tab', 'Invited')).toHaveAttribute('aria-selected', 'true');
  await phone.tap(/^Round 4/);
  await phone.tap('Decline');
  await phone.sees('You have declined');
  await phone.tap('Back');
  await expect(phone.button(/^Round 4/)).toContainText('Declined');
});

test('a guest sees old beside new until she answers again, and loses "Next event" when withdrawn', async ({
  openPhone,
}) => {
  const [staff, member] = await Promise.all([addStaff(), addPerson()]);
  const event = await actAs(staff, 'saveEvent', sampleEvent({ date: '2098-03-25', invite: [member.id] }));
  await actAs(member, 'answerInvitation', { eventId: event.id, rsvp: 'confirmed' });
  await changeEvent(staff, event, { date: '2098-03-28', notes: 'Bring your passport' });
  await changeEvent(staff, event, { venue: 'Hall B' });
  const phone = await openPhone(member);
  await phone.tap(/^Next event: Denim casting.*Changed/);
  await phone.sees('Friday 28 March 2098, 14:00');
  await phone.sees('was Tuesday 25 March 2098, 14:00');
  await phone.sees('was Atölye Bomonti, İstanbul');
  await phone.sees('Bring your passport');
  await phone.tap('Confirm');
  await phone.seesNo(/^was /);

  await changeEvent(staff, event, { uninvite: [member.id] });
  await phone.sees('The agency has withdrawn your invitation.');
  await actAs(staff, 'saveEvent', sampleEvent({ title: 'Open day', date: '2098-04-01' }));
  await phone.tap('Back');
  await expect(phone.text(/^Next event:/)).toHaveText(['Next event: Open day']);
});

test('an event of an unknown status and type is neither on nor cancelled', async ({ openPhone }) => {
  const { id } = await actAs(await addStaff(), 'saveEvent', sampleEvent());
  await db.doc(`events/${id}`).update({ status: 'postponed', type: 'gala' });
  const phone = await openPhone(await addPerson());
  await phone.visit('/work?part=events');
  await phone.tap(/^Denim casting.*Unknown/);
  await phone.sees(/^Update the app or ask the agency/);
  await phone.seesNo(/cancelled/i);
});
