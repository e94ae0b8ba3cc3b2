import * as z from 'zod';
import { readDay } from './days.js';
import { LIMITS } from './limits.js';
import { countOf, groupThousands, tidyLine } from './text.js';

const NEEDED = 'This cannot be empty.';

/** Turns a `read…` result into a zod value or issue. */
export function acceptReading({ value, error }, context, path = []) {
  if (!error) return value;
  context.addIssue({ code: 'custom', message: error, path });
  return z.NEVER;
}

/** Typed text that a `read…` parser must accept. */
export function requiredInput(read, whenEmpty = NEEDED) {
  return z
    .string({ error: whenEmpty })
    .transform((text, context) => acceptReading(tidyLine(text) ? read(text) : { error: whenEmpty }, context));
}

/** Like `requiredInput`, but empty gives null. */
export function optionalInput(read) {
  return z
    .string()
    .nullish()
    .transform((text, context) => (tidyLine(text) ? acceptReading(read(text), context) : null));
}

const withinLength = (tidy, max) => (text) => {
  const value = tidy(text);
  if (value.length <= max) return { value };
  return { error: `Use at most ${countOf(max, 'character')}. This has ${groupThousands(value.length)}.` };
};
const tidyNote = (text) => text.replace(/\r\n?/g, '\n').trim();
const orEmptyText = (schema) => schema.transform((value) => value ?? '');

export const requiredLine = (max = LIMITS.lineLength) => requiredInput(withinLength(tidyLine, max));
export const optionalLine = (max = LIMITS.lineLength) => orEmptyText(optionalInput(withinLength(tidyLine, max)));
export const requiredNote = (max = LIMITS.noteLength) => requiredInput(withinLength(tidyNote, max));
export const optionalNote = (max = LIMITS.noteLength) => orEmptyText(optionalInput(withinLength(tidyNote, max)));

const CHOOSE = 'Choose one from the list.';
const oneOf = (labels) => (key) => (Object.hasOwn(labels, key) ? { value: key } : { error: CHOOSE });

/** `labels` maps each stored key to its label, and is also what a select takes as its options. */
export const requiredChoice = (labels) => requiredInput(oneOf(labels), CHOOSE);
export const optionalChoice = (labels) => optionalInput(oneOf(labels));

export const requiredDay = requiredInput(readDay, 'Choose a date.');
export const optionalDay = optionalInput(readDay);

/** No slashes or dots: an id becomes part of a document path. */
export const recordId = z.string().regex(/^[a-zA-Z\d][\w-]{0,199}$/, 'This record cannot be found.');
export const requestId = z.string().regex(/^[a-zA-Z\d][a-zA-Z\d-]{15,63}$/, 'This request has no valid id.');
