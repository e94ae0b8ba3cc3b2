import { drain } from '../core/drain.js';
import { recordsOf } from '../core/records.js';
import { logMeasurementChange, measurementLogOf } from './measurementLog.js';

export default {
  memberFollowers: [logMeasurementChange],
  memberData: [
    {
      name: 'measurementLog',
      read: async (memberId) => recordsOf(await measurementLogOf(memberId).orderBy('at').get()),
      erase: (memberId) => drain(measurementLogOf(memberId)),
    },
  ],
};
