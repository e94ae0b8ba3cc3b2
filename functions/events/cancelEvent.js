import * as z from 'zod';
import { requireRecord } from '../core/records.js';
import { runOnce } from '../core/runOnce.js';
import { isWithdrawn } from '../shared/events.js';
import { recordId, requestId } from '../shared/fields.js';
import { t } from '../shared/language.js';
import { Refusal } from '../shared/refusal.js';
import { listInvitations, storeEvent, tellGuests } from './guests.js';

export const cancelEvent = {
  schema: z.object({ id: recordId, requestId }),
  run: (request) =>
    runOnce(request, async (transaction) => {
      const event = await requireRecord(`events/${request.input.id}`, 'event', transaction);
      if (event.status === 'cancelled') return;
      if (event.endsAt.toDate() <= request.now) throw new Refusal(t('events.refusal.over'));
      const invitations = await listInvitations(event.id, transaction);
      const guests = invitations.filter((invitation) => !isWithdrawn(invitation));
      storeEvent(transaction, { ...event, status: 'cancelled', revision: event.revision + 1 }, invitations);
      tellGuests(transaction, request, event, 'eventCancelled', guests);
    }),
};
