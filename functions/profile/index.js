import { onDocumentUpdated } from 'firebase-functions/firestore';
import { editMember } from './editMember.js';
import { logMeasurementChange } from './measurementLog.js';
import { saveAgencyContact } from './saveAgencyContact.js';

export const logMeasurements = onDocumentUpdated(
  { document: 'members/{memberId}', retry: true },
  ({ id, params: { memberId }, data: { before, after } }) =>
    logMeasurementChange({ id, at: after.updateTime, memberId, before: before.data(), after: after.data() }),
);

export default { staffActions: { editMember, saveAgencyContact } };
