import { after } from 'node:test';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

setLogLevel('silent');
const environment = await initializeTestEnvironment({ projectId: process.env.GCLOUD_PROJECT });
after(() => environment.cleanup());

/** The client SDK's Firestore under the real rules, as a fresh sign-in by `person`, or signed out for null. */
export function firestoreOf(person, claims) {
  if (!person) return environment.unauthenticatedContext().firestore();
  return environment
    .authenticatedContext(person.id, { role: person.role, auth_time: Math.floor(Date.now() / 1000), ...claims })
    .firestore();
}

export { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
