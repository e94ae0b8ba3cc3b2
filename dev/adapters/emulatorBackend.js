import '../../test/support/strictWords.js';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { portsFrom } from '../../test/emulators/ports.js';
import { settings } from '../../utils/settings';
import { appAddress } from './appAddress';

/** The emulators run on the machine that served the app. */
export default function connectBackend({ auth, db, functions }) {
  const [host, appPort] = appAddress().split(':');
  const ports = portsFrom(appPort);
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(db, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
  return { functionsUrl: `http://${host}:${ports.functions}/${settings.projectId}/${settings.region}` };
}
