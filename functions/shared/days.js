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

export function readDay(text) {
  const day = tidyLine(text);
  const isReal = /^(19|20)\d\d-\d\d-\d\d$/.test(day) && !Number.isNaN(toUtc(day)) && fromUtc(toUtc(day)) === day;
  return isReal ? { value: day } : { error: 'Choose a real date between 1900 and 2099.' };
}
