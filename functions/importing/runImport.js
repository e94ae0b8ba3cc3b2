import { runningImports } from '../accounts/guards.js';
import { db, FieldValue } from '../core/admin.js';
import { drain } from '../core/drain.js';
import { recordsOf } from '../core/records.js';
import { addToRosterIndex } from '../roster/rosterIndex.js';
import { MINUTE_MS } from '../shared/days.js';
import { openRegister } from '../shared/importing/register.js';
import { commitPart, draftPart } from './parts.js';

const STALLED_AFTER_MS = MINUTE_MS;
const MOST_RESUMES = 3;

/** What tells one person from another, for every account. */
export async function listAccounts() {
  return recordsOf(
    await db.collection('members').select('fullName', 'email', 'signInEmail', 'phone', 'birthDate').get(),
  );
}

/** Imports what is left of a job. Of two runs at once, the one that falls behind stops: its list of accounts is stale. */
export async function runImport(job) {
  // Parts first, so that the accounts hold everyone from a part that is already gone.
  const { docs: parts } = await job.ref.collection('parts').select().get();
  const register = openRegister(await listAccounts());
  const draftAt = (place) => place < parts.length && draftPart(job, parts[place].ref, register);
  const arrivals = [];
  let draft = await draftAt(0);
  for (const place of parts.keys()) {
    // Commits go one at a time, in order. The wait for each is spent drafting the next.
    const [made, next] = await Promise.all([draft && commitPart(draft), draftAt(place + 1)]);
    if (!made) return;
    arrivals.push(...made);
    draft = next;
  }
  await addToRosterIndex(arrivals);
  await db.runTransaction(async (transaction) => {
    if ((await transaction.get(job.ref)).get('status') === 'running') transaction.update(job.ref, { status: 'done' });
  });
}

/** An import that keeps failing is given up, or nobody could ever make an account again. */
export async function resumeImports(now) {
  const stalled = (await runningImports().get()).docs.filter(
    (job) => now - job.get('movedAt').toDate() >= STALLED_AFTER_MS,
  );
  for (const job of stalled) {
    if (job.get('resumes') < MOST_RESUMES) {
      await job.ref.update({ resumes: FieldValue.increment(1) });
      await runImport(job);
    } else {
      await drain(job.ref.collection('parts'));
      await job.ref.update({ status: 'stopped' });
    }
  }
}
