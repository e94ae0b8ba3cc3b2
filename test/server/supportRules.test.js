import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, beforeEach, describe, test } from 'node:test';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  increment,
  serverTimestamp,
  setDoc,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';
import { allowancePath, HOURLY_ALLOWANCES } from '../../functions/shared/allowances.js';
import { LIMITS } from '../../functions/shared/limits.js';
import { THREAD_CATEGORIES } from '../../functions/shared/support.js';
import { db, readRecord } from '../support/database.js';
import { addMembers } from '../support/people.js';
import { assertFails, assertSucceeds, firestoreOf } from '../support/rules.js';
import { eventually, resetAgency } from '../support/stack.js';
import { addThread } from '../support/threads.js';

let owner, other, staff, thread, own;

const messageOf = (threadId, fields) => ({
  ...{ memberId: owner.id, threadId, senderRole: 'member', text: 'Hello', imageKey: null, sentAt: serverTimestamp() },
  ...fields,
});

function spend(as, kind, memberId, { path: spentOn }) {
  const counted = { memberId, count: increment(1), spentOn };
  return writeBatch(as).set(doc(as, allowancePath(memberId, kind)), counted, { merge: true });
}

function send({ as = own, id = randomUUID(), to = thread.id, isUncounted, ...fields } = {}) {
  const [ref, message] = [doc(as, 'threads', to, 'messages', id), messageOf(to, fields)];
  return (isUncounted ? writeBatch(as) : spend(as, 'messages', message.memberId, ref)).set(ref, message).commit();
}

function open({ as = own, id = randomUUID(), memberId = owner.id, isEmpty, isUncounted, ...fields } = {}) {
  const times = { updatedAt: serverTimestamp(), waitingSince: serverTimestamp() };
  const ref = doc(as, 'threads', id);
  const batch = isUncounted ? writeBatch(as) : spend(as, 'threads', memberId, ref);
  batch.set(ref, { memberId, subject: 'Dues', category: 'other', status: 'open', ...times, ...fields });
  if (!isEmpty) batch.set(doc(as, 'threads', id, 'messages', id), messageOf(id, { memberId }));
  return batch.commit();
}

const readThread = ({ as }) => getDoc(doc(as, 'threads', thread.id));
const readMessages = ({ as }) => getDocs(collection(as, 'threads', thread.id, 'messages'));

async function tryEverything(as, expectation) {
  for (const attempt of [open, send, readThread, readMessages]) await expectation(attempt({ as }));
}

