import * as z from 'zod';
import { requireRecord } from '../core/records.js';
import { runOnce } from '../core/runOnce.js';
import { recordId, requestId } from '../shared/fields.js';
import { Refusal } from '../shared/refusal.js';
import { listGuestIds, storeEvent, tellGuests } from './guests.js';

export const cancelEvent = {
  schema: z.object({ id: recordId, requestId }),
  run: (request) =>
    runOnce(request, async (transaction) => {
      const event = await requireRecord(`events/${request.input.id}`, 'event', transaction);
      if (event.status === 'cancelled') return;
      if (event.endsAt.toDate() <= request.now) throw new Refusal('This event is already over.');
      const guestIds = await listGuestIds(event.id, transaction);
      storeEvent(transaction, { ...event, status: 'cancelled' }, guestIds);
      tellGuests(transaction, request, event, { cancelled: guestIds });
    }),
};
