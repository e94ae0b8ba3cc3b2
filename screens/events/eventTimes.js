import { showDay } from '../../utils/dates';
import { zoneNote } from '../../utils/zones';

const inOwnZone = (text, event) => [text, zoneNote(event)].filter(Boolean).join(' ');

/** "18 March, 14:00", on the event's own clock. */
export const showEventStart = (event, options) =>
  inOwnZone(`${showDay(event.date, options)}, ${event.startTime}`, event);

export const showEventEnd = (event, options) =>
  inOwnZone(`${showDay(event.endDate, options)}, ${event.endTime}`, event);
