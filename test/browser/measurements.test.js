import { db, readRecord } from '../support/database.js';
import { addPerson, addStaff } from '../support/people.js';
import { expect, test } from './support/test.js';

const SIZES = { heightCm: 176, chestCm: 84, waistCm: 60, hipsCm: 89, size: '36', shoeSize: 39 };
const CONFIRMED = { measuredAt: new Date('2024-03-02T10:00:00Z'), measuredBy: 'staff' };
const stored = (member) => readRecord(`members/${member.id}`);

async function openProfile(openPhone, fields) {
  const member = await addPerson({ gender: 'female', ...fields });
  const phone = await openPhone(member);
  await phone.tapTab('Profile');
  return { member, phone };
}

test('changing units alters neither a stored value nor a typed one, and is remembered', async ({ openPhone }) => {
  const { member, phone } = await openProfile(openPhone, SIZES);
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
    ...SIZES,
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
  const { member, phone } = await openProfile(openPhone, SIZES);
  await phone.tap('Edit measurements');
  await phone.fill({ Waist: '72', Hips: '98' });
  await phone.seesNo('Are two digits swapped?');
  await phone.tap('Save');
  await phone.sees('Last time this was 60 cm. Is 72 cm right?');
  await expect(phone.field('Waist')).toBeFocused();
  expect(await stored(member)).toMatchObject(SIZES);

  // A weight that arrives while the form is open stays behind its tap too.
  await db.doc(`members/${member.id}`).update({ weightKg: 57 });
  await phone.sees('Show weight');

  await phone.tap('Keep 72 cm');
  await phone.tap('Use 89 cm');
  await phone.tap('Save');
  await phone.sees('Saved');
  expect(await stored(member)).toMatchObject({ ...SIZES, waistCm: 72 });
});

test('"Measure me" takes a new member through each step to one save', async ({ openPhone }) => {
  const { member, phone } = await openProfile(openPhone);
  async function answer(steps) {
    for (const [label, text] of Object.entries(steps)) {
      await phone.fill({ [label]: text });
      await phone.tap(text ? 'Next' : 'Skip');
    }
  }
  await phone.tap('Measure me');
  await answer({ Height: '1,78', Bust: '84', Waist: '24' });
  await phone.sees('Did you mean 24 inches?');
  await phone.tap('Use 61 cm');
  await phone.tap('Next');
  await phone.tap(/Previous step/);
  await expect(phone.field('Waist')).toHaveValue('61');
  await phone.tap('Next');
  await phone.fill({ Hips: '9' });
  await phone.tap('Skip');
  await answer({ 'Clothing size': '36', 'Shoe size': '38,5' });
  await phone.tap(/^Add weight/);
  await answer({
    Weight: '126 lb',
    Inseam: '84',
    Outseam: '',
    Neck: '',
    Shoulders: '',
    Sleeve: '',
    Head: '',
    'Bra size': '75 b',
  });
  await phone.sees('Check and save');
  await phone.seesNo(/57\.2/);
  expect(await stored(member)).not.toHaveProperty('heightCm');

  await phone.tap('Save');
  await phone.sees('Confirmed today, by you');
  const saved = await stored(member);
  expect(saved).toMatchObject({ heightCm: 178, waistCm: 61, shoeSize: 38.5, weightKg: 57.2, braSize: '75B' });
  expect(saved).not.toHaveProperty('hipsCm');
});

test('unchanged steps confirm the sizes, which a new hair colour does not', async ({ openPhone }) => {
  const { member, phone } = await openProfile(openPhone, { ...SIZES, ...CONFIRMED });
  await phone.tap('Edit measurements');
  await phone.choose('Hair colour', 'Red');
  await phone.tap('Save');
  await phone.sees('Saved');
  await phone.sees('Confirmed 2 March 2024, by the agency');

  await phone.tap('Measure me');
  await phone.sees('cm · last time 176');
  for (let step = 0; step < 6; step++) await phone.tap('Next');
  await phone.tap('Save');
  await phone.sees('Confirmed today, by you');
  expect(await stored(member)).toMatchObject({ ...SIZES, hairColor: 'red' });
});

test('what staff record shows in the history for both, with weight only after a tap', async ({ openPhone }) => {
  const { phone } = await openProfile(openPhone, { ...SIZES, weightKg: 57 });
  const desk = await openPhone(await addStaff());
  await desk.tap(/İpek Işık/);
  await desk.tap('Edit measurements');
  await desk.tap('Show weight');
  await desk.fill({ Waist: '61', Weight: '58' });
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
