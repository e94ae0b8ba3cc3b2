import * as z from 'zod';
import { DAY_MS } from './days.js';
import { requiredInput, requiredNote } from './fields.js';
import { inLanguage, LANGUAGE_CODES, t } from './language.js';
import { LIMITS } from './limits.js';
import { isUninvited } from './member.js';
import { foldName } from './names.js';

export const DELETION_DAYS = 30;

export const deletionWord = () => t('deletion.word');

const askForWord = () => t('deletion.typeTheWord', { word: deletionWord() });

function readWord(text) {
  const isTheWord = LANGUAGE_CODES.some((code) => foldName(inLanguage(code, deletionWord)) === foldName(text));
  return isTheWord ? { value: true } : { error: askForWord() };
}

export const deletionRequestSchema = z.object({ confirmation: requiredInput(readWord, askForWord) });
export const deletionRejectionSchema = z.object({ reason: requiredNote(LIMITS.messageLength) });

/** An account that is in use is deactivated first, so one slip cannot erase a working member. */
export const mayBeErasedUnasked = (member) => member.status === 'inactive' || isUninvited(member);

/** Times here are epoch milliseconds. */
export const deletionDueAt = (requestedAt) => requestedAt + DELETION_DAYS * DAY_MS;

/** A day that has begun counts, so the last 24 hours give 1 and an overdue request 0. */
export function deletionDaysLeft(requestedAt, now) {
  const elapsed = Math.max(0, Math.floor((now - requestedAt) / DAY_MS));
  return Math.max(0, DELETION_DAYS - elapsed);
}

/** Staff are reminded with this many days left. */
export const DELETION_REMINDER_DAYS = [7, 1, 0];
