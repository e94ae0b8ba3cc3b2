import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { portsFrom } from './ports.js';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const PROJECT_ID = 'demo-kulis';
export const LOOPBACK = '127.0.0.1';

/** Keeps Expo, npm and Google's libraries off the network. */
export const QUIET = {
  METADATA_SERVER_DETECTION: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  NO_UPDATE_NOTIFIER: '1',
};

/** Points this process, and all that it starts, at the local stack whose app is on `appPort`. */
export function enterLocalEnvironment(appPort) {
  const ports = portsFrom(appPort);
  Object.assign(process.env, QUIET, {
    KULIS_PORT: ports.app,
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
    EXPO_NO_DOTENV: '1',

    KULIS_FIREBASE_PROJECT_ID: PROJECT_ID,
    KULIS_FIREBASE_API_KEY: 'local',
    KULIS_REGION: 'europe-west1',
    KULIS_AGENCY_NAME: 'Pera Model Ajans',
    KULIS_TIME_ZONE: 'Europe/Istanbul',
    KULIS_PRIVACY_URL: 'https://example.com/privacy',
    KULIS_APP_ID: 'com.example.kulis',
    KULIS_BACKEND_ADAPTER: 'dev/adapters/emulatorBackend.js',
    KULIS_PUSH_ADAPTER: 'dev/adapters/localPush.js',

    KULIS_MAIL_FROM: 'kulis@example.com',
    KULIS_SMTP_HOST: LOOPBACK,
    KULIS_SMTP_PORT: ports.smtp,
    KULIS_MAILS_PER_MINUTE: '3000',
    KULIS_FUNCTIONS_URL: `http://${LOOPBACK}:${ports.functions}/${PROJECT_ID}/europe-west1`,
    KULIS_APP_URL: `http://${LOOPBACK}:${ports.app}/`,
    KULIS_CARD_ADAPTER: path.join(ROOT, 'dev/gateway/adapter.js'),
  });
  return ports;
}
