import assert from 'node:assert/strict';
import { unpackEntries } from '../../functions/shared/roster/entries.js';
import { auth, db } from './database.js';
import { eventually } from './stack.js';

/** `listDocuments` also gives a missing document that still has subcollections. */
async function readUnder(parent) {
  const refs = (await Promise.all((await parent.listCollections()).map((found) => found.listDocuments()))).flat();
  if (refs.length === 0) return [];
  const entries = (await db.getAll(...refs)).map((snapshot) => [snapshot.ref.path, snapshot.data() ?? null]);
  return [...entries, ...(await Promise.all(refs.map(readUnder))).flat()];
}

/** All that the agency stores, by path: every document at any depth, files among them, and the auth users. */
export async function readEverything() {
  const { users } = await auth.listUsers();
  return Object.fromEntries([...(await readUnder(db)), ...users.map((user) => [`auth/${user.uid}`, user.toJSON()])]);
}

/** Everything, once the triggers and the mail that is due have finished. */
export function readOnceQuiet() {
  const isUnderWay = ([path, data]) =>
    path.startsWith('mailBells/') ||
    (path === 'sweeps/mail' && data.heldUntil > 0) ||
    (path.startsWith('outbox/') && data.dueAt.toDate() <= new Date()) ||
    (path.startsWith('threads/') && data.status === 'open' && !data.announcedAt);
  return eventually(async () => {
    const everything = await readEverything();
    assert.deepEqual(Object.entries(everything).filter(isUnderWay), []);
    assert.deepEqual(await readEverything(), everything);
    return everything;
  }, 90 * 1000);
}

/** The paths of `everything` that name `member`, in the path itself or anywhere in the data. */
export function findTraces(everything, { id, fullName, email, phone, referenceCode }) {
  const marks = [id, fullName, email, phone, referenceCode].filter(Boolean);
  return Object.keys(everything).filter((path) => {
    const stored = JSON.stringify([
      path,
      everything[path],
      /^roster(Index|Parts)/.test(path) && unpackEntries(everything[path].bytes),
    ]);
    return marks.some((mark) => stored.includes(mark));
  });
}
