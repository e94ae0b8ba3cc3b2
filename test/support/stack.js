import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { portsFrom } from '../emulators/ports.js';
import { db, readRecord } from './database.js';

const ports = portsFrom(process.env.KULIS_PORT);
const project = process.env.GCLOUD_PROJECT;

export const urlOf = (service) => `http://127.0.0.1:${ports[service]}`;
export const functionsUrl = `${urlOf('functions')}/${project}/${process.env.KULIS_REGION}`;

export const mailRunEnds = () => eventually(async () => assert.ok(!(await readRecord('sweeps/mail'))?.heldUntil));

/** Empties the database, the accounts and the mailbox. */
export async function resetAgency() {
  // A mail run that outlived its turn would send beside the next one, and into the emptied mailbox.
  await db.recursiveDelete(db.collection('outbox'));
  await mailRunEnds();
  const places = [
    `${urlOf('firestore')}/emulator/v1/projects/${project}/databases/(default)/documents`,
    `${urlOf('auth')}/emulator/v1/projects/${project}/accounts`,
    urlOf('mailbox'),
  ];
  await Promise.all(
    places.map((place) =>
      eventually(async () => {
        const response = await fetch(place, { method: 'DELETE' });
        if (!response.ok) throw new Error(await response.text());
      }),
    ),
  );
}

/** Repeats `check` until it stops throwing, for what triggers do in their own time. */
export async function eventually(check, timeoutMs = 30 * 1000) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(50);
    }
  }
}

/** Auth counts in whole seconds, and a test is quicker than a person. */
export const nextSecond = () => sleep(1020 - (Date.now() % 1000));
