import { limit, orderBy } from 'firebase/firestore';
import { callAsStaff } from './actions';
import { documentSource, listSource, where } from './sources';

export const eventSource = (id) => documentSource('events', id);

export const upcomingEventsSource = (count) =>
  listSource('events', `upcoming=${count}`, [where('endsAt', '>', new Date()), orderBy('endsAt'), limit(count)]);

/** Includes what is under way, since that may end while the list is open. */
export const startedEventsSource = (count) =>
  listSource('events', `started=${count}`, [
    where('startsAt', '<=', new Date()),
    orderBy('startsAt', 'desc'),
    limit(count),
  ]);

export const saveEvent = (event) => callAsStaff('saveEvent', event);
export const cancelEvent = (id, requestId) => callAsStaff('cancelEvent', { id, requestId });
