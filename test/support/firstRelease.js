// The sample agency as release 1.0.0 stored it, moved in time so that it was stored today.
import { readFileSync } from 'node:fs';
import { dayAt } from '../../functions/core/time.js';
import { DAY_MS, daysBetween, shiftDay } from '../../functions/shared/days.js';
import { auth, db } from './database.js';

const STORED = readFileSync(new URL('../fixtures/firstRelease.json', import.meta.url), 'utf8');

function readFixture() {
  const days = daysBetween(JSON.parse(STORED).storedOn, dayAt(new Date()));
  return JSON.parse(STORED, (key, value) => {
    if (value?.$time) return new Date(Date.parse(value.$time) + days * DAY_MS);
    if (value?.$bytes) return Buffer.from(value.$bytes, 'base64');
    return typeof value === 'string' && /^\d{4}-\d\d-\d\d$/.test(value) ? shiftDay(value, days) : value;
  });
}

/** Gives the fixture's ids and `documents`, with `staff`, `member`, `members` and `invited`, who can all sign in. */
export async function loadFirstRelease() {
  const { ids, accounts, documents } = readFixture();
  const password = crypto.randomUUID();
  for (const { customClaims, ...account } of accounts) {
    await auth.createUser({ ...account, password });
    await auth.setCustomUserClaims(account.uid, customClaims);
  }
  const batch = db.batch();
  for (const [path, data] of Object.entries(documents)) batch.set(db.doc(path), data);
  await batch.commit();

  const person = (id) => ({ ...documents[`members/${id}`], id, password });
  const members = ids.memberIds.map(person);
  return { ...ids, documents, members, member: members[0], staff: person(ids.staffId), invited: person(ids.invitedId) };
}
