import assert from 'node:assert/strict';
import { test } from 'node:test';
import { reviewMeasurements } from '../../functions/shared/measurements/entries.js';
import { findSlips } from '../../functions/shared/measurements/slips.js';

const FIELDS = ['heightCm', 'weightKg', 'chestCm', 'waistCm', 'hipsCm', 'inseamCm'];
const bodyOf = (...values) =>
  Object.fromEntries(values.flatMap((value, place) => (value ? [[FIELDS[place], value]] : [])));

const BODIES = {
  'a small child': bodyOf(104, null, 55, 51, 57, 43),
  'a ten-year-old': bodyOf(142, 32, 68, 58, 73, 65),
  'a child with few sizes given': bodyOf(138, 31, null, 56),
  'a sturdy child': bodyOf(140, 50, null, 88),
  'a tall teenager': bodyOf(174, 47, 78, 57, 84, 83),
  'a runway model': bodyOf(182, 51, 78, 56, 86, 89),
  'an hourglass figure': bodyOf(168, 64, 96, 62, 108, 77),
  'a plus-size model': bodyOf(175, 105, 120, 100, 135, 80),
  'a large man': bodyOf(190, 150, 142, 135, 138, 84),
  'a bodybuilder': bodyOf(180, 108, 128, 84, 106, 82),
  'a basketball player': bodyOf(212, 108, 112, 88, 108, 102),
  'an actor of short stature': bodyOf(132, 50, 88, 76, 94, 48),
};
const MODEL = bodyOf(178, 57, 84, 60, 89, 84);

const subsetsOf = (body) =>
  Object.entries(body).reduce(
    (parts, [field, value]) => parts.flatMap((part) => [part, { ...part, [field]: value }]),
    [{}],
  );
const problemWith = (member, field, amount, units) =>
  reviewMeasurements({ [field]: { texts: [String(amount)], units } }, member).problems[field];

for (const [who, body] of Object.entries(BODIES)) {
  test(`${who} is not questioned, however little is filled in`, () => {
    for (const part of subsetsOf(body)) assert.deepEqual(findSlips(part, {}), [], JSON.stringify(part));
  });

  test(`${who} is offered the right value after a mix-up of units`, () => {
    for (const [field, value] of Object.entries(body)) {
      const inImperial = Math.round(field === 'weightKg' ? value / 0.4536 : value / 2.54);
      for (const member of [body, { ...body, [field]: null }]) {
        for (const [amount, units] of [
          [inImperial, 'metric'],
          [value, 'imperial'],
        ]) {
          const suggestion = problemWith(member, field, amount, units)?.suggestion;
          assert.ok(Math.abs(suggestion - value) < 1.5, `${field}: ${amount} in ${units} gave ${suggestion}`);
        }
      }
    }
  });
}

test('three girths in inches raise three questions, and none about height or weight', () => {
  const slips = findSlips(bodyOf(180, 95, 44, 38, 43), {});
  assert.deepEqual(
    Object.fromEntries(slips.map(({ field, suggestion }) => [field, suggestion])),
    bodyOf(null, null, 111.8, 96.5, 109.2),
  );
});

test('swapped digits are offered the right way round, in the units typed', () => {
  for (const [field, amount, units, suggestion] of [
    ['heightCm', 187, 'metric', 178],
    ['hipsCm', 98, 'metric', 89],
    ['chestCm', 58, 'metric', 85],
    ['waistCm', 42, 'imperial', 61],
    ['weightKg', 162, 'imperial', 57.2],
  ])
    assert.deepEqual(problemWith(MODEL, field, amount, units), { question: 'Are two digits swapped?', suggestion });
});

test('a big jump is questioned without a guess, and a small move is not', () => {
  assert.deepEqual(findSlips({ waistCm: 72, hipsCm: 92 }, MODEL), [
    { field: 'waistCm', message: 'Last time this was 60 cm. Is 72 cm right?' },
  ]);
});

test('a child may grow, but not shrink, by several centimetres unasked', () => {
  assert.deepEqual(
    [147, 133].map((heightCm) => findSlips({ heightCm }, { heightCm: 140 }).length),
    [0, 1],
  );
});

test('a stored slip is not raised again, nor is its correction, nor the values beside it', () => {
  const stored = { heightCm: 180, waistCm: 36 };
  for (const next of [stored, { waistCm: 91 }, { waistCm: null }, { hipsCm: 102, weightKg: 84 }])
    assert.deepEqual(findSlips(next, stored), []);
});

test('a questioned value can be kept, but one outside the limits cannot', () => {
  const keeping = (text) => reviewMeasurements({ waistCm: { texts: [text], units: 'metric', isKept: true } }, MODEL);
  assert.deepEqual(keeping('36'), { values: { waistCm: 36 }, problems: {} });
  assert.equal(keeping('24').problems.waistCm.error, 'Waist must be 35–200 cm.');
});
