import { db, FieldPath } from '../../functions/core/admin.js';
import { isWritable, recordOf, recordsOf } from '../../functions/core/records.js';
import { invitationRef } from '../../functions/events/guests.js';
import { eventTermsOf } from '../../functions/shared/events.js';
import { rewrite } from './rewrite.js';

const ADDED = { notes: '', revision: 1 };
const WITHDRAWAL_NOTICES = 'event-withdrawn-';

const numberEvents = () => rewrite('events', ({ revision }) => !revision && ADDED);

const recordInvitationTerms = () =>
  rewrite('invitations', ({ event, seen }) => !seen && { event: { ...ADDED, ...event }, seen: eventTermsOf(event) });

/** Format 1 deleted a withdrawn invitation, which left its notice as the only record of it. */
async function restoreWithdrawals() {
  const notices = await db
    .collection('notifications')
    .orderBy(FieldPath.documentId())
    .startAt(WITHDRAWAL_NOTICES)
    .endAt(`${WITHDRAWAL_NOTICES}~`)
    .get();
  for (const { memberId, target } of recordsOf(notices)) {
    const refs = [invitationRef(target.id, memberId), db.doc(`events/${target.id}`), db.doc(`members/${memberId}`)];
    await db.runTransaction(async (transaction) => {
      const [invitation, stored, member] = (await transaction.getAll(...refs)).map(recordOf);
      if (invitation || !stored || !isWritable(member)) return;
      const { id: eventId, ...event } = stored;
      const seen = eventTermsOf(event);
      transaction.create(refs[0], { eventId, memberId, rsvp: 'withdrawn', answeredAt: null, seen, event });
    });
  }
}

export default [numberEvents, recordInvitationTerms, restoreWithdrawals];