describe('support rules', () => {
  before(async () => {
    await resetAgency();
    [owner, other, staff] = await addMembers([{}, {}, { role: 'staff' }]);
    own = firestoreOf(owner);
    thread = await addThread(owner);
    // Until the trigger has started once, the emulator would start a process for each message.
    await eventually(async () => assert.ok((await readRecord(`threads/${thread.id}`)).announcedAt));
  });

  beforeEach(() => db.recursiveDelete(db.collection('allowances')));

  for (const [kind, create] of Object.entries({ threads: open, messages: send })) {
    test(`a member may create ${HOURLY_ALLOWANCES[kind]} ${kind} in an hour`, async () => {
      const path = allowancePath(owner.id, kind);
      await db.doc(path).set({ memberId: owner.id, count: HOURLY_ALLOWANCES[kind] - 1 });
      await assertFails(create({ isUncounted: true }));
      await assertSucceeds(create());
      await assertFails(create());
      await assertFails(setDoc(doc(own, path), { memberId: owner.id, count: 1, spentOn: '' }));
      await assertFails(deleteDoc(doc(own, path)));
    });
  }

  test("one count pays for one message, and nobody counts for someone else or for the server's kinds", async () => {
    const [first, second] = [0, 1].map(() => doc(own, 'threads', thread.id, 'messages', randomUUID()));
    const paidBatch = () => spend(own, 'messages', owner.id, first).set(first, messageOf(thread.id));
    await assertFails(paidBatch().set(second, messageOf(thread.id)).commit());
    await assertSucceeds(paidBatch().commit());
    await assertFails(spend(own, 'messages', other.id, second).commit());
    await assertFails(spend(own, 'cardStarts', owner.id, second).commit());
  });

  test('a thread is closed to other members, strangers and the signed-out', async () => {
    for (const person of [other, { id: 'stranger', role: 'staff' }, null])
      await tryEverything(firestoreOf(person), assertFails);
    await tryEverything(own, assertSucceeds);
  });

  test("signing with one's own id opens no one else's thread", async () => {
    const theirs = { as: firestoreOf(other), memberId: other.id };
    await assertFails(send(theirs));
    await assertFails(open({ ...theirs, id: thread.id }));
    await assertFails(open({ as: firestoreOf({ id: 'stranger', role: 'member' }), memberId: 'stranger' }));
    await assertSucceeds(open(theirs));
  });

  test('staff read every thread, and write only through the server', async () => {
    const as = firestoreOf(staff);
    for (const read of [readThread, readMessages]) await assertSucceeds(read({ as }));
    for (const memberId of [owner.id, staff.id]) {
      await assertFails(open({ as, memberId }));
      for (const senderRole of ['member', 'staff']) await assertFails(send({ as, memberId, senderRole }));
    }
  });

  for (const [field, value] of Object.entries({
    status: 'inactive',
    mustChangePassword: true,
    sessionsValidFrom: 4e9,
  })) {
    test(`the owner is shut out while ${field} is ${value}`, async () => {
      await db.doc(`members/${owner.id}`).update({ [field]: value });
      await tryEverything(own, assertFails);
      await db.doc(`members/${owner.id}`).update({ [field]: owner[field] });
      await tryEverything(own, assertSucceeds);
    });
  }

  test('a member whose deletion is pending can still reach support', async () => {
    const [leaver] = await addMembers([{ status: 'deletion_pending' }]);
    await assertSucceeds(open({ as: firestoreOf(leaver), memberId: leaver.id }));
  });

  test('nothing that was sent can be changed or removed', async () => {
    const id = randomUUID();
    await assertSucceeds(open({ id }));
    await assertFails(open({ id }));
    await assertFails(send({ id, to: id }));
    await assertFails(updateDoc(doc(own, 'threads', id), { status: 'closed' }));
    await assertFails(deleteDoc(doc(own, 'threads', id, 'messages', id)));
    await assertFails(deleteDoc(doc(own, 'threads', id)));
  });

  test('a new thread is open, dated by the server, well formed and has a first message', async () => {
    const faults = [
      { status: 'answered' },
      { updatedAt: new Date(2099, 0) },
      { waitingSince: new Date(2001, 0) },
      { announcedAt: new Date(2099, 0) },
      { category: 'gossip' },
      { subject: ' ' },
      { subject: 'ş'.repeat(LIMITS.lineLength + 1) },
      { memberId: other.id },
      { isEmpty: true },
      { id: 'an id that no action would accept' },
    ];
    for (const fault of faults) await assertFails(open(fault));
    for (const category of Object.keys(THREAD_CATEGORIES))
      await assertSucceeds(open({ category, subject: 'ş'.repeat(LIMITS.lineLength) }));
  });

  test('a message has 1 to 2,000 characters', async () => {
    for (const text of ['', ' \n', 7, 'ğ'.repeat(LIMITS.messageLength + 1)]) await assertFails(send({ text }));
    for (const text of ['7', 'ğ'.repeat(LIMITS.messageLength)]) await assertSucceeds(send({ text }));
  });

  test("a message cannot pose as the agency's, choose its time or stray from its thread", async () => {
    const faults = [
      { senderRole: 'staff' },
      { sentAt: new Date(2099, 0) },
      { memberId: other.id },
      { threadId: randomUUID() },
      { to: randomUUID() },
      { extra: true },
    ];
    for (const fault of faults) await assertFails(send(fault));
    await assertSucceeds(send());
  });

  test("an image must be one of the member's own support files", async () => {
    const imageKey = `members/${owner.id}/support/${randomUUID()}`;
    for (const wrong of [
      imageKey.replace(owner.id, other.id),
      imageKey.replace('support', 'contract'),
      `${imageKey}/..`,
    ])
      await assertFails(send({ imageKey: wrong }));
    await assertSucceeds(send({ imageKey }));
  });
});
