import * as z from 'zod';
import { db } from '../core/admin.js';
import { requireMember } from '../core/records.js';
import { runOnce } from '../core/runOnce.js';
import { removeFile, requireFile } from '../media/files.js';
import { isAttached } from '../media/isAttached.js';
import { contractSchema } from '../shared/contracts.js';
import { recordId, requestId } from '../shared/fields.js';
import { runningUntil } from './expiry.js';
import { requireChangeableContract } from './guards.js';
import { notifyOfContract } from './notices.js';

export const saveContract = {
  schema: contractSchema.safeExtend({
    id: recordId.nullish(),
    memberId: recordId,
    documentKey: z.string({ error: 'Add the signed document.' }),
    requestId,
  }),
  async run({ caller, input, now }) {
    const { id, requestId: occasion, ...fields } = input;
    const ref = db.doc(`contracts/${id ?? input.requestId}`);
    let before;

    await runOnce({ caller, input, now }, async (transaction) => {
      const member = await requireMember(fields.memberId, transaction);
      before = id && (await requireChangeableContract(member, id, transaction));
      if (before && Object.keys(fields).every((field) => before[field] === fields[field])) return;
      if (fields.documentKey !== before?.documentKey) {
        await requireFile(fields.documentKey, { memberId: member.id, folder: 'contract' }, transaction);
      }
      transaction.set(ref, { ...fields, ...runningUntil(fields.endDate, now) });
      const title = before ? 'Your contract was updated' : 'A contract was added for you';
      notifyOfContract(transaction, { ...fields, id: ref.id }, { occasion, title, now });
    });

    if (before && before.documentKey !== fields.documentKey)
      await removeFile(before.documentKey, { isKept: isAttached });
    return { id: ref.id };
  },
};
