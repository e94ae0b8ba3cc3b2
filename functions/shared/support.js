import * as z from 'zod';
import { requiredChoice, requiredLine, requiredNote } from './fields.js';
import { LIMITS } from './limits.js';

export const THREAD_CATEGORIES = { payment: 'Payment', contract: 'Contract', profile: 'Profile', other: 'Other' };

export const messageSchema = z.object({ text: requiredNote(LIMITS.messageLength) });

export const threadSchema = z.object({ subject: requiredLine(), category: requiredChoice(THREAD_CATEGORIES) });
