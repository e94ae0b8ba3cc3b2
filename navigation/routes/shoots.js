import { EditDaysOffScreen } from '../../screens/calendar/EditDaysOffScreen';
import { ProjectScreen } from '../../screens/projects/ProjectScreen';
import { DeclineShootScreen } from '../../screens/shoots/DeclineShootScreen';
import { ShootScreen } from '../../screens/shoots/ShootScreen';
import { EditProjectScreen } from '../../screens/staff/projects/EditProjectScreen';
import { StaffProjectScreen } from '../../screens/staff/projects/StaffProjectScreen';
import { ShareSheetScreen } from '../../screens/staff/sheets/ShareSheetScreen';
import { FollowUpsScreen } from '../../screens/staff/work/FollowUpsScreen';

export default {
  both: {
    EditDaysOff: { path: 'days-off/:id?', screen: () => EditDaysOffScreen },
  },
  member: {
    Shoot: { path: 'shoots/:id', screen: () => ShootScreen },
    DeclineShoot: { path: 'decline-shoot/:id?', screen: () => DeclineShootScreen },
    Project: { path: 'projects/:id', screen: () => ProjectScreen },
  },
  staff: {
    Project: { path: 'projects/:id', screen: () => StaffProjectScreen },
    EditProject: { path: 'edit-project/:id?', screen: () => EditProjectScreen },
    ShareSheet: { path: 'shoots/:id/sheets/:sheet', screen: () => ShareSheetScreen },
    FollowUps: { path: 'today/:list', screen: () => FollowUpsScreen },
  },
};
