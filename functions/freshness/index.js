import { bookkeeping, keyedRecord, ownedRecords } from '../core/memberData.js';
import { askForFresh } from './askForFresh.js';
import { markAnsweredRead } from './markAnsweredRead.js';
import { remindStale } from './remindStale.js';

export default {
  staffActions: { askForFresh },
  sweepSteps: [remindStale],
  memberFollowers: [markAnsweredRead],
  memberData: [
    keyedRecord('freshnessRequests'),
    // A round that paused at this member starts again.
    bookkeeping(ownedRecords('sweeps', { field: 'resumeAfter' })),
  ],
};
