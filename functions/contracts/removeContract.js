import * as z from 'zod';
import { db } from '../core/admin.js';
import { recordOf, requireMember } from '../core/records.js';
import { removeFile } from '../media/files.js';
import { isAttached } from '../media/isAttached.js';
import { recordId } from '../shared/fields.js';
import { listNoticesOf, notifyOfContract } from './notices.js';

/** For a contract added by mistake. It may be someone else's, so everything that quotes it goes too. */
export const removeContract = {
  schema: z.object({ id: recordId }),
  async run({ input: { id }, now }) {
    const documentKey = await db.runTransaction(async (transaction) => {
      const snapshot = await transaction.get(db.doc(`contracts/${id}`));
      const contract = recordOf(snapshot);
      if (!contract) return null;
      await requireMember(contract.memberId, transaction);
      const { docs: renewals } = await transaction.get(db.collection('offers').where('contractId', '==', id));
      const notices = await listNoticesOf(transaction, contract, renewals);
      for (const { ref } of [snapshot, ...renewals, ...notices]) transaction.delete(ref);
      notifyOfContract(transaction, contract, { occasion: 'removed', type: 'contractRemoved', values: {}, now });
      return contract.documentKey;
    });
    if (documentKey) await removeFile(documentKey, { isKept: isAttached });
  },
};
