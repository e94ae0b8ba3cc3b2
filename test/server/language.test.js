import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { doc, serverTimestamp, updateDoc } from 'firebase/firestore';
import { answerMember } from '../../functions/areas.js';
import { addMembers } from '../support/people.js';
import { assertFails, assertSucceeds, firestoreOf } from '../support/rules.js';
import { resetAgency } from '../support/stack.js';

beforeEach(resetAgency);

test('callers at the same moment are each refused in their own language', async () => {
  const [member] = await addMembers([{}]);
  const token = { uid: member.id, role: 'member', auth_time: Date.now() / 1000 };
  const refusalIn = (language, id) =>
    answerMember({ auth: { token }, data: { action: 'markNotificationRead', input: { id }, language } }).catch(
      ({ message }) => message,
    );
  const calls = [
    ['tr', 'gone'],
    ['en', 'gone'],
    ['tr', '/'],
    ['en', '/'],
    ['de', 'gone'],
    [undefined, 'gone'],
  ];
  assert.deepEqual(await Promise.all(calls.map((call) => refusalIn(...call))), [
    'Bu bildirim artık yok.',
    'This notification no longer exists.',
    'Bu kayıt bulunamadı.',
    'This record cannot be found.',
    'This notification no longer exists.',
    'This notification no longer exists.',
  ]);
});

test('only a member writes their own language, and only one that Kulis speaks', async () => {
  const [member, other, staff] = await addMembers([{}, {}, { role: 'staff' }]);
  const choose = (person, language) =>
    updateDoc(doc(firestoreOf(person), 'members', member.id), { language, updatedAt: serverTimestamp() });
  await assertFails(choose(other, 'tr'));
  await assertFails(choose(staff, 'tr'));
  await assertFails(choose(member, 'de'));
  await assertSucceeds(choose(member, 'tr'));
});
