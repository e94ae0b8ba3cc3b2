import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seedAgency } from '../../dev/seed/index.js';
import { migrate, STEPS } from '../../scripts/migration/index.js';
import { readRecord } from '../support/database.js';
import { readOnceQuiet } from '../support/everything.js';
import { loadFirstRelease } from '../support/firstRelease.js';
import { mailTo } from '../support/mailbox.js';
import { resetAgency } from '../support/stack.js';

const NAMES = STEPS.map(({ name }) => name);

/** The roster's index and the migration's own progress are rewritten by every run. */
async function readRecords() {
  return Object.fromEntries(Object.entries(await readOnceQuiet()).filter(([path]) => !/^(sweeps|roster)/.test(path)));
}

test('a migration that is cut off before each step goes on from there, and a repeat changes nothing', async () => {
  await resetAgency();
  const { members } = await loadFirstRelease();
  const finished = [];
  for (const name of NAMES) {
    const onStep = (step) => (step === name ? finished.push(step) : assert.fail('Cut off'));
    await migrate({ onStep }).catch(({ message }) => assert.equal(message, 'Cut off'));
  }
  assert.deepEqual(finished, NAMES);
  assert.equal((await readRecord('sweeps/format')).format, 2);

  const migrated = await readRecords();
  await migrate({ repeatsAll: true });
  assert.deepEqual(await readRecords(), migrated);
  // The fixture's one mail that an outage had held back.
  assert.deepEqual(
    (await mailTo(members[3].email)).map(({ subject }) => subject),
    ['Ajanstan yeni bildirimleriniz var'],
  );
});

test('an agency that began in this format is left as it is', async () => {
  await resetAgency();
  await seedAgency();
  const before = await readRecords();
  await migrate();
  assert.deepEqual(await readRecords(), before);
});
