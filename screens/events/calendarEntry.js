import { EVENT_TYPES } from '../../functions/shared/events.js';
import { settings } from '../../utils/settings';
import { joinFacts } from '../../utils/words';

export const eventCalendarEntry = ({ id, title, type, startsAt, endsAt, timeZone, venue, city, status }) => ({
  key: `events/${id}`,
  title,
  startsAt,
  endsAt,
  timeZone,
  location: `${venue}, ${city}`,
  notes: joinFacts(type !== 'other' && EVENT_TYPES[type], settings.agencyName),
  isCancelled: status === 'cancelled',
});
