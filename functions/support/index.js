import { onDocumentCreated } from 'firebase-functions/firestore';
import { ownedRecords } from '../core/memberData.js';
import { recordOf } from '../core/records.js';
import { closeThread, replyToThread } from './handleThread.js';
import { receiveMessage } from './receiveMessage.js';

export const receiveSupportMessage = onDocumentCreated(
  { document: 'threads/{threadId}/messages/{id}', retry: true },
  ({ data }) => receiveMessage(recordOf(data)),
);

export default {
  staffActions: { replyToThread, closeThread },
  memberData: [ownedRecords('threads', { subcollections: ['messages'] })],
};
