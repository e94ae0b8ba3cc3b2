// Staff's list of everyone, packed. No edit waits for it: the app adds whoever has changed `since` it was made.
import { randomUUID } from 'node:crypto';
import { db, Timestamp } from '../core/admin.js';
import { recordsOf } from '../core/records.js';
import { DAY_MS } from '../shared/days.js';
import {
  addPhotos,
  applyChanges,
  ENTRY_FIELDS,
  packEntries,
  packPhotos,
  rosterEntryOf,
  STAMP_LEAD_MS,
  unpackEntries,
} from '../shared/roster/entries.js';

const FIRST_ROWS = 25;
const ENTRIES_PER_PART = 1000;
/** Past this, a phone is better off reading the index again than reading the changes. */
const MOST_CHANGES = 200;
const LAYOUT = ENTRY_FIELDS.join();

const members = db.collection('members');
const parts = db.collection('rosterParts');
const photoParts = db.collection('rosterPhotos');
const headRef = db.doc('rosterIndex/head');

// Outside the transaction, which would otherwise hold up every member's saves.
async function readMembers(query) {
  const snapshot = await query.get();
  return {
    changed: recordsOf(snapshot).map((member) => ({ ...member, measuredAt: member.measuredAt?.toMillis() })),
    since: new Date(snapshot.readTime.toMillis() - STAMP_LEAD_MS),
  };
}

/** A new `edition` makes open lists start again, which is how they learn of an erasure or an import. */
const startAfresh = () => ({
  edition: randomUUID(),
  layout: LAYOUT,
  renewAt: Timestamp.fromMillis(Date.now() + DAY_MS),
});

const headOfNobody = () => ({ ...startAfresh(), since: new Date(0), size: 0, partCount: 0 });

async function readEveryone() {
  const { changed, since } = await readMembers(members);
  return { ...startAfresh(), since, size: changed.length, entries: applyChanges([], changed) };
}

async function readStored(transaction) {
  const [packed, photos] = await Promise.all([transaction.get(parts), transaction.get(photoParts)]);
  return addPhotos(
    packed.docs.flatMap((part) => unpackEntries(part.get('bytes'))),
    photos.docs.map((part) => part.get('photos')),
  );
}

/** The index with its changes, or null if it has none. */
async function readUpdate(transaction, head, arrivals = []) {
  if (head.layout !== LAYOUT || head.renewAt.toMillis() < Date.now()) return readEveryone();
  const [{ changed, since }, counted] = await Promise.all([
    readMembers(members.where('updatedAt', '>', head.since).limit(MOST_CHANGES)),
    members.count().get(),
  ]);
  if (changed.length === MOST_CHANGES || changed.some(({ erasing }) => erasing)) return readEveryone();

  const size = counted.data().count;
  if (changed.length + arrivals.length === 0 && size === head.size) return null;
  const stored = await readStored(transaction);
  const storedIds = new Set(stored.map(({ id }) => id));
  const added = arrivals.filter(({ id }) => !storedIds.has(id)).map(rosterEntryOf);
  const entries = applyChanges([...stored, ...added], changed);
  if (entries.length !== size) return readEveryone();
  return { ...head, ...(added.length > 0 && { edition: randomUUID() }), since, size, entries };
}

function writeIndex(read) {
  return db.runTransaction(async (transaction) => {
    // Reading the head makes runs take turns, so an older one cannot put back someone who was erased meanwhile.
    const head = (await transaction.get(headRef)).data() ?? headOfNobody();
    const update = await read(transaction, head);
    if (!update) return;
    const { entries, ...facts } = update;
    const partCount = Math.ceil(entries.length / ENTRIES_PER_PART);
    const firstRows = entries.slice(0, FIRST_ROWS);
    transaction.set(headRef, { ...facts, partCount, bytes: packEntries(firstRows), photos: packPhotos(firstRows) });
    for (let place = 0; place < Math.max(partCount, head.partCount); place += 1) {
      const [partRef, photosRef] = [parts, photoParts].map((collection) => collection.doc(String(place)));
      const run = entries.slice(place * ENTRIES_PER_PART, (place + 1) * ENTRIES_PER_PART);
      if (run.length === 0) transaction.delete(partRef).delete(photosRef);
      else {
        transaction.set(partRef, { since: facts.since, bytes: packEntries(run) });
        transaction.set(photosRef, { since: facts.since, photos: packPhotos(run) });
      }
    }
  });
}

export const refreshRosterIndex = () => writeIndex(readUpdate);

/** Takes in members who were just made with no `updatedAt`, so that neither server nor phone reads each of them. */
export const addToRosterIndex = (arrivals) =>
  writeIndex((transaction, head) => readUpdate(transaction, head, arrivals));

/** For after changes that did not set `updatedAt`. */
export const rebuildRosterIndex = () => writeIndex(readEveryone);
