import { t } from '../../functions/shared/language.js';

export default ({ eventId }) => [
  { name: 'events', role: 'member', path: 'work?part=events', sees: 'Gelinlik haftası açılış defilesi' },
  { name: 'events-invited', role: 'member', path: 'work?part=events&events=invited', sees: 'Podyum yürüyüşü atölyesi' },
  { name: 'events-past', role: 'member', path: 'work?part=events&events=past', sees: 'Parfüm lansmanı' },
  { name: 'event', role: 'member', path: `events/${eventId}`, sees: t('events.answer.state.pending') },
  { name: 'staff-events', role: 'staff', path: 'work?part=events', sees: 'Gelinlik haftası açılış defilesi' },
  { name: 'staff-events-past', role: 'staff', path: 'work?part=events&events=past', sees: 'Parfüm lansmanı' },
  { name: 'staff-event', role: 'staff', path: `events/${eventId}`, sees: 'Can Demir' },
  { name: 'new-event', role: 'staff', path: 'edit-event', sees: t('events.staff.publish') },
  { name: 'edit-event', role: 'staff', path: `edit-event/${eventId}`, sees: t('common.people', { count: 6 }) },
];
