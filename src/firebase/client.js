import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import {
  disableNetwork,
  enableNetwork,
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
} from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { settings } from '../../utils/settings';
import { authPersistence } from './authPersistence';

/** `auth`, `db`, `functions` and `functionsUrl`, once started. */
export const firebase = {};

export function startFirebase(connectBackend) {
  const app = initializeApp({ projectId: settings.projectId, apiKey: settings.apiKey });
  const services = {
    auth: initializeAuth(app, { persistence: authPersistence }),
    // Eager collection drops a document with its last listener, so nothing stays in memory after sign-out.
    db: initializeFirestore(app, { localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }) }),
    functions: getFunctions(app, settings.region),
  };
  Object.assign(firebase, services, connectBackend(services));
}

/** Tries the server at once. On a phone the SDK does not notice a returning network, and waits up to a minute. */
export async function reconnect() {
  await disableNetwork(firebase.db);
  await enableNetwork(firebase.db);
}
