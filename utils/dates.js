import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { daysBetween, MINUTE_MS } from '../functions/shared/days.js';

/** The day on this phone's clock, as YYYY-MM-DD. */
export const localDay = (instant = Date.now()) => format(instant, 'yyyy-MM-dd');

/** Noon, because some zones skip midnight when their clocks change. */
export function dayToDate(day) {
  const [year, month, date] = day.split('-').map(Number);
  return new Date(year, month - 1, date, 12);
}

/** "15 March", with the year when it is not this one. */
export function showDay(day, { weekday = false, year = day.slice(0, 4) !== localDay().slice(0, 4) } = {}) {
  return format(dayToDate(day), `${weekday ? 'EEEE ' : ''}d MMMM${year ? ' yyyy' : ''}`);
}

export function showPeriod(startDay, endDay) {
  if (!endDay) return `From ${showDay(startDay)}`;
  if (startDay === endDay) return showDay(startDay);
  const crossesYears = startDay.slice(0, 4) !== endDay.slice(0, 4);
  return `${showDay(startDay, { year: crossesYears })} – ${showDay(endDay, { year: true })}`;
}

/** "yesterday", "today" or "tomorrow"; undefined for any other day. */
export function nameNearDay(day, today = localDay()) {
  return ['yesterday', 'today', 'tomorrow'][daysBetween(today, day) + 1];
}

/** An instant on this phone's clock: "today 22:04" or "2 March 22:04". */
export function showMoment(instant) {
  const day = localDay(instant);
  return `${nameNearDay(day) ?? showDay(day)} ${format(instant, 'HH:mm')}`;
}

export function showAgo(instant, now = Date.now()) {
  return now - instant < MINUTE_MS
    ? 'just now'
    : `${formatDistanceStrict(instant, now, { roundingMethod: 'floor' })} ago`;
}
