import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';
import { readAmount, showAmount, typeAmount } from '../../functions/shared/amount.js';
import { showDay, showPeriod } from '../../functions/shared/days.js';
import { deletionRequestSchema } from '../../functions/shared/deletion.js';
import { inLanguage, listWords, showList, showNumber, t } from '../../functions/shared/language.js';
import { NOTICE_TYPES, titleFactsOf, wordNotice } from '../../functions/shared/notices/index.js';
import * as catalogues from '../../functions/shared/words/index.js';

const RELEASED = [
  'adapters',
  'components',
  'contexts',
  'functions',
  'navigation',
  'screens',
  'scripts',
  'src',
  'utils',
];

function listSources(folder) {
  return readdirSync(folder, { withFileTypes: true }).flatMap((found) => {
    const file = path.join(folder, found.name);
    if (found.isDirectory()) return ['node_modules', 'words'].includes(found.name) ? [] : listSources(file);
    return file.endsWith('.js') ? [file] : [];
  });
}

const code = ['App.js', 'app.config.js', ...RELEASED.flatMap(listSources)]
  .map((file) => readFileSync(file, 'utf8'))
  .join('\n');
const findAll = (pattern, text = code) => [...text.matchAll(pattern)].map(([, found]) => found);
const turkish = (compose) => inLanguage('tr', compose);

/** key → its forms. */
function wordsIn(language) {
  const words = new Map();
  for (const [formKey, text] of Object.entries(catalogues).flatMap(([area, all]) => listWords(all, language, area))) {
    const key = formKey.replace(/_(one|other)$/, '');
    words.set(key, [...(words.get(key) ?? []), text]);
  }
  return words;
}

