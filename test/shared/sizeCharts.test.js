import assert from 'node:assert/strict';
import { test } from 'node:test';
import { euSizeOf, sizeEquivalents } from '../../functions/shared/measurements/charts.js';
import { reviewMeasurements } from '../../functions/shared/measurements/entries.js';

const aged = (age) => ({ gender: 'female', birthDate: `${new Date().getUTCFullYear() - age}-01-01` });
const [WOMAN, TEENAGER, CHILD] = [24, 16, 8].map(aged);
const MAN = { ...aged(30), gender: 'male' };

const review = (member, field, text) => reviewMeasurements({ [field]: { texts: [text], units: 'metric' } }, member);
const problemWith = (member, field, text) => review(member, field, text).problems[field];

test("another country's size is not stored, and its EU size is offered", () => {
  for (const [member, field, suggestion, texts] of [
    [WOMAN, 'shoeSize', 40, ['US 9', 'us9', '9 US', '9 (US)', 'ABD 9', 'UK 7', 'US size 9', 'IT 40']],
    [WOMAN, 'shoeSize', 40, ['US W9', 'US 9W', 'US 9 M', '9 ABD numarası']],
    [WOMAN, 'shoeSize', 39.5, ['US 8,5', 'UK 6½']],
    [MAN, 'shoeSize', 41.5, ['US 9']],
    [WOMAN, 'size', '36', ['UK 8', 'US 4', 'FR 38', 'IT 42', '42 İT', 'İngiliz 8 beden', 'uk: 8']],
    [WOMAN, 'size', '36/38', ['UK 8-10']],
    [WOMAN, 'size', '36', ['U.S. 4', '8 U.K.', '4 US beden', '42 İtalyan bedeni']],
    [WOMAN, 'size', '32', ['US 0']],
    [WOMAN, 'size', '30', ['US 00', 'UK 2']],
    [WOMAN, 'size', 'M', ['US M']],
    [MAN, 'suitSize', '50', ['US 40', 'UK 40R', 'US 40 Regular', 'UK 40 long', 'IT 50']],
    [WOMAN, 'braSize', '75B', ['UK 34B', '34 B US', 'FR 90B', 'IT 2B']],
    [WOMAN, 'braSize', '70F', ['UK 32E', 'US 32DDD']],
  ]) {
    for (const text of texts) {
      const { values, problems } = review(member, field, text);
      assert.deepEqual([values, problems[field].suggestion], [{}, suggestion], text);
    }
  }
});

test('a size that only one reading explains is offered that reading', () => {
  for (const [member, field, text, question, suggestion] of [
    [MAN, 'suitSize', '40R', 'Did you mean UK/US 40R?', '50'],
    [{}, 'suitSize', '40 r', 'Did you mean UK/US 40R?', '50'],
    [WOMAN, 'braSize', '32B', 'Did you mean UK/US 32B?', '70B'],
    [WOMAN, 'size', '0', 'Did you mean US 0?', '32'],
    [CHILD, 'size', '8', 'Did you mean 8 years?', '8Y'],
    [CHILD, 'size', '8-9', 'Did you mean 8–9 years?', '8/9Y'],
  ])
    assert.deepEqual(problemWith(member, field, text), { question, suggestion });
});

test('where the country or the chart is unclear, it asks which', () => {
  for (const [member, field, text, expected] of [
    [WOMAN, 'size', '2', ['UK 2: 30', 'US 2: 34']],
    [WOMAN, 'size', '4', ['UK 4: 32', 'US 4: 36']],
    [TEENAGER, 'size', '8', ['UK 8: 36', 'US 8: 40']],
    [WOMAN, 'shoeSize', '9', ['UK 9: 42.5', 'US 9: 40']],
    [{}, 'shoeSize', 'US 9', ['US 9 (Womenswear): 40', 'US 9 (Menswear): 41.5']],
  ]) {
    const offered = problemWith(member, field, text).choices.map(({ origin, value }) => `${origin}: ${value}`);
    assert.deepEqual(offered, expected);
  }
});

test('a size that no chart has is questioned without a guess, unless it is the stored one', () => {
  for (const [field, text] of [
    ['size', '446'],
    ['size', '37'],
    ['size', '134'],
    ['size', '8 yaş'],
    ['braSize', '77B'],
  ])
    assert.deepEqual(Object.keys(problemWith(WOMAN, field, text)), ['question'], text);
  assert.equal(problemWith({ ...WOMAN, size: '446' }, 'size', '446'), undefined);
});

test("a size off the end of a chart, a range of shoes or a child's is refused without a guess", () => {
  for (const [member, field, text] of [
    [WOMAN, 'size', 'UK 9'],
    [MAN, 'shoeSize', 'US 19'],
    [WOMAN, 'shoeSize', '39-40'],
    [WOMAN, 'shoeSize', 'US 8-9'],
    [CHILD, 'shoeSize', 'UK 9'],
  ])
    assert.deepEqual(Object.keys(problemWith(member, field, text)), ['error'], text);
});

test('sizes as they are sold here raise no question', () => {
  for (const [member, field, texts] of [
    [WOMAN, 'size', ['30', '32', '36', '36/38', '60', 'XS', 'S/M', '3XL', '36 (S)', 'EU 38']],
    [MAN, 'size', ['48', '50/52', 'L']],
    [{}, 'size', ['34', '64']],
    [MAN, 'suitSize', ['50', '50-52']],
    [WOMAN, 'braSize', ['70A', 'B75', '75B/C', '75/80B', '90D', 'S']],
    [TEENAGER, 'size', ['34', '15-16 yaş', '164']],
    [CHILD, 'size', ['8 yaş', '8-9 years', '134', '122/128', '34']],
  ])
    for (const text of texts) assert.equal(problemWith(member, field, text), undefined, text);
});

test('every equivalent that is shown converts back to the size that it came from', () => {
  const range = (from, count, step) => Array.from({ length: count }, (_, place) => from + place * step);
  const bras = range(60, 13, 5).flatMap((band) => ['AA', 'B', 'E', 'F', 'I'].map((cup) => `${band}${cup}`));
  for (const [field, sizeChart, sizes] of [
    ['shoeSize', 'women', range(34, 15, 1)],
    ['shoeSize', 'men', range(34, 15, 1)],
    ['size', 'women', range(30, 16, 2).map(String)],
    ['suitSize', 'men', range(44, 12, 2).map(String)],
    ['braSize', 'women', bras],
  ]) {
    for (const own of sizes) {
      const shown = sizeEquivalents(field, { [field]: own, sizeChart });
      assert.deepEqual(
        [...new Set(shown.map(({ country, size }) => euSizeOf(field, size, country, sizeChart)))],
        [own],
      );
    }
  }
});
