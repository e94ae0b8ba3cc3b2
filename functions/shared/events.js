import * as z from 'zod';
import { readClock } from './clock.js';
import {
  optionalDay,
  optionalNote,
  recordId,
  requiredChoice,
  requiredDay,
  requiredInput,
  requiredLine,
} from './fields.js';
import { labelsOf, saying, t } from './language.js';
import { LIMITS } from './limits.js';

export const EVENT_TYPES = labelsOf('events.type', ['fashion_show', 'casting', 'launch', 'workshop', 'other']);

const TIME_AND_PLACE = ['date', 'startTime', 'endDate', 'endTime', 'timeZone', 'city', 'venue'];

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

export const invitationIdOf = (eventId, memberId) => `${eventId}_${memberId}`;

/** A withdrawn invitation is kept, so that the event is not offered to its former guest as if nothing had happened. */
export const isWithdrawn = ({ rsvp }) => rsvp === 'withdrawn';

/** An invitation's copy of its event, with the member's `rsvp` and the terms that they have `seen`. */
export const eventOf = ({ event, eventId, rsvp, seen }) => ({ ...event, id: eventId, rsvp, seen });

export const keepUpcoming = (events, now) =>
  events.filter(({ endsAt }) => endsAt > now).sort((a, b) => a.startsAt - b.startsAt);

/** The time and place that a guest agrees to. */
export const eventTermsOf = (event) => Object.fromEntries(TIME_AND_PLACE.map((field) => [field, event[field]]));

export const hasMoved = (event, terms) =>
  Boolean(terms) && TIME_AND_PLACE.some((field) => terms[field] !== event[field]);

/** Why an invitation cannot be answered any more, or null. Both times are epoch milliseconds. */
export function findWhyAnswersClosed({ status, startsAt }, now) {
  if (status === 'cancelled') return t('events.refusal.cancelled');
  return now >= startsAt ? t('events.refusal.started') : null;
}
