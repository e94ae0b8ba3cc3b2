import * as z from 'zod';
import { db } from '../core/admin.js';
import { eventTermsOf, findWhyAnswersClosed, isWithdrawn } from '../shared/events.js';
import { recordId } from '../shared/fields.js';
import { t } from '../shared/language.js';
import { Refusal } from '../shared/refusal.js';
import { invitationRef } from './guests.js';

/**
 * An answer can be changed until the event starts. `revision` is that of the event on the guest's screen: a move that
 * crossed the answer stays marked as a change.
 */
export const answerInvitation = {
  schema: z.object({ eventId: recordId, rsvp: z.enum(['confirmed', 'declined']), revision: z.int().nullish() }),
  run: ({ caller, input: { eventId, rsvp, revision }, now }) =>
    db.runTransaction(async (transaction) => {
      const invitation = await transaction.get(invitationRef(eventId, caller.id));
      if (!invitation.exists || isWithdrawn(invitation.data())) throw new Refusal(t('events.refusal.notInvited'));
      const event = invitation.get('event');
      const whyClosed = findWhyAnswersClosed({ ...event, startsAt: event.startsAt.toMillis() }, now.getTime());
      if (whyClosed) throw new Refusal(whyClosed);
      const agreement = revision === event.revision && { seen: eventTermsOf(event) };
      transaction.update(invitation.ref, { rsvp, answeredAt: now, ...agreement });
    }),
};
