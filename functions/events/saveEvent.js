import { tzOffset } from '@date-fns/tz';
import { requireMembers, requireRecord } from '../core/records.js';
import { nextRevision, SAVE_FIELDS } from '../core/revision.js';
import { runOnce } from '../core/runOnce.js';
import { agencyTimeZone } from '../core/settings.js';
import { instantOf } from '../core/time.js';
import { eventTermsOf, hasMoved, isWithdrawn } from '../shared/events.js';
import { eventSchema, guestIdsSchema, sayTooManyInvitations } from '../shared/eventSchemas.js';
import { t } from '../shared/language.js';
import { LIMITS } from '../shared/limits.js';
import { Refusal } from '../shared/refusal.js';
import { zoneChoices } from '../shared/timeZones.js';
import { invitationRef, listInvitations, storeEvent, tellGuests } from './guests.js';

function buildEvent({ id, requestId, revision, invite, uninvite, ...details }) {
  const { date, startTime, endTime, timeZone } = details;
  if (!Object.hasOwn(zoneChoices(agencyTimeZone()), timeZone)) {
    throw new Refusal(t('events.refusal.zone'), { field: 'timeZone' });
  }
  const endDate = details.endDate ?? date;
  const startsAt = instantOf(date, startTime, timeZone);
  const endsAt = instantOf(endDate, endTime, timeZone);
  if (endsAt <= startsAt) throw new Refusal(t('events.refusal.skippedTime'), { field: 'startTime' });
  const utcOffset = tzOffset(timeZone, startsAt);
  return { ...details, id: id ?? requestId, endDate, startsAt, endsAt, utcOffset, status: 'scheduled' };
}

function sortGuests(invitations, { invite, uninvite }) {
  const guests = invitations.filter((invitation) => !isWithdrawn(invitation));
  const [present, leaving] = [new Set(guests.map(({ memberId }) => memberId)), new Set(uninvite)];
  return {
    invitedIds: [...new Set(invite)].filter((id) => !present.has(id)),
    kept: guests.filter(({ memberId }) => !leaving.has(memberId)),
    withdrawn: guests.filter(({ memberId }) => leaving.has(memberId)),
  };
}

function tellOfSave(transaction, request, { event, before, invited, kept, withdrawn }) {
  const tell = (type, guests) => tellGuests(transaction, request, event, type, guests);
  const keptWith = (oldTermsOf) => kept.map(({ memberId, seen }) => ({ memberId, seen: oldTermsOf(seen) }));
  tell('eventInvited', invited);
  tell('eventWithdrawn', withdrawn);
  if (hasMoved(event, before)) {
    // Back at what a guest agreed to, the news is the way back.
    const guests = keptWith((seen) => (hasMoved(event, seen) ? seen : before));
    tell('eventMoved', guests);
  }
  if (event.notes && event.notes !== before?.notes) {
    const guests = keptWith(() => event);
    tell('eventNotes', guests);
  }
}

async function save(request, transaction) {
  const { input, now } = request;
  const before = input.id ? await requireRecord(`events/${input.id}`, 'event', transaction) : null;
  if (before?.status === 'cancelled') throw new Refusal(t('events.refusal.cancelledForGood'));
  const event = { ...buildEvent(input), revision: nextRevision(before, input.revision) };

  const invitations = before ? await listInvitations(event.id, transaction) : [];
  const { invitedIds, kept, withdrawn } = sortGuests(invitations, input);
  if (invitedIds.length + kept.length > LIMITS.invitations) {
    throw new Refusal(sayTooManyInvitations(), { field: 'memberIds' });
  }
  if (invitedIds.length > 0 && event.startsAt <= now) {
    throw new Refusal(t('events.refusal.pastStart'), { field: 'memberIds' });
  }
  await requireMembers(invitedIds, transaction);

  const { id: eventId, ...copy } = event;
  const invited = invitedIds.map((memberId) => ({ memberId, seen: eventTermsOf(event) }));
  const restart = ({ memberId, seen }, rsvp) =>
    transaction.set(invitationRef(eventId, memberId), { eventId, memberId, rsvp, answeredAt: null, seen, event: copy });
  const restartedIds = new Set([...invited, ...withdrawn].map(({ memberId }) => memberId));
  const untouched = invitations.filter(({ memberId }) => !restartedIds.has(memberId));
  storeEvent(transaction, event, untouched);
  invited.forEach((guest) => restart(guest, 'pending'));
  withdrawn.forEach((guest) => restart(guest, 'withdrawn'));

  // Tidying the record of a finished event is no news.
  if (event.endsAt > now || before?.endsAt.toDate() > now) {
    tellOfSave(transaction, request, { event, before, invited, kept, withdrawn });
  }
  return { id: eventId, revision: event.revision };
}

/** Takes changes to the guest list, never the list itself, so that two editors do not undo each other's invitations. */
export const saveEvent = {
  schema: eventSchema.safeExtend({
    ...SAVE_FIELDS,
    invite: guestIdsSchema.default([]),
    uninvite: guestIdsSchema.default([]),
  }),
  run: (request) => runOnce(request, (transaction) => save(request, transaction)),
};
