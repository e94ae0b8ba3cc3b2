import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sizeEquivalents } from '../../functions/shared/measurements/equivalents.js';
import { showMeasurementChange, trendsOf, withoutWeight } from '../../functions/shared/measurements/history.js';
import { summariseSizes } from '../../functions/shared/measurements/show.js';

test('sizes have equivalents only where a chart has them', () => {
  for (const [field, value, gender, expected] of [
    ['size', '36', 'female', 'UK 8, US 4, FR 38, IT 42'],
    ['size', '36/38', 'female', 'UK 8/10, US 4/6, FR 38/40, IT 42/44'],
    ['suitSize', '50', 'male', 'UK 40, US 40'],
    ['size', '32', 'male', ''],
    ['size', 'M', 'female', ''],
    ['size', '37', 'female', ''],
    ['size', '36', 'other', ''],
    ['shoeSize', 39, 'female', 'UK 6, US 8'],
    ['shoeSize', 39.5, 'female', 'UK 6.5, US 8.5'],
    ['shoeSize', 43.5, 'male', 'UK 9.5/10, US 10.5/11'],
    ['shoeSize', 46, null, 'UK 11.5'],
    ['shoeSize', 46.5, 'male', ''],
    ['shoeSize', 30, 'female', ''],
  ])
    assert.equal(sizeEquivalents(field, { [field]: value, gender }).join(', '), expected);
});

test('a chosen chart wins over gender', () => {
  assert.deepEqual(sizeEquivalents('size', { size: '46', gender: 'female', sizeChart: 'men' }), ['UK 36', 'US 36']);
});

test('the summary keeps each girth in its place', () => {
  const member = { heightCm: 178, chestCm: 84, waistCm: 60, hipsCm: 89 };
  assert.equal(summariseSizes(member, 'metric'), '178 · 84-60-89');
  assert.equal(summariseSizes(member, 'imperial'), `5'10" · 33-23½-35`);
  assert.equal(summariseSizes({ waistCm: 60 }, 'metric'), '?-60-?');
  assert.equal(summariseSizes({}, 'metric'), '');
});

test('a trend runs oldest first, over a removal, and needs two values', () => {
  const log = [
    { changes: { weightKg: { from: 57, to: 58 } } },
    { changes: { waistCm: { from: null, to: 60 }, hipsCm: { from: null, to: 89 } } },
    { changes: { waistCm: { from: 61, to: null }, size: { from: '34', to: '36' } } },
    { changes: { waistCm: { from: 62, to: 61 }, weightKg: { from: null, to: 57 } } },
  ];
  assert.equal(withoutWeight(log).length, 3);
  assert.deepEqual(trendsOf(withoutWeight(log)), [{ field: 'waistCm', values: [62, 61, 60] }]);
  assert.deepEqual(trendsOf(log)[0], { field: 'weightKg', values: [57, 58] });
});

test('a change too small for inches is told in centimetres', () => {
  assert.equal(showMeasurementChange('waistCm', { from: 60, to: 61 }, 'imperial'), '23½" → 24"');
  assert.equal(showMeasurementChange('heightCm', { from: 176, to: 177 }, 'imperial'), '176 cm → 177 cm');
});
