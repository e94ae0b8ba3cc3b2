import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assert as holds, array, constantFrom, property } from 'fast-check';
import { sortKeyOf } from '../../functions/shared/names.js';
import { readBrief } from '../../functions/shared/roster/brief.js';
import {
  describeRosterFilters,
  readRosterFilters,
  ROSTER_FILTERS,
  rosterFilterSchema,
  writeRosterFilters,
} from '../../functions/shared/roster/filters.js';
import { searchRoster } from '../../functions/shared/roster/search.js';

const CLOCK = { now: Date.parse('2027-03-14T09:00:00Z'), today: '2027-03-14' };
const CITIES = ['İstanbul', 'istanbul', 'İzmir', 'New York', ''];
const MEMBER = { role: 'member', status: 'active', sortKey: sortKeyOf('İpek Işık'), address: { city: '' } };

const wordsOf = (filters) =>
  describeRosterFilters(filters)
    .map(({ words }) => words)
    .join(' | ');

function finds({ name, ...typed }, fields, units) {
  const filters = rosterFilterSchema(units).parse(typed);
  return searchRoster([{ ...MEMBER, ...fields }], { name, filters }, CLOCK).length === 1;
}

describe('ranges as people type them', () => {
  const CASES = [
    ['heightCm', 'metric', 'Height 175–180 cm', ['175-180', '175 – 180 cm', '1,75-1,80', '1.75 to 1.8 m', '180-175']],
    ['heightCm', 'metric', 'Height 175–180 cm', ['175/180', '175 180', '175 ile 180 arası', '175cm-180cm']],
    ['heightCm', 'metric', 'Height from 175 cm', ['175+', '175+ cm', '175 cm+', '>=175', 'en az 1,75', '175-']],
    ['heightCm', 'metric', 'Height up to 180 cm', ['max 180', '≤180', '-180', '180 ve altı']],
    ['heightCm', 'metric', `Height 5'9"–5'11"`, [`5'9"-5'11"`, '5’9-5’11', '69-71 in']],
    ['heightCm', 'imperial', 'Height 175–180 cm', ['175-180 cm', '1,75-1,80']],
    ['heightCm', 'imperial', `Height 5'9"`, [`5'9`, `5'-9"`]],
    ['waistCm', 'imperial', 'Waist 23½"–25"', ['23,5-25', '23 1/2-25', '23½-25"']],
    ['shoeSize', 'imperial', 'Shoe 38.5–40', ['38,5-40', '38½ - 40', 'EU 38.5-40']],
    ['shoeSize', 'metric', 'Shoe 38–39', ['38/39', '38-39 numara']],
    ['age', 'metric', 'Age 20–25', ['20-25', '20 - 25 years', '20-25 YAŞ']],
    ['age', 'metric', 'Age up to 17', ['under 18', '<18', '<=17']],
    ['age', 'metric', 'Age from 18', ['18+', '18 and over']],
  ];
  for (const [name, units, words, spellings] of CASES) {
    test(`${spellings.join('  ')} give ${words}`, () => {
      for (const text of spellings) {
        const filters = readRosterFilters({ [name]: text }, units);
        assert.equal(wordsOf(filters), words, text);
        for (const later of ['metric', 'imperial'])
          assert.deepEqual(readRosterFilters(writeRosterFilters(filters), later), filters, text);
      }
    });
  }

  test('what cannot be read is refused with its cause', () => {
    const causeOf = (typed) => rosterFilterSchema('metric').safeParse(typed).error.issues[0].message;
    assert.equal(causeOf({ heightCm: '175-280' }), 'Height must be 100–230 cm.');
    assert.match(causeOf({ heightCm: 'tall' }), /a number or a range/);
    assert.match(causeOf({ heightCm: '-' }), /a number or a range/);
    assert.match(causeOf({ age: '20-25-30' }), /an age or a range/);
    assert.match(causeOf({ city: 'x'.repeat(201) }), /at most 200/);
  });

  test('both ends count, and in inches so does all that shows as an end', () => {
    const heights = [174, 175, 180, 181, undefined].map((heightCm) => finds({ heightCm: '175-180' }, { heightCm }));
    assert.deepEqual(heights, [false, true, true, false, false]);
    const waists = [60.6, 60.7, 61.2, 61.3].map((waistCm) => finds({ waistCm: '24' }, { waistCm }, 'imperial'));
    assert.deepEqual(waists, [false, true, true, false]);
    const births = ['2007-03-15', '2007-03-14', '2001-03-15', '2001-03-14', null];
    assert.deepEqual(
      births.map((birthDate) => finds({ age: '20-25' }, { birthDate })),
      [false, true, true, false, false],
    );
  });
});

