import * as z from 'zod';
import { DAY_MS } from './days.js';
import { requiredInput, requiredNote } from './fields.js';
import { LIMITS } from './limits.js';
import { tidyLine } from './text.js';

export const DELETION_DAYS = 30;
export const DELETION_WORD = 'DELETE';

const TYPE_THE_WORD = `Type the word ${DELETION_WORD}.`;
const readWord = (text) =>
  tidyLine(text).toUpperCase() === DELETION_WORD ? { value: true } : { error: TYPE_THE_WORD };

export const deletionRequestSchema = z.object({ confirmation: requiredInput(readWord, () => TYPE_THE_WORD) });
export const deletionRejectionSchema = z.object({ reason: requiredNote(LIMITS.messageLength) });

/** Times here are epoch milliseconds. */
export const deletionDueAt = (requestedAt) => requestedAt + DELETION_DAYS * DAY_MS;

/** A day that has begun counts, so the last 24 hours give 1 and an overdue request 0. */
export function deletionDaysLeft(requestedAt, now) {
  const elapsed = Math.max(0, Math.floor((now - requestedAt) / DAY_MS));
  return Math.max(0, DELETION_DAYS - elapsed);
}

/** Staff are reminded with this many days left. */
export const DELETION_REMINDER_DAYS = [7, 1, 0];
