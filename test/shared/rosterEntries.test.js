import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mailProblemOf } from '../../functions/shared/member.js';
import { sortKeyOf } from '../../functions/shared/names.js';
import {
  addPhotos,
  applyChanges,
  packEntries,
  packPhotos,
  rosterEntryOf,
  unpackEntries,
} from '../../functions/shared/roster/entries.js';
import { crowd } from '../support/crowd.js';

const members = crowd(0, 1000).map((fields) => ({
  ...fields,
  role: 'member',
  status: 'active',
  sortKey: sortKeyOf(fields.fullName),
  referenceCode: `KLS${[...fields.id].reverse().join('').slice(0, 8).toUpperCase()}`,
  measuredAt: fields.measuredAt.getTime(),
}));

test('entries come out of their packing as they went in, at under 150 bytes each in base64', () => {
  const bare = { id: 'new', fullName: 'Ada "O\'Neil" 李', sortKey: '', birthDate: null, address: { city: '' } };
  const entries = applyChanges([], [bare, ...members]);
  const [packed, photos] = [packEntries(entries), packPhotos(entries)];
  assert.deepEqual(addPhotos(unpackEntries(packed), [photos]), entries);
  assert.ok(Buffer.concat([packed, photos]).toString('base64').length / entries.length < 150);
});

test('an entry holds nothing private, and says whether mail is failing without naming the address', () => {
  const secrets = { weightKg: 57.3, marks: 'Scar', phone: '+905012345678', email: 'ipek@example.com' };
  const address = { line: 'Moda Caddesi 12', city: 'İstanbul' };
  const member = { ...members[0], ...secrets, address, mailProblem: { address: secrets.email, cause: 'unknown' } };
  const stored = JSON.stringify(rosterEntryOf(member));
  assert.deepEqual(
    [...Object.values(secrets), address.line].filter((secret) => stored.includes(secret)),
    [],
  );
  assert.ok(mailProblemOf(rosterEntryOf(member)));
  assert.equal(mailProblemOf(rosterEntryOf({ ...member, email: 'mended@example.com' })), null);
});
