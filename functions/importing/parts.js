// One part of an import, from its people to the commit that writes them.
import { randomUUID } from 'node:crypto';
import { GrpcStatus } from 'firebase-admin/firestore';
import { buildMember } from '../accounts/openAccount.js';
import { db, FieldValue } from '../core/admin.js';
import { isWritable } from '../core/records.js';
import { KEY_MEASUREMENTS, MEASUREMENTS } from '../shared/measurements/catalogue.js';
import { mayHold } from '../shared/measurements/wearer.js';
import { buildProfileUpdate } from '../shared/profile.js';
import { findChanges } from './fillIn.js';

const withoutForbiddenSizes = (fields, member) =>
  Object.fromEntries(Object.entries(fields).filter(([field]) => !(field in MEASUREMENTS) || mayHold(member, field)));

/** With an `updatedAt`, each staff phone would fetch every newcomer whole. They reach it packed, in the roster's index. */
function buildNewcomer(id, person, { language, startedAt }) {
  const { fullName, email, address } = person;
  const blank = buildMember({ id, fullName, email, role: 'member', language }, startedAt);
  const isMeasured = Object.keys(person).some((field) => field in MEASUREMENTS);
  return Object.assign(blank, withoutForbiddenSizes(person, person), isMeasured && { measuredBy: 'staff' }, {
    address: { ...blank.address, ...address },
    updatedAt: null,
  });
}

function createMember(batch, id, newcomer) {
  batch.create(db.doc(`members/${id}`), newcomer);
  return 'created';
}

function fillInMember(batch, snapshot, person, { overwrites }) {
  const member = snapshot.data();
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
  batch.update(snapshot.ref, { ...update, ...unconfirmed }, { lastUpdateTime: snapshot.updateTime });
  return 'updated';
}

/** Gives each person the `id` of their account, with a `newcomer` if it is to be made. None if their address is taken. */
function matchPeople(people, register, choices) {
  return people.map((person) => {
    const { same, holder } = register.find(person);
    if (same || holder) return { person, id: same?.id };
    const id = randomUUID();
    register.add({ ...person, id });
    return { id, newcomer: buildNewcomer(id, person, choices) };
  });
}

/** A part is written and removed in one commit, so it is imported once. */
async function draftCommit({ job, partRef, matches }) {
  const knownRefs = matches.filter(({ id, newcomer }) => id && !newcomer).map(({ id }) => db.doc(`members/${id}`));
  const known = knownRefs.length > 0 ? await db.getAll(...knownRefs) : [];
  const snapshots = new Map(known.map((snapshot) => [snapshot.id, snapshot]));
  const [batch, choices] = [db.batch(), job.data()];
  const outcomes = matches.map(({ person, id, newcomer }) => {
    if (newcomer) return createMember(batch, id, newcomer);
    return id ? fillInMember(batch, snapshots.get(id), person, choices) : 'refused';
  });
  const tally = (outcome) => FieldValue.increment(outcomes.filter((other) => other === outcome).length);
  const counts = [...new Set(outcomes)].map((outcome) => [`counts.${outcome}`, tally(outcome)]);
  batch.delete(partRef, { exists: true }).update(job.ref, { ...Object.fromEntries(counts), movedAt: new Date() });
  return { job, partRef, matches, batch };
}

/** Gives a draft for `commitPart`, and adds its newcomers to `register`. Null if another run took the part. */
export async function draftPart(job, partRef, register) {
  const people = (await partRef.get()).get('people');
  return people ? draftCommit({ job, partRef, matches: matchPeople(JSON.parse(people), register, job.data()) }) : null;
}

/** Gives the members that it made, or null if another run took the part. Drafts again if a member changed meanwhile. */
export async function commitPart(draft) {
  try {
    await draft.batch.commit();
  } catch (error) {
    if (error.code === GrpcStatus.NOT_FOUND) return null;
    if (error.code === GrpcStatus.FAILED_PRECONDITION) return commitPart(await draftCommit(draft));
    throw error;
  }
  return draft.matches.flatMap(({ id, newcomer }) => (newcomer ? { ...newcomer, id } : []));
}
