import { ownedRecords } from '../core/memberData.js';
import { answerInvitation } from './answerInvitation.js';
import { cancelEvent } from './cancelEvent.js';
import { saveEvent } from './saveEvent.js';

export default {
  memberActions: { answerInvitation },
  staffActions: { saveEvent, cancelEvent },
  memberData: [ownedRecords('invitations')],
};
