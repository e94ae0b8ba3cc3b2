import { readAll, readRecord } from '../support/database.js';
import { mailTo } from '../support/mailbox.js';
import { actAs, addMembers, addStaff } from '../support/people.js';
import { EVENT_DAY, sampleEvent } from '../support/sampleEvent.js';
import { addDaysOff, addProject, addShoot, answer, changeShoot, dayFromToday, daysOfJob } from '../support/shoots.js';
import { expect, test } from './support/test.js';

const [DAY, NEXT_DAY] = ['2098-03-15', '2098-03-16'];

async function cast(desk, search, name) {
  await desk.tap(/^(Cast|People): /);
  await desk.fill({ 'Search by name': search });
  const found = desk.page.getByRole('dialog').getByRole('checkbox');
  await expect(found).toHaveText([new RegExp(name)]);
  await found.click();
  await desk.tap(/^Done/);
}

test('an empty agency books its first shoot, and adds the next day', async ({ openPhone }) => {
  const [ipek, can] = await addMembers([{}, { fullName: 'Can Demir' }]);
  const desk = await openPhone(await addStaff());
  await desk.tapTab('Work');
  await desk.tap('New shoot');
  await desk.fill({ 'Name of the job': 'Night film', Client: 'Lodos', Place: 'Karaköy pier', 'Call time': '1800' });

  await cast(desk, 'isik', 'İpek Işık');
  await cast(desk, 'can', 'Can Demir');
  await desk.tap('Add own call time');
  await desk.choose('Person 1', 'Can Demir');
  await desk.tap('Add schedule line');
  await desk.tap('Add photo link');
  await desk.fill({ 'Own call 1': '21', 'Time 1': '2', 'What happens 1': 'Wrap', 'Link 1': 'http://example.com/a' });
  await desk.sees('02:00 · next day');
  await desk.tap('Save');
  await desk.sees(/Only secure links/);
  await desk.fill({ 'Link 1': 'example.com/a' });
  await desk.tap('Save');
  await expect(desk.text('Choose a date.')).toBeInViewport();
  await desk.fill({ Day: DAY });
  await desk.tap('Save');
  await desk.sees('2 to answer');
  const booking = {
    projectTitle: 'Night film',
    callTime: '18:00',
    memberIds: [ipek.id, can.id],
    ownCalls: [{ memberId: can.id, time: '21:00' }],
    schedule: [{ time: '02:00', label: 'Wrap' }],
  };
  expect(await readAll('shoots')).toMatchObject([{ ...booking, photoUrl: 'https://example.com/a' }]);

  await desk.tap('Add the next day');
  await expect(desk.field('Day')).toHaveValue(NEXT_DAY);
  await desk.fill({ Day: DAY });
  await desk.sees(/Can Demir · 15 March 2098 · Booked: Night film, 21:00/);
  await desk.fill({ Day: NEXT_DAY, 'Call time': '7' });
  await desk.sees("İpek Işık · 15 March 2098 · Under 8 hours' rest: Night film, 18:00");
  await desk.tap('Save');
  await desk.answer('Cancel');
  await desk.fill({ 'Call time': '18' });
  await desk.tap('Save');
  await desk.sees('Shoot · Day 2 of 2');
  const copy = (await readAll('shoots')).find(({ date }) => date === NEXT_DAY);
  expect(copy).toMatchObject({ ...booking, photoUrl: null });
  expect(await readAll('projects')).toMatchObject([{ client: 'Lodos', startDate: DAY, endDate: NEXT_DAY }]);
});

