import * as z from 'zod';
import { readEmail } from './email.js';
import { requiredChoice, requiredInput, requiredLine } from './fields.js';
import { LIMITS } from './limits.js';
import { ROLES } from './member.js';

export const MIN_PASSWORD_LENGTH = 8;

const email = requiredInput(readEmail, 'Enter an email address.');
export const enteredPassword = z.string().min(1, 'Enter your password.');

export const emailSchema = z.object({ email });
export const signInSchema = z.object({ email, password: enteredPassword });
export const newAccountSchema = z.object({
  fullName: requiredLine(LIMITS.nameLength),
  email,
  role: requiredChoice(ROLES),
});

export const passwordChangeSchema = z
  .object({
    current: enteredPassword,
    password: z
      .string()
      .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
      .max(128, 'Use at most 128 characters.'),
    repeated: z.string(),
  })
  .refine(({ current, password }) => password !== current, {
    path: ['password'],
    error: 'Choose a password that differs from the current one.',
  })
  .refine(({ password, repeated }) => password === repeated, {
    path: ['repeated'],
    error: 'The two passwords differ.',
  });
