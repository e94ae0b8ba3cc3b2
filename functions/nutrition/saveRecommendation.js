import { db } from '../core/admin.js';
import { requireMember, requireOwnRecord } from '../core/records.js';
import { runOnce } from '../core/runOnce.js';
import { recordId, requestId } from '../shared/fields.js';
import { MAX_RECOMMENDATIONS, recommendationSchema } from '../shared/nutrition.js';
import { Refusal } from '../shared/refusal.js';

async function requireRoom(member, transaction) {
  const card = await transaction.get(db.collection('nutrition').where('memberId', '==', member.id).count());
  if (card.data().count >= MAX_RECOMMENDATIONS) {
    throw new Refusal(`A card holds at most ${MAX_RECOMMENDATIONS} recommendations. Remove one first.`);
  }
}

export const saveRecommendation = {
  schema: recommendationSchema.extend({ id: recordId.nullish(), memberId: recordId, requestId }),
  run: ({ caller, input, now }) =>
    runOnce({ caller, input, now }, async (transaction) => {
      const { id, requestId: newId, ...recommendation } = input;
      const ref = db.doc(`nutrition/${id ?? newId}`);
      const member = await requireMember(input.memberId, transaction);
      const before = id && (await requireOwnRecord(member, ref.path, 'recommendation', transaction));
      if (!before) await requireRoom(member, transaction);
      transaction.set(ref, { ...recommendation, createdAt: before?.createdAt ?? now, updatedAt: now });
      return { id: ref.id };
    }),
};
