import { HOUR_MS } from '../days.js';
import { answerStateOf } from './bookings.js';
import { callInstantOf } from './schedule.js';
import { callTermsOf } from './terms.js';

const ANSWER_DUE_MS = 48 * HOUR_MS;

/** Someone who has not seen a move may still turn up for the call that they agreed to, so the earlier one counts. */
function dueAt({ shoot, memberId, seen }) {
  const onTheClock = ({ date, callTime }) => Date.parse(`${date}T${callTime ?? '00:00'}Z`);
  const movedBy = onTheClock(callTermsOf(shoot, memberId)) - onTheClock(seen);
  return callInstantOf(shoot, memberId) - Math.max(0, movedBy);
}

/** What a booker has to follow up, as lists of bookings (`absences`, `unanswered`) and of shoots. */
export function listFollowUps({ bookings, dueOptions, withoutPhotos }, now) {
  const isOpen = ({ closesAt }) => closesAt > now;
  const open = bookings.filter(isOpen).sort((a, b) => dueAt(a) - dueAt(b));
  return {
    absences: open.filter((booking) => ['declined', 'late'].includes(answerStateOf(booking))),
    unanswered: open.filter((booking) => answerStateOf(booking) === 'waiting' && dueAt(booking) - now <= ANSWER_DUE_MS),
    options: dueOptions.filter(isOpen),
    photos: withoutPhotos,
  };
}
