import * as z from 'zod';
import { readEmail } from './email.js';
import { requiredChoice, requiredInput } from './fields.js';
import { AGENCY_LANGUAGE, LANGUAGE_CODES, saying } from './language.js';
import { ROLES } from './member.js';
import { nameField } from './names.js';
import { tidyLine } from './text.js';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
export const INVITATIONS_PER_CALL = 500;

const email = requiredInput(readEmail, saying('accounts.address.needed'));
export const enteredPassword = z.string().min(1, { error: saying('accounts.password.needed') });
export const accountLanguage = z.enum(LANGUAGE_CODES).default(AGENCY_LANGUAGE);

export const emailSchema = z.object({ email });
export const signInSchema = z.object({ email, password: enteredPassword });
export const newAccountSchema = z.object({
  fullName: nameField,
  email,
  role: requiredChoice(ROLES),
  language: accountLanguage,
});

export const passwordChangeSchema = z
  .object({
    current: enteredPassword,
    password: z
      .string()
      .min(MIN_PASSWORD_LENGTH, { error: saying('accounts.password.tooShort', { min: MIN_PASSWORD_LENGTH }) })
      .max(MAX_PASSWORD_LENGTH, { error: saying('accounts.password.tooLong', { max: MAX_PASSWORD_LENGTH }) }),
    repeated: z.string(),
  })
  .refine(({ current, password }) => tidyLine(password) !== tidyLine(current), {
    path: ['password'],
    error: saying('accounts.password.same'),
  })
  .refine(({ password, repeated }) => password === repeated, {
    path: ['repeated'],
    error: saying('accounts.password.differ'),
  });
