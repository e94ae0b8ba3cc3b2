import { db } from '../core/admin.js';
import { isWritable, recordOf } from '../core/records.js';
import { notify } from '../notifications/notify.js';
import { invitationIdOf } from '../shared/events.js';

const NEWS = {
  invited: 'You are invited to an event',
  moved: 'An event has a new time or place',
  withdrawn: 'An invitation was withdrawn',
  cancelled: 'An event was cancelled',
};

export const invitationRef = (eventId, memberId) => db.doc(`invitations/${invitationIdOf(eventId, memberId)}`);

/** Everyone invited, less those who are being erased. */
export async function listGuestIds(eventId, transaction) {
  const invitations = await transaction.get(
    db.collection('invitations').where('eventId', '==', eventId).select('memberId'),
  );
  if (invitations.empty) return [];
  const refs = invitations.docs.map((invitation) => db.doc(`members/${invitation.get('memberId')}`));
  const members = await transaction.getAll(...refs, { fieldMask: ['erasing'] });
  return members
    .map(recordOf)
    .filter(isWritable)
    .map(({ id }) => id);
}

/** Each invitation carries a copy of its event, so a member's list is one query and an answer locks nothing shared. */
export function storeEvent(transaction, { id, ...event }, guestIds) {
  transaction.set(db.doc(`events/${id}`), event);
  for (const memberId of guestIds) transaction.update(invitationRef(id, memberId), { event });
}

/** `recipients` maps a key of NEWS to those who get it. */
export function tellGuests(transaction, { input, now }, event, recipients) {
  for (const [news, memberIds] of Object.entries(recipients)) {
    notify(transaction, {
      id: `event-${news}-${input.requestId}`,
      memberIds,
      kind: 'event',
      title: NEWS[news],
      body: `${event.title} · ${event.city}`,
      target: { screen: 'Event', id: event.id },
      mail: true,
      now,
    });
  }
}
