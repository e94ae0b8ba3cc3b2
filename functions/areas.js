import { setTimeout as sleep } from 'node:timers/promises';
import accounts from './accounts/index.js';
import contracts from './contracts/index.js';
import allowances from './core/allowance.js';
import { attemptEach } from './core/attemptEach.js';
import { routeActions } from './core/router.js';
import { dropOldReceipts } from './core/runOnce.js';
import { resumeErasures } from './deletion/erasure.js';
import deletion from './deletion/index.js';
import events from './events/index.js';
import freshness from './freshness/index.js';
import importing from './importing/index.js';
import mail from './mail/index.js';
import { runMail } from './mail/mailRun.js';
import measurements from './measurements/index.js';
import mediaArea from './media/index.js';
import notifications from './notifications/index.js';
import nutrition from './nutrition/index.js';
import payments from './payments/index.js';
import perks from './perks/index.js';
import profile from './profile/index.js';
import roster from './roster/index.js';
import shoots from './shoots/index.js';
import support from './support/index.js';

/** No step begins after this, which leaves the last one time to end before the next sweep. */
const SWEEP_MS = 2 * 60 * 1000;
const TURN_WAIT_MS = 20 * 1000;

/** Each area may offer `memberActions`, `staffActions`, `sweepSteps`, `letters`, `memberData` and `memberFollowers`. */
const AREAS = [
  allowances,
  accounts,
  importing,
  profile,
  measurements,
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
  roster,
  mail,
];

export const memberActions = Object.assign({}, ...AREAS.map((area) => area.memberActions));
export const staffActions = Object.assign({}, ...AREAS.map((area) => area.staffActions));

export const memberData = AREAS.flatMap((area) => area.memberData ?? []);

export const answerMember = routeActions(memberActions, { staffOnly: false, memberData });
export const answerStaff = routeActions(staffActions, { staffOnly: true, memberData });

const MEMBER_FOLLOWERS = AREAS.flatMap((area) => area.memberFollowers ?? []);

/** One trigger tells every area of an update to a member. It may come twice, or late. */
export function tellFollowers({ id, params: { memberId }, data: { before, after } }) {
  const change = { id, at: after.updateTime, memberId, before: before.data(), after: after.data() };
  return attemptEach(MEMBER_FOLLOWERS, (follow) => follow(change));
}

const letters = Object.assign({}, ...AREAS.map((area) => area.letters));

export const sendQueuedMail = (now) => runMail(letters, now);

/** Retries that fall due during another run ring no bell, so this waits a little for its turn. */
export async function retryMail(now) {
  const giveUpAt = Date.now() + TURN_WAIT_MS;
  while (!(await sendQueuedMail(now)) && Date.now() < giveUpAt) await sleep(250);
}

/** Mail is last, so a slow mail server delays nothing. */
const SWEEP_STEPS = [
  dropOldReceipts,
  (now) => resumeErasures({ memberData, now }),
  ...AREAS.flatMap((area) => area.sweepSteps ?? []),
  retryMail,
];

/** All timed work, as of the Date `now`. What there is no time for waits for the next sweep. */
export function runSweep(now) {
  const lastStartAt = Date.now() + SWEEP_MS;
  return attemptEach(SWEEP_STEPS, (step) => Date.now() < lastStartAt && step(now));
}
