import * as z from 'zod';
import { readClock } from './clock.js';
import { optionalDay, recordId, requiredChoice, requiredDay, requiredInput, requiredLine } from './fields.js';
import { LIMITS } from './limits.js';
import { countOf } from './text.js';

export const EVENT_TYPES = {
  fashion_show: 'Fashion show',
  casting: 'Casting',
  launch: 'Launch',
  workshop: 'Workshop',
  other: 'Other',
};

export const TOO_MANY_INVITATIONS = `An event can have at most ${countOf(LIMITS.invitations, 'invitation')}.`;

export const guestIdsSchema = z.array(recordId).max(LIMITS.invitations, TOO_MANY_INVITATIONS);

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
  })
  .refine(({ date, endDate }) => !endDate || endDate >= date, {
    path: ['endDate'],
    error: 'The last day cannot be before the first.',
  })
  .refine(({ date, startTime, endDate, endTime }) => (endDate ?? date) !== date || endTime > startTime, {
    path: ['endTime'],
    error: 'The end must be after the start. If it runs past midnight, choose a last day.',
  });

export const invitationIdOf = (eventId, memberId) => `${eventId}_${memberId}`;

/** Why an invitation cannot be answered any more, or null. Both times are epoch milliseconds. */
export function findWhyAnswersClosed({ status, startsAt }, now) {
  if (status === 'cancelled') return 'This event has been cancelled.';
  return now >= startsAt ? 'Answers closed when the event started.' : null;
}
