import { limit, orderBy, where } from 'firebase/firestore';
import { invitationIdOf } from '../../functions/shared/events.js';
import { callAsMember } from './actions';
import { documentSource, listSource } from './sources';

const upcomingFor = (memberId, count) => [
  where('memberId', '==', memberId),
  where('event.endsAt', '>', new Date()),
  orderBy('event.endsAt'),
  limit(count),
];

export const invitationSource = (eventId, memberId) => documentSource('invitations', invitationIdOf(eventId, memberId));

export const upcomingInvitationsSource = (memberId, count) =>
  listSource('invitations', `member=${memberId}&upcoming=${count}`, upcomingFor(memberId, count));

/** Those with one answer, to events that are still on. */
export const invitationsByAnswerSource = (memberId, rsvp, count) =>
  listSource('invitations', `member=${memberId}&${rsvp}=${count}`, [
    where('rsvp', '==', rsvp),
    where('event.status', '==', 'scheduled'),
    ...upcomingFor(memberId, count),
  ]);

/** The whole list, since its totals must be right; the server limits its length. */
export const guestListSource = (eventId) =>
  listSource('invitations', `event=${eventId}`, [where('eventId', '==', eventId)]);

export const answerInvitation = (eventId, rsvp) => callAsMember('answerInvitation', { eventId, rsvp });
