import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { seedAgency } from '../../dev/seed/index.js';
import { memberData, runSweep } from '../../functions/areas.js';
import { queueMail } from '../../functions/mail/outbox.js';
import { logMeasurementChange } from '../../functions/measurements/measurementLog.js';
import { DAY_MS } from '../../functions/shared/days.js';
import { receiveMessage } from '../../functions/support/receiveMessage.js';
import { db, readRecord } from '../support/database.js';
import { askForDeletion } from '../support/deletion.js';
import { findTraces, readEverything, readOnceQuiet } from '../support/everything.js';
import { deliverWebhook, webhookFor } from '../support/gateway.js';
import { mailTo } from '../support/mailbox.js';
import { actAs } from '../support/people.js';
import { addFile } from '../support/sampleFiles.js';
import { resetAgency } from '../support/stack.js';

const EVERY_KIND = `allowances auth balances bookings contracts credentials daysOff deletionRequests files files/chunks
  files/previews freshnessRequests installmentPlans invitations ledger members members/measurementLog
  members/ownProjects notifications nutrition offers outbox projects rosterIndex rosterParts shoots staffNotes sweeps threads
  threads/messages`.split(/\s+/);

const kindOf = (path) => path.replace(/\/[^/]+(\/|$)/g, '$1');

/** What the sample agency's main member lacks. Gives the id of a card payment that they cancelled. */
async function addRareRecords({ staff, member, members }) {
  const payment = await actAs(member, 'startCardPayment', { amount: '1' });
  await actAs(member, 'cancelCardPayment', { id: payment.id });
  await actAs(staff, 'rejectDeletion', { id: await askForDeletion(member), reason: `${member.fullName} stays.` });

  const batch = db.batch();
  const unsent = { key: 'unsent', letter: 'notice', now: new Date(Date.now() + DAY_MS) };
  queueMail(batch, { ...unsent, memberIds: [member.id, members[1].id] });
  queueMail(batch, { ...unsent, memberIds: [staff.id], facts: { aboutMemberId: member.id } });
  batch.set(db.doc('sweeps/paused'), { resumeAfter: member.id });
  // More than one commit erases.
  for (let count = 0; count < 120; count += 1) batch.set(db.collection('notifications').doc(), { memberId: member.id });
  await batch.commit();
  return payment.id;
}

async function prepareErasure() {
  await resetAgency();
  const sample = await seedAgency();
  const paymentId = await addRareRecords(sample);
  const id = await askForDeletion(sample.member);
  const now = new Date();
  await runSweep(now);
  const before = await readOnceQuiet();
  assert.deepEqual([...new Set(findTraces(before, sample.member).map(kindOf))].sort(), EVERY_KIND);
  return { ...sample, id, paymentId, now, before };
}

/** All that may still be on its way when an erasure begins or ends. */
async function arriveLate({ staff, member, threadId, paymentId }) {
  const memberId = member.id;
  const { readTime: at } = await db.doc(`members/${memberId}`).get();
  await receiveMessage({ id: 'late', threadId, memberId, senderRole: 'member', sentAt: at });
  await logMeasurementChange({ id: 'late', at, memberId, before: { waistCm: 60 }, after: { waistCm: 61 } });
  assert.equal(await deliverWebhook(await webhookFor(paymentId, { state: 'succeeded' })), 200);
  const isGone = /being erased|no longer exists/;
  await assert.rejects(addFile(memberId, 'photo'), isGone);
  await assert.rejects(actAs(staff, 'replyToThread', { threadId, lastSeenId: threadId, text: 'Goodbye' }), isGone);
}

async function assertErased({ member, id, before }) {
  const after = await readEverything();
  assert.deepEqual(findTraces(after, member), []);

  const requestPath = `deletionRequests/${id}`;
  const { closedAt, ...request } = after[requestPath];
  assert.deepEqual(request, { status: 'done', requestedAt: before[requestPath].requestedAt });
  assert.ok(closedAt >= request.requestedAt);

  const theirs = findTraces(before, member);
  for (const [path, data] of Object.entries(before)) {
    const others = data.memberIds?.filter((memberId) => memberId !== member.id);
    if (path.startsWith('roster')) continue;
    if (!theirs.includes(path)) assert.deepEqual(after[path], data);
    else if (others?.length > 0) assert.deepEqual(after[path].memberIds, others);
  }
  const confirmations = (await mailTo(member.email)).filter(({ subject }) => subject === 'Kulis hesabınız silindi');
  assert.equal(confirmations.length, 1);
}

async function cutOffAfter(stepCount, erase) {
  memberData.splice(stepCount, 0, { erase: () => Promise.reject(new Error('Cut off')) });
  await assert.rejects(erase, /Cut off/).finally(() => memberData.splice(stepCount, 1));
}

/** What keeps Kulis running, and says nothing of a person that the rest does not. */
const BOOKKEEPING = /^(allowances|auth|credentials|files|outbox|roster|sweeps)/;

async function assertExported({ staff, member, members, before }) {
  const [own, formal] = [
    await actAs(member, 'exportOwnData'),
    await actAs(staff, 'exportMemberData', { memberId: member.id }),
  ];
  const { staffNotes, ...shared } = formal.records;
  assert.equal(staffNotes.length, 1);
  assert.deepEqual(own.records, shared);

  const json = JSON.stringify(formal);
  const theirs = findTraces(before, member);
  assert.deepEqual(
    theirs.filter(
      (path) => !BOOKKEEPING.test(path) && !before[path].aboutMemberId && !json.includes(path.split('/').at(-1)),
    ),
    [],
  );
  assert.deepEqual(
    own.fileKeys.sort(),
    theirs
      .filter((path) => kindOf(path) === 'files')
      .map((path) => before[path].key)
      .sort(),
  );
  assert.deepEqual(
    members.slice(1).filter(({ id }) => json.includes(id)),
    [],
  );
  assert.match(own.records.profile[0].createdAt, /^\d{4}-.+Z$/);
}

describe('erasing a member who has data of every kind', () => {
  test("removes what the export held, leaves no trace and changes no one else's data, whatever arrives late", async () => {
    const erasure = await prepareErasure();
    await assertExported(erasure);
    const complete = () => actAs(erasure.staff, 'completeDeletion', { id: erasure.id });
    await complete();
    await arriveLate(erasure);
    await complete();
    await assertErased(erasure);
  });

  test('is finished by the sweep after a cut at each step, and nothing is added meanwhile', async () => {
    const erasure = await prepareErasure();
    const { staff, member, id, now } = erasure;
    await cutOffAfter(0, () => actAs(staff, 'completeDeletion', { id }));

    const marked = await readEverything();
    await arriveLate(erasure);
    await assert.rejects(askForDeletion(member), /Account inactive/);
    await assert.rejects(actAs(staff, 'rejectDeletion', { id, reason: 'Too late' }), /being erased/);
    await assert.rejects(actAs(staff, 'reactivateAccount', { memberId: member.id }), /being erased/);
    assert.deepEqual(await readEverything(), marked);

    for (let stepCount = 1; stepCount <= memberData.length; stepCount += 1) {
      await cutOffAfter(stepCount, () => runSweep(now));
      assert.equal((await readRecord(`deletionRequests/${id}`)).status, 'pending');
    }
    await runSweep(now);
    await assertErased(erasure);
  });
});
