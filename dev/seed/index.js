import assert from 'node:assert/strict';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { runSweep } from '../../functions/areas.js';
import { db } from '../../functions/core/admin.js';
import { dayAt } from '../../functions/core/time.js';
import { migrate } from '../../scripts/migration/index.js';
import { eventually, resetAgency } from '../../test/support/stack.js';
import contracts from './contracts.js';
import deletion from './deletion.js';
import events from './events.js';
import measurements from './measurements.js';
import nutrition from './nutrition.js';
import payments from './payments.js';
import { seedPeople } from './people.js';
import perks from './perks.js';
import profile from './profile.js';
import shoots from './shoots.js';
import support from './support.js';

/** Each gets `{ staff, member, members, today }`, works through the real actions, and may give ids to add to the sample. */
const AREAS = [measurements, profile, shoots, contracts, payments, events, perks, nutrition, support, deletion];

const isEmpty = async (collection) => (await db.collection(collection).limit(1).get()).empty;

export async function seedAgency() {
  const sample = { ...(await seedPeople()), today: dayAt(new Date()) };
  for (const seedArea of AREAS) Object.assign(sample, await seedArea(sample));
  return sample;
}

async function sendWaitingMail() {
  await runSweep(new Date());
  await eventually(async () => assert.ok(await isEmpty('outbox'), 'Some mail is still on its way.'));
}

/** Gives the sample logins, seeding the database if it is empty or its seeding was cut short, and migrating it. */
export async function openSampleAgency(stateFolder) {
  const file = path.join(stateFolder, 'sample-accounts.json');
  if (!existsSync(file) || (await isEmpty('members'))) {
    rmSync(file, { force: true });
    await resetAgency();
    const { member, staff } = await seedAgency();
    const loginOf = ({ signInEmail, password }) => ({ email: signInEmail, password });
    writeFileSync(file, JSON.stringify({ member: loginOf(member), staff: loginOf(staff) }), { mode: 0o600 });
    await sendWaitingMail().catch(({ message }) => console.warn(message));
  }
  await migrate();
  return JSON.parse(readFileSync(file));
}
