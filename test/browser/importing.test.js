import { readAll } from '../support/database.js';
import { latestTemporaryPassword, mailTo } from '../support/mailbox.js';
import { addMembers, addStaff } from '../support/people.js';
import { sampleRoster } from '../support/sampleRoster.js';
import { nextSecond } from '../support/stack.js';
import { chooseFile } from './support/files.js';
import { expect, test } from './support/test.js';

const csv = (buffer) => ({ name: 'liste.csv', mimeType: 'text/csv', buffer });
const findMember = async (name) => (await readAll('members')).find(({ fullName }) => fullName === name);

test('an empty agency imports 300 rows and invites a member, who finds her sizes', async ({ openPhone }) => {
  test.slow();
  const desk = await openPhone(await addStaff());
  await desk.tap('Import from a spreadsheet');
  const file = sampleRoster(297, [
    '298;Ada;Örnek;anne@example.com;9,0501E+11;3.02.2001;K;;1,76;85-61-90;36;38,5',
    '299;Naz;Örnek;anne@example.com;;;K;;1,70',
    '300;Su;Örnek;su@example.com;;;K;;17',
  ]);
  await chooseFile(desk, 'Choose a file', csv(file));
  await desk.sees('Left out: SIRA, TC KİMLİK NO');
  await desk.sees('With a problem (3)');
  expect(await readAll('members')).toHaveLength(1);

  await desk.tap(/^Ada Örnek/);
  await desk.fill({ Phone: '0501 234 56 78' });
  await desk.answer('Done');
  await desk.tap('Use the suggestions (1)');
  await desk.role('checkbox', /^Leave out the cells/).click();
  await desk.tap('Import 300 people');
  await desk.sees(/^Import(ing| finished)$/);
  await desk.visit('/import');
  await desk.sees('300 members added');
  expect(await findMember('Naz Örnek')).toMatchObject({
    email: 'anne@example.com',
    signInEmail: 'anne+naz@example.com',
  });
  expect(await mailTo('anne@example.com')).toEqual([]);

  await desk.tap('Go to invitations');
  await expect(desk.button('Invite all (300)')).toBeVisible();
  await desk.fill({ 'Search by name': 'ornek' });
  await desk.role('checkbox', 'Ada Örnek').click();
  await desk.tap('Invite the ticked (1)');
  await desk.answer('Invite');
  await desk.sees('Not invited (299)');

  const password = await latestTemporaryPassword('anne@example.com');
  const phone = await openPhone();
  await nextSecond();
  await phone.enterCredentials({ signInEmail: 'anne@example.com', password });
  await phone.fill({ 'New password': 'my own secret', 'Repeat new password': 'my own secret' });
  await phone.tap('Save password');
  await phone.tapTab('Profile');
  for (const fact of ['176 cm', '61 cm', '+90 501 234 56 78']) await phone.sees(fact);
});

test('staff are told what is wrong with a file, and change how its columns and dates are read', async ({
  openPhone,
}) => {
  await addMembers([{ fullName: 'Ece Örnek', email: 'ece@example.com', heightCm: 170 }]);
  const desk = await openPhone(await addStaff());
  await desk.visit('/import');
  const [template] = await Promise.all([desk.page.waitForEvent('download'), desk.tap('Download a template')]);
  expect(template.suggestedFilename()).toBe('Kulis member template.xlsx');
  await chooseFile(desk, 'Choose a file', await template.path());
  await desk.sees('This file has headings, but nobody under them.');

  await chooseFile(
    desk,
    'Choose a file',
    csv(Buffer.from('Ad;Mail;Doğum;Uzunluk\nEce Örnek;ece@example.com;3/2/2001;175')),
  );
  await desk.sees('Already here (1)');
  await desk.sees(/The day is taken first/);
  await desk.tap(/^3 columns matched/);
  await desk.choose('Uzunluk', 'Height');
  await desk.choose('Order in dates', 'Month, day, year');
  await desk.answer('Done');
  await desk.role('checkbox', /^Replace their details/).click();
  await desk.tap('Import 1 person');
  await desk.sees('1 member updated');
  expect(await findMember('Ece Örnek')).toMatchObject({ birthDate: '2001-03-02', heightCm: 175 });
});

test('the longest list is previewed, and its last row mended', async ({ openPhone }) => {
  test.slow();
  const desk = await openPhone(await addStaff());
  await desk.visit('/import');
  await chooseFile(desk, 'Choose a file', csv(sampleRoster(4999, ['5000;Ada;Örnek;ada@example.com;9,0501E+11'])));
  await desk.button('Import 4,999 people').waitFor({ timeout: 0 });
  await desk.tap(/^Ada Örnek/);
  await desk.fill({ Phone: '0501 234 56 78' });
  await desk.answer('Done');
  await desk.sees('New (5,000)');
  await expect(desk.button('Import 5,000 people')).toBeEnabled();
});

test('staff invite again everyone whose password ran out, and void a working one only from its account', async ({
  openPhone,
}) => {
  const late = await addMembers(['expired', 'failed'].map((invitation) => ({ mustChangePassword: true, invitation })));
  const desk = await openPhone(await addStaff());
  await desk.visit('/invitations');
  await desk.role('tab', 'To invite again (2)').click();
  await desk.tap('Invite all (2)');
  await desk.answer('Invite');
  await desk.sees('Invited (2)');
  for (const { email } of late) expect(await latestTemporaryPassword(email)).toHaveLength(14);

  await desk.role('tab', 'Invited (2)').click();
  await desk.sees(/tap their name/);
  await desk.seesNo(/^Invite all/);
  await desk
    .button(/^İpek Işık/)
    .first()
    .click();
  await expect(desk.button('Issue a new password')).toBeVisible();
});
