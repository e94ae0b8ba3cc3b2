import { readFile } from 'node:fs/promises';
import { strFromU8, unzipSync } from 'fflate';
import { DAY_MS } from '../../functions/shared/days.js';
import { db } from '../support/database.js';
import { askForDeletion } from '../support/deletion.js';
import { actAs, addMembers, addPerson, addStaff } from '../support/people.js';
import { expect, test } from './support/test.js';

const SEARCH = 'Search by name, or paste a brief';
const bornAgo = (years) => `${new Date().getFullYear() - years}-01-01`;
const livingIn = (city) => ({ line: '', district: '', city, postcode: '' });

const FITTING = {
  gender: 'female',
  birthDate: bornAgo(22),
  address: livingIn('İstanbul'),
  heightCm: 178,
  weightKg: 57.3,
  chestCm: 84,
  waistCm: 60.5,
  hipsCm: 89,
  size: '36',
  shoeSize: 39,
  measuredAt: new Date(Date.now() - 12.5 * DAY_MS),
};

/** Two fit the brief. Each of the others misses it by one thing, and together they fill more than the first page. */
async function openRoster(openPhone, extra = []) {
  const members = [
    { id: 'ipek', fullName: 'İpek Işık', phone: '+905012345678' },
    { fullName: 'Irmak Şahin', size: '36/38', heightCm: 180, address: livingIn('istanbul') },
    { fullName: 'Can Demir', gender: 'male' },
    { fullName: 'Çağla Demir', heightCm: 174 },
    { fullName: 'Ilgın Demir', shoeSize: 39.5 },
    { fullName: 'İdil Demir', birthDate: bornAgo(27) },
    { fullName: 'Nil Ünal', address: livingIn('İzmir') },
    { fullName: 'Zeynep Koç', status: 'inactive' },
    ...Array.from({ length: 25 }, (_, place) => ({ fullName: `Ada Aksu ${place}`, size: '40' })),
    ...extra,
  ];
  await addMembers(members.map((fields) => ({ ...FITTING, ...fields })));
  const desk = await openPhone(await addStaff(FITTING));
  await desk.sees(`${32 + extra.length} members`);
  await desk.sees('Also listed: 1 staff and 1 not active');
  return desk;
}

async function seesOnlyTheTwo(desk) {
  await desk.sees('2 members');
  for (const words of ['İpek Işık', 'Irmak Şahin', 'Female', 'Height 175–180 cm', 'Size 36', 'Shoe 39', 'Age 20–25'])
    await desk.sees(words);
}

test('a name finds any account without Turkish letters, in Turkish order, with sizes and their age', async ({
  openPhone,
}) => {
  const desk = await openRoster(openPhone);
  await desk.tap('Show as a list');
  await desk.fill({ [SEARCH]: 'ipek' });
  await desk.sees('1 member');
  await expect(desk.button(/İpek Işık/)).toContainText('178 · 84-60.5-89 · size 36 · shoe 39');
  await expect(desk.button(/İpek Işık/)).toContainText('Confirmed 12 days ago');
  await desk.seesNo(/57[.,]3/);

  await desk.fill({ [SEARCH]: 'DEMIR' });
  await desk.sees('4 members');
  const topOf = async (name) => (await desk.text(`${name} Demir`).boundingBox()).y;
  await expect(async () => {
    const tops = await Promise.all(['Can', 'Çağla', 'Ilgın', 'İdil'].map(topOf));
    expect(tops).toEqual(tops.toSorted((a, b) => a - b));
  }).toPass();

  await desk.fill({ [SEARCH]: 'koc' });
  await expect(desk.button(/Zeynep Koç/)).toContainText('Inactive');
  await desk.fill({ [SEARCH]: 'xyz' });
  await desk.tap('Show everyone');
  await desk.sees('32 members');
});

test('filters answer a brief, follow live changes, and come off one by one', async ({ openPhone }) => {
  const desk = await openRoster(openPhone);
  await desk.fill({ [SEARCH]: 'can' });
  await desk.tap('Filters');
  await desk.role('checkbox', 'Female').click();
  await desk.fill({ Height: '175-280', Age: '20-25', 'Clothing size': '36', 'Shoe size': '39', City: 'ISTANBUL' });
  await desk.tap(/^Show/);
  await desk.sees(/^Height must be 100–230 cm/);
  await desk.fill({ Height: '1,75 - 1,80' });
  await desk.tap('Show 2 members');
  await seesOnlyTheTwo(desk);

  await db.doc('members/ipek').update({ shoeSize: 40 });
  await desk.sees('1 member');
  await desk.tap('Remove filter: Shoe 39');
  await desk.sees('3 members');
  await desk.tap(/Irmak Şahin/);
  await desk.tap('Back');
  await desk.sees('3 members');

  await desk.tap('Filters');
  await expect(desk.field('Height')).toHaveValue('175–180 cm');
  await desk.fill({ Height: '' });
  await desk.tap('Show 4 members');
  await desk.sees('4 members');
  await desk.tap('Clear all');
  await desk.sees('32 members');
});

