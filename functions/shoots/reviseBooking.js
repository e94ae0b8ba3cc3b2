// What a change to a shoot makes of one member's booking. Nothing here reads or writes.
import { endOfDay, instantOf } from '../core/time.js';
import { shiftDay } from '../shared/days.js';
import { answerStateOf, bookingIdOf, NOTE_FIELDS } from '../shared/shoots/bookings.js';
import { callInstantOf } from '../shared/shoots/schedule.js';
import { callTermsOf, findTermChanges, isCalledOff, isExpected, isOn, statusOf } from '../shared/shoots/terms.js';

const EVE_REMINDER_TIME = '19:00';
const STATUS_WHEN_TAKEN_OFF = { option: 'released', confirmed: 'removed' };

/** What someone who has left the cast may not read. */
export const WITHHELD = {
  directions: '',
  contactName: '',
  contactPhone: null,
  prepNotes: '',
  costumeNotes: '',
  photoLinks: [],
  photoUrl: null,
  photoCredit: '',
  embargoDate: null,
  dayNumber: null,
  dayCount: null,
};

const UNANSWERED = { answer: null, reason: '', lateMinutes: null };

/** The call sheet as one member has it: with their own status, and nothing about anyone else. */
export function copyFor(shoot, memberId) {
  const { memberIds, optionIds, hasOptions, awaitsPhotos, revision, ...sheet } = shoot;
  const ownCalls = shoot.ownCalls.filter((call) => call.memberId === memberId);
  return { ...sheet, ownCalls, status: statusOf(shoot, memberId) };
}

/** A booking made or moved after the reminder's hour gets none: its notice has just given the first time. */
function reminderOf({ shoot, memberId, remindAt }, now) {
  if (!isOn(shoot)) return null;
  const eve = instantOf(shiftDay(callTermsOf(shoot, memberId).date, -1), EVE_REMINDER_TIME, shoot.timeZone);
  return eve > now || eve.getTime() === remindAt?.getTime() ? eve : null;
}

/** `booking` with the fields that follow from its others, by which lists and the sweep find it. */
export function completeBooking(booking, now) {
  return {
    ...booking,
    projectId: booking.shoot.projectId,
    needsAttention: ['waiting', 'declined', 'late'].includes(answerStateOf(booking)),
    remindAt: reminderOf(booking, now),
  };
}

export function firstBooking(shoot, memberId, now) {
  return {
    ...UNANSWERED,
    id: bookingIdOf(shoot.id, memberId),
    shootId: shoot.id,
    jobId: shoot.jobId,
    memberId,
    shoot,
    seen: callTermsOf(shoot, memberId),
    isCast: true,
    isWaiting: isExpected(shoot, now),
    answeredAt: null,
    changedAt: null,
    remindedAt: null,
    news: [],
    newsAt: null,
    closesAt: shoot.closesAt,
  };
}

/** News that a day is off stays until the day that the member last agreed to has passed as well. */
function closingOf({ isWaiting, seen, closesAt }, shoot) {
  if (!isWaiting || !isCalledOff(shoot)) return shoot.closesAt;
  return new Date(Math.max(closesAt, endOfDay(seen.date, seen.timeZone)));
}

/** `seen` stays, so a second edit never hides the first. */
function followShoot(booking, shoot, now) {
  const [former, terms] = [booking.shoot, shoot].map((each) => callTermsOf(each, booking.memberId));
  const isNews = findTermChanges(former, terms).length > 0 && !(isCalledOff(former) && isCalledOff(terms));
  const closesAt = closingOf({ ...booking, isWaiting: booking.isWaiting || isNews }, shoot);
  const followed = { ...booking, shoot, closesAt };
  if (!isNews || closesAt <= now) return followed;
  return {
    ...followed,
    ...(former.callTime !== terms.callTime && { lateMinutes: null }),
    ...(former.date !== terms.date && UNANSWERED),
    // Even when this undoes a change that they never answered: they may have read its mail and planned by it.
    isWaiting: true,
    changedAt: now,
    remindedAt: null,
  };
}

function takeOff(booking, now) {
  const status = STATUS_WHEN_TAKEN_OFF[booking.shoot.status] ?? booking.shoot.status;
  const ended = followShoot(booking, { ...booking.shoot, ...WITHHELD, status }, now);
  return ended.closesAt > now ? { ...ended, isCast: false, news: [] } : null;
}

/** The fields of a member's copy that are worth telling them of, though they ask for no answer. */
export function findNews(old, { shoot, memberId }, now) {
  const former = old?.isCast ? old.shoot : null;
  const hasHappened = (shoot.callTime ? callInstantOf(shoot, memberId) : shoot.closesAt) <= now;
  const isNewLink = ({ url }) => !former?.photoLinks.some((link) => link.url === url);
  return [
    ...NOTE_FIELDS.filter((field) => {
      // An embargo matters after the shoot, too.
      const matters = isExpected(shoot, now) || (field === 'embargoDate' && shoot.status === 'confirmed');
      return former && matters && former[field] !== shoot[field];
    }),
    ...(hasHappened && shoot.status === 'confirmed' && shoot.photoLinks.some(isNewLink) ? ['photoLinks'] : []),
  ];
}

function markNews(old, booking, now) {
  const fresh = findNews(old, booking, now);
  const holds = (field) => field !== 'photoLinks' || (booking.shoot.photoUrl && booking.shoot.status === 'confirmed');
  const news = [...new Set([...booking.news, ...fresh])].filter(holds);
  return { ...booking, news, newsAt: fresh.length > 0 ? now : booking.newsAt };
}

/** The booking that replaces `old` (null if they had none) once the shoot is `shoot` (null if deleted). Null for none. */
export function reviseBooking(old, shoot, memberId, now) {
  if (!shoot?.memberIds.includes(memberId)) {
    const ended = old.isCast ? takeOff(old, now) : old;
    if (!ended || (!shoot && !ended.isWaiting)) return null;
    // Staff have no page left on which to follow up a deleted shoot.
    return { ...completeBooking(ended, now), ...(!shoot && { needsAttention: false }) };
  }
  const copy = copyFor(shoot, memberId);
  const booking =
    old?.isCast || old?.isWaiting
      ? { ...followShoot(old, copy, now), isCast: true }
      : firstBooking(copy, memberId, now);
  return completeBooking(markNews(old, booking, now), now);
}
