import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { before, describe, test } from 'node:test';
import { collection, deleteDoc, doc, getDoc, getDocs, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { memberActions, staffActions } from '../../functions/areas.js';
import { routeActions } from '../../functions/core/router.js';
import { db } from '../support/database.js';
import { callAction, idTokenOf } from '../support/http.js';
import { addMembers, addPerson } from '../support/people.js';
import { firestoreOf } from '../support/rules.js';
import { resetAgency } from '../support/stack.js';

const FAR_FUTURE = 4e9;

/** Each caller's member document; `claim` is the token's role where it differs. */
const CALLERS = {
  owner: { role: 'member' },
  otherMember: { role: 'member' },
  staff: { role: 'staff' },
  inactive: { role: 'member', status: 'inactive' },
  forcedChange: { role: 'member', mustChangePassword: true },
  endedSession: { role: 'member', sessionsValidFrom: FAR_FUTURE },
  inactiveStaff: { role: 'staff', status: 'inactive' },
  forcedChangeStaff: { role: 'staff', mustChangePassword: true },
  demotedStaff: { role: 'member', claim: 'staff' },
  stranger: { claim: 'staff' },
  signedOut: null,
};
/** These are aimed at the owner's records. The others get their own, which only their state keeps from them. */
const OUTSIDERS = ['otherMember', 'staff', 'inactiveStaff', 'forcedChangeStaff', 'demotedStaff', 'signedOut'];

const OWNER_AND_STAFF = ['owner', 'staff'];
const ALL_ADMITTED = ['owner', 'otherMember', 'staff', 'demotedStaff'];
const rowsOf = (names, access) => Object.fromEntries(names.map((name) => [`${name}/UID`, access]));

/** Who may get a document, list its whole collection and update it. Nobody may create or delete one like it. */
const TABLE = {
  'members/UID': {
    get: ['owner', 'staff', 'inactive', 'forcedChange', 'endedSession', 'stranger'],
    list: ['staff'],
    update: ['owner'],
  },
  'members/UID/measurementLog/entry': { get: OWNER_AND_STAFF, list: OWNER_AND_STAFF },
  'members/UID/ownProjects/project': { get: ['owner'], list: ['owner'] },
  ...rowsOf(
    [
      'freshnessRequests',
      'bookings',
      'daysOff',
      'contracts',
      'offers',
      'ledger',
      'balances',
      'installmentPlans',
      'invitations',
      'nutrition',
      'threads',
      'deletionRequests',
    ],
    { get: OWNER_AND_STAFF, list: ['staff'] },
  ),
  'threads/UID/messages/message': { get: OWNER_AND_STAFF, list: OWNER_AND_STAFF },
  ...rowsOf(['projects', 'shoots', 'outbox'], { get: ['staff'], list: ['staff'] }),
  'imports/job': { get: ['staff'], list: ['staff'] },
  'imports/job/parts/part': {},
  'rosterIndex/head': { get: ['staff'] },
  'rosterParts/0': { get: ['staff'], list: ['staff'] },
  'rosterPhotos/0': { get: ['staff'], list: ['staff'] },
  'staffNotes/UID': { get: ['staff'] },
  'agency/contact': { get: ALL_ADMITTED },
  ...rowsOf(['notifications', 'allowances'], { get: ['owner'] }),
  ...rowsOf(['events', 'perks', 'bankInfo'], { get: ALL_ADMITTED, list: ALL_ADMITTED }),
  ...rowsOf(['credentials', 'receipts', 'mailBells', 'sweeps', 'files', 'files/UID/chunks', 'anythingElse'], {}),
};

const personOf = (id) => CALLERS[id] && { id, role: CALLERS[id].claim ?? CALLERS[id].role };

async function whoMay(attempt, isRefusal) {
  const outcomes = await Promise.all(
    Object.keys(CALLERS).map((name) =>
      attempt(name).then(
        () => name,
        (error) => (isRefusal(error) ? [] : Promise.reject(error)),
      ),
    ),
  );
  return outcomes.flat();
}

describe('who may do what', () => {
  const clients = Object.fromEntries(Object.keys(CALLERS).map((name) => [name, firestoreOf(personOf(name))]));

  before(async () => {
    await resetAgency();
    await addMembers(Object.entries(CALLERS).flatMap(([id, member]) => (member?.role ? [{ id, ...member }] : [])));
    // Server-only paths are left empty: a refusal does not depend on the document, and some would set off triggers.
    const paths = Object.keys(TABLE).filter((path) => TABLE[path].get && path !== 'members/UID');
    const batch = db.batch();
    for (const id of Object.keys(CALLERS).filter((name) => !OUTSIDERS.includes(name))) {
      for (const path of paths) batch.set(db.doc(path.replaceAll('UID', id)), { memberId: id, senderRole: 'staff' });
    }
    await batch.commit();
  });

  test('the table names every collection in the rules', () => {
    const inRules = [...readFileSync('firestore.rules', 'utf8').matchAll(/match \/(\w+)\/\{\w+\} /g)].map(
      ([, name]) => name,
    );
    const inTable = Object.keys(TABLE)
      .filter((path) => TABLE[path].get)
      .map((path) => path.split('/').at(-2));
    assert.deepEqual(inRules.sort(), inTable.sort());
  });

  for (const [path, { get = [], list = [], update = [] }] of Object.entries(TABLE)) {
    test(`${path}: read by ${get.join(', ') || 'nobody'}; updated by ${update.join(', ') || 'nobody'}`, async () => {
      const who = (operation) =>
        whoMay(
          (name) => {
            const id = OUTSIDERS.includes(name) ? 'owner' : name;
            const ref = doc(clients[name], path.replaceAll('UID', id));
            return operation(ref, collection(clients[name], ref.parent.path), id);
          },
          ({ code }) => code === 'permission-denied',
        );
      const found = {
        get: await who((ref) => getDoc(ref)),
        list: await who((ref, all) => getDocs(all)),
        update: await who((ref) => updateDoc(ref, { fullName: 'Changed', updatedAt: serverTimestamp() })),
        create: await who((ref, all, memberId) => setDoc(doc(all), { memberId })),
        remove: await who((ref) => deleteDoc(ref)),
      };
      assert.deepEqual(found, { get, list, update, create: [], remove: [] });
    });
  }

  test('a stranger cannot make themselves a member', async () => {
    await assert.rejects(setDoc(doc(clients.stranger, 'members/stranger'), { role: 'member', status: 'active' }), {
      code: 'permission-denied',
    });
  });

  for (const [actions, staffOnly] of [
    [memberActions, false],
    [staffActions, true],
  ]) {
    for (const action of Object.keys(actions)) {
      const whileForced = ['beginPasswordChange', 'finishPasswordChange'].includes(action)
        ? ['forcedChange', 'forcedChangeStaff']
        : [];
      const allowed = staffOnly ? ['staff'] : ['owner', 'otherMember', 'staff', ...whileForced];

      test(`${action}: open to ${allowed.join(', ')}`, async () => {
        // No action takes this input, so whoever passes the guard stops at the schema.
        async function call(name) {
          const auth = CALLERS[name] && {
            token: { uid: name, role: personOf(name).role, auth_time: Date.now() / 1000 },
          };
          const error = await routeActions(actions, { staffOnly })({ auth, data: { action, input: 'nonsense' } }).catch(
            (thrown) => thrown,
          );
          if (error?.code !== 'invalid-argument') throw error;
        }
        assert.deepEqual(
          await whoMay(call, ({ code }) => ['permission-denied', 'unauthenticated'].includes(code)),
          allowed,
        );
      });
    }
  }

  test('the deployed callables use that guard, and keep their actions apart', async () => {
    const idToken = await idTokenOf(await addPerson());
    const input = { memberId: 'owner' };
    await assert.rejects(callAction(null, 'memberAction', 'finishPasswordChange'), { status: 'UNAUTHENTICATED' });
    await assert.rejects(callAction(idToken, 'staffAction', 'deactivateAccount', input), {
      status: 'PERMISSION_DENIED',
    });
    for (const action of ['deactivateAccount', 'constructor']) {
      await assert.rejects(callAction(idToken, 'memberAction', action, input), { status: 'NOT_FOUND' });
    }
  });
});
