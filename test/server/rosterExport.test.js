import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { before, test } from 'node:test';
import { answerStaff } from '../../functions/areas.js';
import { actAs, addMembers } from '../support/people.js';
import { bornYearsAgo, confirmedSizes } from '../support/sizes.js';
import { resetAgency } from '../support/stack.js';

const requireOnServer = createRequire(new URL('../../functions/', import.meta.url));
const Papa = requireOnServer('papaparse');
const { readSheet } = requireOnServer('read-excel-file/node');

const PEOPLE = [
  { id: 'staff', role: 'staff' },
  {
    ...confirmedSizes(new Date('2026-12-30T22:00:00Z')),
    ...{ id: 'ipek', gender: 'female', birthDate: bornYearsAgo(24, { days: -5 }), phone: '+905012345678' },
    ...{ weightKg: 57.3, waistCm: 60.5, shoeSize: 38.5, hairColor: 'brown', skills: ['dance', 'juggling'] },
  },
  { id: 'formula', fullName: '=1+1', marks: '-scar; "left",=2+2', size: '10/12' },
  { id: 'child', fullName: 'Ece Tunç', birthDate: bornYearsAgo(15), braSize: '70A' },
  { id: 'erased', fullName: 'Nil Ünal', erasing: true },
];

async function exportAs(format, language) {
  const token = { uid: 'staff', role: 'staff', auth_time: Math.floor(Date.now() / 1000) };
  const input = { format, memberIds: ['ipek', 'formula', 'child', 'erased', 'nobody'] };
  const { base64, name } = await answerStaff({ auth: { token }, data: { action: 'exportRoster', input, language } });
  return { name, bytes: Buffer.from(base64, 'base64') };
}

const pick = (row, headings) => headings.map((heading) => row[heading]);

before(async () => {
  await resetAgency();
  await addMembers(PEOPLE);
});

test('the CSV suits a Turkish Excel, keeps text as text and has no weight', async () => {
  const text = (await exportAs('csv', 'en')).bytes.toString();
  assert.match(text, /^\ufeffName;Gender;Age;City;Height \(cm\);Chest \(cm\);/);
  assert.doesNotMatch(text, /weight|57[.,]3|70A|Nil/i);
  const [ipek, formula, ...rest] = Papa.parse(text, { delimiter: ';', header: true }).data;
  assert.equal(rest.length, 1);
  assert.deepEqual(pick(ipek, ['Waist (cm)', 'Clothing size', 'Shoe size', 'Phone']), [
    '60,5',
    '36',
    '38,5',
    '="+905012345678"',
  ]);
  assert.deepEqual(pick(formula, ['Name', 'Clothing size', 'Tattoos, piercings, scars']), [
    "'=1+1",
    '="10/12"',
    `'-scar; "left", =2+2`,
  ]);
});

test('the workbook is in the reader’s language, with phones and sizes as text cells', async () => {
  const { name, bytes } = await exportAs('xlsx', 'tr');
  assert.match(name, /^uyeler-[\d-]{10}\.xlsx$/);
  const [headings, ...cells] = await readSheet(bytes);
  const [ipek, formula] = cells.map((row) =>
    Object.fromEntries(headings.map((heading, place) => [heading, row[place]])),
  );
  assert.deepEqual(
    pick(ipek, ['Ad soyad', 'Cinsiyet', 'Yaş', 'Bel (cm)', 'Beden', 'Yetenekler', 'Son ölçü kontrolü', 'Telefon']),
    ['İpek Işık', 'Kadın', 24, 60.5, '36', 'Dans', '2026-12-31', '+905012345678'],
  );
  assert.equal(ipek['Ayakkabı numarası'], '38,5');
  assert.deepEqual(pick(formula, ['Ad soyad', 'Beden']), ['=1+1', '10/12']);
  assert.doesNotMatch(JSON.stringify([headings, cells]), /kilo|57\.3|70A/i);
});

test('a member cannot export', async () => {
  const asMember = actAs({ id: 'ipek', role: 'member' }, 'exportRoster', { format: 'csv', memberIds: ['formula'] });
  await assert.rejects(asMember, { code: 'permission-denied' });
});
