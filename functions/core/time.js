import { TZDate } from '@date-fns/tz';
import { shiftDay } from '../shared/days.js';
import { agencyTimeZone } from './settings.js';

/** The moment when clocks in `timeZone` show `clock` on `day`. */
export function instantOf(day, clock, timeZone = agencyTimeZone()) {
  const [year, month, date] = day.split('-').map(Number);
  const [hour, minute] = clock.split(':').map(Number);
  return new Date(new TZDate(year, month - 1, date, hour, minute, timeZone).getTime());
}

/** The first moment after `day`. */
export const endOfDay = (day, timeZone) => instantOf(shiftDay(day, 1), '00:00', timeZone);

export function dayAt(instant, timeZone = agencyTimeZone()) {
  return new TZDate(instant.getTime(), timeZone).toISOString().slice(0, 10);
}