test('moving the call offers to shift the schedule, and moving into the past asks first', async ({ openPhone }) => {
  const staff = await addStaff();
  const schedule = [{ time: '08:15', label: 'Shuttle' }];
  const shoot = await addShoot(staff, { date: dayFromToday(3), endTime: '17:00', schedule });
  const desk = await openPhone(staff);
  await desk.visit(`/shoots/${shoot.id}`);
  await desk.tap('Edit shoot');
  await desk.fill({ 'Call time': '630' });
  await desk.tap('Save');
  await desk.sees(/on the other side of: Shuttle 08:15/);
  await desk.answer('Cancel');
  await desk.sees(/Shuttle: 08:15 → 05:45\sEnd time: 17:00 → 14:30$/);
  await desk.tap('Shift the schedule');
  await expect(desk.field('Time 1')).toHaveValue('05:45');
  await desk.fill({ Day: dayFromToday(-3) });
  await desk.tap('Save');
  await desk.sees('Move it into the past?');
  await desk.answer('Cancel');
  await desk.fill({ Day: shoot.date });
  await desk.tap('Save');
  await desk.sees('Saved');
  expect(await readRecord(`shoots/${shoot.id}`)).toMatchObject({
    callTime: '06:30',
    endTime: '14:30',
    schedule: [{ time: '05:45', label: 'Shuttle' }],
  });
});

test('an end time is offered the shift too, where there is no schedule', async ({ openPhone }) => {
  const staff = await addStaff();
  const shoot = await addShoot(staff, { date: dayFromToday(3), endTime: '17:00' });
  const desk = await openPhone(staff);
  await desk.visit(`/edit-shoot/${shoot.id}`);
  await desk.fill({ 'Call time': '18' });
  await desk.tap('Save');
  await desk.sees(/on the other side of: End time 17:00/);
  await desk.answer('Cancel');
  await desk.tap('Shift the schedule');
  await expect(desk.field('End time')).toHaveValue('02:00');
});

test('a call put off past midnight asks whether its day is right', async ({ openPhone }) => {
  const staff = await addStaff();
  const shoot = await addShoot(staff, { date: DAY, callTime: '23:00' });
  const desk = await openPhone(staff);
  await desk.visit(`/edit-shoot/${shoot.id}`);
  await desk.fill({ 'Call time': '0030' });
  await desk.tap('Save');
  await desk.sees(/15 March 2098 · 23:00 → 15 March 2098 · 00:30$/);
  await desk.answer('Cancel');
  await desk.fill({ Day: NEXT_DAY });
  await desk.tap('Save');
  await desk.sees('Saved');
});

test('the shift takes own calls along, and leaves an end that was retyped', async ({ openPhone }) => {
  const [staff, [ipek]] = await Promise.all([addStaff(), addMembers([{}])]);
  const ownCalls = [{ memberId: ipek.id, time: '08:30' }];
  const shoot = await addShoot(staff, { date: DAY, endTime: '17:00', memberIds: [ipek.id], ownCalls });
  const desk = await openPhone(staff);
  await desk.visit(`/edit-shoot/${shoot.id}`);
  await desk.fill({ 'Call time': '630', 'End time': '16' });
  await desk.tap('Save');
  await desk.sees(/on the other side of: Own call 08:30/);
  await desk.answer('Cancel');
  await desk.tap('Shift the schedule');
  await desk.tap('Save');
  await desk.sees('Saved');
  expect(await readRecord(`shoots/${shoot.id}`)).toMatchObject({ endTime: '16:00', ownCalls: [{ time: '06:00' }] });
});

