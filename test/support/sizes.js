import { DAY_MS } from '../../functions/shared/days.js';

export const KEY_SIZES = { heightCm: 176, chestCm: 84, waistCm: 60, hipsCm: 89, size: '36', shoeSize: 39 };

export const daysAgo = (count) => new Date(Date.now() - count * DAY_MS);

/** All the key sizes, as staff confirmed them at `measuredAt`. */
export const confirmedSizes = (measuredAt) => ({ ...KEY_SIZES, measuredAt, measuredBy: 'staff', confirmedBy: 'staff' });

/** The birth date of someone who turns `age` in `days`, by the UTC clock. */
export function bornYearsAgo(age, { days = 0 } = {}) {
  const birthday = new Date(Date.now() + days * DAY_MS)
    .toISOString()
    .slice(0, 10)
    .replace('-02-29', days > 0 ? '-03-01' : '-02-28');
  return `${Number(birthday.slice(0, 4)) - age}${birthday.slice(4)}`;
}
