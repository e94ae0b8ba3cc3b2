import {
  callTermsOf,
  describeTermChange,
  findTermChanges,
  isCalledOff,
  SHOOT_STATUSES,
} from '../../functions/shared/shoots/terms.js';
import { localDay, nameNearDay, showDay } from '../../utils/dates';
import { zoneNote } from '../../utils/zones';

const STATUS_TONES = { option: 'info', confirmed: 'success', cancelled: 'danger' };
const CHANGE_LABELS = {
  date: 'Day changed',
  callTime: 'Time changed',
  timeZone: 'Time changed',
  location: 'Place changed',
  schedule: 'Schedule changed',
};

export const REMOVAL_BADGE = { label: 'No longer booked', tone: 'danger' };

export const showWeekday = (day) => showDay(day, { weekday: true });

export const nameDayShift = (dayShift) => ['day before', null, 'next day'][Math.sign(dayShift) + 1];

export const statusBadge = ({ status }) => ({ label: SHOOT_STATUSES[status], tone: STATUS_TONES[status] });

/** "06:30", or "06:30 Istanbul time" on a phone in another zone. */
export function showCallTime(shoot, memberId) {
  return [callTermsOf(shoot, memberId).callTime, zoneNote(shoot)].filter(Boolean).join(' ');
}

/** "tomorrow" or "Monday 15 March". From another zone it is always the date: whose tomorrow would it be? */
export function showCallDay(shoot, memberId, now) {
  const { date } = callTermsOf(shoot, memberId);
  return (!zoneNote(shoot) && nameNearDay(date, localDay(now))) || showWeekday(date);
}

/** What differs from the terms in `ack`, as `[{ field, label, from, to }]` in words. */
export function listChanges(shoot, ack) {
  const changes = findTermChanges(ack.seen, callTermsOf(shoot, ack.memberId));
  return changes.map((change) => describeTermChange(change, showWeekday));
}

/** Says why a waiting `ack` needs an answer. */
function newsBadge(shoot, ack) {
  if (ack.removal) return REMOVAL_BADGE;
  if (isCalledOff(shoot)) return statusBadge(shoot);
  if (isCalledOff(ack.seen)) return { label: 'Back on' };
  const isOption = shoot.status === 'option';
  const [change] = listChanges(shoot, ack);
  if (!change && ack.acknowledgedAt) return { label: 'Changed back' };
  if (!change) return { label: isOption ? 'New option' : 'New booking' };
  return { label: CHANGE_LABELS[change.field] ?? (isOption ? 'Now an option' : 'Now confirmed') };
}

/** What sets a shoot apart in a list, if anything. */
export function shootBadge(shoot, ack) {
  if (ack) return newsBadge(shoot, ack);
  if (shoot.photoUrl && !isCalledOff(shoot) && shoot.startsAt < Date.now()) return { label: 'Photos', tone: 'raised' };
  return shoot.status === 'confirmed' ? null : statusBadge(shoot);
}
