import { readAll, readRecord } from '../support/database.js';
import { actAs, addMembers, addStaff } from '../support/people.js';
import { addProject, addShoot, changeShoot } from '../support/shoots.js';
import { expect, test } from './support/test.js';

const [DAY, NEXT_DAY] = ['2098-03-15', '2098-03-16'];

async function cast(desk, search, name) {
  await desk.tap(/^(Cast|People): /);
  await desk.fill({ 'Search by name': search });
  await expect(desk.page.getByRole('checkbox')).toHaveCount(1);
  await desk.role('checkbox', name).click();
  await desk.tap(/^Done/);
}

test('an empty agency books its first shoot, and duplicates it', async ({ openPhone }) => {
  const [ipek, can] = await addMembers([{}, { fullName: 'Can Demir' }]);
  const desk = await openPhone(await addStaff());
  await desk.tapTab('Work');
  await desk.tap('New shoot');
  await desk.fill({ Place: 'Karaköy pier', 'Call time': '1800' });
  await desk.tap('New project');
  await desk.fill({ Title: 'Night film', Client: 'Lodos', 'First day': DAY });
  await desk.tap('Save');
  await expect(desk.field('Place')).toHaveValue('Karaköy pier');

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
  await desk.sees('0 of 2 acknowledged');
  const booking = {
    projectTitle: 'Night film',
    callTime: '18:00',
    memberIds: [ipek.id, can.id],
    ownCalls: [{ memberId: can.id, time: '21:00' }],
    schedule: [{ time: '02:00', label: 'Wrap' }],
  };
  expect(await readAll('shoots')).toMatchObject([{ ...booking, photoUrl: 'https://example.com/a' }]);

  await desk.tap('Duplicate for the next day');
  await expect(desk.field('Day')).toHaveValue(NEXT_DAY);
  await desk.fill({ Day: DAY });
  await desk.sees(/Can Demir is already booked that day: Night film, 21:00/);
  await desk.fill({ Day: NEXT_DAY, 'Call time': '7' });
  await desk.sees("İpek Işık is already booked the day before, with under 8 hours' rest: Night film, 18:00.");
  await desk.tap('Save');
  await desk.answer('Cancel');
  await desk.fill({ 'Call time': '18' });
  await desk.tap('Save');
  await desk.sees('0 of 2 acknowledged');
  const copy = (await readAll('shoots')).find(({ date }) => date === NEXT_DAY);
  expect(copy).toMatchObject({ ...booking, photoUrl: null });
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
  await expect(desk.text('Someone else saved this shoot first')).toBeInViewport();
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
  await desk.sees(/Someone else has deleted this shoot/);
  await desk.tap('Save');
  await desk.sees('• Dry hair');

  await desk.tap(/^Project/);
  await desk.tap('Edit project');
  await cast(desk, 'can', 'Can Demir');
  await addProject(colleague, { id: shoot.projectId, revision: 1, client: 'Lodos', memberIds: [ipek.id] });
  await desk.tap('Save');
  await desk.sees('Someone else saved this project first');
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
  await changeShoot(staff, shoot, { memberIds: [] });
  await desk.sees('Has not acknowledged being taken off');
  await actAs(member, 'acknowledgeRemoval', { id: shoot.id });
  await desk.sees('Nobody cast yet');
  await desk.tap('Delete shoot');
  await desk.answer('Delete');
  await desk.tap('Delete project');
  await desk.answer('Delete');
  await desk.sees('Project deleted');
  expect(await Promise.all(['projects', 'shoots', 'shootAcks'].map(readAll))).toEqual([[], [], []]);
});
