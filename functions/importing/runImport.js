import { randomUUID } from 'node:crypto';
import { runningImports } from '../accounts/guards.js';
import { buildMember } from '../accounts/openAccount.js';
import { db, FieldValue } from '../core/admin.js';
import { drain } from '../core/drain.js';
import { isWritable, recordOf, recordsOf } from '../core/records.js';
import { refreshRosterIndex } from '../roster/rosterIndex.js';
import { MINUTE_MS } from '../shared/days.js';
import { openRegister } from '../shared/importing/register.js';
import { KEY_MEASUREMENTS, MEASUREMENTS } from '../shared/measurements/catalogue.js';
import { mayHold } from '../shared/measurements/wearer.js';
import { buildProfileUpdate } from '../shared/profile.js';
import { findChanges } from './fillIn.js';

const STALLED_AFTER_MS = MINUTE_MS;
const MOST_RESUMES = 3;

/** What tells one person from another, for every account. */
export async function listAccounts() {
  return recordsOf(
    await db.collection('members').select('fullName', 'email', 'signInEmail', 'phone', 'birthDate').get(),
  );
}

const withoutForbiddenSizes = (fields, member) =>
  Object.fromEntries(Object.entries(fields).filter(([field]) => !(field in MEASUREMENTS) || mayHold(member, field)));

function createMember(transaction, id, person, { language }) {
  const blank = buildMember({ ...person, id, role: 'member', language }, FieldValue.serverTimestamp());
  transaction.create(db.doc(`members/${id}`), {
    ...blank,
    ...withoutForbiddenSizes(person, person),
    address: { ...blank.address, ...person.address },
    ...(Object.keys(person).some((field) => field in MEASUREMENTS) && { measuredBy: 'staff' }),
  });
  return 'created';
}

function fillInMember(transaction, member, person, { overwrites }) {
  if (!isWritable(member) || member.role !== 'member') return 'unchanged';
  const news = findChanges(member, person, overwrites);
  const changes = withoutForbiddenSizes(news, { ...member, ...news });
  if (Object.keys(changes).length === 0) return 'unchanged';
  const update = buildProfileUpdate(changes, { by: 'staff', serverTime: FieldValue.serverTimestamp() });
  // A sheet's sizes are of unknown age, so they must not take over the date on which others were confirmed.
  const unconfirmed = KEY_MEASUREMENTS.some((field) => field in changes) && {
    measuredAt: FieldValue.delete(),
    confirmedBy: FieldValue.delete(),
  };
  transaction.update(db.doc(`members/${member.id}`), { ...update, ...unconfirmed });
  return 'updated';
}

/** Gives each person the `id` of their account, which `isNew` or not; or no id, if someone else has their address. */
function matchPeople(people, register) {
  return people.map((person) => {
    const { same, holder } = register.find(person);
    if (same || holder) return { person, id: same?.id };
    const id = randomUUID();
    register.add({ ...person, id });
    return { person, id, isNew: true };
  });
}

/** A part is written and removed in one commit, so it is imported once. Gives false if another run took it. */
function importPart(job, part, register) {
  const matches = matchPeople(JSON.parse(part.get('people')), register);
  const knownRefs = matches.filter(({ id, isNew }) => id && !isNew).map(({ id }) => db.doc(`members/${id}`));
  const choices = job.data();
  return db.runTransaction(async (transaction) => {
    const [current, ...known] = await transaction.getAll(part.ref, ...knownRefs);
    if (!current.exists) return false;
    const members = new Map(known.map((snapshot) => [snapshot.id, recordOf(snapshot)]));
    const outcomes = matches.map(({ person, id, isNew }) => {
      if (isNew) return createMember(transaction, id, person, choices);
      return id ? fillInMember(transaction, members.get(id), person, choices) : 'refused';
    });
    const tally = (outcome) => FieldValue.increment(outcomes.filter((other) => other === outcome).length);
    const counts = [...new Set(outcomes)].map((outcome) => [`counts.${outcome}`, tally(outcome)]);
    transaction.delete(part.ref).update(job.ref, { ...Object.fromEntries(counts), movedAt: new Date() });
    return true;
  });
}

/** Imports what is left of a job. Of two runs at once, the one that falls behind stops: its list of accounts is stale. */
export async function runImport(job) {
  // Parts first, so that the accounts hold everyone from a part that is already gone.
  const parts = await job.ref.collection('parts').get();
  const register = openRegister(await listAccounts());
  for (const part of parts.docs) {
    if (!(await importPart(job, part, register))) return;
  }
  await db.runTransaction(async (transaction) => {
    if ((await transaction.get(job.ref)).get('status') === 'running') transaction.update(job.ref, { status: 'done' });
  });
  await refreshRosterIndex();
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
