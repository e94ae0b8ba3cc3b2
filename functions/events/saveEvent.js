import { tzOffset } from '@date-fns/tz';
import { requireMembers, requireRecord } from '../core/records.js';
import { runOnce } from '../core/runOnce.js';
import { agencyTimeZone } from '../core/settings.js';
import { instantOf } from '../core/time.js';
import { eventSchema, guestIdsSchema, TOO_MANY_INVITATIONS } from '../shared/events.js';
import { recordId, requestId } from '../shared/fields.js';
import { LIMITS } from '../shared/limits.js';
import { Refusal } from '../shared/refusal.js';
import { zoneChoices } from '../shared/timeZones.js';
import { invitationRef, listGuestIds, storeEvent, tellGuests } from './guests.js';

const TIME_AND_PLACE = ['date', 'startTime', 'endDate', 'endTime', 'timeZone', 'city', 'venue'];

function buildEvent({ id, requestId: newId, invite, uninvite, ...details }) {
  const { date, startTime, endTime, timeZone } = details;
  if (!Object.hasOwn(zoneChoices(agencyTimeZone()), timeZone)) {
    throw new Refusal('Choose a time zone from the list.', { field: 'timeZone' });
  }
  const endDate = details.endDate ?? date;
  const startsAt = instantOf(date, startTime, timeZone);
  const endsAt = instantOf(endDate, endTime, timeZone);
  if (endsAt <= startsAt) throw new Refusal('The clocks skip this time on that night.', { field: 'startTime' });
  const utcOffset = tzOffset(timeZone, startsAt);
  return { ...details, id: id ?? newId, endDate, startsAt, endsAt, utcOffset, status: 'scheduled' };
}

function sortGuests(guestIds, { invite, uninvite }) {
  const [present, leaving] = [new Set(guestIds), new Set(uninvite)];
  return {
    invited: [...new Set(invite)].filter((id) => !present.has(id)),
    kept: guestIds.filter((id) => !leaving.has(id)),
    withdrawn: guestIds.filter((id) => leaving.has(id)),
  };
}

async function save(request, transaction) {
  const { input, now } = request;
  const event = buildEvent(input);
  const before = input.id && (await requireRecord(`events/${input.id}`, 'event', transaction));
  if (before?.status === 'cancelled') throw new Refusal('This event has been cancelled, so it cannot be changed.');

  const { invited, kept, withdrawn } = sortGuests(before ? await listGuestIds(event.id, transaction) : [], input);
  if (invited.length + kept.length > LIMITS.invitations)
    throw new Refusal(TOO_MANY_INVITATIONS, { field: 'memberIds' });
  if (invited.length > 0 && event.startsAt <= now) {
    throw new Refusal('The start is in the past, so nobody could answer a new invitation.', { field: 'memberIds' });
  }
  await requireMembers(invited, transaction);

  storeEvent(transaction, event, kept);
  const { id: eventId, ...copy } = event;
  for (const memberId of invited) {
    transaction.create(invitationRef(eventId, memberId), {
      eventId,
      memberId,
      rsvp: 'pending',
      answeredAt: null,
      event: copy,
    });
  }
  for (const memberId of withdrawn) transaction.delete(invitationRef(eventId, memberId));

  // Tidying the record of a finished event is no news.
  if (event.endsAt > now || before?.endsAt.toDate() > now) {
    const hasMoved = TIME_AND_PLACE.some((field) => before?.[field] !== event[field]);
    tellGuests(transaction, request, event, { invited, withdrawn, moved: hasMoved ? kept : [] });
  }
  return { id: eventId };
}

/** Takes changes to the guest list, never the list itself, so that two editors do not undo each other's invitations. */
export const saveEvent = {
  schema: eventSchema.safeExtend({
    id: recordId.nullish(),
    requestId,
    invite: guestIdsSchema.default([]),
    uninvite: guestIdsSchema.default([]),
  }),
  run: (request) => runOnce(request, (transaction) => save(request, transaction)),
};
