import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { inLanguage } from '../../functions/shared/language.js';
import { MEASUREMENT_FIELDS, MEASUREMENT_GROUPS, MEASUREMENTS } from '../../functions/shared/measurements/catalogue.js';
import {
  measurementEntry,
  readMeasurementEntry,
  reviewMeasurements,
} from '../../functions/shared/measurements/entries.js';
import { readMeasurement } from '../../functions/shared/measurements/read.js';
import { showMeasurement } from '../../functions/shared/measurements/show.js';

const READABLE = [
  [
    'heightCm',
    'metric',
    178,
    [
      '178',
      ' 178 cm ',
      '178CM',
      '1,78',
      '1.78 m',
      '1m78',
      '5\'10"',
      '5’10”',
      '5 ft 10 in',
      '1,78 cm',
      '178 santim',
      '5 feet, 10 inches',
      '١٧٨',
    ],
  ],
  ['heightCm', 'metric', 178, ['1 78', '1 78 m', '1’78', '１．７８', '178㎝', '178\u00a0cm']],
  ['heightCm', 'metric', 178, ['5 10', '5–10', '5ft10', '5"10', "5'10'", '５＇１０＂', '5´10´´', '5′ - 10″']],
  ['heightCm', 'metric', 205, ['2m05']],
  ['heightCm', 'metric', 184, ['6\'½"', '6 ft 1/2 in']],
  ['heightCm', 'metric', 180, ['1.8']],
  ['heightCm', 'metric', 177, ['176,5']],
  ['heightCm', 'imperial', 177, ['5\'9½"', "5' 9 1/2"]],
  ['heightCm', 'imperial', 183, ["6'"]],
  ['heightCm', 'imperial', 178, ['70', '178 cm']],
  ['heightCm', 'metric', 100, ['100']],
  ['heightCm', 'metric', 230, ['230']],
  ['heightCm', 'metric', null, ['']],
  ['weightKg', 'metric', 93.5, ['93,5']],
  ['weightKg', 'metric', 58.5, ['58.5', '58, 5', '58 buçuk', '５８，５㎏']],
  ['weightKg', 'metric', 65.5, ['65,5 kg']],
  ['weightKg', 'imperial', 68.5, ['151']],
  ['weightKg', 'metric', 68.5, ['151 lbs', '10 st 11']],
  ['weightKg', 'metric', null, ['  ']],
  ['chestCm', 'metric', 84, ['84']],
  ['waistCm', 'metric', 60.5, ['60,5']],
  ['waistCm', 'metric', 61, ['24"', '24 İNÇ']],
  ['waistCm', 'imperial', 59.7, ['23½', '23¹⁄₂', '23 8/16']],
  ['hipsCm', 'imperial', 89.5, ['35 1/4']],
  ['shoeSize', 'metric', 38.5, ['38,5', '38½', '38 buçuk numara', 'Numara: 38.5']],
  ['shoeSize', 'imperial', 39, ['39']],
  ['size', 'metric', '36/38', ['36 - 38', 'EU 36/38', 'beden 36‑38', '36, 38', '36 veya 38', '３６／３８']],
  ['size', 'metric', 'XL', ['xl', 'X-Large', 'size extra large']],
  ['size', 'metric', '36/S', ['36 (S)']],
  ['size', 'metric', '8/9Y', ['8-9 yaş', '8/9Y', '8–9 years']],
  ['jeansWaist', 'metric', 27, ['27', 'W27', 'w 27', '27 beden', '27"', 'W27 L32', '27W/32L']],
  ['jeansLength', 'imperial', 32, ['32', 'L32', '32 boy', 'W27/L32']],
  ['braSize', 'metric', '75B', ['75 b', '75-B']],
];

const UNREADABLE = [
  ['heightCm', 'metric', ['250', '99', '-170', 'tall', '17 8', '1e2', '170 kg']],
  ['heightCm', 'imperial', ['5.10', "5'13"]],
  ['weightKg', 'metric', ['29,9', '201']],
  ['hipsCm', 'metric', ['0']],
  ['shoeSize', 'metric', ['38.3', '6', '38⅔', '38-39', 'UK 6']],
  ['jeansWaist', 'metric', ['27/28', '27,5', 'L32', '68 cm', '19']],
  ['size', 'metric', ['UK 8', '40 IT', '36,5']],
];

const SHOWN = [
  ['heightCm', 178, 'metric', '178 cm'],
  ['heightCm', 170, 'imperial', '5\'7"'],
  ['heightCm', 152, 'imperial', '5\'0"'],
  ['heightCm', 177, 'imperial', '5\'9½"'],
  ['chestCm', 84, 'imperial', '33"'],
  ['waistCm', 60, 'imperial', '23½"'],
  ['weightKg', 68.5, 'imperial', '151 lb'],
  ['weightKg', 58.5, 'metric', '58.5 kg'],
];

test('measurements are read as people type them', () => {
  for (const [field, units, value, texts] of READABLE)
    for (const text of texts) assert.deepEqual(readMeasurement(field, text, units), { value }, text);
});

test('what is out of limits, ambiguous or not a measurement is refused', () => {
  for (const [field, units, texts] of UNREADABLE)
    for (const text of texts) assert.match(readMeasurement(field, text, units).error ?? '', /\.$/, text);
});

