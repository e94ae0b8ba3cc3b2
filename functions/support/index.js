import { onDocumentCreated } from 'firebase-functions/firestore';
import { recordOf } from '../core/records.js';
import { closeThread } from './closeThread.js';
import { receiveMessage } from './receiveMessage.js';
import { replyToThread } from './replyToThread.js';

export const receiveSupportMessage = onDocumentCreated(
  { document: 'threads/{threadId}/messages/{id}', retry: true },
  ({ data }) => receiveMessage(recordOf(data)),
);

export default { staffActions: { replyToThread, closeThread } };
