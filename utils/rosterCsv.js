import Papa from 'papaparse';
import { ageOn } from '../functions/shared/days.js';
import { MEASUREMENT_FIELDS, MEASUREMENTS } from '../functions/shared/measurements/catalogue.js';
import { hasUnits } from '../functions/shared/measurements/show.js';
import { GENDERS } from '../functions/shared/member.js';
import { tidyLine } from '../functions/shared/text.js';
import { localDay } from './dates';

function measurementColumn(field) {
  const { label, options } = MEASUREMENTS[field];
  return [hasUnits(field) ? `${label} (cm)` : label, (member) => options?.[member[field]] ?? member[field]];
}

const COLUMNS = [
  ['Name', ({ fullName }) => fullName],
  ['Gender', ({ gender }) => GENDERS[gender]],
  ['Age', ({ birthDate }, today) => birthDate && ageOn(birthDate, today)],
  ['City', ({ address }) => address.city],
  ...MEASUREMENT_FIELDS.filter((field) => !MEASUREMENTS[field].isDiscreet).map(measurementColumn),
  ['Sizes confirmed', ({ measuredAt }) => measuredAt && localDay(measuredAt)],
  ['Phone', ({ phone }) => phone],
  ['Email', ({ email }) => email],
];

function toCell(value) {
  if (typeof value === 'number') return String(value).replace('.', ',');
  const text = tidyLine(value);
  // Excel would turn +90… into 9,05E+11 and 10/12 into a date. Only digits and separators get into this formula.
  if (/^[+\d][\d /.:-]{2,30}$/.test(text)) return `="${text}"`;
  // An Excel set to English parts cells at commas, so no formula may start after one either.
  return text.replace(/^(?=[=+\-@])/, "'").replace(/,(?=["=+\-@])/g, ', ');
}

/** For a Turkish Excel: a byte order mark for the letters, semicolons between cells, and decimal commas. */
export function rosterCsv(members) {
  const today = localDay();
  const rows = members.map((member) => COLUMNS.map(([, valueOf]) => toCell(valueOf(member, today))));
  return Papa.BYTE_ORDER_MARK + Papa.unparse([COLUMNS.map(([heading]) => heading), ...rows], { delimiter: ';' });
}
