import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { db } from '../../functions/core/admin.js';
import { dayAt } from '../../functions/core/time.js';
import contracts from './contracts.js';
import deletion from './deletion.js';
import events from './events.js';
import freshness from './freshness.js';
import measurements from './measurements.js';
import nutrition from './nutrition.js';
import payments from './payments.js';
import { seedPeople } from './people.js';
import perks from './perks.js';
import setcard from './setcard.js';
import shoots from './shoots.js';
import support from './support.js';

/** Each gets `{ staff, member, members, today }`, works through the real actions, and may give ids to add to the sample. */
const AREAS = [
  measurements,
  freshness,
  setcard,
  shoots,
  contracts,
  payments,
  events,
  perks,
  nutrition,
  support,
  deletion,
];

export async function seedAgency() {
  const sample = { ...(await seedPeople()), today: dayAt(new Date()) };
  for (const seedArea of AREAS) Object.assign(sample, await seedArea(sample));
  return sample;
}

/** Seeds an empty database, and gives the sample logins. */
export async function openSampleAgency(stateFolder) {
  const file = path.join(stateFolder, 'sample-accounts.json');
  const { empty } = await db.collection('members').limit(1).get();
  if (empty) {
    const { member, staff } = await seedAgency();
    const loginOf = ({ signInEmail, password }) => ({ email: signInEmail, password });
    writeFileSync(file, JSON.stringify({ member: loginOf(member), staff: loginOf(staff) }), { mode: 0o600 });
  }
  if (!existsSync(file)) throw new Error('The sample logins are gone. Delete dev/.state to start a new sample agency.');
  return JSON.parse(readFileSync(file));
}
