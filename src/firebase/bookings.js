import { limit, orderBy } from 'firebase/firestore';
import { DAY_MS } from '../../functions/shared/days.js';
import { bookingIdOf } from '../../functions/shared/shoots/bookings.js';
import { callTermsOf } from '../../functions/shared/shoots/terms.js';
import { callAsMember, callAsStaff } from './actions';
import { documentSource, listSource, where } from './sources';

const MOST_WITH_NEW_PHOTOS = 2;

const IN_THE_CAST = where('isCast', '==', true);
const closingAfter = (instant) => [where('closesAt', '>', new Date(instant)), orderBy('closesAt')];

const ownSource = (memberId, name, constraints, options) =>
  listSource('bookings', `of=${memberId}&${name}`, [where('memberId', '==', memberId), ...constraints], options);

export const bookingSource = (shootId, memberId) => documentSource('bookings', bookingIdOf(shootId, memberId));

/** Not paged, since every one of them must open with no signal. One person's diary does not grow with the agency. */
export const upcomingBookingsSource = (memberId) =>
  ownSource(memberId, 'upcoming', closingAfter(Date.now()), { pinned: true });

export const pastBookingsSource = (memberId, count) =>
  ownSource(memberId, `past=${count}`, [
    IN_THE_CAST,
    where('closesAt', '<=', new Date()),
    orderBy('closesAt', 'desc'),
    limit(count),
  ]);

export const projectBookingsSource = (projectId, memberId, count) =>
  ownSource(memberId, `project=${projectId}&first=${count}`, [
    IN_THE_CAST,
    where('projectId', '==', projectId),
    orderBy('closesAt'),
    limit(count),
  ]);

/** For a YYYY-MM, with a few days to spare on each side for nights and other zones. */
export function monthBookingsSource(memberId, month) {
  const start = Date.parse(`${month}-01`);
  const untilItsEnd = where('closesAt', '<=', new Date(start + 34 * DAY_MS));
  return ownSource(memberId, `month=${month}`, [untilItsEnd, ...closingAfter(start - DAY_MS)]);
}

export const newPhotosSource = (memberId) =>
  ownSource(memberId, 'newPhotos', [where('news', 'array-contains', 'photoLinks'), limit(MOST_WITH_NEW_PHOTOS)]);

export const castBookingsSource = (shootId) =>
  listSource('bookings', `shoot=${shootId}`, [where('shootId', '==', shootId)]);

export const declinedBookingsSource = (jobId) =>
  listSource('bookings', `job=${jobId}&declined`, [where('jobId', '==', jobId), where('answer', '==', 'no')]);

/** Every coming booking in the agency that is unanswered, declined or late. */
export const attentionBookingsSource = () =>
  listSource('bookings', 'attention', [where('needsAttention', '==', true), ...closingAfter(Date.now())]);

/** Sends the terms as this phone has them, so an answer never counts for a change that the member has not seen. */
export function answerBookings(bookings, answer, reason = '') {
  const days = bookings.map(({ shoot, memberId }) => ({ id: shoot.id, seen: callTermsOf(shoot, memberId) }));
  return callAsMember('answerBookings', { days, answer, reason });
}

export const reportLate = (id, minutes) => callAsMember('reportLate', { id, minutes });
export const markNewsSeen = ({ shootId, newsAt }) => callAsMember('markNewsSeen', { id: shootId, newsAt });

export const setCastStatus = (change) => callAsStaff('setCastStatus', change);
export const remindCast = (id, requestId) => callAsStaff('remindCast', { id, requestId });
