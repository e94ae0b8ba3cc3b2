import { expirePerks } from './expirePerks.js';
import { removePerk } from './removePerk.js';
import { savePerk } from './savePerk.js';

export default { staffActions: { savePerk, removePerk }, sweepSteps: [expirePerks] };
