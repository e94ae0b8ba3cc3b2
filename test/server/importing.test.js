import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';
import { runSweep, staffActions } from '../../functions/areas.js';
import { speaking } from '../../functions/core/speaking.js';
import { guessColumns } from '../../functions/importing/guessColumns.js';
import { openFile } from '../../functions/importing/openFile.js';
import { readRosterFile } from '../../functions/importing/readRosterFile.js';
import { resumeImports, runImport } from '../../functions/importing/runImport.js';
import { rebuildRosterIndex } from '../../functions/roster/rosterIndex.js';
import { MINUTE_MS } from '../../functions/shared/days.js';
import { LANGUAGE_CODES } from '../../functions/shared/language.js';
import { unpackEntries } from '../../functions/shared/roster/entries.js';
import { db, readAll, readRecord } from '../support/database.js';
import { readEverything } from '../support/everything.js';
import { actAs, addMembers, addStaff } from '../support/people.js';
import { IDENTITY_NUMBER, sampleRoster } from '../support/sampleRoster.js';
import { eventually, resetAgency, urlOf } from '../support/stack.js';
import { withoutTriggers } from '../support/triggers.js';

const ECE = { fullName: 'Ece Örnek', email: 'ece@example.com' };
const NOBODY = { created: 0, updated: 0, unchanged: 0, refused: 0 };
const later = () => new Date(Date.now() + 5 * MINUTE_MS);
const peopleIn = async (bytes) => (await readRosterFile(bytes)).rows.map(({ member }) => member);
const listMembers = async () => (await readAll('members')).filter(({ role }) => role === 'member');
const readRoster = async () => (await readAll('rosterParts')).flatMap(({ bytes }) => unpackEntries(bytes));

const everyBatch = Object.getPrototypeOf(db.batch());

function crash() {
  throw new Error('killed');
}

let staff;

/** A job that no trigger runs. */
async function storeJob(people) {
  const { id } = await withoutTriggers(() => actAs(staff, 'startImport', { people }));
  return db.doc(`imports/${id}`).get();
}

/** Lets `meanwhile` happen just before the next call of a method. */
function interrupt(context, owner, method, meanwhile) {
  const original = owner[method];
  async function delayed(...args) {
    await Promise.resolve().then(meanwhile);
    return original.apply(this, args);
  }
  context.mock.method(owner, method, delayed, { times: 1 });
}

/** Gives the finished import's counts. */
async function importPeople(people, choices) {
  const { id } = await actAs(staff, 'startImport', { people, ...choices });
  return eventually(async () => {
    const { status, counts } = await readRecord(`imports/${id}`);
    assert.equal(status, 'done');
    return counts;
  });
}

async function fileFrom(action, language, input) {
  const { base64 } = await speaking(language, () => staffActions[action].run({ input, now: new Date() }));
  return Buffer.from(base64, 'base64');
}

