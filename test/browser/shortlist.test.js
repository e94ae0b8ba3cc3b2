import { statSync } from 'node:fs';
import { showDay } from '../../functions/shared/days.js';
import { inLanguage } from '../../functions/shared/language.js';
import { POLAROID_SLOTS } from '../../functions/shared/polaroids.js';
import { db, readAll } from '../support/database.js';
import { actAs, addMembers, addStaff } from '../support/people.js';
import { noisyJpeg } from '../support/pictures.js';
import { addPictures, newFileKey } from '../support/sampleFiles.js';
import { addDaysOff, addShoot, dayFromToday } from '../support/shoots.js';
import { bornYearsAgo, confirmedSizes, daysAgo } from '../support/sizes.js';
import { catchPrint, countSheets } from './support/print.js';
import { expect, test } from './support/test.js';

const FITTING = {
  ...confirmedSizes(daysAgo(3)),
  ...{ gender: 'female', birthDate: bornYearsAgo(23, { days: -40 }), hairColor: 'brown', eyeColor: 'green' },
  ...{
    weightKg: 57.3,
    phone: '+905012345678',
    address: { line: 'Lale Sokak', district: '', city: 'Bursa', postcode: '' },
  },
};
const PRIVATE = new RegExp(`57[.,]3|234 ?56 ?78|Lale|Bursa|[\\w-]{20}@example|${FITTING.birthDate.slice(0, 4)}`);
/** On a phone, Paste is a tap of its own. */
const PASTE_TAP = 1;

async function openDesk(openPhone, staff, options) {
  await actAs(staff, 'saveAgencyContact', { changes: { phone: '0212 555 00 11', email: 'booking@example.com' } });
  return openPhone(staff, { permissions: ['clipboard-read', 'clipboard-write'], ...options });
}

/** What `share()` sends to the printer, as its words and as a PDF at `path`. */
async function readPrinted(desk, path, share) {
  const paper = await catchPrint(desk, share);
  return { words: await paper.innerText('body'), pages: await countSheets(paper, path), bytes: statSync(path).size };
}

/** Gives `takeTaps()`: how many times the screen was touched since it was last asked. */
async function countTaps({ page }) {
  await page.evaluate(() => {
    window.taps = [];
    document.addEventListener('pointerdown', (event) => window.taps.push(event), true);
  });
  return () => page.evaluate(() => window.taps.splice(0).length);
}

test('a Turkish brief becomes a PDF of eight free people in 13 taps, and five are optioned in 6 more', async ({
  openPhone,
}, testInfo) => {
  const date = dayFromToday(12);
  const FREE = ['Ada Tunç', 'Çağla Öztürk', 'Ece Kaya', 'Hazal Ülker', 'İpek Işık', 'Nil Şen', 'Su Er', 'Zeynep Koç'];
  const [booked, away, , optioned, ...others] = await addMembers(
    [{ fullName: 'Buse Dolu' }, { fullName: 'Defne Uzak' }, { fullName: 'Lara Kısa', heightCm: 174 }]
      .concat(FREE.map((fullName) => ({ fullName })))
      .map((fields) => ({ ...FITTING, ...fields })),
  );
  for (const member of [optioned, ...others]) await addPictures(member.id, ['face']);
  const staff = await addStaff();
  await addShoot(staff, { date, memberIds: [booked.id] });
  await addShoot(staff, { date, status: 'option', memberIds: [optioned.id] });
  await addDaysOff(away, { firstDay: date });

  const desk = await openDesk(openPhone, staff, { locale: 'tr' });
  const day = inLanguage('tr', () => showDay(date));
  const brief = `Selam, ${day} için katalog çekimimiz var.\nKilo: 50-58\nYaş: 20-25\n1.75 üzeri 36 beden bayan, sarışın olmasın. Bütçe 15.000 TL`;
  await desk.page.evaluate((text) => navigator.clipboard.writeText(text), brief);
  const takeTaps = await countTaps(desk);
  const tick = (name) => desk.role('checkbox', `Seç: ${name}`).click();

  await desk.field(desk.words('roster.search.label')).click();
  await desk.page.keyboard.press('ControlOrMeta+V');
  await desk.tap('Uyanları bul');
  for (const words of ['8 kişi uygun', '2 kişi o tarihte dolu', `${day} müsait`]) await desk.sees(words);
  await expect(desk.button(/Ada Tunç/)).toContainText('Başka opsiyonu var');
  for (const name of FREE) await tick(name);
  await expect(desk.button(/Lara Kısa/)).toContainText('Boy 174 cm');
  await desk.tap('Müşteriye gönder');
  const { words, pages } = await readPrinted(desk, testInfo.outputPath('eight.pdf'), () => desk.tap('PDF paylaş'));
  expect((await takeTaps()) + PASTE_TAP).toBe(13);
  expect(pages).toBe(1 + 8);
  for (const fact of [...FREE, 'Basen', '+90 212 555 00 11']) expect(words).toContain(fact);
  expect(words).not.toMatch(PRIVATE);
  expect(words).not.toMatch(/Buse|Defne|Lara/);

  await desk.tap('Geri');
  for (const name of FREE.slice(0, 3)) await tick(name);
  await desk.tap('Opsiyonla');
  await expect(desk.field('İşin adı')).toBeFocused();
  await desk.page.keyboard.type('Triko kataloğu');
  await desk.tap('Kaydet');
  const findOption = async () =>
    (await readAll('shoots')).find(({ projectTitle }) => projectTitle === 'Triko kataloğu');
  await expect.poll(findOption).toMatchObject({ date, status: 'option' });
  expect((await findOption()).optionIds.toSorted()).toEqual(
    others
      .slice(2)
      .map(({ id }) => id)
      .toSorted(),
  );
  expect(await takeTaps()).toBe(6);
});

