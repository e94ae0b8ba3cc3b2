import { labelOf, labelsOf, t } from '../../functions/shared/language.js';
import { answerStateOf } from '../../functions/shared/shoots/bookings.js';
import { callOf, pickupOf, placeEnd } from '../../functions/shared/shoots/schedule.js';
import {
  BOOKING_STATUSES,
  callTermsOf,
  describeTermChange,
  findTermChanges,
  isCalledOff,
  isOn,
  nameShootDay,
} from '../../functions/shared/shoots/terms.js';
import { showLine } from '../../functions/shared/shoots/timeline.js';
import { localDay, nameNearDay, showDay } from '../../utils/dates';
import { zoneNote } from '../../utils/zones';

const STATUS_TONES = { option: 'info', confirmed: 'success', cancelled: 'danger', removed: 'danger' };
const KIND_ICONS = { fitting: 'shirt-outline', rehearsal: 'walk-outline', show: 'sparkles-outline' };
const CHANGES = labelsOf('callSheet.changeOf', ['date', 'callTime', 'timeZone', 'location', 'endTime', 'schedule']);

export const showWeekday = (day) => showDay(day, { weekday: true });

export const iconOf = ({ kind }) => KIND_ICONS[kind] ?? 'camera-outline';

/** "Fitting" or "Day 2 of 3"; nothing for a shoot of one day. */
export function nameUnusualDay(shoot) {
  if (shoot.kind !== 'shoot') return nameShootDay(shoot);
  return shoot.dayNumber ? t('callSheet.dayOf', { number: shoot.dayNumber, total: shoot.dayCount }) : null;
}

export const statusBadge = ({ status }) => ({
  label: labelOf(BOOKING_STATUSES, status),
  tone: STATUS_TONES[status] ?? 'raised',
});

/** "06:30", or "06:30 Istanbul time" on a phone in another zone. */
export function showCallTime(shoot, memberId) {
  const { time } = callOf(shoot, memberId);
  return time ? [time, zoneNote(shoot)].filter(Boolean).join(' ') : t('callSheet.noTime');
}

/** "tomorrow" or "Monday 15 March". From another zone it is always the date: whose tomorrow would it be? */
export function showCallDay(shoot, memberId, now) {
  const { date } = callTermsOf(shoot, memberId);
  return (!zoneNote(shoot) && nameNearDay(date, localDay(now))) || showWeekday(date);
}

/** "Pickup 05:45", if the member's day starts before their call. */
export function showPickup(shoot, memberId) {
  const pickup = pickupOf(shoot, memberId);
  return pickup && showLine(pickup);
}

/** "Until about 03:00 (next day)", if staff have given an end. */
export function showEnd(shoot, memberId) {
  const { time, dayShift } = placeEnd(shoot);
  return time && showLine({ label: t('callSheet.until'), time, dayShift: dayShift - callOf(shoot, memberId).dayShift });
}

/** The words of an embargo that still holds. It covers pictures taken on set too, so it may come before any link. */
export const showEmbargo = ({ embargoDate }, now) =>
  embargoDate > localDay(now) ? t('callSheet.photos.embargo', { day: showWeekday(embargoDate) }) : null;

/** What differs from the terms that the member was first given or last answered, as `[{ field, label, from, to }]`. */
export function listChanges({ shoot, memberId, seen }) {
  const terms = callTermsOf(shoot, memberId);
  // They may know a day that is off only by the date that it had before.
  const move = isCalledOff(terms) && seen.date !== terms.date && { field: 'date', from: seen.date, to: terms.date };
  return [...findTermChanges(seen, terms), move].filter(Boolean).map(describeTermChange);
}

/** Says why a booking needs an answer. */
function nameQuestion(booking) {
  if (isCalledOff(booking.seen)) return t('callSheet.badge.backOn');
  const isOption = booking.shoot.status === 'option';
  const changes = listChanges(booking);
  // A time or place that was only to be confirmed has not moved.
  const change = changes.find(({ from }) => from) ?? changes[0];
  if (!change && booking.answeredAt) return t('callSheet.badge.changedBack');
  if (!change) return isOption ? t('callSheet.badge.newOption') : t('callSheet.badge.newBooking');
  return CHANGES[change.field] ?? (isOption ? t('callSheet.badge.nowOption') : t('callSheet.badge.nowConfirmed'));
}

/** What sets a shoot apart in a list, if anything. `booking` is the member's, whose copy `shoot` then is. */
export function shootBadge(shoot, booking) {
  if (!isOn(shoot)) return statusBadge(shoot);
  const state = booking?.closesAt > Date.now() && answerStateOf(booking);
  if (state === 'declined') return { label: t('callSheet.badge.declined'), tone: 'danger' };
  if (state && booking.isWaiting) return { label: nameQuestion(booking) };
  if (booking?.news?.includes('photoLinks')) return { label: t('callSheet.badge.newPhotos') };
  if (booking?.news?.length > 0) return { label: t('callSheet.badge.updated') };
  if (shoot.photoUrl && shoot.startsAt < Date.now()) return { label: t('callSheet.photos.title'), tone: 'raised' };
  return shoot.status === 'confirmed' ? null : statusBadge(shoot);
}
