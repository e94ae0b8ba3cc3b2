import { lightFormat } from 'date-fns/lightFormat';
import { DAY_MS, daysBetween, HOUR_MS, MINUTE_MS, showDay } from '../functions/shared/days.js';
import { t } from '../functions/shared/language.js';

export { showDay, showPeriod } from '../functions/shared/days.js';

const SPANS = { years: 365 * DAY_MS, months: 30 * DAY_MS, days: DAY_MS, hours: HOUR_MS, minutes: MINUTE_MS };

/** The day on this phone's clock, as YYYY-MM-DD. */
export const localDay = (instant = Date.now()) => lightFormat(instant, 'yyyy-MM-dd');

/** Noon, because some zones skip midnight when their clocks change. */
export function dayToDate(day) {
  const [year, month, date] = day.split('-').map(Number);
  return new Date(year, month - 1, date, 12);
}

/** "yesterday", "today" or "tomorrow"; undefined for any other day. */
export function nameNearDay(day, today = localDay()) {
  const near = ['yesterday', 'today', 'tomorrow'][daysBetween(today, day) + 1];
  return near && t(`time.near.${near}`);
}

/** An instant on this phone's clock: "today 22:04" or "2 March 22:04". */
export function showMoment(instant) {
  const day = localDay(instant);
  return `${nameNearDay(day) ?? showDay(day)} ${lightFormat(instant, 'HH:mm')}`;
}

export function showAgo(instant, now = Date.now()) {
  const unit = Object.keys(SPANS).find((name) => now - instant >= SPANS[name]);
  return unit ? t(`time.ago.${unit}`, { count: Math.floor((now - instant) / SPANS[unit]) }) : t('time.justNow');
}
