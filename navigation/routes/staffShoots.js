import { EditProjectScreen } from '../../screens/staff/projects/EditProjectScreen';
import { StaffProjectScreen } from '../../screens/staff/projects/StaffProjectScreen';
import { EditShootScreen } from '../../screens/staff/shoots/EditShootScreen';
import { StaffShootScreen } from '../../screens/staff/shoots/StaffShootScreen';

export default {
  staff: {
    Shoot: { path: 'shoots/:id', screen: () => StaffShootScreen },
    EditShoot: { path: 'edit-shoot/:id?', screen: () => EditShootScreen },
    Project: { path: 'projects/:id', screen: () => StaffProjectScreen },
    EditProject: { path: 'edit-project/:id?', screen: () => EditProjectScreen },
  },
};