test('a pasted brief is shown with what was understood, and stays at hand while a filter is corrected', async ({
  openPhone,
}) => {
  const desk = await openRoster(openPhone);
  await desk.fill({
    [SEARCH]: 'Women with freckles, İstanbul\nWeight\n50-58\nAge\n20-25\n175-180 cm, size 36, shoe 39',
  });
  await expect(desk.text(/freckles/).locator('span')).toHaveText([
    'Women',
    'İstanbul',
    'Age 20-25',
    '175-180 cm',
    'size 36',
    'shoe 39',
  ]);
  await desk.tap('Find who fits');
  await seesOnlyTheTwo(desk);
  await desk.sees('Near matches');
  await expect(desk.button(/Çağla Demir/)).toContainText('Height 174 cm');
  await expect(desk.button(/Ilgın Demir/)).toContainText('Shoe 39.5');

  await desk.tap('Change filter: Height 175–180 cm');
  await expect(desk.field('Height')).toBeFocused();
  await desk.sees(/freckles/);
  await desk.fill({ Height: '174-180' });
  await desk.tap('Show 3 members');
  await desk.sees('3 members');
  await desk.sees(/freckles/);

  await desk.fill({ [SEARCH]: 'Can Demir' });
  await desk.sees('Outside the filters');
  await desk.fill({ [SEARCH]: 'Aydın Kumral' });
  await desk.tap('Show everyone');
  await desk.seesNo(/freckles/);
});

test('a brief for two roles asks which, and the ticks last from one to the other', async ({ openPhone }) => {
  const child = { fullName: 'Ege Tunç', gender: 'male', birthDate: bornAgo(9), skills: ['swimming'] };
  const desk = await openRoster(openPhone, [{ ...child, mustChangePassword: true, invitation: 'none' }]);
  await desk.fill({ [SEARCH]: 'A woman 180 cm or taller, and a boy aged 8-10 who can swim' });
  await desk.sees('This brief has 2 roles. Which one first?');
  await desk.tap(/^Role 1/);
  await desk.role('checkbox', 'Tick Irmak Şahin').click();
  await desk.tap('Role 2');
  await desk.sees('Swimming');
  await expect(desk.button(/Ege Tunç/)).toContainText('Under 18');
  await desk.tap('Tick all');
  await desk.sees('2 people ticked');

  await desk.tap('Review');
  await desk.sees('Irmak Şahin');
  await desk.tap('Ask for polaroids');
  await desk.answer('Ask');
  await desk.sees('Asked 1 member');
  await desk.tap('Invite to Kulis');
  await desk.answer(desk.words('accounts.invite.one'));
  await desk.sees(desk.words('accounts.invite.queued', { count: 1 }));
  await desk.tap('Untick everyone');
  await desk.answer('Untick everyone');
  await desk.sees('Swimming');
});

test('the export holds the whole result, and nobody else', async ({ openPhone }) => {
  const desk = await openRoster(openPhone);
  await desk.tap('Export, import and invite');
  const download = async (button) => (await Promise.all([desk.page.waitForEvent('download'), desk.tap(button)]))[0];

  const csv = await download('Export CSV');
  expect(csv.suggestedFilename()).toMatch(/^members-\d{4}-\d\d-\d\d\.csv$/);
  const text = await readFile(await csv.path(), 'utf8');
  expect(text.split('\n')).toHaveLength(1 + 32);
  expect(text).toContain('İpek Işık');
  expect(text).not.toMatch(/Zeynep|Selin/);

  const workbook = await download('Export for Excel');
  expect(workbook.suggestedFilename()).toMatch(/\.xlsx$/);
  expect(strFromU8(unzipSync(await readFile(await workbook.path()))['xl/sharedStrings.xml'])).toContain('İpek Işık');
});

test('a list longer than its first page follows a new name, a new account, a deactivation and an erasure', async ({
  openPhone,
}) => {
  const daysAgo = (days) => new Date(Date.now() - days * DAY_MS);
  const people = Array.from({ length: 30 }, (_, place) => ({
    fullName: `Can ${10 + place}`,
    updatedAt: daysAgo(60 - place),
  }));
  await addMembers(people.slice(3));
  const [staff, renamed, leaving, resting] = await Promise.all([addStaff(), ...people.slice(0, 3).map(addPerson)]);
  const desk = await openPhone(staff);
  await desk.sees('30 members');
  await desk.sees('Also listed: 1 staff');

  await actAs(staff, 'editMember', { memberId: renamed.id, changes: { fullName: 'Ada Yeni' } });
  await desk.sees('Ada Yeni');
  await actAs(staff, 'deactivateAccount', { memberId: resting.id });
  await desk.sees('29 members');
  await desk.sees('Also listed: 1 staff and 1 not active');
  await actAs(staff, 'completeDeletion', { id: await askForDeletion(leaving) });
  await desk.sees('28 members');
  await actAs(staff, 'createAccount', { fullName: 'Aylin Genç', email: 'aylin@example.com', role: 'member' });
  await desk.sees('Aylin Genç');
});
