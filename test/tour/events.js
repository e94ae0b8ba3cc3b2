export default ({ eventId }) => [
  { name: 'events', role: 'member', path: 'work?part=events', sees: 'Bridal week opening show' },
  { name: 'events-invited', role: 'member', path: 'work?part=events&events=invited', sees: 'Runway walk workshop' },
  { name: 'events-past', role: 'member', path: 'work?part=events&events=past', sees: 'Fragrance launch' },
  { name: 'event', role: 'member', path: `events/${eventId}`, sees: 'You are invited' },
  { name: 'staff-events', role: 'staff', path: 'work?part=events', sees: 'Bridal week opening show' },
  { name: 'staff-events-past', role: 'staff', path: 'work?part=events&events=past', sees: 'Fragrance launch' },
  { name: 'staff-event', role: 'staff', path: `events/${eventId}`, sees: 'Can Demir' },
  { name: 'new-event', role: 'staff', path: 'edit-event', sees: 'Publish event' },
  { name: 'edit-event', role: 'staff', path: `edit-event/${eventId}`, sees: '6 people' },
];
