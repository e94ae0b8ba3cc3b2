import { recordsOf } from '../../functions/core/records.js';
import { rewrite } from './rewrite.js';

/** An open thread has waited since the first message that the agency has not answered. */
function dateThreadWaits() {
  return rewrite('threads', async ({ status, updatedAt, waitingSince }, transaction, ref) => {
    if (waitingSince) return undefined;
    if (status !== 'open') return { waitingSince: updatedAt };
    const messages = recordsOf(await transaction.get(ref.collection('messages').orderBy('sentAt')));
    const unanswered = messages[messages.findLastIndex(({ senderRole }) => senderRole === 'staff') + 1];
    return { waitingSince: unanswered?.sentAt ?? updatedAt };
  });
}

async function numberStaffTexts() {
  for (const collection of ['contracts', 'perks', 'nutrition']) {
    await rewrite(collection, ({ revision }) => (revision ? undefined : { revision: 1 }));
  }
}

export default [dateThreadWaits, numberStaffTexts];