test('a change for a whole job names a no, or a confirmed day, that is on another of its days', async ({
  openPhone,
}) => {
  const [staff, [ipek]] = await Promise.all([addStaff(), addMembers([{}])]);
  const job = { status: 'option', date: DAY, moreDays: [{ date: NEXT_DAY }], memberIds: [ipek.id] };
  const [first, second] = await daysOfJob(await addShoot(staff, job));
  await answer(ipek, second, 'no');
  const desk = await openPhone(staff);
  await desk.visit(`/shoots/${first.id}`);
  await desk.button(/^Sunday 16 March/).waitFor();
  await desk.role('checkbox', 'İpek Işık').click();
  await desk.tap('Confirm');
  await desk.sees("İpek Işık · 16 March 2098 · Can't make it");
  await desk.answer('Cancel');
  await desk.role('checkbox', /^On all their days/).click();
  await desk.tap('Confirm');
  await desk.sees('1 person confirmed');
  expect(await daysOfJob(first)).toMatchObject([{ status: 'confirmed' }, { status: 'option' }]);

  await desk.visit(`/shoots/${second.id}`);
  await desk.role('checkbox', 'İpek Işık').click();
  await desk.tap('Take off');
  await desk.sees(/This is for 15 March 2098 and 16 March 2098\./);
  await desk.answer('Take off');
  const subjects = async () => (await mailTo(ipek.email)).map(({ subject }) => subject);
  await expect.poll(subjects).toContain('You are no longer booked for the shoot on 15 March 2098');
});

test("a fitting's page adds the next day of the shoot that it is for", async ({ openPhone }) => {
  const staff = await addStaff();
  const { id, projectId } = await addShoot(staff, { date: DAY });
  const fitting = await addShoot(staff, { projectId, besideId: id, kind: 'fitting', date: '2098-03-10' });
  const desk = await openPhone(staff);
  await desk.visit(`/shoots/${fitting.id}`);
  await desk.button(/^Saturday 15 March/).waitFor();
  await desk.tap('Add the next day');
  await expect(desk.field('Day')).toHaveValue(NEXT_DAY);
});

test('the booker hears of days off, events, and who cannot see the booking yet', async ({ openPhone }) => {
  const staff = await addStaff();
  const uninvited = { fullName: 'Nil Şen', invitation: 'none', mustChangePassword: true };
  const [ipek, can, nil] = await addMembers([{}, { fullName: 'Can Demir' }, uninvited]);
  await addDaysOff(ipek, { firstDay: EVENT_DAY, reason: 'Exam' });
  const event = await actAs(staff, 'saveEvent', sampleEvent({ invite: [can.id] }));
  await actAs(can, 'answerInvitation', { eventId: event.id, rsvp: 'confirmed' });
  const desk = await openPhone(staff, { timezoneId: 'America/New_York' });
  await desk.visit(`/edit-shoot?status=option&date=${EVENT_DAY}&cast=${[ipek.id, can.id, nil.id]}`);
  await expect(desk.field('Name of the job')).toBeFocused();
  await desk.page.keyboard.type('Denim');
  await desk.sees(/İpek Işık · .+ · Unavailable: Exam\sCan Demir · .+ · At an event/);
  await desk.sees(/^Nil Şen has not signed in to Kulis yet/);
  await desk.tap('Save');
  await desk.answer('Book anyway');
  await desk.sees('Time to be confirmed');
  await desk.sees(/^Nil Şen has not signed in to Kulis yet/);

  await desk.role('checkbox', 'İpek Işık').click();
  await desk.tap('Confirm');
  await desk.sees('Confirm them anyway?');
  await desk.answer('Cancel');
  await desk.tap(/^İpek Işık/);
  await desk.sees('Coming days');
  await expect(desk.button(/^Denim/)).toContainText('Has not answered yet');
  await expect(desk.button(/^Unavailable/)).toContainText('Exam');

  await desk.tap('Back');
  await desk.tap('Cancel shoot');
  await desk.answer('Cancel shoot');
  await desk.sees('Has not acknowledged the cancellation');
  await desk.sees(/^Nil Şen has not signed in to Kulis yet/);
});

