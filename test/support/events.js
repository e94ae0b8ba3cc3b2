import { readRecord } from './database.js';
import { actAs } from './people.js';

/** Edits a stored event through the real action. A one-day event stays one when its `date` moves. */
export async function changeEvent(staff, { id }, changes) {
  const { startsAt, endsAt, endDate, ...event } = await readRecord(`events/${id}`);
  return actAs(staff, 'saveEvent', { ...event, endDate: endDate > event.date ? endDate : '', ...changes });
}
