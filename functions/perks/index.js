import * as z from 'zod';
import { db } from '../core/admin.js';
import { expireDue } from '../core/expireDue.js';
import { requireRecord } from '../core/records.js';
import { nextRevision, SAVE_FIELDS } from '../core/revision.js';
import { runOnce } from '../core/runOnce.js';
import { endOfDay } from '../core/time.js';
import { recordId } from '../shared/fields.js';
import { sortKeyOf } from '../shared/names.js';
import { perkSchema } from '../shared/perks.js';

const savePerk = {
  schema: perkSchema.extend(SAVE_FIELDS),
  run: (request) =>
    runOnce(request, async (transaction) => {
      const { id, revision: startedFrom, requestId: newId, ...perk } = request.input;
      const revision = nextRevision(id && (await requireRecord(`perks/${id}`, 'perk', transaction)), startedFrom);
      const ref = db.doc(`perks/${id ?? newId}`);
      const expiresAt = perk.validUntil && endOfDay(perk.validUntil);
      const status = expiresAt && expiresAt <= request.now ? 'expired' : 'active';
      transaction.set(ref, { ...perk, sortKey: sortKeyOf(perk.title), expiresAt, status, revision });
      return { id: ref.id, revision };
    }),
};

const removePerk = {
  schema: z.object({ id: recordId }),
  async run({ input }) {
    await db.doc(`perks/${input.id}`).delete();
  },
};

export const expirePerks = expireDue('perks', 'active', (transaction, { id }) =>
  transaction.update(db.doc(`perks/${id}`), { status: 'expired' }),
);

export default { staffActions: { savePerk, removePerk }, sweepSteps: [expirePerks] };