describe('the catalogues', () => {
  const [en, tr] = [wordsIn('en'), wordsIn('tr')];

  test('have the same keys and placeholders in both languages, and nothing empty', () => {
    // A plural's count need not show.
    const shapeOf = (forms) =>
      [...new Set(findAll(/{{(\w+)}}/g, forms.join()))].filter((name) => name !== 'count').sort();
    const shapes = (words) => Object.fromEntries([...words].map(([key, forms]) => [key, shapeOf(forms)]));
    assert.deepEqual(shapes(tr), shapes(en));
    assert.deepEqual(
      [...en, ...tr].filter(([, forms]) => !forms.every((text) => text.trim())),
      [],
    );
  });

  test('hold no key that the code never uses', () => {
    const whole = new Set(findAll(/'(\w+\.[\w.]+)'/g));
    const prefixes = [
      ...findAll(/`(\w+\.[\w.]+)\$\{/g),
      ...findAll(/labelsOf\(\s*'([\w.]+)'/g).map((key) => `${key}.`),
    ];
    assert.deepEqual(
      [...en.keys()].filter((key) => !whole.has(key) && !prefixes.some((start) => key.startsWith(start))),
      [],
    );
  });

  test('hold every key that the code names', () => {
    const named = findAll(/\b(?:t|saying)\(([^(){}]*)/g).flatMap((call) => findAll(/'(\w+\.[\w.]+)'/g, call));
    assert.deepEqual(
      named.filter((key) => !en.has(key)),
      [],
    );
  });

  test('attach no Turkish suffix to a value, which vowel harmony would break', () => {
    assert.deepEqual(
      [...tr].filter(([, forms]) => /\}\}['’]?\p{L}/u.test(forms.join(' '))),
      [],
    );
  });
});

describe('Turkish', () => {
  test('writes days, numbers and money its own way', () => {
    turkish(() => {
      assert.equal(showDay('2027-01-13', { weekday: true, year: false }), '13 Ocak Çarşamba');
      assert.equal(showPeriod('2026-12-30', '2027-02-01'), '30 Aralık 2026 – 1 Şubat 2027');
      assert.equal(showNumber(60.5), '60,5');
      assert.equal(showAmount(150050), '₺1.500,50');
      assert.equal(t('common.percent', { value: 15 }), '%15');
      assert.equal(t('common.people', { count: 1500 }), '1.500 kişi');
      assert.equal(showList(['Ada', 'Can', 'Nil']), 'Ada, Can ve Nil');
      assert.deepEqual([typeAmount(150050), readAmount(typeAmount(150050))], ['1500,50', { value: 150050 }]);
    });
    assert.equal(showDay('2027-01-13', { weekday: true, year: false }), 'Wednesday 13 January');
  });

  test('confirms a deletion however SİL is typed', () => {
    const confirms = (confirmation) => turkish(() => deletionRequestSchema.safeParse({ confirmation }).success);
    assert.deepEqual(['sil', 'SİL', 'SIL', ' Sıl ', 'delete', 'evet'].map(confirms), [
      true,
      true,
      true,
      true,
      true,
      false,
    ]);
  });
});

test('plurals are right without Intl.PluralRules, as on Hermes', () => {
  const script = `delete Intl.PluralRules;
    const { inLanguage, t } = await import('./functions/shared/language.js');
    console.log(['en', 'tr'].flatMap((code) => [0, 1, 2].map((count) => inLanguage(code, () => t('common.people', { count })))).join())`;
  const printed = execFileSync(process.execPath, ['--input-type=module', '--eval', script], { encoding: 'utf8' });
  assert.equal(printed.trim(), '0 people,1 person,2 people,0 kişi,1 kişi,2 kişi');
});

test("users' text stays text inside a sentence", () => {
  const typed = '{{last}} $t(common.save) <b> $&';
  assert.equal(t('common.listEnd', { others: typed, last: 'Can' }), `${typed} and Can`);
});

test('a missing key or value throws in tests', () => {
  assert.throws(() => t('common.nothing'), /No words for common.nothing/);
  assert.throws(() => t('common.percent'), /No value for {{value}}/);
});

describe('notices', () => {
  test("no type's mail can hold an amount, measurement, place or message", () => {
    const secrets = {
      amount: 1500,
      kurus: 150000,
      waistCm: 60,
      location: 'Maslak',
      venue: 'Bomonti',
      text: 'Hello',
      reason: 'Ill',
    };
    const facts = { day: '2027-03-15', time: '06:30', count: 2 };
    assert.deepEqual(titleFactsOf({ ...secrets, ...facts }), facts);

    for (const [type, row] of Object.entries(NOTICE_TYPES)) {
      const { title, body } = row;
      Object.assign(row, { title: JSON.stringify, body: undefined });
      const given = wordNotice({ type, values: { ...secrets, ...facts } }).title;
      Object.assign(row, { title, body });
      assert.equal(given, JSON.stringify(facts), type);
    }
  });

  test("each type has one of the spec's groups and a screen that exists", () => {
    const routes = findAll(/(\w+): \{\s+path:/g);
    const isWhole = ({ kind, screen }) =>
      ['contract', 'payment', 'event', 'other'].includes(kind) && routes.includes(screen);
    assert.deepEqual(
      Object.keys(NOTICE_TYPES).filter((type) => !isWhole(NOTICE_TYPES[type])),
      [],
    );
  });

  test('one of an unknown type, or with facts that this release cannot read, keeps its stored words', () => {
    const stored = { title: 'Yeni haber', body: 'Ayrıntı' };
    for (const type of [undefined, 'constructor', 'fromALaterRelease'])
      assert.deepEqual(wordNotice({ type, ...stored }), stored);
    assert.deepEqual(wordNotice({ type: 'deletionDue', values: null, ...stored }), stored);
  });

  test('so does one with an unknown variant on a phone, where a missing key does not throw', () => {
    const script = `const { wordNotice } = await import('./functions/shared/notices/index.js');
      console.log(wordNotice({ type: 'contractNews', values: { variant: 'paused' }, title: 'Yeni haber' }).title)`;
    const printed = execFileSync(process.execPath, ['--input-type=module', '--eval', script], { encoding: 'utf8' });
    assert.equal(printed.trim(), 'Yeni haber');
  });
});
