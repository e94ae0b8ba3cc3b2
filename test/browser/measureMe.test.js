import { readRecord } from '../support/database.js';
import { addPerson } from '../support/people.js';
import { bornYearsAgo, confirmedSizes, KEY_SIZES } from '../support/sizes.js';
import { expect, test } from './support/test.js';

const MEASURED = { gender: 'female', ...confirmedSizes(new Date('2024-03-02T10:00:00Z')) };

async function startMeasuring(openPhone, fields) {
  const member = await addPerson(fields);
  const phone = await openPhone(member);
  await phone.tapTab('Profile');
  await phone.tap('Measure me');

  /** Types each step's text and taps Next, or skips it for null. */
  async function answer(steps) {
    for (const [label, text] of Object.entries(steps)) {
      await (text ? phone.fill({ [label]: text }) : phone.field(label).waitFor());
      await phone.tap(text ? 'Next' : 'Skip');
    }
  }
  return { phone, answer, stored: () => readRecord(`members/${member.id}`) };
}

test('a new member gives their gender first, then each size, and saves once', async ({ openPhone }) => {
  const { phone, answer, stored } = await startMeasuring(openPhone);
  await phone.sees('Step 1 of 7');
  await phone.choose('Gender', 'Female');
  await phone.tap('Next');
  await answer({ Height: '1,78', Bust: '84', Waist: '24' });
  await phone.sees('Did you mean 24 inches?');
  await phone.tap('Use 61 cm');
  await phone.tap('Next');
  await phone.fill({ Hips: '9' });
  await phone.tap('Skip');
  await answer({ 'Clothing size': '36', 'Shoe size': '38,5' });
  await phone.sees('To confirm the sizes, add: Hips.');
  await phone.tap(/^Hips/);
  await answer({ Hips: '89' });
  await phone.tap(/^Add weight/);
  await answer({
    Weight: '126 lb',
    Inseam: '84',
    Outseam: null,
    Neck: null,
    Shoulders: null,
    Sleeve: null,
    Head: null,
  });
  await answer({ 'Jeans waist': 'W25', 'Jeans length': '34', 'Bra size': '75 b' });
  await phone.sees('Check and save');
  await phone.seesNo(/57\.2/);
  expect(await stored()).not.toHaveProperty('heightCm');

  await phone.tap('Save');
  await phone.sees('Confirmed today, by you');
  expect(await stored()).toMatchObject({
    ...{ gender: 'female', heightCm: 178, waistCm: 61, hipsCm: 89, shoeSize: 38.5, weightKg: 57.2 },
    ...{ jeansWaist: 25, jeansLength: 34, braSize: '75B' },
  });
  expect(await stored()).not.toHaveProperty('neckCm');
});

test('Next on every unchanged step confirms the sizes', async ({ openPhone }) => {
  const { phone, stored } = await startMeasuring(openPhone, MEASURED);
  await phone.sees('cm · last time 176');
  for (let step = 0; step < 6; step++) await phone.tap('Next');
  await phone.tap('Save');
  await phone.sees('Confirmed today, by you');
  expect(await stored()).toMatchObject(KEY_SIZES);
});

test('a double tap on Next moves one step, and on the last step does not save', async ({ openPhone }) => {
  const { phone, stored } = await startMeasuring(openPhone, MEASURED);
  for (const position of [2, 3, 4, 5, 6].map((step) => `Step ${step} of 6`).concat('Check and save')) {
    await phone.button('Next').dblclick();
    await phone.sees(position);
  }
  await phone.tap(/Previous step/);
  expect((await stored()).confirmedBy).toBe('staff');
});

test('Skip on a revisited step keeps the value taken there, and a skipped size is not confirmed', async ({
  openPhone,
}) => {
  const { phone, answer, stored } = await startMeasuring(openPhone, MEASURED);
  await answer({ Height: '177' });
  await phone.tap(/Previous step/);
  await answer({ Height: null, Bust: '85' });
  await phone.tap(/Previous step/);
  await phone.fill({ Bust: '8' });
  await answer({ Bust: null, Waist: null, Hips: '89', 'Clothing size': '36', 'Shoe size': '39' });
  await expect(phone.role('checkbox', /^All key sizes/)).not.toBeChecked();
  await phone.tap('Save');
  await phone.sees('Confirmed 2 March 2024, by the agency');
  expect(await stored()).toMatchObject({ ...KEY_SIZES, heightCm: 177, chestCm: 85 });
});

test('a child is asked "Chest" and an age size, may have no height, and is never asked a bra size', async ({
  openPhone,
}) => {
  const { phone, answer, stored } = await startMeasuring(openPhone);
  await phone.choose('Gender', 'Female');
  await answer({ 'Birth date': bornYearsAgo(3), Height: '96' });
  await phone.sees('Height must be 100–230 cm. It may be left empty.');
  await answer({ Height: null, Chest: '53', Waist: '51', Hips: '55', 'Clothing size': '3-4' });
  await phone.tap('Use 3–4 years');
  await phone.tap('Next');
  await answer({ 'Shoe size': '25' });
  await phone.tap(/^Add weight/);
  await answer({ Weight: null, Inseam: null, Outseam: null, Neck: null, Shoulders: null, Sleeve: null, Head: '50' });
  await phone.tap('Save');
  await phone.sees('Confirmed today, by you');
  await phone.sees('3–4 years');
  expect(await stored()).toMatchObject({ size: '3/4Y', chestCm: 53, braSize: null });
});
