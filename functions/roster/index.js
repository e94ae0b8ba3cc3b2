import { exportRoster } from './exportRoster.js';
import { rebuildRosterIndex, refreshRosterIndex } from './rosterIndex.js';

export default {
  staffActions: { exportRoster },
  sweepSteps: [refreshRosterIndex],
  // It leaves out whoever is being erased.
  memberData: [{ name: 'rosterIndex', erase: rebuildRosterIndex }],
};
