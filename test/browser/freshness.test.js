import { DAY_MS } from '../../functions/shared/days.js';
import { db, readAll, readRecord } from '../support/database.js';
import { addMembers, addPerson, addStaff } from '../support/people.js';
import { expect, test } from './support/test.js';

const QUESTION = 'Are your sizes still right?';
const measured = (days) => ({
  heightCm: 178,
  waistCm: 60,
  measuredBy: 'staff',
  measuredAt: new Date(Date.now() - days * DAY_MS),
});

test('stale sizes bring a card to Home, and one tap confirms them unchanged', async ({ openPhone }) => {
  const member = await addPerson(measured(91));
  const phone = await openPhone(member);
  await phone.sees(QUESTION);
  await phone.sees('Last confirmed 3 months ago');
  await phone.tap('Still correct');
  await phone.sees('Sizes confirmed');
  await phone.seesNo(QUESTION);

  const saved = await readRecord(`members/${member.id}`);
  expect(saved).toMatchObject({ heightCm: 178, waistCm: 60, measuredBy: 'member' });
  expect(Date.now() - saved.measuredAt.toMillis()).toBeLessThan(DAY_MS);
});

test('a booker asks one member and sees the answer, then asks all who are stale', async ({ openPhone }) => {
  const member = await addPerson(measured(5));
  // An answered request. The emulator can hide a document that is created just as its listeners start.
  await db
    .doc(`sizeRequests/${member.id}`)
    .set({ memberId: member.id, askedBy: 'staff', askedAt: new Date(0), measuredAt: null });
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

  await desk.tap('Back');
  await expect(desk.button(/Can Demir/)).toContainText('Out of date');
  await desk.sees('2 need measuring');
  await desk.tap('Ask them');
  await desk.answer('Ask');
  await desk.sees('Asked 2 members');
  expect(await readAll('notifications')).toHaveLength(3);
});

test("a new member's Home says what the profile lacks, and leads to it", async ({ openPhone }) => {
  const member = await addPerson({ gender: 'female' });
  const phone = await openPhone(member);
  await expect(phone.button(/^Add your/)).toContainText(['Sizes', 'Photo', 'Birth date', 'Phone', 'City']);
  await phone.tap('Add your phone');
  await phone.fill({ Phone: '0501 234 56 78' });
  await phone.tap('Save');
  await phone.sees('Complete your profile');
  await expect(phone.button(/^Add your/)).toHaveCount(4);

  await db.doc(`members/${member.id}`).update(measured(0));
  await phone.tap('Add your shoe size');
  await expect(phone.field('Shoe size')).toBeFocused();
});
