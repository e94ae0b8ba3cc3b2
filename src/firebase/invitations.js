import { limit, orderBy } from 'firebase/firestore';
import { DAY_MS } from '../../functions/shared/days.js';
import { invitationIdOf } from '../../functions/shared/events.js';
import { callAsMember } from './actions';
import { documentSource, listSource, where } from './sources';

const endingAfter = (memberId, instant) => [
  where('memberId', '==', memberId),
  where('event.endsAt', '>', new Date(instant)),
  orderBy('event.endsAt'),
];
const upcomingFor = (memberId, count) => [...endingAfter(memberId, Date.now()), limit(count)];
const answeredAndOn = (answers) => [where('rsvp', 'in', answers), where('event.status', '==', 'scheduled')];

export const invitationSource = (eventId, memberId) => documentSource('invitations', invitationIdOf(eventId, memberId));

export const upcomingInvitationsSource = (memberId, count) =>
  listSource('invitations', `member=${memberId}&upcoming=${count}`, upcomingFor(memberId, count));

/** Those with one of `answers`, to events that are still on. */
export const invitationsByAnswerSource = (memberId, answers, count) =>
  listSource('invitations', `member=${memberId}&${answers}=${count}`, [
    ...answeredAndOn(answers),
    ...upcomingFor(memberId, count),
  ]);

/** What a member has confirmed from `fromDay`, or else from a month ago. One person's diary is not paged. */
export function attendanceSource(memberId, fromDay) {
  // With a day to spare, for events in other zones.
  const from = (fromDay ? Date.parse(fromDay) : Date.now() - 31 * DAY_MS) - DAY_MS;
  const constraints = [...answeredAndOn(['confirmed']), ...endingAfter(memberId, from)];
  return listSource('invitations', `member=${memberId}&attending=${fromDay ?? 'now'}`, constraints, {
    pinned: !fromDay,
  });
}

/** The whole list, since its totals must be right; the server limits its length. */
export const guestListSource = (eventId) =>
  listSource('invitations', `event=${eventId}`, [where('eventId', '==', eventId)]);

export const answerInvitation = ({ id, revision }, rsvp) =>
  callAsMember('answerInvitation', { eventId: id, revision, rsvp });
