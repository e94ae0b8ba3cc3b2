// These bands catch typing, not bodies: each is wide enough for children, runway models and plus sizes alike.

/** The least that is usual at any height, in stored units, and the usual share of the height. */
const LENGTHS = {
  chestCm: { least: 49, share: [0.38, 1] },
  waistCm: { least: 45, share: [0.28, 1.05] },
  hipsCm: { least: 50, share: [0.39, 1.12] },
  inseamCm: { least: 37, share: [0.34, 0.58] },
  outseamCm: { least: 52, share: [0.48, 0.75] },
  neckCm: { least: 22, share: [0.14, 0.33] },
  shoulderCm: { least: 22, share: [0.17, 0.36] },
  sleeveCm: { least: 42, share: [0.37, 0.62] },
  headCm: { least: 45, share: [0.25, 0.56] },
  jeansWaist: { least: 22, share: [0.11, 0.38] },
  jeansLength: { least: 24, share: [0.14, 0.23] },
};

/** The usual size of one measurement over another. */
const RATIOS = [
  ['waistCm', 'hipsCm', [0.53, 1.4]],
  ['waistCm', 'chestCm', [0.53, 1.35]],
  ['chestCm', 'hipsCm', [0.62, 1.5]],
  ['inseamCm', 'outseamCm', [0.6, 0.92]],
  ['jeansWaist', 'waistCm', [0.29, 0.52]],
];

/** Girth times height goes with a body's surface, which grows as weight to the power ⅔. These are the usual factors. */
const GIRTH_FACTORS = { chestCm: [720, 1280], waistCm: [605, 1220], hipsCm: [735, 1300] };

/** Kilograms over the cube of the height in metres: all there is to go by without a girth. */
const WEIGHT_BY_HEIGHT = [7, 40];

const isBetween = (number, [low, high]) => number >= low && number <= high;
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

function clashOfLength(body, field) {
  const { least, share } = LENGTHS[field];
  if (body[field] < least) return [field];
  return body.heightCm && !isBetween(body[field] / body.heightCm, share) ? [field, 'heightCm'] : null;
}

function clashOfWeight(body, girths) {
  const { weightKg, heightCm } = body;
  if (!weightKg || !heightCm) return null;
  const band = [0, 1].map((end) => sum(girths.map((field) => GIRTH_FACTORS[field][end])));
  const fits =
    girths.length > 0
      ? isBetween(sum(girths.map((field) => body[field] * heightCm)) / weightKg ** (2 / 3), band)
      : isBetween(weightKg / (heightCm / 100) ** 3, WEIGHT_BY_HEIGHT);
  return fits ? null : ['weightKg', ...girths, 'heightCm'];
}

/** The sets of fields whose values are unlikely together, each with the likeliest culprit first. */
export function findUnlikelySets(body) {
  const given = Object.keys(LENGTHS).filter((field) => body[field]);
  // A length that is doubtful in itself casts no doubt on the others.
  const sound = given.filter((field) => !clashOfLength(body, field));
  const pairs = RATIOS.filter(
    ([one, other, band]) => sound.includes(one) && sound.includes(other) && !isBetween(body[one] / body[other], band),
  ).map(([one, other]) => [one, other]);
  const girths = sound.filter((field) => GIRTH_FACTORS[field] && !pairs.flat().includes(field));
  return [...given.map((field) => clashOfLength(body, field)), ...pairs, clashOfWeight(body, girths)].filter(Boolean);
}
