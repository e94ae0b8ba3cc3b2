import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { deleteField, doc, serverTimestamp, updateDoc } from 'firebase/firestore';
import { MEASUREMENT_FIELDS, MEASUREMENTS } from '../../functions/shared/measurements/catalogue.js';
import { buildProfileUpdate } from '../../functions/shared/profile.js';
import { PLATFORMS } from '../../functions/shared/socials.js';
import { readRecord } from '../support/database.js';
import { addMembers } from '../support/people.js';
import { assertFails, assertSucceeds, firestoreOf } from '../support/rules.js';
import { resetAgency } from '../support/stack.js';

const FILE = '0123456789abcdef';
const largest = ({ max, maxLength, options }) => max ?? (options ? Object.keys(options).at(-1) : 'X'.repeat(maxLength));
const socialsOf = (handle) => Object.keys(PLATFORMS).map((platform) => ({ platform, handle }));

const FULL_SECTIONS = {
  personal: { fullName: 'Ş'.repeat(100), birthDate: '2000-01-01', gender: 'female' },
  contact: { phone: '+905012345678', email: "o'neil+casting@mail.example.com" },
  address: { address: { line: 'ğ'.repeat(200), district: 'Kadıköy', city: 'İstanbul', postcode: '34710' } },
  socials: { socials: socialsOf('日本語.ipek_ışık') },
  measurements: {
    ...Object.fromEntries(MEASUREMENT_FIELDS.map((field) => [field, largest(MEASUREMENTS[field])])),
    sizeChart: 'men',
  },
};

let member;
let own;
const write = (update) => updateDoc(own, update);
const save = (changes, options) =>
  write(buildProfileUpdate(changes, { by: 'member', serverTime: serverTimestamp(), ...options }));

async function refusesButAllows(refused, allowed, send = save) {
  await assertFails(send(refused));
  await assertSucceeds(send(allowed));
}

describe('profile rules', () => {
  before(async () => {
    await resetAgency();
    [member] = await addMembers([{}]);
    own = doc(firestoreOf(member), 'members', member.id);
  });

  for (const [section, changes] of Object.entries(FULL_SECTIONS)) {
    test(`a full ${section} section saves on an otherwise full profile`, async () => {
      const { [section]: skipped, ...others } = FULL_SECTIONS;
      const [full] = await addMembers([Object.assign({}, ...Object.values(others))]);
      const update = buildProfileUpdate(changes, { by: 'member', serverTime: serverTimestamp() });
      await updateDoc(doc(firestoreOf(full), 'members', full.id), update);
      const stored = await readRecord(`members/${full.id}`);
      for (const [field, value] of Object.entries(changes)) assert.deepEqual(stored[field], value);
    });
  }

  for (const [field, { min, max, maxLength, options, refreshes }] of Object.entries(MEASUREMENTS)) {
    test(`${field} is held to the catalogue`, async () => {
      if (max) {
        await refusesButAllows({ [field]: min - 1 }, { [field]: min });
        await refusesButAllows({ [field]: max + 1 }, { [field]: max });
        await assertFails(save({ [field]: String(min) }));
      }
      if (maxLength) await refusesButAllows({ [field]: 'X'.repeat(maxLength + 1) }, { [field]: 'X'.repeat(maxLength) });
      for (const option of Object.keys(options ?? {}))
        await refusesButAllows({ [field]: `${option}ish` }, { [field]: option });

      const undated = write({ [field]: null, measuredBy: 'member' });
      await (refreshes ? assertFails(undated) : assertSucceeds(undated));
      await assertSucceeds(save({ [field]: null }));
    });
  }

  test('height is whole and shoes go in halves', async () => {
    await refusesButAllows({ heightCm: 178.5 }, { heightCm: 178 });
    await refusesButAllows({ shoeSize: 38.3 }, { shoeSize: 38.5 });
  });

  test('a member cannot pass sizes off as the agency’s, or date them', async () => {
    const confirmed = { measuredBy: 'member', measuredAt: serverTimestamp() };
    await refusesButAllows({ ...confirmed, measuredBy: 'staff' }, confirmed, write);
    for (const field of ['measuredAt', 'updatedAt']) {
      await refusesButAllows({ ...confirmed, [field]: new Date(2099, 0) }, confirmed, write);
    }
  });

  test("the server's fields cannot be changed or removed", async () => {
    const attempts = {
      role: 'staff',
      status: 'deletion_pending',
      authUid: 'other',
      signInEmail: 'other@example.com',
      referenceCode: deleteField(),
      setcardKey: `members/${member.id}/setcard/${FILE}`,
      mustChangePassword: true,
      sessionsValidFrom: -1,
      createdAt: new Date(0),
      erasing: true,
      balance: 0,
    };
    for (const [field, value] of Object.entries(attempts))
      await refusesButAllows({ fullName: field, [field]: value }, { fullName: field });
  });

  test('contact details, socials and the address must be well formed', async () => {
    await refusesButAllows({ fullName: ' ' }, { fullName: 'Can' });
    await refusesButAllows({ birthDate: '2000-13-01' }, { birthDate: '2000-12-01' });
    await refusesButAllows({ phone: '05012345678' }, { phone: '+905012345678' });
    await refusesButAllows({ email: 'a@example.com\nbcc:b@example.com' }, { email: 'a@example.com' });
    await refusesButAllows({ socials: socialsOf('two words') }, { socials: socialsOf('oneword') });
    await refusesButAllows(
      { socials: [...socialsOf('a'), { platform: 'x', handle: 'b' }] },
      { socials: socialsOf('a') },
    );
    await refusesButAllows({ address: { planet: 'Mars' } }, { address: { city: 'Mardin' } });
  });

  test("a photo must be one of the member's own photo files", async () => {
    const photoKey = `members/${member.id}/photo/${FILE}`;
    await refusesButAllows({ photoKey: `members/other/photo/${FILE}` }, { photoKey });
    await refusesButAllows({ photoKey: photoKey.replace('photo', 'contract') }, { photoKey: null });
  });
});