describe('importing members', () => {
  beforeEach(async () => {
    await resetAgency();
    staff = await addStaff();
  });

  test('opening a file stores nothing', async () => {
    const before = await readEverything();
    const { sheets, accounts } = await actAs(staff, 'openImportFile', { base64: sampleRoster(3).toString('base64') });
    assert.deepEqual([sheets[0].lines.length, accounts.length], [3, 1]);
    assert.deepEqual(await readEverything(), before);
  });

  test('members arrive uninvited, unconfirmed and unmailed, and the same file adds nobody twice', async () => {
    const [people, requestId] = [await peopleIn(sampleRoster(3)), randomUUID()];
    assert.deepEqual(await importPeople(people, { requestId }), { ...NOBODY, created: 3 });
    assert.deepEqual(await importPeople(people, { requestId }), { ...NOBODY, created: 3 });
    assert.deepEqual(await importPeople(people), { ...NOBODY, unchanged: 3 });

    const members = await listMembers();
    assert.deepEqual(
      members.map(({ invitation, language, waistCm, measuredAt }) => [invitation, language, waistCm, measuredAt]),
      Array(3).fill(['none', 'tr', 60, undefined]),
    );
    await runSweep(later());
    assert.deepEqual(await (await fetch(urlOf('mailbox'))).json(), []);
    assert.ok(!JSON.stringify(await readEverything()).includes(IDENTITY_NUMBER));
  });

  test('an import never makes staff, changes staff or sets a field of the server', async () => {
    for (const extra of [{ role: 'staff' }, { mustChangePassword: false }, { measuredAt: 1 }, { photoKey: 'a' }]) {
      await assert.rejects(importPeople([{ ...ECE, ...extra }]), { code: 'invalid-argument' });
    }
    const file = `Name;Email;Role;Height\nEce;ece@example.com;staff;175\n${staff.fullName};${staff.email};member;175`;
    assert.deepEqual(await importPeople(await peopleIn(Buffer.from(file))), { ...NOBODY, created: 1, unchanged: 1 });
    assert.deepEqual(
      (await listMembers()).map(({ email }) => email),
      ['ece@example.com'],
    );
  });

  test('sheets that staff tick past the limit are refused with what to do', async () => {
    await assert.rejects(importPeople(Array(5001).fill(ECE)), /more than 5,000 rows. Split it/);
  });

  test('a member who is here is filled in, or overwritten if staff choose', async () => {
    const [{ id }] = await addMembers([{ ...ECE, heightCm: 170, birthDate: `${new Date().getFullYear() - 15}-01-01` }]);
    const people = [
      { ...ECE, heightCm: 172, size: '36', braSize: '75B' },
      { ...ECE, fullName: 'Naz Örnek' },
    ];
    const sizesNow = () =>
      readRecord(`members/${id}`).then(({ heightCm, size, braSize }) => [heightCm, size, braSize ?? null]);
    assert.deepEqual(await importPeople(people), { ...NOBODY, updated: 1, refused: 1 });
    assert.deepEqual(await sizesNow(), [170, '36', null]);
    await importPeople(people, { overwrites: true });
    assert.deepEqual(await sizesNow(), [172, '36', null]);
  });

  test("a key size from the file does not inherit the member's confirmation", async () => {
    const [{ id }] = await addMembers([{ ...ECE, heightCm: 170, measuredAt: new Date(), confirmedBy: 'member' }]);
    const isConfirmedAfter = async (sizes) => {
      await importPeople([{ ...ECE, ...sizes }], { overwrites: true });
      return Boolean((await readRecord(`members/${id}`)).measuredAt);
    };
    assert.equal(await isConfirmedAfter({ heightCm: 170, headCm: 55 }), true);
    assert.equal(await isConfirmedAfter({ heightCm: 172 }), false);
  });

  test('after a crash, two runs at once finish the import with no second account', async (context) => {
    const people = await peopleIn(sampleRoster(300));
    const job = await storeJob(people);
    context.mock.method(everyBatch, 'commit').mock.mockImplementationOnce(crash, 1);
    await assert.rejects(runImport(job), /killed/);
    assert.equal((await listMembers()).length, 250);
    await assert.rejects(actAs(staff, 'startImport', { people }), /being imported/);
    await assert.rejects(actAs(staff, 'createAccount', { ...ECE, role: 'member' }), /being imported/);

    await Promise.all([resumeImports(later()), runImport(job)]);
    const { status, counts } = await readRecord(job.ref.path);
    assert.deepEqual([status, counts, (await listMembers()).length], ['done', { ...NOBODY, created: 300 }, 300]);
    assert.equal((await readRoster()).length, 301);
  });

  test('what a member saves while her row is on its way is not overwritten', async (context) => {
    const [{ id }] = await addMembers([ECE]);
    const job = await storeJob([{ ...ECE, heightCm: 172, size: '36' }]);
    const save = () => actAs(staff, 'editMember', { memberId: id, changes: { heightCm: 175 } });
    interrupt(context, everyBatch, 'commit', save);
    await runImport(job);
    const { heightCm, size } = await readRecord(`members/${id}`);
    assert.deepEqual([heightCm, size], [175, '36']);
    assert.deepEqual((await readRecord(job.ref.path)).counts, { ...NOBODY, updated: 1 });
  });

  test('newcomers reach open rosters in a new edition, and not as changes to fetch one by one', async () => {
    await runSweep(new Date());
    const before = await readRecord('rosterIndex/head');
    await importPeople(await peopleIn(sampleRoster(300)));
    const [{ edition, since }, packed] = [await readRecord('rosterIndex/head'), await readRoster()];
    assert.notEqual(edition, before.edition);
    const { docs: changed } = await db.collection('members').where('updatedAt', '>', since).get();
    assert.ok(changed.every(({ id }) => id === staff.id));

    await rebuildRosterIndex();
    assert.equal(packed.length, 301);
    const byId = (entries) => Object.fromEntries(entries.map((entry) => [entry.id, entry]));
    assert.deepEqual(byId(packed), byId(await readRoster()));
  });

  test('a newcomer who is edited or erased before the import ends is not put back in the roster', async (context) => {
    const job = await storeJob([ECE, { fullName: 'Naz Örnek', email: 'naz@example.com' }]);
    interrupt(context, db, 'runTransaction', async () => {
      const [edited, erased] = await listMembers();
      await actAs(staff, 'editMember', { memberId: edited.id, changes: { fullName: 'Ada Acar' } });
      await db.doc(`members/${erased.id}`).delete();
    });
    await runImport(job);
    assert.deepEqual(
      (await readRoster()).map(({ fullName }) => fullName),
      ['Ada Acar', staff.fullName],
    );
  });

  test('an import that keeps failing is given up, and its rows are dropped', async (context) => {
    const { id } = await storeJob([ECE]);
    context.mock.method(everyBatch, 'create', crash, { times: 3 });
    for (let sweep = 0; sweep < 3; sweep += 1) await assert.rejects(resumeImports(later()), /killed/);
    await resumeImports(later());
    assert.equal((await readRecord(`imports/${id}`)).status, 'stopped');
    assert.ok(!JSON.stringify(await readEverything()).includes(ECE.email));
  });

  test("Kulis's own exports and template read back, in both languages", async () => {
    const exported = {
      ...{ ...ECE, gender: 'female', phone: '+447911123456', heightCm: 178, chestCm: 84, waistCm: 60.5, hipsCm: 89 },
      ...{ size: '36/38', shoeSize: 38.5, inseamCm: 84, neckCm: 31, jeansWaist: 26, jeansLength: 32, braSize: '75B' },
      ...{ hairColor: 'auburn', eyeColor: 'amber', marks: '- ankle', talents: ['model', 'host'], skills: ['riding'] },
    };
    const [{ id }] = await addMembers([exported]);
    for (const language of LANGUAGE_CODES) {
      for (const format of ['csv', 'xlsx']) {
        assert.deepEqual(await peopleIn(await fileFrom('exportRoster', language, { format, memberIds: [id] })), [
          exported,
        ]);
      }
      const [{ lines }] = await openFile(await fileFrom('makeImportTemplate', language));
      assert.deepEqual(
        guessColumns(lines[0].cells, []).filter(({ field }) => !field),
        [],
      );
    }
  });
});
