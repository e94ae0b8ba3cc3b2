import * as z from 'zod';
import { readEmail } from './email.js';
import { optionalInput } from './fields.js';
import { readName } from './names.js';
import { readPhone } from './phone.js';

export const guardianFormSchema = z.object({
  name: optionalInput(readName),
  phone: optionalInput(readPhone),
  email: optionalInput(readEmail),
});

/** The stored `guardian` for a parsed form: null when it says nothing. */
export const guardianOf = ({ name, phone, email }) =>
  name || phone || email ? { name: name ?? '', phone, email } : null;

export const guardianSchema = guardianFormSchema.transform(guardianOf);
