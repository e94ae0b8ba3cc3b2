import accounts from './accounts/index.js';
import contracts from './contracts/index.js';
import { attemptEach } from './core/attemptEach.js';
import { dropOldReceipts } from './core/runOnce.js';
import deletion from './deletion/index.js';
import events from './events/index.js';
import freshness from './freshness/index.js';
import mail from './mail/index.js';
import mediaArea from './media/index.js';
import notifications from './notifications/index.js';
import nutrition from './nutrition/index.js';
import payments from './payments/index.js';
import perks from './perks/index.js';
import profile from './profile/index.js';
import shoots from './shoots/index.js';
import support from './support/index.js';

/** Each area may offer `memberActions`, `staffActions` and `sweepSteps`. Mail is last: a slow mail server delays nothing. */
const AREAS = [
  accounts,
  profile,
  payments,
  deletion,
  freshness,
  mediaArea,
  notifications,
  shoots,
  contracts,
  events,
  perks,
  nutrition,
  support,
  mail,
];

export const memberActions = Object.assign({}, ...AREAS.map((area) => area.memberActions));
export const staffActions = Object.assign({}, ...AREAS.map((area) => area.staffActions));

const SWEEP_STEPS = [dropOldReceipts, ...AREAS.flatMap((area) => area.sweepSteps ?? [])];

/** All timed work, as of the Date `now`. */
export const runSweep = (now) => attemptEach(SWEEP_STEPS, (step) => step(now));
