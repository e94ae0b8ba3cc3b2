import * as z from 'zod';
import { db } from '../core/admin.js';
import { ownedRecords } from '../core/memberData.js';
import { requireMember, requireOwnRecord } from '../core/records.js';
import { nextRevision, SAVE_FIELDS } from '../core/revision.js';
import { runOnce } from '../core/runOnce.js';
import { recordId } from '../shared/fields.js';
import { t } from '../shared/language.js';
import { MAX_RECOMMENDATIONS, recommendationSchema } from '../shared/nutrition.js';
import { Refusal } from '../shared/refusal.js';

async function requireRoom(member, transaction) {
  const card = await transaction.get(db.collection('nutrition').where('memberId', '==', member.id).count());
  if (card.data().count >= MAX_RECOMMENDATIONS) throw new Refusal(t('nutrition.full', { most: MAX_RECOMMENDATIONS }));
}

const saveRecommendation = {
  schema: recommendationSchema.extend({ ...SAVE_FIELDS, memberId: recordId }),
  run: ({ caller, input, now }) =>
    runOnce({ caller, input, now }, async (transaction) => {
      const { id, revision: startedFrom, requestId: newId, ...recommendation } = input;
      const ref = db.doc(`nutrition/${id ?? newId}`);
      const member = await requireMember(input.memberId, transaction);
      const before = id && (await requireOwnRecord(member, ref.path, 'recommendation', transaction));
      if (!before) await requireRoom(member, transaction);
      const revision = nextRevision(before, startedFrom);
      transaction.set(ref, { ...recommendation, revision, createdAt: before?.createdAt ?? now, updatedAt: now });
      return { id: ref.id, revision };
    }),
};

const removeRecommendation = {
  schema: z.object({ id: recordId }),
  async run({ input }) {
    await db.doc(`nutrition/${input.id}`).delete();
  },
};

export default {
  staffActions: { saveRecommendation, removeRecommendation },
  memberData: [ownedRecords('nutrition')],
};
