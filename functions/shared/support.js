import * as z from 'zod';
import { requiredChoice, requiredLine, requiredNote } from './fields.js';
import { labelsOf } from './language.js';
import { LIMITS } from './limits.js';

export const THREAD_CATEGORIES = labelsOf('support.category', ['payment', 'contract', 'profile', 'other']);

export const messageSchema = z.object({ text: requiredNote(LIMITS.messageLength) });

export const threadSchema = z.object({ subject: requiredLine(), category: requiredChoice(THREAD_CATEGORIES) });
