import { onDocumentCreated } from 'firebase-functions/firestore';
import { deliverEntry, retryMail } from './outbox.js';

export const deliverMail = onDocumentCreated({ document: 'outbox/{id}', timeoutSeconds: 300 }, ({ data }) =>
  deliverEntry(data.ref, new Date()),
);

export default { sweepSteps: [retryMail] };
