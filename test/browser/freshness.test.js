import { DAY_MS } from '../../functions/shared/days.js';
import { db, readAll, readRecord } from '../support/database.js';
import { actAs, addMembers, addPerson, addStaff } from '../support/people.js';
import { addPictures } from '../support/sampleFiles.js';
import { confirmedSizes, daysAgo, KEY_SIZES } from '../support/sizes.js';
import { expect, test } from './support/test.js';

const QUESTION = 'Are your sizes still right?';
const measured = (days) => confirmedSizes(daysAgo(days));
// The emulator can hide a document that is created just as its listeners start.
const addEmptyRequests = (member) => db.doc(`freshnessRequests/${member.id}`).set({ memberId: member.id });

test('stale sizes bring a card to Home, and one tap confirms them unchanged', async ({ openPhone }) => {
  const member = await addPerson(measured(91));
  const phone = await openPhone(member);
  await phone.sees(QUESTION);
  await phone.sees('Last confirmed 3 months ago');
  await phone.tap('Still correct');
  await phone.sees('Sizes confirmed');
  await phone.seesNo(QUESTION);

  const saved = await readRecord(`members/${member.id}`);
  expect(saved).toMatchObject({ ...KEY_SIZES, confirmedBy: 'member' });
  expect(Date.now() - saved.measuredAt.toMillis()).toBeLessThan(DAY_MS);
});

test('a booker asks one member and sees the answer, then asks all who are stale', async ({ openPhone }) => {
  const member = await addPerson(measured(5));
  await addEmptyRequests(member);
  await addMembers([{ fullName: 'Can Demir', ...measured(120) }, { fullName: 'Nil Ünal' }]);
  const [phone, desk] = await Promise.all([openPhone(member), openPhone(await addStaff())]);
  await phone.seesNo(QUESTION);

  await desk.tap(/İpek Işık/);
  await desk.tap('Ask to re-measure');
  await desk.sees(/No answer yet/);
  await phone.sees(/^The agency asked/);
  await phone.button('Notifications, 1 unread').waitFor();
  await phone.tap('Update');
  await phone.sees(/^Step 1/);
  await phone.tap('Back');
  await phone.tap('Still correct');
  await desk.seesNo(/No answer yet/);
  await phone.button('Notifications').waitFor();

  await desk.tap('Back');
  await expect(desk.button(/Can Demir/)).toContainText('Out of date');
  await desk.sees('2 need measuring');
  await desk.tap('Ask them');
  await desk.answer('Ask');
  await desk.sees('Asked 2 members');
  expect(await readAll('notifications')).toHaveLength(3);
});

test("the agency's request stays open after one new size, and after clearing one", async ({ openPhone }) => {
  const member = await addPerson(measured(200));
  await actAs(await addStaff(), 'askForFresh', { topic: 'sizes', memberIds: [member.id] });
  const phone = await openPhone(member);
  for (const [shoe, shown] of [
    ['40', QUESTION],
    ['', 'To confirm the sizes, add: Shoe size.'],
  ]) {
    await phone.tapTab('Profile');
    await phone.tap('Edit measurements');
    await phone.fill({ 'Shoe size': shoe });
    await phone.tap('Save');
    await phone.tapTab('Home');
    await phone.sees(shown);
    await phone.sees(/^The agency asked/);
  }
  await expect(phone.button('Still correct')).toHaveCount(0);
});

test('imported sizes are put to the member to confirm', async ({ openPhone }) => {
  const phone = await openPhone(await addPerson({ ...KEY_SIZES, measuredBy: 'staff' }));
  await phone.tap('Still correct');
  await phone.seesNo(QUESTION);
  await phone.tapTab('Profile');
  await phone.sees('Confirmed today, by you');
});

test('polaroids age, and a request for them stays open until each is new', async ({ openPhone }) => {
  const member = await addPerson(measured(5));
  await addPictures(member.id, ['face', 'half', 'full'], { takenAt: daysAgo(181) });
  await addEmptyRequests(member);
  const [phone, desk] = await Promise.all([openPhone(member), openPhone(await addStaff())]);
  await phone.sees('Time for new polaroids');
  await phone.sees('The oldest was taken 6 months ago');

  await desk.tap(/İpek Işık/);
  await desk.sees('These polaroids are out of date.');
  await desk.tap('Ask for new polaroids');
  await phone.sees('The agency needs new polaroids');
  await addPictures(member.id, ['face']);
  for (const viewer of [phone, desk]) await viewer.sees(/Still to take: Half length, Full length\./);
  await addPictures(member.id, ['half', 'full']);
  for (const viewer of [phone, desk]) await viewer.seesNo(/Still to take|out of date|Time for new/);
});

test("a new member's Home says what the profile lacks, gender before sizes, and leads to it", async ({ openPhone }) => {
  const member = await addPerson();
  const phone = await openPhone(member);
  await expect(phone.button(/^Add: /)).toContainText([
    'Gender',
    'Birth date',
    'Sizes',
    'Polaroids',
    'Photo',
    'Phone',
    'City',
  ]);
  await phone.tap('Add: Phone');
  await phone.fill({ Phone: '0501 234 56 78' });
  await phone.tap('Save');
  await phone.sees('Complete your profile');
  await expect(phone.button(/^Add: /)).toHaveCount(6);

  await db.doc(`members/${member.id}`).update({ heightCm: 178 });
  await phone.tap('Add: Shoe size');
  await expect(phone.field('Shoe size')).toBeFocused();
  await phone.tap('Back');
  await phone.tap('Add: Eye colour');
  await expect(phone.field('Eye colour')).toBeInViewport();
});
