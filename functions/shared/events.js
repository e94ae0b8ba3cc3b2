import { labelsOf, t } from './language.js';

export const EVENT_TYPES = labelsOf('events.type', ['fashion_show', 'casting', 'launch', 'workshop', 'other']);

const TIME_AND_PLACE = ['date', 'startTime', 'endDate', 'endTime', 'timeZone', 'city', 'venue'];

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
