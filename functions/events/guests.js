import { db } from '../core/admin.js';
import { keepWritable, recordsOf } from '../core/records.js';
import { agencyTimeZone } from '../core/settings.js';
import { notify } from '../notifications/notify.js';
import { eventTermsOf, invitationIdOf } from '../shared/events.js';
import { eventFactsOf } from '../shared/notices/events.js';

export const invitationRef = (eventId, memberId) => db.doc(`invitations/${invitationIdOf(eventId, memberId)}`);

/** `{ memberId, rsvp, seen }` for each invitation, withdrawn ones too, less those of members who are being erased. */
export async function listInvitations(eventId, transaction) {
  const invitations = recordsOf(
    await transaction.get(
      db.collection('invitations').where('eventId', '==', eventId).select('memberId', 'rsvp', 'seen'),
    ),
  );
  const invitedIds = invitations.map(({ memberId }) => memberId);
  const stayingIds = new Set(await keepWritable(invitedIds, transaction));
  return invitations.filter(({ memberId }) => stayingIds.has(memberId));
}

/** Each invitation carries a copy of its event, so a member's list is one query and an answer locks nothing shared. */
export function storeEvent(transaction, { id, ...event }, invitations) {
  transaction.set(db.doc(`events/${id}`), event);
  for (const { memberId } of invitations) transaction.update(invitationRef(id, memberId), { event });
}

/** Each of `guests` is `{ memberId, seen }`, and is told the event's time and place beside the terms `seen`. */
export function tellGuests(transaction, { input, now }, event, type, guests) {
  const audiences = new Map();
  for (const { memberId, seen } of guests) {
    const oldTerms = eventTermsOf(seen);
    const key = JSON.stringify(oldTerms);
    if (!audiences.has(key)) audiences.set(key, { oldTerms, memberIds: [] });
    audiences.get(key).memberIds.push(memberId);
  }
  for (const { oldTerms, memberIds } of audiences.values()) {
    const values = eventFactsOf(event, oldTerms, agencyTimeZone());
    notify(transaction, { id: `${type}-${input.requestId}`, memberIds, type, values, targetId: event.id, now });
  }
}
