import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { doc, serverTimestamp, updateDoc } from 'firebase/firestore';
import { KEY_MEASUREMENTS, MEASUREMENTS, perMeasurement } from '../../functions/shared/measurements/catalogue.js';
import { buildProfileUpdate } from '../../functions/shared/profile.js';
import { readRecord } from '../support/database.js';
import { actAs, addMembers } from '../support/people.js';
import { assertFails, firestoreOf } from '../support/rules.js';
import { bornYearsAgo, confirmedSizes, daysAgo, KEY_SIZES } from '../support/sizes.js';

const CONFIRMING = { confirmsSizes: true };
const LONG_AGO = daysAgo(200);

/** A new member, and the ways to change them: a raw `write` of their own, and a `save` by them or by staff. */
async function addMember(fields, by = 'member') {
  const [member, staff] = await addMembers([fields, { role: 'staff' }]);
  const own = doc(firestoreOf(member), 'members', member.id);
  const write = (update) => updateDoc(own, { updatedAt: serverTimestamp(), ...update });
  const save = (changes, options) =>
    by === 'member'
      ? write(buildProfileUpdate(changes, { by, serverTime: serverTimestamp(), ...options }))
      : actAs(staff, 'editMember', { memberId: member.id, changes, ...options });
  return { write, save, read: () => readRecord(`members/${member.id}`) };
}

for (const [by, refusal] of Object.entries({ member: /PERMISSION_DENIED/, staff: /key sizes|under 18/ })) {
  describe(`sizes saved by ${by}`, () => {
    test('one new value, or clearing them all, confirms nothing', async () => {
      const { save, read } = await addMember(confirmedSizes(LONG_AGO), by);
      for (const changes of [{ headCm: 55 }, { shoeSize: 40 }, perMeasurement(() => null)]) {
        await save(changes);
        const { measuredAt, confirmedBy, measuredBy } = await read();
        assert.deepEqual([measuredAt.toDate(), confirmedBy, measuredBy], [LONG_AGO, 'staff', by]);
      }
    });

    test('a confirmation needs every key size, and stores who made it', async () => {
      const { save, read } = await addMember(KEY_SIZES, by);
      for (const field of KEY_MEASUREMENTS) await assert.rejects(save({ [field]: null }, CONFIRMING), refusal);
      assert.equal((await read()).measuredAt, undefined);
      await save({}, CONFIRMING);
      const { measuredAt, updatedAt, confirmedBy } = await read();
      assert.deepEqual([measuredAt, confirmedBy], [updatedAt, by]);
    });

    test('a child under six is confirmed without a height or shoe size', async () => {
      const small = { ...KEY_SIZES, heightCm: null, shoeSize: null };
      const six = await addMember({ birthDate: bornYearsAgo(6) }, by);
      await assert.rejects(six.save(small, CONFIRMING), refusal);
      const five = await addMember({ birthDate: bornYearsAgo(6, { days: 1 }) }, by);
      await five.save(small, CONFIRMING);
      assert.equal((await five.read()).confirmedBy, by);
    });

    test('a bra size is refused until the 18th birthday, and goes when a birth date makes a minor', async () => {
      const seventeen = bornYearsAgo(18, { days: 1 });
      const { save, read } = await addMember({ birthDate: seventeen }, by);
      await assert.rejects(save({ braSize: '75B' }), refusal);
      await save({ birthDate: bornYearsAgo(18), braSize: '75B' });
      assert.equal((await read()).braSize, '75B');
      await save({ birthDate: seventeen });
      assert.equal((await read()).braSize, null);
    });
  });
}

test('a member cannot date their sizes, or pass them off as the agency’s', async () => {
  const { write } = await addMember({ ...confirmedSizes(LONG_AGO), braSize: '75B' });
  const confirmed = { measuredAt: serverTimestamp(), confirmedBy: 'member' };
  for (const update of [
    { measuredAt: serverTimestamp() },
    { confirmedBy: 'member' },
    { ...confirmed, measuredAt: new Date(2099, 0) },
    { waistCm: 61 },
    { ...confirmed, size: '', measuredBy: 'member' },
    { birthDate: bornYearsAgo(12) },
  ])
    await assertFails(write(update));
  await write({ ...confirmed, waistCm: 61, measuredBy: 'member' });
});

test('a first "Measure me" saves gender, birth date and every measurement, confirmed, in one write', async () => {
  const largest = ({ max, maxLength, options }) =>
    max ?? (options ? Object.keys(options).at(-1) : 'X'.repeat(maxLength));
  const { save, read } = await addMember({});
  const wearer = { gender: 'female', birthDate: '2000-01-01', sizeChart: 'children' };
  await save({ ...wearer, ...perMeasurement((field) => largest(MEASUREMENTS[field])) }, CONFIRMING);
  assert.equal((await read()).confirmedBy, 'member');
});

test('the rules hold every measurement to the catalogue', async () => {
  const { save } = await addMember({});
  for (const [field, { min, max, maxLength, options = {} }] of Object.entries(MEASUREMENTS)) {
    const pairs = [
      ...(max
        ? [
            [min - 1, min],
            [max + 1, max],
            [String(min), null],
          ]
        : []),
      ...(maxLength
        ? [
            ['X'.repeat(maxLength + 1), 'X'.repeat(maxLength)],
            [36, null],
          ]
        : []),
      ...Object.keys(options).map((option) => [`${option}ish`, option]),
    ];
    for (const [refused, allowed] of pairs) {
      await assert.rejects(save({ [field]: refused }), /PERMISSION_DENIED/, `${field}: ${refused}`);
      await save({ [field]: allowed });
    }
  }
  for (const changes of [{ heightCm: 178.5 }, { shoeSize: 38.3 }, { jeansWaist: 27.5 }])
    await assertFails(save(changes));
  await save({ heightCm: 178, shoeSize: 38.5, jeansWaist: 27 });
});
