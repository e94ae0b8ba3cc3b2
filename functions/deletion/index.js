import { db } from '../core/admin.js';
import { drain } from '../core/drain.js';
import { ownedRecords } from '../core/memberData.js';
import { completeDeletion, eraseAccount } from './completeDeletion.js';
import { exportMemberData, exportOwnData } from './exportData.js';
import { rejectDeletion } from './rejectDeletion.js';
import { remindOfDeletions } from './reminders.js';
import { requestDeletion } from './requestDeletion.js';

/** The open request drives the erasure, and is emptied at its end. */
const eraseRejected = (memberId) =>
  drain(db.collection('deletionRequests').where('memberId', '==', memberId).where('status', '==', 'rejected'));

export default {
  memberActions: { requestDeletion, exportOwnData },
  staffActions: { completeDeletion, rejectDeletion, eraseAccount, exportMemberData },
  sweepSteps: [remindOfDeletions],
  memberData: [ownedRecords('deletionRequests', { erase: eraseRejected })],
};
