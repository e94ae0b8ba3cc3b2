import * as z from 'zod';
import { daysBetween, shiftDay } from '../days.js';
import { optionalDay, optionalLine, requiredDay } from '../fields.js';
import { saying } from '../language.js';
import { LIMITS } from '../limits.js';
import { daysOf } from './schedule.js';
import { isOn } from './terms.js';

/** With no `lastDay` it is one day. */
export const daysOffSchema = z
  .object({ firstDay: requiredDay, lastDay: optionalDay, reason: optionalLine() })
  .refine(({ firstDay, lastDay }) => !(lastDay < firstDay), {
    path: ['lastDay'],
    error: saying('shoots.refusal.lastDayFirst'),
  })
  .refine(({ firstDay, lastDay }) => !(daysBetween(firstDay, lastDay) >= LIMITS.daysOffLength), {
    path: ['lastDay'],
    error: saying('shoots.refusal.tooLongOff', { max: LIMITS.daysOffLength }),
  });

/** Each day of a range, the last one too. */
export function listDays(firstDay, lastDay) {
  const length = daysBetween(firstDay, lastDay || firstDay) + 1;
  return Array.from({ length }, (_, place) => shiftDay(firstDay, place));
}

export const isWithin =
  ({ firstDay, lastDay }) =>
  (day) =>
    day >= firstDay && day <= (lastDay || firstDay);

/** The bookings in a range for which the member is still expected. */
export const bookingsDuring = (range, bookings) =>
  bookings.filter(
    ({ shoot, memberId, answer }) => isOn(shoot) && answer !== 'no' && daysOf(shoot, memberId).some(isWithin(range)),
  );
