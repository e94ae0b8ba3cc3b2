import { SKILLS, SPOKEN_LANGUAGES } from '../../functions/shared/talents.js';
import { db } from '../support/database.js';
import { actAs, addPerson, addStaff } from '../support/people.js';
import { addPictures, newFileKey } from '../support/sampleFiles.js';
import { bornYearsAgo, KEY_SIZES } from '../support/sizes.js';
import { catchPrint, countSheets } from './support/print.js';
import { expect, test } from './support/test.js';

const SLOTS = ['face', 'half', 'full', 'hairUp', 'side'];
const CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };
const CONTACT = { phone: '+902122340000', whatsapp: '+905320000000', email: 'booking@example.com' };
const MEMBER = {
  ...{ fullName: 'Şükrü <b>Işık</b>', gender: 'male', hairColor: 'brown', eyeColor: 'hazel' },
  ...{ heightCm: 188, chestCm: 100.5, waistCm: 79, hipsCm: 96, size: '50', shoeSize: 43.5, suitSize: '50/52' },
  ...{ inseamCm: 88, outseamCm: 114, neckCm: 39, shoulderCm: 46, sleeveCm: 91, headCm: 58, braSize: '90A' },
  ...{ jeansWaist: 31, jeansLength: 34, talents: ['model', 'actor'], spokenLanguages: Object.keys(SPOKEN_LANGUAGES) },
  ...{ skills: Object.keys(SKILLS), showreelUrl: 'https://vimeo.com/123' },
  measuredAt: new Date('2024-03-02T10:00:00Z'),
};
const PRIVATE = {
  ...{ weightKg: 77.7, birthDate: '1999-01-27', phone: '+905012345678', email: 'own@example.com', marks: 'Scar' },
  address: { line: 'Lale Sokak', district: '', city: 'Bursa', postcode: '' },
};

async function sharedText(phone) {
  await phone.tap('Share as text');
  await phone.sees(/^Copied/);
  return phone.page.evaluate(() => navigator.clipboard.readText());
}

const loadedPictures = (paper) =>
  paper.locator('img').evaluateAll((all) => all.filter((one) => one.naturalWidth).length);

test("the card has the sizes and the agency's contact, nothing private, and is one page with any number of photos", async ({
  openPhone,
}, testInfo) => {
  const member = await addPerson({ ...MEMBER, ...PRIVATE });
  await actAs(await addStaff(), 'saveAgencyContact', { changes: CONTACT });
  const phone = await openPhone(member, CLIPBOARD);
  await phone.tapTab('Profile');
  await phone.tap('Share size card');
  const everyForm = [await sharedText(phone)];

  for (const [count, slot] of [null, ...SLOTS].entries()) {
    if (slot) await addPictures(member.id, [slot]);
    await expect(phone.page.getByRole('img')).toHaveCount(count);
    const paper = await catchPrint(phone);
    expect(await loadedPictures(paper)).toBe(count);
    expect(await countSheets(paper, testInfo.outputPath(`card-${count}.pdf`))).toBe(1);
    everyForm.push(await paper.innerText('body'));
  }

  for (const words of everyForm.map((text) => text.replaceAll('\u00a0', ' '))) {
    for (const fact of [
      MEMBER.fullName,
      '188 cm',
      `6'2"`,
      '≈ UK 40 · US 40',
      'Sizes confirmed 2 March 2024',
      '+90 212 234 00 00',
      CONTACT.email,
    ])
      expect(words).toContain(fact);
    expect(words).not.toMatch(/weight|77\.7|1999|501|own@|Scar|Lale|Bursa/i);
  }
});

test("staff share a minor's card in Turkish from an English phone, with no bra size", async ({ openPhone }) => {
  const member = await addPerson({
    ...KEY_SIZES,
    waistCm: 60.5,
    gender: 'female',
    birthDate: bornYearsAgo(16),
    braSize: '70B',
  });
  const desk = await openPhone(await addStaff(), CLIPBOARD);
  await desk.visit(`/measurements/card?memberId=${member.id}`);
  await desk.sees(/a client cannot book from this/);
  await desk.sees('Chest');
  await desk.tapTab('Türkçe');
  await desk.sees('60,5 cm');

  const paper = await catchPrint(desk);
  await expect(paper.locator('html')).toHaveAttribute('lang', 'tr');
  for (const words of [await paper.innerText('body'), await sharedText(desk)]) {
    for (const fact of ['16 yaş', 'Basen', '60,5 cm', 'Ölçüler henüz kontrol edilmedi.']) expect(words).toContain(fact);
    expect(words).not.toMatch(/70B|Sütyen|Height|confirmed/);
  }
});

test('a photo that cannot be loaded is named before the card goes without it', async ({ openPhone }) => {
  const member = await addPerson(KEY_SIZES);
  await addPictures(member.id, ['face']);
  await db
    .doc(`members/${member.id}`)
    .update({ 'polaroids.full': { key: newFileKey(member.id, 'polaroid'), takenAt: new Date() } });
  const phone = await openPhone(member);
  await phone.visit('/measurements/card');
  const paper = await catchPrint(phone, async () => {
    await phone.tap('Share PDF');
    await phone.sees('The PDF would lack photos of İpek Işık.');
    await phone.answer('Cancel');
    await expect(phone.page.locator('iframe')).toHaveCount(0);
    await phone.tap('Share PDF');
    await phone.answer('Share anyway');
  });
  expect(await loadedPictures(paper)).toBe(1);
});

test('a PDF whose photos are slow shows its progress and can be cancelled', async ({ openPhone }) => {
  const member = await addPerson(KEY_SIZES);
  await addPictures(member.id, ['face', 'full']);
  const phone = await openPhone(member);
  await phone.page.route(/\/media/, () => {});
  await phone.visit('/measurements/card');
  await phone.tap('Share PDF');
  await phone.sees('Loading photos: 0 of 2');
  await phone.tap('Cancel');
  await expect(phone.button('Share PDF')).toBeEnabled();
  await phone.seesNo(/Loading photos|could not be made/);
});

test('a card that was opened once can be shared with no signal', async ({ openPhone }) => {
  const member = await addPerson(KEY_SIZES);
  await Promise.all([
    addPictures(member.id, ['face']),
    actAs(await addStaff(), 'saveAgencyContact', { changes: CONTACT }),
  ]);
  const phone = await openPhone(member);
  await phone.visit('/measurements/card');
  await phone.sees(CONTACT.email);
  await catchPrint(phone);
  await phone.goOffline();
  await phone.visit('/measurements/card');
  const paper = await catchPrint(phone);
  expect(await loadedPictures(paper)).toBe(1);
  await expect(paper.locator('address')).toContainText(CONTACT.email);
});
