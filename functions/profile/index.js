import { keyedRecord } from '../core/memberData.js';
import { editMember } from './editMember.js';
import { saveAgencyContact } from './saveAgencyContact.js';
import { saveStaffNote } from './saveStaffNote.js';

export default {
  staffActions: { editMember, saveAgencyContact, saveStaffNote },
  memberData: [keyedRecord('staffNotes', { isStaffOnly: true })],
};
