import { onDocumentUpdated } from 'firebase-functions/firestore';
import { drain } from '../core/drain.js';
import { recordsOf } from '../core/records.js';
import { logMeasurementChange, measurementLogOf } from './measurementLog.js';

export const logMeasurements = onDocumentUpdated(
  { document: 'members/{memberId}', retry: true },
  ({ id, params: { memberId }, data: { before, after } }) =>
    logMeasurementChange({ id, at: after.updateTime, memberId, before: before.data(), after: after.data() }),
);

export default {
  memberData: [
    {
      name: 'measurementLog',
      read: async (memberId) => recordsOf(await measurementLogOf(memberId).orderBy('at').get()),
      erase: (memberId) => drain(measurementLogOf(memberId)),
    },
  ],
};
