import * as z from 'zod';
import { readDay } from './days.js';
import { saying, t } from './language.js';
import { LIMITS } from './limits.js';
import { hasBrokenCharacter, isBlank, tidyLine } from './text.js';

// Whatever a schema leaves unworded can only come from a faulty caller, and zod's own words are English.
z.config({ localeError: saying('input.invalid') });

/** Turns a `read…` result into a zod value or issue. */
export function acceptReading({ value, error }, context, path = []) {
  if (!error) return value;
  context.addIssue({ code: 'custom', message: error, path });
  return z.NEVER;
}

const readWhole = (read, text) => (hasBrokenCharacter(text) ? { error: t('input.brokenCharacter') } : read(text));

/** Typed text that a `read…` parser must accept. `whenEmpty` is a `saying`. */
export function requiredInput(read, whenEmpty = saying('input.needed')) {
  return z
    .string({ error: whenEmpty })
    .transform((text, context) =>
      acceptReading(isBlank(text) ? { error: whenEmpty() } : readWhole(read, text), context),
    );
}

/** Like `requiredInput`, but empty gives null. */
export function optionalInput(read) {
  return z
    .string()
    .nullish()
    .transform((text, context) => (isBlank(text) ? null : acceptReading(readWhole(read, text), context)));
}

const withinLength = (tidy, max) => (text) => {
  const value = tidy(text);
  if (value.length <= max) return { value };
  return { error: t('input.tooLong', { max, length: value.length }) };
};
const tidyNote = (text) => text.replace(/\r\n?/g, '\n').trim();
const orEmptyText = (schema) => schema.transform((value) => value ?? '');

export const requiredLine = (max = LIMITS.lineLength) => requiredInput(withinLength(tidyLine, max));
export const optionalLine = (max = LIMITS.lineLength) => orEmptyText(optionalInput(withinLength(tidyLine, max)));
export const requiredNote = (max = LIMITS.noteLength) => requiredInput(withinLength(tidyNote, max));
export const optionalNote = (max = LIMITS.noteLength) => orEmptyText(optionalInput(withinLength(tidyNote, max)));

const CHOOSE = saying('input.choose');
const oneOf = (labels) => (key) => (Object.hasOwn(labels, key) ? { value: key } : { error: CHOOSE() });

/** `labels` maps each stored key to its label, and is also what a select takes as its options. */
export const requiredChoice = (labels) => requiredInput(oneOf(labels), CHOOSE);
export const optionalChoice = (labels) => optionalInput(oneOf(labels));

export const requiredDay = requiredInput(readDay, saying('input.chooseDay'));
export const optionalDay = optionalInput(readDay);

/** No slashes or dots: an id becomes part of a document path. */
export const recordId = z.string().regex(/^[a-zA-Z\d][\w-]{0,199}$/, { error: saying('input.badRecordId') });
export const requestId = z.string().regex(/^[a-zA-Z\d][a-zA-Z\d-]{15,63}$/, { error: saying('input.badRequestId') });
