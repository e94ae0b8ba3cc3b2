import { askStaleToMeasure } from './askStaleToMeasure.js';
import { askToMeasure } from './askToMeasure.js';
import { remindStale } from './remindStale.js';

export default { staffActions: { askToMeasure, askStaleToMeasure }, sweepSteps: [remindStale] };
