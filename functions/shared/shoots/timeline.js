// A call sheet's times and contact in words, for the screen, the calendar, a message and paper alike.
import { t } from '../language.js';
import { showPhone } from '../phone.js';
import { callOf, timelineOf } from './schedule.js';

/** In Turkish only a shoot has a set. */
export const nameOwnCall = ({ kind }) => (kind === 'shoot' ? t('callSheet.yourCall') : t('callSheet.yourCallOffSet'));

export function nameDayShift(dayShift) {
  if (dayShift === 0) return null;
  return dayShift < 0 ? t('callSheet.dayBefore') : t('callSheet.nextDay');
}

/** "Pickup 05:45", or "Pickup 23:30 (day before)". */
export const showLine = ({ label, time, dayShift }) =>
  dayShift === 0 ? `${label} ${time}` : `${label} ${time} (${nameDayShift(dayShift)})`;

/** `[{ time, label, otherDay, isCall, text }]`. `otherDay` is set on a line that is not on the day of the call. */
export function describeTimeline(shoot, memberId, callLabel) {
  const call = callOf(shoot, memberId);
  return timelineOf(shoot, memberId).map(({ time, dayShift, isCall, ...line }) => {
    const label = line.label ?? (isCall ? callLabel : t('callSheet.end'));
    const otherDay = nameDayShift(dayShift - call.dayShift);
    return { time, label, otherDay, isCall, text: [`${time} ${label}`, otherDay].filter(Boolean).join(' · ') };
  });
}

export const showContact = ({ contactName, contactPhone }) =>
  [contactName, contactPhone && showPhone(contactPhone)].filter(Boolean).join(' · ');

export const showOnSetContact = (shoot) => showContact(shoot) && t('callSheet.onSet', { contact: showContact(shoot) });