test('a number that fits only the other system is refused with that reading', () => {
  for (const [field, text, units, question, suggestion] of [
    ['waistCm', '24', 'metric', 'Did you mean 24 inches?', 61],
    ['hipsCm', '89', 'imperial', 'Did you mean 89 centimetres?', 89],
    ['heightCm', '178', 'imperial', 'Did you mean 178 centimetres?', 178],
    ['weightKg', '220', 'metric', 'Did you mean 220 pounds?', 99.8],
    ['heightCm', '250', 'metric'],
  ]) {
    const reading = readMeasurement(field, text, units);
    assert.deepEqual([Boolean(reading.error), reading.question, reading.suggestion], [true, question, suggestion]);
  }
});

test('values are shown in either system', () => {
  for (const [field, value, units, shown] of SHOWN) assert.equal(showMeasurement(field, value, units), shown);
});

test('Turkish shows decimal commas, in the form too, and reads them back', () => {
  inLanguage('tr', () => {
    for (const [field, value, units, shown] of [
      ['waistCm', 60.5, 'metric', '60,5 cm'],
      ['weightKg', 57.4, 'imperial', '126,5 lb'],
      ['shoeSize', 38.5, 'metric', '38,5'],
      ['size', '8/9Y', 'metric', '8–9 yaş'],
    ]) {
      assert.equal(showMeasurement(field, value, units), shown);
      assert.deepEqual(readMeasurement(field, shown, units), { value });
      assert.deepEqual(readMeasurementEntry(field, measurementEntry(field, value, units)), { value });
    }
    assert.deepEqual(measurementEntry('waistCm', 60.5, 'metric').texts, ['60,5']);
    assert.equal(readMeasurement('waistCm', '24', 'metric').error, 'Bel 35–200 cm arasında olmalı.');
  });
});

test('a height or weight under the limits says that the field may be left empty', () => {
  assert.equal(readMeasurement('heightCm', '92', 'metric').error, 'Height must be 100–230 cm. It may be left empty.');
  assert.equal(readMeasurement('weightKg', '24', 'metric').error, 'Weight must be 30–200 kg. It may be left empty.');
});

test('a colour from a later release shows as unknown', () => {
  assert.equal(showMeasurement('hairColor', 'violet'), 'Unknown');
});

test('feet and inches are read from two boxes, without symbols', () => {
  const read = (...texts) => readMeasurementEntry('heightCm', { texts, units: 'imperial' });
  assert.deepEqual(
    [read('5', '9,5'), read('6', ''), read('', '70'), read('', '')].map(({ value }) => value),
    [177, 183, 178, null],
  );
  assert.deepEqual(read(`5'9½"`, '10'), { value: 177 });
  assert.equal(read('178', '10').suggestion, 178);
  assert.match(read('5', '13').error, /under 12/);
});

function* stepsWithin(field, factor, step) {
  const { min, max } = MEASUREMENTS[field];
  for (let amount = Math.ceil(min / factor / step) * step; amount <= max / factor; amount += step) yield amount;
}

function assertComesBack(field, amounts) {
  const typed = { texts: amounts.map(String), units: 'imperial' };
  const { value } = readMeasurementEntry(field, typed);
  assert.deepEqual(measurementEntry(field, value, 'imperial'), typed);
  assert.deepEqual(readMeasurement(field, showMeasurement(field, value, 'imperial'), 'metric'), { value });
}

test('every half inch of height, quarter inch of length and half pound comes back as typed', () => {
  for (const inches of stepsWithin('heightCm', 2.54, 0.5))
    assertComesBack('heightCm', [Math.floor(inches / 12), inches % 12]);
  for (const pounds of stepsWithin('weightKg', 0.45359237, 0.5)) assertComesBack('weightKg', [pounds]);
  for (const field of MEASUREMENT_FIELDS.filter((name) => MEASUREMENTS[name].kind === 'length'))
    for (const inches of stepsWithin(field, 2.54, 0.25)) assertComesBack(field, [inches]);
});

test('no text makes a parser throw, or gives a number outside the limits', () => {
  const piece = fc.constantFrom(
    ...`0123456789.,'"½/- `,
    'cm',
    'ft',
    'lb',
    'st',
    'm',
    'eu',
    'us',
    'uk',
    'b',
    'y',
    'constructor',
  );
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: piece, maxLength: 5 }));
  const units = fc.constantFrom('metric', 'imperial');
  const holds = fc.property(
    fc.constantFrom(...MEASUREMENT_FIELDS),
    fc.record({ texts: fc.array(text, { maxLength: 2 }), units }),
    (field, entry) => {
      const { values, problems } = reviewMeasurements({ [field]: entry }, { heightCm: 178, waistCm: 60, shoeSize: 39 });
      const { min, max } = MEASUREMENTS[field];
      assert.notEqual(field in values, Boolean(problems[field]?.error));
      if (max && values[field] != null) assert.ok(values[field] >= min && values[field] <= max);
    },
  );
  fc.assert(holds, { seed: 3, numRuns: 5000 });
});

test('the form has a place for every measurement', () => {
  assert.deepEqual(Object.values(MEASUREMENT_GROUPS).flat().sort(), [...MEASUREMENT_FIELDS].sort());
});
