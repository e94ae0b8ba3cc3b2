import * as z from 'zod';
import { db } from '../core/admin.js';
import { findWhyAnswersClosed } from '../shared/events.js';
import { recordId } from '../shared/fields.js';
import { Refusal } from '../shared/refusal.js';
import { invitationRef } from './guests.js';

/** An answer can be changed until the event starts. */
export const answerInvitation = {
  schema: z.object({ eventId: recordId, rsvp: z.enum(['confirmed', 'declined'], 'Confirm or decline.') }),
  run: ({ caller, input: { eventId, rsvp }, now }) =>
    db.runTransaction(async (transaction) => {
      const invitation = await transaction.get(invitationRef(eventId, caller.id));
      if (!invitation.exists) throw new Refusal('You are not invited to this event.');
      const { status, startsAt } = invitation.get('event');
      const whyClosed = findWhyAnswersClosed({ status, startsAt: startsAt.toMillis() }, now.getTime());
      if (whyClosed) throw new Refusal(whyClosed);
      transaction.update(invitation.ref, { rsvp, answeredAt: now });
    }),
};
