import { EventScreen } from '../../screens/events/EventScreen';
import { EditEventScreen } from '../../screens/staff/events/EditEventScreen';
import { StaffEventScreen } from '../../screens/staff/events/StaffEventScreen';

export default {
  member: {
    Event: { path: 'events/:id', screen: () => EventScreen },
  },
  staff: {
    Event: { path: 'events/:id', screen: () => StaffEventScreen },
    EditEvent: { path: 'edit-event/:id?', screen: () => EditEventScreen },
  },
};
