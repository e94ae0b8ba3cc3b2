import { completeDeletion } from './completeDeletion.js';
import { resumeErasures } from './erasure.js';
import { rejectDeletion } from './rejectDeletion.js';
import { remindOfDeletions } from './reminders.js';
import { requestDeletion } from './requestDeletion.js';

export default {
  memberActions: { requestDeletion },
  staffActions: { completeDeletion, rejectDeletion },
  sweepSteps: [resumeErasures, remindOfDeletions],
};
