import * as z from 'zod';
import { db } from '../core/admin.js';
import { requireMember } from '../core/records.js';
import { nextRevision, SAVE_FIELDS } from '../core/revision.js';
import { runOnce } from '../core/runOnce.js';
import { removeFile, requireFile } from '../media/files.js';
import { isAttached } from '../media/isAttached.js';
import { contractSchema } from '../shared/contracts.js';
import { recordId } from '../shared/fields.js';
import { saying } from '../shared/language.js';
import { runningUntil } from './expiry.js';
import { isUnchanged, requireChangeableContract } from './guards.js';
import { notifyOfContract } from './notices.js';

export const saveContract = {
  schema: contractSchema.safeExtend({
    ...SAVE_FIELDS,
    memberId: recordId,
    documentKey: z.string({ error: saying('contracts.fault.noDocument') }),
  }),
  async run({ caller, input, now }) {
    const { id, revision: startedFrom, requestId: occasion, ...fields } = input;
    const ref = db.doc(`contracts/${id ?? occasion}`);
    let before;

    const saved = await runOnce({ caller, input, now }, async (transaction) => {
      const member = await requireMember(fields.memberId, transaction);
      before = id && (await requireChangeableContract(member, id, transaction));
      if (isUnchanged(before, fields)) return { id, revision: before.revision };
      const revision = nextRevision(before, startedFrom);
      if (fields.documentKey !== before?.documentKey) {
        await requireFile(fields.documentKey, { memberId: member.id, folder: 'contract' }, transaction);
      }
      transaction.set(ref, { ...fields, ...runningUntil(fields.endDate, now), revision });
      notifyOfContract(
        transaction,
        { ...fields, id: ref.id },
        { occasion, variant: before ? 'updated' : 'added', now },
      );
      return { id: ref.id, revision };
    });

    if (before && before.documentKey !== fields.documentKey)
      await removeFile(before.documentKey, { isKept: isAttached });
    return saved;
  },
};
