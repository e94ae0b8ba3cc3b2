// One run sends at a time. That keeps each person's mail in order, and the agency within its provider's pace.
import { setTimeout as sleep } from 'node:timers/promises';
import { db } from '../core/admin.js';
import { recordsOf } from '../core/records.js';
import { MINUTE_MS } from '../shared/days.js';
import { deliverEntry } from './deliverEntry.js';
import { ringBell } from './outbox.js';
import { withMailServer } from './sendMail.js';

/** No mail is begun after this, and what is left goes to a new run. */
const RUN_MS = MINUTE_MS;
/** Longer than any function that sends may live, so only a dead run's turn lapses. */
const TURN_MS = 5 * MINUTE_MS;
const USUAL_MAILS_A_MINUTE = 30;
/** Failures in a row after which the server is taken to be out until the next run. */
export const OUTAGE_AFTER = 3;
export const SERVER_CAUSES = ['unreachable', 'signIn'];

const turnRef = db.doc('sweeps/mail');

async function findNext(now) {
  for (const isBulk of [false, true]) {
    const due = db.collection('outbox').where('isBulk', '==', isBulk).where('dueAt', '<=', now).orderBy('dueAt');
    const [entry] = recordsOf(await due.limit(1).get());
    if (entry) return entry;
  }
  return null;
}

/** Gives the times of the last minute's mails, or null while another run has the turn. */
function takeTurn() {
  return db.runTransaction(async (transaction) => {
    const { heldUntil = 0, sentAt = [] } = (await transaction.get(turnRef)).data() ?? {};
    if (heldUntil > Date.now()) return null;
    transaction.set(turnRef, { heldUntil: Date.now() + TURN_MS, sentAt });
    return sentAt;
  });
}

/** Gives false if it stopped because the server is out. */
async function sendDue({ letters, send, clock, sentAt }) {
  const endsAt = Date.now() + RUN_MS;
  const mailsAMinute = Number(process.env.KULIS_MAILS_PER_MINUTE) || USUAL_MAILS_A_MINUTE;
  const untilNextSlot = () => Math.max(0, (sentAt.at(-mailsAMinute) ?? 0) + MINUTE_MS - Date.now());
  async function sendInPace(mail) {
    await sleep(untilNextSlot());
    sentAt.push(Date.now());
    return send(mail);
  }

  for (let failures = 0; failures < OUTAGE_AFTER;) {
    const entry = Date.now() < endsAt && (await findNext(clock()));
    if (!entry) return true;
    if (untilNextSlot() > 0) {
      // Chosen again afterwards: it may be replaced or withdrawn meanwhile, or more urgent mail may come.
      await sleep(untilNextSlot());
      continue;
    }
    const causes = await deliverEntry(entry, { letters, send: sendInPace, now: clock() });
    failures = causes.some((cause) => SERVER_CAUSES.includes(cause)) ? failures + 1 : 0;
  }
  return false;
}

/** Sends what is due as of `now`. Gives false if another run has the turn; that one sends it. */
export async function runMail(letters, now) {
  const startedAt = Date.now();
  const clock = () => new Date(now.getTime() + Date.now() - startedAt);
  if (!(await findNext(now))) return true;
  const sentAt = await takeTurn();
  if (!sentAt) return false;

  let isServerUp;
  try {
    isServerUp = await withMailServer((send) => sendDue({ letters, send, clock, sentAt }));
  } finally {
    await turnRef.set({ heldUntil: 0, sentAt: sentAt.filter((time) => time > Date.now() - MINUTE_MS) });
  }
  // Looked for after the turn is given up, so mail whose bell found it taken is not left waiting.
  if (isServerUp && (await findNext(new Date()))) await ringBell(db.batch()).commit();
  return true;
}
