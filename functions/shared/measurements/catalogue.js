export const HAIR_COLORS = {
  black: 'Black',
  brown: 'Brown',
  auburn: 'Auburn',
  red: 'Red',
  blonde: 'Blonde',
  grey: 'Grey',
  white: 'White',
  bald: 'Bald or shaved',
  other: 'Other',
};

export const EYE_COLORS = {
  brown: 'Brown',
  hazel: 'Hazel',
  green: 'Green',
  blue: 'Blue',
  grey: 'Grey',
  amber: 'Amber',
  black: 'Black',
  other: 'Other',
};

export const SIZE_CHARTS = { women: 'Womenswear', men: 'Menswear' };

/**
 * Every measurement, in display order. `kind` picks its parser and format, `min` and `max` are in stored units,
 * saving one that `refreshes` counts as confirming the sizes, and one with a `chart` is not asked of the other chart.
 */
export const MEASUREMENTS = {
  heightCm: {
    label: 'Height',
    kind: 'height',
    min: 100,
    max: 230,
    refreshes: true,
    help: 'Stand barefoot against a wall and measure from the floor to the top of the head.',
  },
  weightKg: {
    label: 'Weight',
    kind: 'weight',
    min: 30,
    max: 200,
    isDiscreet: true,
    help: 'Optional, and never shown on a size card, a list or an export.',
  },
  chestCm: {
    label: 'Chest',
    womensLabel: 'Bust',
    kind: 'length',
    min: 40,
    max: 200,
    refreshes: true,
    help: 'Go around the fullest point, keeping the tape level.',
  },
  waistCm: {
    label: 'Waist',
    kind: 'length',
    min: 35,
    max: 200,
    refreshes: true,
    help: 'Go around halfway between the lowest rib and the hip bone, breathing normally.',
  },
  hipsCm: {
    label: 'Hips',
    kind: 'length',
    min: 40,
    max: 200,
    refreshes: true,
    help: 'Go around the fullest part of the seat, keeping the tape level.',
  },
  size: {
    label: 'Clothing size',
    shortLabel: 'Size',
    kind: 'size',
    maxLength: 12,
    example: '36, 36/38 or M',
    refreshes: true,
    help: 'The Turkish or EU size that usually fits, such as 36, 36/38 or M.',
  },
  shoeSize: {
    label: 'Shoe size',
    shortLabel: 'Shoe',
    kind: 'shoe',
    min: 20,
    max: 55,
    refreshes: true,
    help: 'The Turkish or EU size of shoes that fit well, such as 39 or 38.5.',
  },
  inseamCm: {
    label: 'Inseam',
    kind: 'length',
    min: 30,
    max: 120,
    help: 'Measure the inside of the leg, from the crotch to the floor.',
  },
  outseamCm: {
    label: 'Outseam',
    kind: 'length',
    min: 50,
    max: 150,
    help: 'Measure the outside of the leg, from the waist to the floor.',
  },
  neckCm: {
    label: 'Neck',
    kind: 'length',
    min: 20,
    max: 65,
    refreshes: true,
    help: "Go around the neck, just under the Adam's apple.",
  },
  shoulderCm: {
    label: 'Shoulders',
    kind: 'length',
    min: 20,
    max: 70,
    help: 'Measure across the back, from one shoulder tip to the other.',
  },
  sleeveCm: {
    label: 'Sleeve',
    kind: 'length',
    min: 35,
    max: 120,
    help: 'Measure from the nape, over the bent elbow, to the wrist.',
  },
  headCm: {
    label: 'Head',
    kind: 'length',
    min: 40,
    max: 70,
    refreshes: true,
    help: 'Go around the widest part, above the ears.',
  },
  suitSize: {
    label: 'Suit size',
    shortLabel: 'Suit',
    kind: 'size',
    maxLength: 12,
    example: '50',
    chart: 'men',
    refreshes: true,
    help: 'The Turkish or EU jacket size, such as 50.',
  },
  braSize: {
    label: 'Bra size',
    shortLabel: 'Bra',
    kind: 'size',
    maxLength: 12,
    example: '75B',
    chart: 'women',
    refreshes: true,
    help: 'The Turkish or EU band and cup, such as 75B.',
  },
  hairColor: { label: 'Hair colour', shortLabel: 'Hair', kind: 'choice', options: HAIR_COLORS },
  eyeColor: { label: 'Eye colour', shortLabel: 'Eyes', kind: 'choice', options: EYE_COLORS },
  marks: { label: 'Tattoos, piercings, scars', shortLabel: 'Marks', kind: 'text', maxLength: 200 },
};

export const MEASUREMENT_FIELDS = Object.keys(MEASUREMENTS);

/** The six that every brief asks for. */
export const KEY_MEASUREMENTS = ['heightCm', 'chestCm', 'waistCm', 'hipsCm', 'size', 'shoeSize'];

export const MEASUREMENT_GROUPS = [
  { title: 'Key sizes', fields: [...KEY_MEASUREMENTS, 'weightKg'] },
  {
    title: 'Wardrobe',
    fields: ['inseamCm', 'outseamCm', 'neckCm', 'shoulderCm', 'sleeveCm', 'headCm', 'suitSize', 'braSize'],
  },
  { title: 'Appearance', fields: ['hairColor', 'eyeColor', 'marks'] },
];

/** The member's chosen chart, else the one their gender suggests, else null. */
export function sizeChartOf(member) {
  return member.sizeChart ?? { female: 'women', male: 'men' }[member.gender] ?? null;
}

export function isAskedOf(member, field) {
  const { chart } = MEASUREMENTS[field];
  return !chart || member[field] != null || chart === (sizeChartOf(member) ?? chart);
}

export function measurementLabel(field, member, { short = false } = {}) {
  const { label, shortLabel, womensLabel } = MEASUREMENTS[field];
  return (sizeChartOf(member) === 'women' && womensLabel) || (short && shortLabel) || label;
}
