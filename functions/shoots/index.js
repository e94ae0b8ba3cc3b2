import { acknowledgeRemoval } from './acknowledgeRemoval.js';
import { acknowledgeShoot } from './acknowledgeShoot.js';
import { deleteProject } from './deleteProject.js';
import { deleteShoot } from './deleteShoot.js';
import { remindCast } from './remindCast.js';
import { saveProject } from './saveProject.js';
import { saveShoot } from './saveShoot.js';

export default {
  memberActions: { acknowledgeShoot, acknowledgeRemoval },
  staffActions: { saveProject, deleteProject, saveShoot, deleteShoot, remindCast },
};
