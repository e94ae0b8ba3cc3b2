import * as z from 'zod';
import { readClock } from './clock.js';
import { EVENT_TYPES } from './events.js';
import {
  optionalDay,
  optionalNote,
  recordId,
  requiredChoice,
  requiredDay,
  requiredInput,
  requiredLine,
} from './fields.js';
import { saying } from './language.js';
import { LIMITS } from './limits.js';

export const sayTooManyInvitations = saying('events.refusal.tooMany', { max: LIMITS.invitations });

export const guestIdsSchema = z.array(recordId).max(LIMITS.invitations, { error: sayTooManyInvitations });

export const eventSchema = z
  .object({
    title: requiredLine(),
    type: requiredChoice(EVENT_TYPES),
    city: requiredLine(LIMITS.nameLength),
    venue: requiredLine(),
    date: requiredDay,
    startTime: requiredInput(readClock),
    endDate: optionalDay,
    endTime: requiredInput(readClock),
    timeZone: requiredLine(),
    notes: optionalNote(),
  })
  .refine(({ date, endDate }) => !endDate || endDate >= date, {
    path: ['endDate'],
    error: saying('events.refusal.lastDay'),
  })
  .refine(({ date, startTime, endDate, endTime }) => (endDate ?? date) !== date || endTime > startTime, {
    path: ['endTime'],
    error: saying('events.refusal.end'),
  });
