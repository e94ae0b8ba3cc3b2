// One person's texts, read by the forms' own parsers.
// A problem is `{ field, message, fixes, isQuestion? }`, and a fix `{ label, texts }` gives the texts that would mend it.
import { guardianFormSchema, guardianOf } from '../guardian.js';
import { showList, t } from '../language.js';
import { MEASUREMENTS } from '../measurements/catalogue.js';
import { reviewMeasurements } from '../measurements/entries.js';
import { showMeasurement } from '../measurements/show.js';
import { addressSchema, contactSchema, handlesSchema, personalSchema } from '../profile.js';
import { knownKeys, labelsFor, WORK_LISTS, workSchema } from '../talents.js';
import { tidyLine } from '../text.js';
import { readTypedDay } from './birthDates.js';
import { findDamage, findOption, isNothing, optionsOf, splitJointCell } from './cells.js';
import { JOINT_COLUMNS } from './columns.js';
import { LIST_BREAK } from './vocabulary.js';

/** An account cannot be made without these. */
export const NEEDED_FIELDS = ['fullName', 'email'];

const CONTACT_BREAK = /[,;/]| - | (?=\+|05\d\d|\S+@)/;

const SCHEMAS = {
  ...personalSchema.shape,
  ...contactSchema.shape,
  ...addressSchema.shape,
  ...handlesSchema.shape,
  signInEmail: contactSchema.shape.email,
  showreelUrl: workSchema.shape.showreelUrl,
  guardianName: guardianFormSchema.shape.name,
  guardianPhone: guardianFormSchema.shape.phone,
  guardianEmail: guardianFormSchema.shape.email,
};

export const fixWith = (field, text, label = text) => ({ label, texts: { [field]: text } });

function readList(field, text) {
  const items = text.split(LIST_BREAK).map(tidyLine).filter(Boolean);
  const keys = items.map((item) => findOption(field, item));
  const unknown = items.filter((item, place) => !keys[place]);
  const known = labelsFor(WORK_LISTS[field], keys).join(', ');
  return {
    value: known ? knownKeys(WORK_LISTS[field], keys) : null,
    error: unknown.length > 0 && t('importing.problem.notOnList', { items: showList(unknown) }),
    fixes: known ? [fixWith(field, known)] : [],
  };
}

function readOption(field, text) {
  const value = findOption(field, text);
  if (value) return { value };
  const fixes = Object.values(optionsOf(field)).map((label) => fixWith(field, label));
  return { error: t('importing.problem.notOnList', { items: text }), fixes };
}

/** The problem with a cell that holds two phone numbers or addresses, if this is one. */
function offerEach(field, text) {
  const pieces = /phone|email/i.test(field) ? text.split(CONTACT_BREAK).map(tidyLine) : [];
  const whole = pieces.filter((piece) => SCHEMAS[field].safeParse(piece).data);
  if (whole.length < 2) return null;
  return { error: t('importing.problem.several'), fixes: whole.map((piece) => fixWith(field, piece)) };
}

/** `{ value, error, fixes }`, or `{ isSize }` for what must be judged beside the other sizes. */
function readField(field, text, dateOrder) {
  const damage = findDamage(field, text);
  if (damage) return { error: damage };
  if (field in JOINT_COLUMNS) return { error: t('importing.problem.threeGirths') };
  if (field in WORK_LISTS) return readList(field, text);
  if (optionsOf(field)) return readOption(field, text);
  if (field in MEASUREMENTS) return { isSize: true };
  const typed = field === 'birthDate' ? readTypedDay(text, dateOrder) : { value: text };
  if (typed.error) return typed;
  const { data, error } = SCHEMAS[field].safeParse(typed.value);
  return error ? (offerEach(field, text) ?? { error: error.issues[0].message }) : { value: data };
}

function describeSizeProblem([field, { error, question, suggestion, choices }]) {
  const fixes = (choices ?? (suggestion ? [{ value: suggestion }] : [])).map(({ value, origin }) => {
    const shown = showMeasurement(field, value, 'metric');
    return fixWith(field, shown, origin ? `${shown} (${origin})` : shown);
  });
  return { field, message: [error, question].filter(Boolean).join(' '), fixes, isQuestion: !error };
}

function toStoredShape({ guardianName: name, guardianPhone: phone = null, guardianEmail: email = null, ...values }) {
  const guardian = guardianOf({ name, phone, email });
  const member = guardian ? { guardian } : {};
  for (const [field, value] of Object.entries(values)) {
    if (field in addressSchema.shape) member.address = { ...member.address, [field]: value };
    else if (field in handlesSchema.shape)
      member.socials = [...(member.socials ?? []), { platform: field, handle: value }];
    else member[field] = value;
  }
  return member;
}

/** Gives `{ member, problems }`. A slip among the `kept` fields is not questioned. */
export function readPerson(texts, { dateOrder, kept = [] }) {
  const [values, sizes, problems] = [{}, {}, []];
  const parts = Object.entries(texts).map(([field, text]) => splitJointCell(field, tidyLine(text)));
  const given = Object.entries(Object.assign({}, ...parts)).filter(([, text]) => !isNothing(text));

  for (const field of NEEDED_FIELDS.filter((needed) => !given.some(([name]) => name === needed))) {
    problems.push({ field, message: t(`importing.problem.missing.${field}`), fixes: [] });
  }
  for (const [field, text] of given) {
    const { value, error, fixes = [], isSize } = readField(field, text, dateOrder);
    if (isSize) sizes[field] = { texts: [text], units: 'metric', isKept: kept.includes(field) };
    if (value) values[field] = value;
    if (error) problems.push({ field, message: error, fixes });
  }
  const review = reviewMeasurements(sizes, values);
  return {
    member: toStoredShape({ ...values, ...review.values }),
    problems: [...problems, ...Object.entries(review.problems).map(describeSizeProblem)],
  };
}
