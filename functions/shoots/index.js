import { addPhotoLink } from './addPhotoLink.js';
import { answerBookings, markNewsSeen, reportLate } from './answers.js';
import { cancelShoot, deleteShoot } from './callOff.js';
import { anyonesDaysOff, ownDaysOff } from './daysOff.js';
import { jobNews } from './jobNews.js';
import { memberData } from './memberData.js';
import { deleteProject, saveProject } from './projects.js';
import { remindCast, remindOnTheEve } from './reminders.js';
import { saveShoot } from './saveShoot.js';
import { setCastStatus } from './setCastStatus.js';

export default {
  memberActions: { answerBookings, reportLate, markNewsSeen, ...ownDaysOff },
  staffActions: {
    saveProject,
    deleteProject,
    saveShoot,
    cancelShoot,
    deleteShoot,
    setCastStatus,
    addPhotoLink,
    remindCast,
    ...anyonesDaysOff,
  },
  sweepSteps: [remindOnTheEve],
  letters: { jobNews },
  memberData,
};