describe('searching', () => {
  test('a stated size answers for every size that it covers', () => {
    const fitting = (wanted, stated) => stated.filter((size) => finds({ size: wanted }, { size }));
    assert.deepEqual(fitting('36', ['36', '36/38', '34/38', '38', '136', 'S', null]), ['36', '36/38', '34/38']);
    assert.deepEqual(fitting('34-38', ['32', '36', '38/40']), ['36', '38/40']);
    assert.deepEqual(fitting('34, 38', ['34', '36', '38']), ['34', '38']);
    assert.deepEqual(fitting('m or xxl', ['S/L', 'XL', '2XL']), ['S/L', '2XL']);
    assert.deepEqual(fitting('8 yaş', ['7Y', '8/9Y']), ['8/9Y']);
    assert.ok(finds({ braSize: '75 c' }, { braSize: '75B/C' }));
  });

  test('names and cities are found without Turkish letters', () => {
    for (const name of ['isik ipek', 'IPEK ', 'İŞİK', 'i.ışık']) assert.ok(finds({ name }), name);
    for (const name of ['ipeks', '^', ']', '\\', '*']) assert.ok(!finds({ name }), name);
    assert.ok(finds({ name: 'chloe o’neil' }, { sortKey: sortKeyOf("Anne-Chloé O'Neil") }));
    assert.ok(finds({ city: 'istanbul' }, { address: { city: 'Kadıköy/İSTANBUL' } }));
    assert.ok(finds({ city: 'Ankara, IZMIR' }, { address: { city: 'İzmir' } }));
    assert.ok(!finds({ city: 'Muş' }, { address: { city: 'Gümüşhane' } }));
  });

  test('staff and closed accounts are found by name or kind, and never by a brief', () => {
    const KINDS = {
      staff: { role: 'staff' },
      inactive: { status: 'inactive' },
      deletion_pending: { status: 'deletion_pending' },
    };
    for (const [account, fields] of Object.entries(KINDS)) {
      assert.ok(finds({ name: 'ipek' }, fields) && finds({ account }, fields) && !finds({ account }));
      assert.ok(!finds({ size: '36' }, { ...fields, size: '36' }));
    }
  });

  test('a whole reference code finds its member, also inside a bank statement’s line', () => {
    const isFound = (name) => finds({ name }, { referenceCode: 'KLS7K2M9QXA' });
    const LINES = [
      'kls7k2m9qxa',
      ' KLS 7K2M 9QXA',
      '08.01.2027 FAST GÖNDEREN: AYŞE IŞIK*KLS7K2M9QXA OCAK TAKSİDİ* 1.500,00 TL',
      'EFT/0062/Açıklama:kls-7k2m9qxa.taksit',
    ];
    for (const line of LINES) assert.ok(isFound(line), line);
    for (const line of ['KLS7K2M9QXB', 'HAVALE KLS7K2M9QX 1.500,00 TL']) assert.ok(!isFound(line), line);
  });

  test('weight is no filter', () => assert.ok(!('weightKg' in ROSTER_FILTERS)));
});

describe('a pasted brief', () => {
  const read = (text) => readBrief(text, { cities: CITIES, units: 'metric' });
  const USUAL = 'Female | Age 20–25 | Height 175–180 cm | Size 36 | Shoe 39 | İstanbul';
  const CASES = [
    ['women 175-180 cm, size 36, shoe 39, 20-25 years, İstanbul', USUAL],
    ['female models in Istanbul aged 20 to 25 height: 1.75-1.80 size 36 shoe size 39', USUAL],
    ["İstanbul'dan 20-25 yaş arası KADIN, boy 1,75-1,80, 36 beden, 39 numara", USUAL],
    ['women 175-180 size 36 shoe 39 age 20-25 istanbul', USUAL],
    ['kadın 20-25 yaş 175-180 36 beden 39 numara istanbul', USUAL],
    ['men 185+, suit 50/52, izmir or new york', 'Male | Height from 185 cm | Suit 50/52 | İzmir or New York'],
    [`5'9"-5'11", waist 24-26 in, size S or M`, `Height 5'9"–5'11" | Waist 24"–26" | Size S or M`],
    ['blonde or red hair, yeşil gözlü', 'Hair Red or Blonde | Eyes Green'],
    ['women size 36 no tattoos 55 kg', 'Female | Size 36', 'no tattoos 55 kg'],
    ['men, shoe 93, Paris', 'Male', 'shoe 93 paris'],
    ['women 20-25 size 36', 'Female | Size 36', '20-25'],
    ['under 18 years, over 170 cm', 'Age up to 17 | Height from 170 cm'],
    ['175-180 cm waist 60-62', 'Height 175–180 cm | Waist 60–62 cm'],
    ['175‑180 yaş 20-25', 'Age 20–25 | Height 175–180 cm'],
    ['women - 175-180 - size 36 / 20-25 years - shoe 39 - istanbul', USUAL],
    ['between 175 and 180 cm, 18 years and over', 'Age from 18 | Height 175–180 cm'],
    ['taller than 175 and under 25 years', 'Age up to 24 | Height from 175 cm'],
    ['18 yaş altı, 1.75 üzeri', 'Age up to 17 | Height from 175 cm'],
    ['boys 125-135 cm age 8-10', 'Male | Age 8–10 | Height 125–135 cm'],
    ['100-110 cm chest, 150-170 lb', 'Chest 100–110 cm', '150-170 lb'],
    ['Ela Kaya', '', 'ela kaya'],
  ];
  for (const [text, words, unread = ''] of CASES) {
    test(text, () => assert.deepEqual([wordsOf(read(text).filters), read(text).unread.join(' ')], [words, unread]));
  }

  test('any jumble gives filters that survive being stored in a link', () => {
    const PIECES = `175|1,8|36|5'9|"|½|-|+|/|,| | |cm|in|size|shoe|age|waist|hair|red|or|min|m|izmir|(`.split('|');
    const jumble = array(constantFrom(...PIECES), { maxLength: 10 }).map((pieces) => pieces.join(''));
    const survives = (filters) =>
      assert.equal(wordsOf(readRosterFilters(writeRosterFilters(filters))), wordsOf(filters));
    holds(
      property(jumble, constantFrom(...Object.keys(ROSTER_FILTERS)), (text, name) => {
        survives(read(text).filters);
        survives(readRosterFilters({ [name]: text }, 'imperial'));
      }),
      { seed: 7, numRuns: 2000 },
    );
  });
});
