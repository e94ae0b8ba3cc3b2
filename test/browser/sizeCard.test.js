import { db } from '../support/database.js';
import { addPerson } from '../support/people.js';
import { addFile, sampleImage } from '../support/sampleFiles.js';
import { expect, test } from './support/test.js';

const MEMBER = {
  ...{ fullName: 'Şükrü <b>Işık</b>', gender: 'male', hairColor: 'brown', eyeColor: 'hazel' },
  ...{ heightCm: 188, chestCm: 100.5, waistCm: 79, hipsCm: 96, size: '50', shoeSize: 43.5, suitSize: '50/52' },
  ...{ inseamCm: 88, outseamCm: 114, neckCm: 39, shoulderCm: 46, sleeveCm: 91, headCm: 58, braSize: '90A' },
  measuredAt: new Date('2024-03-02T10:00:00Z'),
};
const PRIVATE = {
  ...{ weightKg: 77.7, birthDate: '1999-01-27', phone: '+905012345678', marks: 'Scar' },
  address: { line: 'Lale Sokak', district: '', city: 'Bursa', postcode: '' },
};

test('the size card is one page or a message, in both systems, with nothing private', async ({
  openPhone,
}, testInfo) => {
  const member = await addPerson({ ...MEMBER, ...PRIVATE });
  await db.doc(`members/${member.id}`).update({ photoKey: await addFile(member.id, 'photo', sampleImage()) });
  const phone = await openPhone(member, { permissions: ['clipboard-read', 'clipboard-write'] });
  await phone.page.addInitScript(() => {
    window.print = () => (window.top.printed = `<!doctype html>${document.documentElement.outerHTML}`);
  });
  await phone.tapTab('Profile');
  await phone.tap('Share size card');
  await phone.tap('Share PDF');
  const html = await (await phone.page.waitForFunction(() => window.printed)).jsonValue();
  await phone.tap('Share as text');
  await phone.sees(/^Copied/);
  const message = await phone.page.evaluate(() => navigator.clipboard.readText());

  const paper = await phone.page.context().newPage();
  await paper.setContent(html);
  for (const words of [message, await paper.innerText('body')]) {
    for (const fact of [MEMBER.fullName, '188 cm', `6'2"`, '≈ UK 40 · US 40', '2 March 2024'])
      expect(words).toContain(fact);
    expect(words).not.toMatch(/weight|77\.7|1999|501|Scar|Lale|Bursa/i);
  }
  expect(await paper.locator('img').evaluate((photo) => photo.naturalWidth)).toBeGreaterThan(0);
  const pdf = await paper.pdf({ path: testInfo.outputPath('size-card.pdf'), preferCSSPageSize: true });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
});
