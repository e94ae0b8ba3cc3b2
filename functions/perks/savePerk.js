import { db } from '../core/admin.js';
import { requireRecord } from '../core/records.js';
import { runOnce } from '../core/runOnce.js';
import { endOfDay } from '../core/time.js';
import { recordId, requestId } from '../shared/fields.js';
import { sortKeyOf } from '../shared/names.js';
import { perkSchema } from '../shared/perks.js';

export const savePerk = {
  schema: perkSchema.extend({ id: recordId.nullish(), requestId }),
  run: (request) =>
    runOnce(request, async (transaction) => {
      const { id, requestId: newId, ...perk } = request.input;
      if (id) await requireRecord(`perks/${id}`, 'perk', transaction);
      const ref = db.doc(`perks/${id ?? newId}`);
      const expiresAt = perk.validUntil && endOfDay(perk.validUntil);
      const status = expiresAt && expiresAt <= request.now ? 'expired' : 'active';
      transaction.set(ref, { ...perk, sortKey: sortKeyOf(perk.title), expiresAt, status });
      return { id: ref.id };
    }),
};
