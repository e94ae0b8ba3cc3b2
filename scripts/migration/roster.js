import { rebuildRosterIndex } from '../../functions/roster/rosterIndex.js';

export default [rebuildRosterIndex];