test('a new shoot whose answer was lost does not clash with itself, and takes a correction', async ({ openPhone }) => {
  const [ipek] = await addMembers([{}]);
  const desk = await openPhone(await addStaff());
  await desk.visit(`/edit-shoot?date=${DAY}&lastDate=${NEXT_DAY}&cast=${ipek.id}`);
  await desk.fill({ 'Name of the job': 'Denim' });
  const loseAnswer = (route) => route.fetch().then(() => route.abort());
  await desk.page.route('**/staffAction', loseAnswer, { times: 1 });
  await desk.tap('Save');
  await expect.poll(() => readAll('shoots')).toHaveLength(2);
  await expect(desk.button('Save')).toBeEnabled();
  await desk.fill({ 'Call time': '10' });
  await desk.tap('Save');
  await desk.sees('Shoot · Day 1 of 2');
  expect(await readAll('shoots')).toMatchObject([{ callTime: '10:00' }, { callTime: '10:00' }]);
  expect(await readAll('projects')).toHaveLength(1);
});

test('the second of two bookers is told, keeps their typing and undoes nothing', async ({ openPhone }) => {
  const [colleague, ipek, can] = await addMembers([{ role: 'staff' }, {}, { fullName: 'Can Demir' }]);
  const shoot = await addShoot(colleague);
  const desk = await openPhone(await addStaff());
  await desk.visit(`/shoots/${shoot.id}`);
  await desk.tap('Edit shoot');
  await desk.fill({ Costume: '- Black heels', Place: 'Studio 5', 'On-set contact': 'Ece' });
  await cast(desk, 'can', 'Can Demir');

  const theirs = { callTime: '06:30', contactName: 'Burcu', schedule: [{ time: '05:45', label: 'Pickup' }] };
  await changeShoot(colleague, shoot, { ...theirs, location: 'Studio 6', memberIds: [ipek.id] });
  await desk.tap('Save');
  await expect(desk.text(/^Someone else saved/)).toBeInViewport();
  await desk.sees('Studio 6');
  await expect(desk.field('What happens 1')).toHaveValue('Pickup');
  await desk.tap('Use theirs: On-set contact');
  await desk.tap('Save');
  await desk.sees('Saved');
  expect(await readRecord(`shoots/${shoot.id}`)).toMatchObject({
    ...theirs,
    location: 'Studio 5',
    costumeNotes: '- Black heels',
    memberIds: [can.id, ipek.id],
  });

  await desk.tap('Edit shoot');
  await desk.fill({ Preparation: '- Dry hair' });
  await actAs(colleague, 'deleteShoot', { id: shoot.id });
  await desk.sees(/Someone else has deleted/);
  await desk.tap('Save');
  await desk.sees('• Dry hair');

  await desk.tap(/^Project/);
  await desk.tap('Edit project');
  await cast(desk, 'can', 'Can Demir');
  await addProject(colleague, { id: shoot.projectId, revision: 1, client: 'Lodos', memberIds: [ipek.id] });
  await desk.tap('Save');
  await desk.sees(/^Someone else saved/);
  await desk.tap('Save');
  await desk.button('Add a shoot').waitFor();
  const project = await readRecord(`projects/${shoot.projectId}`);
  expect(project).toMatchObject({ client: 'Lodos', listedIds: [can.id, ipek.id] });
});

test('a shoot is cancelled, then it and its project are deleted', async ({ openPhone }) => {
  const staff = await addStaff();
  const [member] = await addMembers([{}]);
  const shoot = await addShoot(staff, { memberIds: [member.id] });
  const desk = await openPhone(staff);
  await desk.visit(`/projects/${shoot.projectId}`);
  await desk.tap(/09:00 · Studio 4/);
  await desk.tap('Cancel shoot');
  await desk.answer('Cancel shoot');
  await desk.sees('Has not acknowledged the cancellation');
  const emptied = await changeShoot(staff, shoot, { memberIds: [] });
  await desk.sees('1 let go and yet to see it');
  await answer(member, emptied, 'seen');
  await desk.sees('Nobody cast yet');
  await desk.tap('Delete shoot');
  await desk.answer('Delete');
  await desk.tap('Delete project');
  await desk.answer('Delete');
  await desk.sees('Project deleted');
  expect(await Promise.all(['projects', 'shoots', 'bookings'].map(readAll))).toEqual([[], [], []]);
});
