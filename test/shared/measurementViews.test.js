import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MEASUREMENTS } from '../../functions/shared/measurements/catalogue.js';
import { clientViewOf, SHARED_MEASUREMENTS } from '../../functions/shared/measurements/clientView.js';
import { narrowLog, showMeasurementChange, trendsOf } from '../../functions/shared/measurements/history.js';
import { describeMeasurement, summariseSizes } from '../../functions/shared/measurements/show.js';
import { isAskedOf } from '../../functions/shared/measurements/wearer.js';

const abroad = (field, member) => describeMeasurement(field, member, 'metric').beside.slice(2).split(' · ').join(', ');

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
    ['shoeSize', 48.5, 'male', ''],
    ['braSize', '75E', 'female', 'UK 34DD, US 34DD, FR 90E, IT 2E'],
    ['shoeSize', 30, 'female', ''],
  ])
    assert.equal(abroad(field, { [field]: value, gender }), expected);
});

test('a chosen chart wins over gender', () => {
  assert.equal(abroad('size', { size: '46', gender: 'female', sizeChart: 'men' }), 'UK 36, US 36');
  assert.equal(abroad('size', { size: '46', gender: 'male', sizeChart: 'later' }), 'UK 36, US 36');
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
  const girths = narrowLog(log, ['waistCm', 'hipsCm']);
  assert.equal(girths.length, 3);
  assert.deepEqual(trendsOf(girths), [{ field: 'waistCm', values: [62, 61, 60] }]);
  assert.deepEqual(trendsOf(log)[0], { field: 'weightKg', values: [57, 58] });
});

test('a change too small for inches is told in centimetres', () => {
  assert.equal(showMeasurementChange('waistCm', { from: 60, to: 61 }, 'imperial'), '23½" → 24"');
  assert.equal(showMeasurementChange('heightCm', { from: 176, to: 177 }, 'imperial'), '176 cm → 177 cm');
});

test('a client sees sizes, age and pictures, and nothing private', () => {
  const member = {
    ...{ id: 'a', fullName: 'İpek Işık', gender: 'female', birthDate: '2009-03-02', chestCm: 84, braSize: '75B' },
    ...{ weightKg: 57.5, marks: 'Scar', phone: '+905012345678', email: 'ipek@example.com', photoKey: 'portrait' },
    ...{ address: { city: 'Bursa' }, guardian: { name: 'Ayşe' }, socials: [{ platform: 'x', handle: 'handle' }] },
  };
  const [minor, adult] = ['2027-03-01', '2027-03-02'].map((today) => clientViewOf(member, today));
  assert.doesNotMatch(JSON.stringify([minor, adult]), /2009|57\.5|Scar|501|example|Bursa|Ayşe|handle/);
  const sizesIn = ({ sizes }) => Object.values(sizes).map(({ label, shown }) => `${label} ${shown}`);
  assert.deepEqual([minor.age, sizesIn(minor)], [17, ['Chest 84 cm']]);
  assert.deepEqual([adult.age, sizesIn(adult)], [18, ['Bust 84 cm', 'Bra size 75B']]);
  assert.deepEqual([adult.pictures[0].key, adult.confirmedAt], ['portrait', null]);
  assert.ok(SHARED_MEASUREMENTS.every((field) => !MEASUREMENTS[field].isDiscreet));
});

test('a client is told when a size is on no chart', () => {
  const besideOf = (field) => (size) =>
    clientViewOf({ gender: 'female', [field]: size }, '2027-03-01').sizes[field].beside;
  const note = 'not on the Turkish/EU chart';
  assert.deepEqual(['4', '446', 'M', '8Y'].map(besideOf('size')), [note, note, '', '']);
  assert.equal(besideOf('braSize')('32B'), note);
});

test('a minor is never asked a bra size, and a child no jeans or suit size', () => {
  const askedAt = (age, fields) => {
    const member = { gender: 'female', birthDate: `${new Date().getUTCFullYear() - age}-01-01`, ...fields };
    return ['jeansWaist', 'suitSize', 'braSize'].filter((field) => isAskedOf(member, field));
  };
  assert.deepEqual(askedAt(18), ['jeansWaist', 'braSize']);
  assert.deepEqual(askedAt(17, { braSize: '75B', sizeChart: 'women' }), ['jeansWaist']);
  assert.deepEqual(askedAt(9, { gender: null }), []);
});
