import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import {
  assert as holds,
  array,
  constantFrom,
  integer,
  nat,
  oneof,
  property,
  shuffledSubarray,
  tuple,
} from 'fast-check';
import { inLanguage } from '../../functions/shared/language.js';
import { readBrief } from '../../functions/shared/roster/brief/readBrief.js';
import { describeRosterFilters, readRosterFilters, writeRosterFilters } from '../../functions/shared/roster/filters.js';

// A Thursday.
const read = (text) => readBrief(text, { cities: ['istanbul', 'Kadıköy', '', undefined], today: '2027-01-07' });

const wordsOf = (filters) =>
  describeRosterFilters(filters)
    .map(({ words }) => words)
    .join(' | ');

const markedIn = (text, { marks }) => marks.map(({ start, end }) => text.slice(start, end));

describe('briefs as clients write them', () => {
  const examples = readFileSync(new URL('briefs.txt', import.meta.url), 'utf8').replace(/^#.*\n/gm, '');
  for (const [, text, expected] of examples.matchAll(/\s*(.+?)\n((?:=>[^\n]*\n)+)/gs)) {
    test(text.replace(/\s+/g, ' ').slice(0, 100), () => {
      const brief = read(text);
      const lines = (brief.roles.length > 0 ? brief.roles : [brief]).map(({ filters }) =>
        `=> ${wordsOf(filters)}`.trim(),
      );
      assert.equal(lines.join('\n'), expected.trim());
    });
  }
});

test('what was understood is marked in the client’s own text', () => {
  const text = '🌸 İSTANBUL’dan  KADIN,\r\nKilo: 50-58\r\nBoy: 1.75 ve üzeri, sarışın olmasın, çilli. 19 Ocak’ta';
  const brief = read(text);
  assert.deepEqual(markedIn(text, brief), [
    'İSTANBUL’dan',
    'KADIN',
    'Boy: 1.75 ve üzeri',
    'sarışın olmasın',
    '19 Ocak’ta',
  ]);
  assert.match(
    inLanguage('tr', () => wordsOf(brief.filters)),
    /^Kadın \| Boy en az 175 cm \| Saç: Sarı hariç \| İstanbul \| 19 Ocak/,
  );
});

test('each role has its own marks, and the brief itself only what they share', () => {
  const text = 'Ages 20-30. Women 175+, men 185+.';
  const brief = read(text);
  assert.equal(wordsOf(brief.filters), 'Age 20–30');
  assert.deepEqual(
    brief.roles.map((role) => markedIn(text, role)),
    [
      ['Ages 20-30', 'Women', '175+'],
      ['Ages 20-30', 'men', '185+'],
    ],
  );
});

describe('a fee, date, time, phone number or weight never changes the other filters', () => {
  const number = (min, max) => integer({ min, max });
  const span = (min, max, width) =>
    tuple(number(min, max), number(1, width), constantFrom('-', ' - ')).map(
      ([from, more, dash]) => `${from}${dash}${from + more}`,
    );
  const amount = (min, max, width) => oneof(number(min, max), span(min, max, width));
  const worded = (value, ...templates) =>
    tuple(value, constantFrom(...templates)).map(([shown, template]) => template.replace('#', shown));
  const digits = (...groups) => tuple(...groups.map((length) => number(10 ** (length - 1), 2 * 10 ** (length - 1))));

  const fee = oneof(
    amount(20, 220, 30),
    number(1, 40).map((thousands) => `${thousands}.500`),
  );
  const clock = tuple(number(6, 22), constantFrom(':', '.'), constantFrom('00', '30', '45')).map((parts) =>
    parts.join(''),
  );
  const phone = tuple(digits(3, 2, 2), constantFrom(' ', '-', '')).map(([groups, gap]) => groups.join(gap));
  const LANGUAGES = {
    Turkish: {
      demands: [
        ['kadın', 'bayan model', '2 kız'],
        ['boy 175-180', '1.75 üzeri', 'en az 175 boy', '175-180', 'Boy: 1,78', "175 cm'den uzun"],
        ['20-25 yaş', 'yaş 20-25', 'Yaş: 22', '30 yaş altı'],
        ['36 beden', 'beden 34, 36', '36-38 beden'],
        ['39 numara', 'ayakkabı 38-40'],
        ['90-60-90', 'bel 60-64'],
        ['kumral', 'sarışın olmasın', 'yeşil gözlü'],
      ],
      noise: oneof(
        worded(fee, '# TL', 'kaşe #', 'Bütçe: # TL + KDV', 'günlük # euro', '₺#'),
        worded(amount(10, 25, 3), '# Ocak', "# Şubat'ta", 'Tarih: # Mart 2027'),
        worded(number(10, 28), '#.02.2027', 'çekim #/03'),
        worded(clock, 'saat #', '#', 'Saat: #'),
        worded(phone, '0532 #', 'Tel: +90 532 #', '(0212) #'),
        worded(amount(45, 90, 10), 'kilo #', '# kg', '# kilo', 'Kilo: #', 'en fazla # kg'),
      ),
    },
    English: {
      demands: [
        ['women', 'female model', 'two girls'],
        ['height 175-180', 'minimum height 175', `5'9"-5'11"`, '175+', '178 cm tall'],
        ['aged 20 to 25', '20-25 years old', 'Age: 22', 'under 30 years'],
        ['size 36', 'UK size 8-10', 'dress size 36 or 38'],
        ['shoe 39', 'shoe size 38-40'],
        ['34-24-35', 'waist 24-26 in'],
        ['brunette', 'no red hair', 'green eyes'],
      ],
      noise: oneof(
        worded(fee, '€#', 'fee #', 'Rate: £# per day', '# euros', '$# an hour'),
        worded(amount(10, 25, 3), '# January', 'on Feb #', 'Date: March #, 2027'),
        worded(clock, 'call at #', '#', 'Time: #'),
        worded(amount(1, 8, 3), '#pm', '# hours'),
        worded(phone, '+90 532 #', 'Phone: 0532 #'),
        worded(amount(110, 190, 15), '# lbs', 'weight #', 'Weight: #', 'under # pounds'),
      ),
    },
  };
  for (const [language, { demands, noise }] of Object.entries(LANGUAGES)) {
    test(language, () => {
      const brief = shuffledSubarray(demands, { minLength: 3 }).chain((kinds) =>
        tuple(...kinds.map((spellings) => constantFrom(...spellings))),
      );
      const filtersOf = (parts, gap) => wordsOf({ ...read(parts.join(gap)).filters, freeOn: null });
      holds(
        property(brief, noise, nat(), constantFrom(', ', '\n', '. ', ' - ', ' / ', ' '), (parts, extra, place, gap) => {
          const noisy = parts.toSpliced(place % (parts.length + 1), 0, extra);
          const clean = filtersOf(parts, gap);
          assert.notEqual(clean, '');
          assert.equal(filtersOf(noisy, gap), clean, noisy.join(gap));
        }),
        { seed: 14, numRuns: 300 },
      );
    });
  }
});

describe('a word that the vocabulary lacks can lose a filter, but never changes one', () => {
  const BRIEFS = [
    'Women aged 23 «to» 35 with brown «or» black hair, «no» «shorter» than 172 cm',
    'Men, «no» «younger» than 30 and «no» «older» than 42, waist «no» bigger than 84 cm',
    'Girls, «nobody» under 175, shoe 38 «or» 39, «no» blondes',
    'Female\n«Min» age: 25\n«Max» age: 34\n«At least» 175 tall\nWaist 66 cm or «less»',
    'Kadın, 20 «ila» 28 yaş, 168 cm ve «üzeri», 36 «veya» 38 beden, kızıl saç «olmasın»',
    'Erkek, 24 yaşından «küçük», 35 yaşından «büyük» «olmayan», «en az» 182 boyunda, göğüs 108 cm «üstü»',
    'Bayan, «en az» 60, «en çok» 72 yaşında, gözleri mavi «ya da» «yeşil», 170 altı «göndermeyin»',
  ];
  for (const marked of BRIEFS) {
    const filtersOf = (text) => wordsOf(read(text.replace(/[«»]/g, '')).filters).split(' | ');
    test(marked.replace(/\s+/g, ' '), () => {
      const whole = filtersOf(marked);
      assert.ok(whole.length >= 3, whole.join());
      for (const { 0: word, index } of marked.matchAll(/«.+?»/g)) {
        const text = `${marked.slice(0, index)}zorp${marked.slice(index + word.length)}`;
        assert.deepEqual(
          filtersOf(text).filter((filter) => !whole.includes(filter)),
          [],
          text,
        );
      }
    });
  }
});

test('a pasted table is no brief', () => {
  for (const row of ['kadın 175 36\n', 'she is blonde\n']) assert.deepEqual(read(row.repeat(150)).filters, {});
});

test('nor is a sentence of hundreds of words', () => {
  assert.deepEqual(read(`women 175+, ${'the '.repeat(500)}`).filters, {});
});

test('any jumble gives filters that survive a link, and marks that lie in order within the text', () => {
  const PIECES =
    `175|1,8|36|5'9|"|½|-|+|/|,|.|:| | | |\n|cm|in|size|shoe|yaş|waist|hair|red|or|ve|min|no|m|izmir|(|)|UK|men|kız|Ocak|salı|rol|olmasın|13.01|S|75B|\ud83d`.split(
      '|',
    );
  const jumble = tuple(array(constantFrom(...PIECES), { maxLength: 12, size: 'max' }), constantFrom('', ' ')).map(
    ([pieces, gap]) => pieces.join(gap),
  );
  holds(
    property(jumble, (text) => {
      const brief = read(text);
      for (const { filters, marks } of [brief, ...brief.roles]) {
        assert.equal(wordsOf(readRosterFilters(writeRosterFilters(filters))), wordsOf(filters));
        const edges = [0, ...marks.flatMap(({ start, end }) => [start, end]), text.length];
        assert.deepEqual(
          edges,
          edges.toSorted((a, b) => a - b),
        );
      }
    }),
    { seed: 7, numRuns: 1500 },
  );
});
