import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';
import { doc, getDoc } from 'firebase/firestore';
import { db, readAll, readRecord } from '../support/database.js';
import { actAs, addMembers } from '../support/people.js';
import { assertFails, assertSucceeds, firestoreOf } from '../support/rules.js';
import { resetAgency } from '../support/stack.js';

describe("what staff keep on a member's file", () => {
  let member;
  let staff;
  const saveNote = (input, person = staff) => actAs(person, 'saveStaffNote', { memberId: member.id, ...input });
  const edit = (changes) => actAs(staff, 'editMember', { memberId: member.id, changes });

  beforeEach(async () => {
    await resetAgency();
    [member, staff] = await addMembers([{ skills: ['fencing'] }, { role: 'staff' }]);
  });

  test("a note is saved once for a repeated request, and never over a colleague's", async () => {
    const first = { text: 'Salı günleri derste.', requestId: randomUUID() };
    assert.deepEqual(await saveNote(first), await saveNote(first));
    await assert.rejects(saveNote({ text: 'Ehliyeti var.' }), ({ details }) => details.reason === 'stale');
    await saveNote({ text: 'Salı günleri derste. Ehliyeti var.', revision: 1 });
    assert.equal((await readRecord(`staffNotes/${member.id}`)).revision, 2);
    assert.ok(!JSON.stringify(await readAll('receipts')).includes(member.id));
  });

  test('its member cannot write, read or download it, even after joining the staff', async () => {
    await saveNote({ text: 'Geç kalıyor.' });
    await assert.rejects(saveNote({ text: '', revision: 1 }, member), /Only agency staff/);
    assert.doesNotMatch(JSON.stringify(await actAs(member, 'exportOwnData')), /Geç kalıyor/);
    assert.match(JSON.stringify(await actAs(staff, 'exportMemberData', { memberId: member.id })), /Geç kalıyor/);

    await db.doc(`members/${member.id}`).update({ role: 'staff' });
    const readAs = (person) => getDoc(doc(firestoreOf(person), 'staffNotes', member.id));
    await assertFails(readAs({ ...member, role: 'staff' }));
    await assertSucceeds(readAs(staff));
  });

  test("a guardian and work lists are stored tidy, beside a later release's entries", async () => {
    await edit({
      guardian: { name: ' Ayşe  Işık ', phone: '0501 234 56 00', email: '' },
      skills: ['yoga', 'dance', 'yoga'],
    });
    const { guardian, skills } = await readRecord(`members/${member.id}`);
    assert.deepEqual(guardian, { name: 'Ayşe Işık', phone: '+905012345600', email: null });
    assert.deepEqual(skills, ['dance', 'yoga', 'fencing']);
    await assert.rejects(edit({ talents: ['astronaut'] }), /Choose one from the list/);
  });

  test("two staff who each change one of the agency's details both keep theirs", async () => {
    await actAs(staff, 'saveAgencyContact', { changes: { phone: '0212 234 56 78' } });
    await actAs(staff, 'saveAgencyContact', { changes: { email: 'Booking@Example.com' } });
    await assert.rejects(actAs(staff, 'saveAgencyContact', { changes: { whatsapp: '0501' } }), /too short/);
    const { phone, whatsapp, email } = await readRecord('agency/contact');
    assert.deepEqual([phone, whatsapp, email], ['+902122345678', null, 'booking@example.com']);
  });
});
