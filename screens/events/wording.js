import { EVENT_TYPES, isWithdrawn } from '../../functions/shared/events.js';
import { t } from '../../functions/shared/language.js';
import { showDay } from '../../utils/dates';
import { settings } from '../../utils/settings';
import { joinFacts } from '../../utils/words';
import { zoneNote } from '../../utils/zones';

export const RSVP_TONES = { confirmed: 'success', pending: 'accent', declined: 'raised', withdrawn: 'raised' };

export function eventBadge({ status, rsvp }) {
  if (status === 'cancelled') return { label: t('events.badge.cancelled'), tone: 'danger' };
  if (status !== 'scheduled') return { label: t('common.unknown'), tone: 'raised' };
  return RSVP_TONES[rsvp] && { label: t(`events.badge.${rsvp}`), tone: RSVP_TONES[rsvp] };
}

const showWhen = (day, time, { weekday, zone }) =>
  [`${showDay(day, { weekday })},`, time, zone].filter(Boolean).join(' ');

/** "18 March, 14:00", on the event's own clock. */
export const showEventStart = (event, { weekday, zone = zoneNote(event) } = {}) =>
  showWhen(event.date, event.startTime, { weekday, zone });

export const showEventEnd = (event, { weekday, zone = zoneNote(event) } = {}) =>
  showWhen(event.endDate, event.endTime, { weekday, zone });

/** Null once the member's invitation is withdrawn. */
export function eventCalendarEntry(event) {
  if (isWithdrawn(event)) return null;
  const { id, title, type, startsAt, endsAt, timeZone, venue, city, notes, status } = event;
  return {
    key: `events/${id}`,
    title,
    startsAt,
    endsAt,
    timeZone,
    location: `${venue}, ${city}`,
    notes: [joinFacts(type !== 'other' && EVENT_TYPES[type], settings.agencyName), notes].filter(Boolean).join('\n\n'),
    isCancelled: status === 'cancelled',
  };
}
