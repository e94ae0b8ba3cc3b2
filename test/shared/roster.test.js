import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assert as holds, array, constantFrom, property } from 'fast-check';
import { inLanguage } from '../../functions/shared/language.js';
import { sortKeyOf } from '../../functions/shared/names.js';
import { rosterEntryOf } from '../../functions/shared/roster/entries.js';
import {
  describeRosterFilters,
  readRosterFilters,
  ROSTER_FILTERS,
  rosterFilterSchema,
  writeRosterFilters,
} from '../../functions/shared/roster/filters.js';
import { explainNearMatch, searchRoster } from '../../functions/shared/roster/search.js';

const CLOCK = { now: Date.parse('2027-03-14T09:00:00Z'), today: '2027-03-14' };
const MEMBER = { role: 'member', status: 'active', sortKey: sortKeyOf('İpek Işık'), address: { city: '' } };

const wordsOf = (filters) =>
  describeRosterFilters(filters)
    .map(({ words }) => words)
    .join(' | ');

function finds({ name, ...typed }, fields, units) {
  const filters = rosterFilterSchema(units).parse(typed);
  return searchRoster([{ ...MEMBER, ...fields }], { name, filters }, CLOCK).exact.length === 1;
}

/** 'exact', 'busy', the reasons for being near, or null. */
function placeOf(typed, fields, clock = CLOCK) {
  const [filters, member] = [rosterFilterSchema('metric').parse(typed), { ...MEMBER, ...fields }];
  const found = searchRoster([member], { filters }, clock);
  if (found.near.length > 0) return explainNearMatch(member, filters, clock).join(', ');
  return ['exact', 'busy'].find((group) => found[group].length > 0) ?? null;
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
    assert.match(causeOf({ heightCm: '175-280' }), /^Height must be 100–230 cm\./);
    assert.match(causeOf({ heightCm: 'tall' }), /a number or a range/);
    assert.match(causeOf({ heightCm: '-' }), /a number or a range/);
    assert.match(causeOf({ age: '20-25-30' }), /an age or a range/);
    assert.equal(causeOf({ freeOn: '2027-03-01/2027-04-01' }), 'Choose at most 31 days.');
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
    assert.deepEqual(fitting('36', ['36', '36/38', '34/38', '38', '136', 'S', null]), ['36', '36/38', '34/38', 'S']);
    assert.deepEqual(fitting('34-38', ['32', '36', '38/40']), ['36', '38/40']);
    assert.deepEqual(fitting('34, 38', ['34', '36', '38']), ['34', '38']);
    assert.deepEqual(fitting('m or xxl', ['S/L', 'XL', '2XL']), ['S/L', '2XL']);
    assert.deepEqual(fitting('8 yaş', ['7Y', '8/9Y']), ['8/9Y']);
    assert.ok(finds({ braSize: '75 c' }, { braSize: '75B/C' }));
  });

  test('letter sizes match their numbers, on each person’s own chart', () => {
    assert.ok(finds({ size: '36' }, { size: 'S', gender: 'female' }));
    assert.ok(finds({ size: 'S-M' }, { size: '38', gender: 'female' }));
    assert.ok(finds({ size: '50' }, { size: 'L', gender: 'male' }));
    assert.ok(finds({ size: '40' }, { size: 'L', gender: 'male', sizeChart: 'women' }));
    assert.ok(!finds({ size: '40' }, { size: 'L', gender: 'male' }));
  });

  test('a size can be open at one end', () => {
    const fitting = (wanted) =>
      ['8Y', '36', '38/40', '44', 'XXL', '134'].filter((size) => finds({ size: wanted }, { size }));
    assert.deepEqual(fitting('44+'), ['44', 'XXL']);
    assert.deepEqual(fitting('en fazla 38'), ['36', '38/40']);
  });

  test('a man’s clothing size stands in for a missing suit size', () => {
    assert.ok(finds({ suitSize: '50' }, { gender: 'male', size: '50' }));
    assert.ok(!finds({ suitSize: '50' }, { gender: 'male', size: '50', suitSize: '54' }));
    assert.ok(!finds({ suitSize: '50' }, { gender: 'female', size: '50' }));
  });

  test('any of the kinds of work will do, but every language and skill is needed', () => {
    const member = { talents: ['actor', 'juggler'], spokenLanguages: ['turkish', 'english'], skills: ['riding'] };
    assert.ok(finds({ talents: 'actor,host', spokenLanguages: 'english', skills: 'riding' }, member));
    for (const typed of [{ talents: 'host' }, { spokenLanguages: 'english,german' }, { skills: 'riding,yoga' }])
      assert.equal(placeOf(typed, member), null);
  });

  test('a showreel can be asked for', () => {
    assert.ok(finds({ showreel: 'given' }, rosterEntryOf({ showreelUrl: 'https://vimeo.com/123' })));
    assert.ok(!finds({ showreel: 'given' }, { showreelUrl: null }));
  });

  test('names and cities are found without Turkish letters', () => {
    for (const name of ['isik ipek', 'IPEK ', 'İŞİK', 'i.ışık', 'Işık, İpek']) assert.ok(finds({ name }), name);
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

describe('nobody is dropped silently', () => {
  const WANTED = {
    gender: 'female',
    age: '20-25',
    heightCm: '175-180',
    waistCm: '58-60,1',
    size: '36',
    shoeSize: '39',
  };
  const FITS = {
    id: 'ipek',
    gender: 'female',
    birthDate: '2004-01-01',
    heightCm: 178,
    waistCm: 60,
    size: '36',
    shoeSize: 39,
  };
  const CASES = [
    [{}, 'exact'],
    [{ heightCm: 173 }, 'Height 173 cm'],
    [{ heightCm: 172 }, null],
    [{ waistCm: 62.1 }, 'Waist 62.1 cm'],
    [{ size: 'M' }, 'Size M'],
    [{ size: '40' }, null],
    [{ shoeSize: 40, birthDate: '2001-01-01' }, 'Age 26, Shoe 40'],
    [{ shoeSize: 40, size: '38', heightCm: 181 }, null],
    [{ size: undefined, heightCm: 174 }, 'Height 174 cm, Size not given'],
    [{ gender: null, heightCm: null, waistCm: null }, '3 details not given'],
    [{ gender: 'male' }, null],
  ];
  for (const [fields, place] of CASES) {
    test(`${JSON.stringify(fields)}: ${place}`, () => assert.equal(placeOf(WANTED, { ...FITS, ...fields }), place));
  }

  test('the reasons are Turkish for a Turkish booker', () => {
    const reasons = inLanguage('tr', () => placeOf(WANTED, { ...FITS, size: '38', waistCm: 60.5, shoeSize: null }));
    assert.equal(reasons, 'Bel 60,5 cm, 38 beden, Ayakkabı girilmemiş');
  });

  test('a child is not nearly an adult', () =>
    assert.equal(placeOf({ age: '18+' }, { birthDate: '2009-06-01' }), null));

  test('the nearest come first, and those with a gap last', () => {
    const members = [{ size: null }, { heightCm: 174, size: '38' }, { heightCm: 174 }];
    const accounts = members.map((fields, id) => ({ ...MEMBER, ...FITS, ...fields, id }));
    const { near } = searchRoster(accounts, { filters: readRosterFilters(WANTED) }, CLOCK);
    assert.deepEqual(
      near.map(({ id }) => id),
      [2, 1, 0],
    );
  });

  test('whoever is busy on the days is listed apart, and another option does not count', () => {
    const placeWith = (type, fields) =>
      placeOf(
        { ...WANTED, freeOn: '2027-03-20/2027-03-22' },
        { ...FITS, ...fields },
        { ...CLOCK, commitments: new Map([['ipek', [{ type }]]]) },
      );
    assert.deepEqual(
      ['option', 'shoot', 'event', 'dayOff'].map((type) => placeWith(type)),
      ['exact', 'busy', 'busy', 'busy'],
    );
    assert.equal(placeWith('shoot', { heightCm: 174 }), null);
  });
});

test('any jumble gives filters that survive a link and a change of language', () => {
  const PIECES = `175|1,8|36|60,5|5'9|"|½|-|+|/|,| | |cm|in|red|or|min|max|m|izmir|(|2027-03-20`.split('|');
  const jumble = array(constantFrom(...PIECES), { maxLength: 6 }).map((pieces) => pieces.join(''));
  holds(
    property(
      jumble,
      constantFrom(...Object.keys(ROSTER_FILTERS)),
      constantFrom('metric', 'imperial'),
      (text, name, units) => {
        const filters = readRosterFilters({ [name]: text }, units);
        assert.equal(wordsOf(readRosterFilters(inLanguage('tr', () => writeRosterFilters(filters)))), wordsOf(filters));
      },
    ),
    { seed: 7, numRuns: 3000 },
  );
});
