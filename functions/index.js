import './core/startUp.js';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onCall } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { memberActions, runSweep, sendQueuedMail, staffActions } from './areas.js';
import { routeActions } from './core/router.js';

export const memberAction = onCall(routeActions(memberActions, { staffOnly: false }));
export const staffAction = onCall({ timeoutSeconds: 300 }, routeActions(staffActions, { staffOnly: true }));
export const sweep = onSchedule({ schedule: 'every 5 minutes', timeoutSeconds: 290 }, () => runSweep(new Date()));
export const sendOutbox = onDocumentCreated({ document: 'mailBells/{id}', timeoutSeconds: 290 }, ({ data }) =>
  Promise.all([data.ref.delete(), sendQueuedMail(new Date())]),
);

// An area's named exports are its triggers and HTTP endpoints.
export * from './mail/index.js';
export * from './media/index.js';
export * from './payments/index.js';
export * from './profile/index.js';
export * from './support/index.js';