test('ticks outlast an option that is given up, and end with one that is saved', async ({ openPhone }) => {
  await addMembers([FITTING]);
  const desk = await openPhone(await addStaff());
  const tick = desk.role('checkbox', 'Tick İpek Işık');
  await tick.click();
  await desk.tap('Option them');
  await desk.fill({ 'Name of the job': 'Knitwear' });
  await desk.tap('Back');
  await desk.answer('Discard');
  await desk.sees('1 person ticked');

  await desk.tap('Review');
  await desk.tap('Option them');
  await desk.fill({ 'Name of the job': 'Knitwear', Day: dayFromToday(5) });
  await desk.tap('Save');
  await desk.sees('1 to answer');
  await desk.tap('Back');
  await expect(tick).not.toBeChecked();
  await desk.seesNo('Send to client');
});

test('a PDF of 30 warns first, shows progress, can be cancelled, and names whoever’s photo failed', async ({
  openPhone,
}, testInfo) => {
  test.slow();
  const particular = [
    { fullName: 'Ada <b>Eski</b>', measuredAt: daysAgo(200) },
    { fullName: 'Bade Resimsiz' },
    { fullName: 'Ceren Küçük', birthDate: bornYearsAgo(16), braSize: '70A' },
    { fullName: 'Derya Kayıp' },
  ];
  const members = await addMembers(
    Array.from({ length: 30 }, (_, place) => ({
      ...FITTING,
      fullName: `Elif Su Karaosmanoğlu ${place}`,
      ...particular[place],
    })),
  );
  // Every picture differs, since a PDF holds equal ones only once.
  const draw = () => noisyJpeg(300, 400);
  for (const { id } of members.toSpliced(1, 1)) await addPictures(id, Object.keys(POLAROID_SLOTS), { draw });
  await db.doc(`members/${members[3].id}`).update({ 'polaroids.side.key': newFileKey(members[3].id, 'polaroid') });

  const desk = await openDesk(openPhone, await addStaff());
  await desk.visit('/?gender=female');
  await desk.sees('30 members');
  await desk.tap('Tick all');
  await desk.tap('Send to client');
  for (const words of ['Sizes not up to date: Ada <b>Eski</b>', 'No photo: Bade Resimsiz', 'Under 18: Ceren Küçük'])
    await desk.sees(words);

  await desk.page.route('**/media/previews', () => {});
  await desk.tap('Share PDF');
  await desk.sees('Loading photos: 0 of 145');
  await desk.tap('Cancel');
  await desk.seesNo(/^Loading photos/);
  await desk.page.unrouteAll();
  await expect(desk.page.locator('iframe[title=Shortlist]')).toHaveCount(0);

  await desk.tap('Share PDF');
  await desk.sees('The PDF would lack photos of Derya Kayıp.');
  const { words, bytes, pages } = await readPrinted(desk, testInfo.outputPath('thirty.pdf'), () =>
    desk.answer('Share anyway'),
  );
  expect(bytes).toBeLessThan(5e6);
  expect(pages).toBe(3 + 30);

  await desk.text('Türkçe').click();
  await desk.tap('Share as text');
  await desk.sees(/^Copied/);
  const message = await desk.page.evaluate(() => navigator.clipboard.readText());
  expect(message).toMatch(/^Önerilerimiz\n\n1\. Ada <b>Eski<\/b> · 23 yaş\n176 · 84-60-89/);
  for (const sent of [words, message]) {
    for (const fact of ['1. Ada <b>Eski</b>', '30. Elif Su', 'booking@example.com']) expect(sent).toContain(fact);
    expect(sent).not.toMatch(PRIVATE);
    expect(sent).not.toContain('70A');
  }
});

test('nobody is shown as free while the diary cannot be read', async ({ openPhone }) => {
  const [member] = await addMembers([FITTING]);
  const [staff, date] = [await addStaff(), dayFromToday(3)];
  await addShoot(staff, { date, memberIds: [member.id] });
  const desk = await openPhone(staff);
  await desk.sees('İpek Işık');
  await desk.goOffline();
  await desk.tap('Filters');
  await desk.fill({ 'Free on': dayFromToday(1), 'Last day, if more than one': date });
  await desk.tap('Show members');
  await desk.sees(/^Free on .+–/);
  await desk.seesNo('İpek Işık');
  await desk.goOnline();
  await desk.sees('They fit, but are busy');
  await expect(desk.button(/İpek Işık/)).toContainText('Spring knitwear lookbook');
  await desk.role('checkbox', 'Tick İpek Işık').click();
  await desk.tap('Send to client');
  await desk.sees('Busy on the job’s days: İpek Işık');
});
