import { db, readRecord } from '../support/database.js';
import { addPerson, addStaff } from '../support/people.js';
import { confirmedSizes, KEY_SIZES } from '../support/sizes.js';
import { expect, test } from './support/test.js';

const confirmAll = (phone) => phone.role('checkbox', /^All key sizes are right today/).click();
const stored = (member) => readRecord(`members/${member.id}`);

async function openProfile(openPhone, fields) {
  const member = await addPerson({ gender: 'female', ...fields });
  const phone = await openPhone(member);
  await phone.tapTab('Profile');
  return { member, phone };
}

test('changing units alters neither a stored value nor a typed one, and is remembered', async ({ openPhone }) => {
  const { member, phone } = await openProfile(openPhone, KEY_SIZES);
  await phone.sees('≈ UK 8 · US 4');
  await phone.tap('Edit measurements');
  await phone.fill({ Waist: '60,5', Hips: '35' });
  await phone.tapTab('Imperial');
  await expect(phone.field('Waist')).toHaveValue('23.75');
  await phone.sees('Hips must be 40–200 cm.');
  await phone.tap('Use 35"');
  await phone.fill({ 'Height, inches': '9' });
  await phone.fill({ 'Height, inches': '9.5', Weight: '126' });
  await phone.choose('Size chart', 'Menswear');
  await phone.tapTab('Metric');
  await expect(phone.field('Waist')).toHaveValue('60,5');
  await phone.tapTab('Imperial');
  await phone.tap('Save');
  await phone.sees('Saved');
  await phone.sees('≈ UK 6 · US 7');
  expect(await stored(member)).toMatchObject({
    ...KEY_SIZES,
    waistCm: 60.5,
    hipsCm: 88.9,
    weightKg: 57.2,
    sizeChart: 'men',
  });

  await phone.visit('/profile');
  await phone.tap(/^Height/);
  await expect(phone.field('Height, feet')).toBeFocused();
  await expect(phone.field('Weight')).toHaveCount(0);
  await phone.tap('Show weight');
  await expect(phone.field('Weight')).toHaveValue('126');
  await phone.fill({ 'Height, inches': '10', Chest: '' });
  await phone.tap('Save');
  await phone.sees('Saved');
  expect(await stored(member)).toMatchObject({ heightCm: 178, chestCm: null });
});

test('a likely slip holds the save until it is put right or kept', async ({ openPhone }) => {
  const { member, phone } = await openProfile(openPhone, KEY_SIZES);
  await phone.tap('Edit measurements');
  await phone.fill({ Waist: '72', Hips: '98' });
  await phone.seesNo('Are two digits swapped?');
  await phone.tap('Save');
  await phone.sees('Last time this was 60 cm. Is 72 cm right?');
  await expect(phone.field('Waist')).toBeFocused();
  expect(await stored(member)).toMatchObject(KEY_SIZES);

  // A weight that arrives while the form is open stays behind its tap too.
  await db.doc(`members/${member.id}`).update({ weightKg: 57 });
  await phone.sees('Show weight');

  await phone.tap('Keep 72 cm');
  await phone.tap('Use 89 cm');
  await phone.tap('Save');
  await phone.sees('Saved');
  expect(await stored(member)).toMatchObject({ ...KEY_SIZES, waistCm: 72 });
});

test('a new value confirms nothing until one tap confirms all the key sizes', async ({ openPhone }) => {
  const { member, phone } = await openProfile(openPhone, confirmedSizes(new Date('2024-03-02T10:00:00Z')));
  await phone.tap('Edit measurements');
  await phone.fill({ Head: '55', 'Shoe size': '40' });
  await phone.tap('Save');
  await phone.sees('Saved');
  await phone.sees('Confirmed 2 March 2024, by the agency');

  await phone.tap('Edit measurements');
  await confirmAll(phone);
  // The tick outlives a change that arrives from elsewhere.
  await db.doc(`members/${member.id}`).update({ sizeChart: 'men' });
  await phone.field('Chest').waitFor();
  await phone.tap('Save');
  await phone.sees('Confirmed today, by you');
  expect(await stored(member)).toMatchObject({ ...KEY_SIZES, headCm: 55, shoeSize: 40, sizeChart: 'men' });
});

