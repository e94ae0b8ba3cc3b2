import * as z from 'zod';
import { ageOn } from './days.js';
import { readEmail } from './email.js';
import { optionalInput } from './fields.js';
import { readName } from './names.js';
import { readPhone } from './phone.js';

export const ADULT_AGE = 18;

/** Someone with no birth date counts as an adult. */
export const isMinor = ({ birthDate }, today) => Boolean(birthDate) && ageOn(birthDate, today) < ADULT_AGE;

export const guardianFormSchema = z.object({
  name: optionalInput(readName),
  phone: optionalInput(readPhone),
  email: optionalInput(readEmail),
});

/** The stored `guardian` for a parsed form: null when it says nothing. */
export const guardianOf = ({ name, phone, email }) =>
  name || phone || email ? { name: name ?? '', phone, email } : null;

export const guardianSchema = guardianFormSchema.transform(guardianOf);
