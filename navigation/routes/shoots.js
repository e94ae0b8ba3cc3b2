import { ProjectScreen } from '../../screens/projects/ProjectScreen';
import { ShootScreen } from '../../screens/shoots/ShootScreen';

export default {
  member: {
    Shoot: { path: 'shoots/:id', screen: () => ShootScreen },
    Project: { path: 'projects/:id', screen: () => ProjectScreen },
  },
};
