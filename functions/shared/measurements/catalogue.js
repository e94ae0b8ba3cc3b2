import { labelsOf, t } from '../language.js';

const HAIR = ['black', 'brown', 'auburn', 'red', 'blonde', 'grey', 'white', 'bald', 'other'];
const EYES = ['brown', 'hazel', 'green', 'blue', 'grey', 'amber', 'black', 'other'];

export const HAIR_COLORS = labelsOf('measurements.hair', HAIR);
export const EYE_COLORS = labelsOf('measurements.eyes', EYES);
export const SIZE_CHARTS = labelsOf('measurements.chart', ['women', 'men', 'children']);

/**
 * `kind` picks the parser and format, and `min` and `max` are in stored units. One with a `chart` is not asked of the
 * other charts. One that `isDiscreet` shows only after a tap and is in no list or export; neither it nor one that
 * `isInternal` reaches a client. A change to one that `isOnSetcard` puts the setcard out of date.
 */
const DEFINITIONS = {
  heightCm: { kind: 'height', min: 100, max: 230, isOnSetcard: true },
  weightKg: { kind: 'weight', min: 30, max: 200, isDiscreet: true },
  chestCm: { kind: 'length', min: 40, max: 200, isOnSetcard: true },
  waistCm: { kind: 'length', min: 35, max: 200, isOnSetcard: true },
  hipsCm: { kind: 'length', min: 40, max: 200, isOnSetcard: true },
  size: { kind: 'size', maxLength: 12, isOnSetcard: true },
  shoeSize: { kind: 'shoe', min: 20, max: 55, isOnSetcard: true },
  inseamCm: { kind: 'length', min: 30, max: 120 },
  outseamCm: { kind: 'length', min: 50, max: 150 },
  neckCm: { kind: 'length', min: 20, max: 65, isOnSetcard: true },
  shoulderCm: { kind: 'length', min: 20, max: 70 },
  sleeveCm: { kind: 'length', min: 35, max: 120 },
  headCm: { kind: 'length', min: 40, max: 70, isOnSetcard: true },
  jeansWaist: { kind: 'jeans', min: 20, max: 60 },
  jeansLength: { kind: 'jeans', min: 24, max: 42 },
  suitSize: { kind: 'size', maxLength: 12, chart: 'men', isOnSetcard: true },
  braSize: { kind: 'size', maxLength: 12, chart: 'women', isForAdults: true, isOnSetcard: true },
  hairColor: { kind: 'choice', options: HAIR_COLORS },
  eyeColor: { kind: 'choice', options: EYE_COLORS },
  marks: { kind: 'text', maxLength: 200, isInternal: true },
};

const wordsOf = (field) => ({
  get label() {
    return t(`measurements.label.${field}`);
  },
  get shortLabel() {
    return t(`measurements.shortLabel.${field}`);
  },
  get example() {
    return ['size', 'jeans'].includes(DEFINITIONS[field].kind) ? t(`measurements.example.${field}`) : undefined;
  },
});

/** Every measurement, in display order. */
export const MEASUREMENT_FIELDS = Object.keys(DEFINITIONS);

export const perMeasurement = (valueOf) =>
  Object.fromEntries(MEASUREMENT_FIELDS.map((field) => [field, valueOf(field)]));

export const MEASUREMENTS = perMeasurement((field) => Object.assign(wordsOf(field), DEFINITIONS[field]));

/** The six that every brief asks for, in the order that they are taken. */
export const KEY_MEASUREMENTS = ['heightCm', 'chestCm', 'waistCm', 'hipsCm', 'size', 'shoeSize'];

/** The same in two rows of three, with the girths together. */
export const HEADLINE_SIZES = ['heightCm', 'size', 'shoeSize', 'chestCm', 'waistCm', 'hipsCm'];

export const MEASUREMENT_GROUPS = {
  key: [...KEY_MEASUREMENTS, 'weightKg'],
  wardrobe: [
    ...['inseamCm', 'outseamCm', 'neckCm', 'shoulderCm', 'sleeveCm', 'headCm'],
    ...['jeansWaist', 'jeansLength', 'suitSize', 'braSize'],
  ],
  appearance: ['hairColor', 'eyeColor', 'marks'],
};

/** What the roster holds, and so what it can be filtered by. */
export const LISTED_FIELDS = MEASUREMENT_FIELDS.filter(
  (field) => !MEASUREMENTS[field].isDiscreet && MEASUREMENTS[field].kind !== 'text',
);
