import { refreshRosterIndex } from '../../functions/roster/rosterIndex.js';
import { crowd } from '../support/crowd.js';
import { db } from '../support/database.js';
import { askForDeletion } from '../support/deletion.js';
import { actAs, addMembers, addPerson, addStaff } from '../support/people.js';
import { addPictures } from '../support/sampleFiles.js';
import { expect, test } from './support/test.js';

test('the roster joins its index with later changes, loses someone erased out of sight, and is not saved', async ({
  openPhone,
}) => {
  const [renamed] = await addMembers(crowd(0, 1100).map(({ photoKey, ...fields }) => fields));
  const [staff, leaving] = await Promise.all([addStaff(), addPerson({ fullName: 'Aba Giden' })]);
  await refreshRosterIndex();
  await actAs(staff, 'editMember', { memberId: renamed.id, changes: { fullName: 'Aba Yeni' } });
  await addMembers([{ fullName: 'Aba Gelen' }]);

  const desk = await openPhone(staff);
  for (const words of [/^1,102 members/, 'Aba Yeni', 'Aba Gelen', 'Aba Giden']) await desk.sees(words);
  await desk.tapTab('Agency');
  await actAs(staff, 'completeDeletion', { id: await askForDeletion(leaving) });
  await desk.tapTab('Members');
  await desk.sees(/^1,101 members/);
  await desk.seesNo('Aba Giden');
  expect(await desk.page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Aba |:roster/);
});

test('someone far below the first rows gets their photo from the index', async ({ openPhone }) => {
  await addMembers(crowd(0, 40).map(({ photoKey, ...fields }) => fields));
  const [staff, member] = await Promise.all([addStaff(), addPerson({ fullName: 'Zühre Sonuncu' })]);
  await addPictures(member.id, ['face']);
  await db.doc(`members/${member.id}`).update({ updatedAt: null });
  await refreshRosterIndex();

  const desk = await openPhone(staff);
  await desk.role('searchbox').or(desk.role('textbox')).first().fill('Zühre');
  await expect(desk.button(/^Zühre Sonuncu/).locator('img[src^="data:"]')).toBeAttached();
});
