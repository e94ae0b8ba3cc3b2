// eslint-disable-next-line import/order -- Its options must be set before any area defines a function.
import { secrets } from './core/startUp.js';
import { onDocumentCreated, onDocumentUpdated } from 'firebase-functions/firestore';
import { onCall } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { answerMember, answerStaff, runSweep, sendQueuedMail, tellFollowers } from './areas.js';
import { silenceBell } from './mail/outbox.js';

export const memberAction = onCall(answerMember);
export const staffAction = onCall({ timeoutSeconds: 300, memory: '1GiB', secrets }, answerStaff);
export const sweep = onSchedule(
  { schedule: 'every 5 minutes', timeoutSeconds: 290, maxInstances: 1, concurrency: 1, secrets },
  () => runSweep(new Date()),
);
export const sendOutbox = onDocumentCreated({ document: 'mailBells/{id}', timeoutSeconds: 290, secrets }, ({ data }) =>
  Promise.all([silenceBell(data.ref), sendQueuedMail(new Date())]),
);
export const followMember = onDocumentUpdated({ document: 'members/{memberId}', retry: true }, tellFollowers);

// An area's named exports are its triggers and HTTP endpoints.
export * from './importing/index.js';
export * from './mail/index.js';
export * from './media/index.js';
export * from './payments/index.js';
export * from './support/index.js';