test('a value put back during a slow save is the one that is stored', async ({ openPhone }) => {
  const { member, phone } = await openProfile(openPhone, KEY_SIZES);
  await phone.tap('Edit measurements');
  let deliver;
  const held = new Promise((resolve) => (deliver = resolve));
  await phone.page.route(/Firestore\/Write/, (route) => held.then(() => route.continue()));
  await phone.fill({ Waist: '62' });
  await phone.tap('Save');
  await phone.fill({ Waist: '60' });
  await expect(phone.button('Save')).toBeEnabled({ timeout: 20_000 });
  await phone.tap('Save');
  deliver();
  await phone.button('Edit measurements').waitFor();
  await expect.poll(() => stored(member)).toMatchObject({ waistCm: 60, measuredBy: 'member' });
});

test("other countries' sizes become EU sizes in one tap, and one on no chart is questioned", async ({ openPhone }) => {
  const { member, phone } = await openProfile(openPhone, { birthDate: '2000-01-01' });
  await phone.tap('Edit measurements');
  await phone.fill({ 'Clothing size': '446', 'Shoe size': 'US 9', 'Bra size': '32B', 'Jeans waist': '27' });
  await phone.sees('446 is not on the Turkish/EU chart. Is it right?');
  await phone.fill({ 'Clothing size': '8' });
  await phone.tap('Save');
  await phone.sees("Which country's size is this?");
  expect(await stored(member)).not.toHaveProperty('size');

  for (const answer of ['UK 8: use 36', 'Use 40', 'Use 70B', 'Save']) await phone.tap(answer);
  await phone.sees('≈ UK 7 · US 9');
  await phone.sees('Not confirmed yet');
  expect(await stored(member)).toMatchObject({ size: '36', shoeSize: 40, braSize: '70B', jeansWaist: 27 });
});

test("a stored size that is another country's is offered in EU, and holds up no save", async ({ openPhone }) => {
  const { member, phone } = await openProfile(openPhone, { size: '4', braSize: '32B' });
  await phone.tap('Edit measurements');
  await phone.sees('Did you mean UK/US 32B?');
  for (const answer of ['US 4: use 36', 'Save']) await phone.tap(answer);
  await phone.sees('Saved');
  expect(await stored(member)).toMatchObject({ size: '36', braSize: '32B' });
});

test('what staff record shows in the history for both, with weight only after a tap', async ({ openPhone }) => {
  const { phone } = await openProfile(openPhone, { ...KEY_SIZES, weightKg: 57 });
  const desk = await openPhone(await addStaff());
  await desk.tap(/İpek Işık/);
  await desk.tap('Edit measurements');
  await desk.tap('Show weight');
  await desk.fill({ Waist: '61', Weight: '58' });
  await confirmAll(desk);
  await desk.tap('Save');
  await phone.sees('Confirmed today, by the agency');

  for (const viewer of [phone, desk]) {
    await viewer.tap('All sizes');
    await viewer.sees('≈ UK 8 · US 4 · FR 38 · IT 42');
    await viewer.seesNo(/kg/);
    await viewer.tap('Show weight');
    await viewer.sees('58 kg');

    await viewer.tap(/^History/);
    await viewer.sees('60 cm → 61 cm');
    await viewer.sees(/^\d+ \w+, by the agency$/);
    await expect(viewer.role('img', 'Waist over time: 60 cm, 61 cm')).toBeVisible();
    await viewer.seesNo(/kg/);
    await viewer.tap('Show weight');
    await viewer.sees('57 kg → 58 kg');
  }
});

test('values from a later release show neutrally, block no save and survive it', async ({ openPhone }) => {
  const later = { gender: 'later', sizeChart: 'later', hairColor: 'later', confirmedBy: 'later' };
  const { member, phone } = await openProfile(openPhone, { ...confirmedSizes(new Date()), ...later });
  await phone.sees('Confirmed today');
  await phone.tap('Edit measurements');
  await phone.fill({ Waist: '61' });
  await phone.tap('Save');
  await phone.sees('Saved');
  expect(await stored(member)).toMatchObject({ ...later, waistCm: 61 });
});
