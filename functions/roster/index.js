import { rebuildRosterIndex, refreshRosterIndex } from './rosterIndex.js';

export default {
  sweepSteps: [refreshRosterIndex],
  // It leaves out whoever is being erased.
  memberData: [{ name: 'rosterIndex', erase: rebuildRosterIndex }],
};
