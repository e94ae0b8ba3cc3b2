import { t } from './language.js';
import { tidyLine } from './text.js';

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Days are YYYY-MM-DD text. UTC is only the arithmetic: it has no clock changes.
const toUtc = (day) => Date.parse(`${day}T00:00:00Z`);
const fromUtc = (time) => new Date(time).toISOString().slice(0, 10);

export const shiftDay = (day, count) => fromUtc(toUtc(day) + count * DAY_MS);

export const daysBetween = (from, to) => Math.round((toUtc(to) - toUtc(from)) / DAY_MS);

export function ageOn(birthDate, today) {
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? years - 1 : years;
}

export const ADULT_AGE = 18;

/** Someone with no birth date counts as an adult. */
export const isMinor = ({ birthDate }, today) => Boolean(birthDate) && ageOn(birthDate, today) < ADULT_AGE;

export function readDay(text) {
  const day = tidyLine(text);
  const isReal = /^(19|20)\d\d-\d\d-\d\d$/.test(day) && !Number.isNaN(toUtc(day)) && fromUtc(toUtc(day)) === day;
  return isReal ? { value: day } : { error: t('input.unrealDay') };
}

/** 1 for Monday to 7 for Sunday. */
export const weekdayOf = (day) => new Date(toUtc(day)).getUTCDay() || 7;

/** "Mon" for 1. */
export const showShortWeekday = (weekday) => t(`time.shortWeekday.${weekday}`);

const yearOf = (day) => day.slice(0, 4);
const nameMonth = (day) => t(`time.month.${Number(day.slice(5, 7))}`);

/** "January 2027", for a day or a YYYY-MM. */
export const showMonth = (day) => `${nameMonth(day)} ${yearOf(day)}`;

/** "15 March", with the year when it is not this one. */
export function showDay(day, { weekday = false, year = Number(yearOf(day)) !== new Date().getFullYear() } = {}) {
  const date = `${Number(day.slice(8))} ${year ? showMonth(day) : nameMonth(day)}`;
  return weekday ? t('time.withWeekday', { date, weekday: t(`time.weekday.${weekdayOf(day)}`) }) : date;
}

export function showPeriod(startDay, endDay) {
  if (!endDay) return t('time.from', { day: showDay(startDay) });
  if (startDay === endDay) return showDay(startDay);
  return `${showDay(startDay, { year: yearOf(startDay) !== yearOf(endDay) })} – ${showDay(endDay, { year: true })}`;
}
