const RSVP_BADGES = {
  confirmed: { label: 'Confirmed', tone: 'success' },
  pending: { label: 'Invited', tone: 'accent' },
  declined: { label: 'Declined', tone: 'raised' },
};

export const eventBadge = ({ status }, rsvp) =>
  status === 'cancelled' ? { label: 'Cancelled', tone: 'danger' } : RSVP_BADGES[rsvp];
