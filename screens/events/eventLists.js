/** An invitation's copy of its event, with the member's `rsvp`. */
export const eventOf = ({ event, eventId, rsvp }) => ({ ...event, id: eventId, rsvp });

export const keepUpcoming = (events, now) =>
  events.filter(({ endsAt }) => endsAt > now).sort((a, b) => a.startsAt - b.startsAt);
