import { MEASUREMENT_FIELDS } from './catalogue.js';
import { describeMeasurement } from './describe.js';

/** The key sizes in two rows of three, with the girths together. */
export const HEADLINE_SIZES = ['heightCm', 'size', 'shoeSize', 'chestCm', 'waistCm', 'hipsCm'];

const NEVER_SHARED = ['weightKg', 'marks'];
const FURTHER_SIZES = MEASUREMENT_FIELDS.filter((field) => ![...HEADLINE_SIZES, ...NEVER_SHARED].includes(field));

/** All that a size card may say of a member. The preview, the PDF and the text are made from this alone. */
export function buildSizeCard(member, units) {
  const describe = (fields) =>
    fields.map((field) => describeMeasurement(field, member, units)).filter(({ shown }) => shown);
  return { name: member.fullName, headline: describe(HEADLINE_SIZES), further: describe(FURTHER_SIZES) };
}

export function sizeCardText({ name, agency, headline, further, footnote }) {
  const lines = [...headline, ...further].map(
    ({ label, shown, beside }) => `${label}: ${shown}${beside && ` (${beside})`}`,
  );
  return [name, agency, '', ...lines, '', footnote].join('\n');
}
