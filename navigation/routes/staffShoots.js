import { AddPhotoLinkScreen } from '../../screens/staff/shoots/AddPhotoLinkScreen';
import { EditShootScreen } from '../../screens/staff/shoots/EditShootScreen';
import { StaffShootScreen } from '../../screens/staff/shoots/StaffShootScreen';

export default {
  staff: {
    Shoot: { path: 'shoots/:id', screen: () => StaffShootScreen },
    EditShoot: { path: 'edit-shoot/:id?', screen: () => EditShootScreen },
    AddPhotoLink: { path: 'shoots/:id/photo-link', screen: () => AddPhotoLinkScreen },
  },
};
