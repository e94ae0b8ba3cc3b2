import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { deleteField, doc, serverTimestamp, updateDoc } from 'firebase/firestore';
import { MEASUREMENT_FIELDS, MEASUREMENTS } from '../../functions/shared/measurements/catalogue.js';
import { POLAROID_SLOTS } from '../../functions/shared/polaroids.js';
import { buildProfileUpdate, keepUnknownEntries } from '../../functions/shared/profile.js';
import { PLATFORMS } from '../../functions/shared/socials.js';
import { WORK_LISTS } from '../../functions/shared/talents.js';
import { db, readRecord } from '../support/database.js';
import { addMembers } from '../support/people.js';
import { assertFails, assertSucceeds, firestoreOf } from '../support/rules.js';
import { resetAgency } from '../support/stack.js';

const FILE = '0123456789abcdef';
const largest = ({ max, maxLength, options }) => max ?? (options ? Object.keys(options).at(-1) : 'X'.repeat(maxLength));
const socialsOf = (handle) => Object.keys(PLATFORMS).map((platform) => ({ platform, handle }));

const GUARDIAN = { name: 'Ayşe Yıldırım', phone: '+905012345600', email: 'ayse@example.com' };

const FULL_SECTIONS = {
  personal: { fullName: 'Ş'.repeat(100), birthDate: '2000-01-01', gender: 'female' },
  contact: { phone: '+905012345678', email: "o'neil+casting@mail.example.com" },
  address: { address: { line: 'ğ'.repeat(200), district: 'Kadıköy', city: 'İstanbul', postcode: '34710' } },
  socials: { socials: socialsOf('日本語.ipek_ışık') },
  guardian: { guardian: GUARDIAN },
  work: {
    ...Object.fromEntries(Object.entries(WORK_LISTS).map(([field, labels]) => [field, Object.keys(labels)])),
    showreelUrl: `https://example.com/${'a'.repeat(1980)}`,
  },
  measurements: {
    ...Object.fromEntries(MEASUREMENT_FIELDS.map((field) => [field, largest(MEASUREMENTS[field])])),
    sizeChart: 'men',
  },
};

let member;
let own;
const write = (update) => updateDoc(own, { updatedAt: serverTimestamp(), ...update });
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

  test('every edit carries the time, or staff would never hear of it', async () => {
    await assertFails(updateDoc(own, { phone: '+905012345611' }));
    await assertSucceeds(write({ phone: '+905012345611' }));
  });

  test('a name is one visible line with a sort key, and nobody is born in a later year', async () => {
    const hidden = [
      '\u200b',
      '\u3164',
      '\u2800',
      '...',
      'Can\nDemir',
      'Can\rDemir',
      'Can\u2028Demir',
      'Can\u202eDemir',
    ];
    for (const fullName of hidden) await assertFails(write({ fullName, sortKey: 'a' }));
    for (const fullName of ["Zoë O'Neil-Çağ", '李娜', 'علی\u200cرضا']) await assertSucceeds(save({ fullName }));
    await refusesButAllows({ sortKey: '' }, { sortKey: 'a' }, write);
    const year = new Date().getUTCFullYear();
    await refusesButAllows({ birthDate: `${year + 1}-01-01` }, { birthDate: `${year}-01-01` });
  });

  test('a guardian, the work lists and the showreel must be well formed', async () => {
    for (const fault of [{ email: 'a@example.com, b@example.com' }, { phone: '0501' }, { name: 'A\nB' }, { age: 40 }])
      await refusesButAllows({ guardian: { ...GUARDIAN, ...fault } }, { guardian: GUARDIAN });
    await assertSucceeds(save({ guardian: { name: '', phone: GUARDIAN.phone, email: null } }));
    await assertSucceeds(save({ guardian: null }));
    for (const [field, labels] of Object.entries(WORK_LISTS)) {
      const [first] = Object.keys(labels);
      for (const fault of [[first, 'juggling'], first, Array(31).fill(first)])
        await refusesButAllows({ [field]: fault }, { [field]: [first] });
    }
    await refusesButAllows({ showreelUrl: 'javascript:alert(1)' }, { showreelUrl: 'https://example.com/reel' });
  });

  test('an entry of a later release blocks no edit, and survives it', async () => {
    const newer = { socials: [{ platform: 'threads', handle: 'ipek' }], skills: ['fencing'] };
    await db.doc(`members/${member.id}`).update(newer);
    const x = { platform: 'x', handle: 'ipek' };
    await save(keepUnknownEntries({ socials: [x], skills: ['yoga'] }, newer));
    const { socials, skills } = await readRecord(`members/${member.id}`);
    assert.deepEqual({ socials, skills }, { socials: [x, ...newer.socials], skills: ['yoga', 'fencing'] });
  });

  test("a polaroid is one of the member's own polaroid files, in a known slot, and not dated ahead", async () => {
    const key = `members/${member.id}/polaroid/${FILE}`;
    const inFace = (face) => ({ polaroids: { face } });
    await assertSucceeds(
      save({ polaroids: Object.fromEntries(Object.keys(POLAROID_SLOTS).map((slot) => [slot, { key }])) }),
    );
    for (const other of [`members/other/polaroid/${FILE}`, key.replace('polaroid', 'contract'), null])
      await refusesButAllows(inFace({ key: other }), inFace({ key }));
    await refusesButAllows({ polaroids: { back: { key } } }, inFace(null));
    await refusesButAllows(inFace({ key, takenAt: Date.now() + 1e7 }), inFace({ key, takenAt: Date.now() - 1e9 }));
  });

  test("a photo must be one of the member's own photo files", async () => {
    const photoKey = `members/${member.id}/photo/${FILE}`;
    await refusesButAllows({ photoKey: `members/other/photo/${FILE}` }, { photoKey });
    await refusesButAllows({ photoKey: photoKey.replace('photo', 'contract') }, { photoKey: null });
  });
});
