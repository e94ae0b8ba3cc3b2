export default () => [
  { name: 'notifications', role: 'member', path: 'notifications', sees: 'Mark all as read' },
  { name: 'staff-notifications', role: 'staff', path: 'inbox?part=notifications', sees: 'Mark all as read' },
];
