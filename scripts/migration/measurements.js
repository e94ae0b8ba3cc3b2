import { db, FieldValue } from '../../functions/core/admin.js';
import { updateMember } from '../../functions/core/updateMember.js';
import { mayHold } from '../../functions/shared/measurements/wearer.js';
import { rewrite } from './rewrite.js';

/** Format 1 used `measuredBy` for both, with a `confirmation` once someone else had saved a lesser field. */
async function storeWhoConfirmedSizes() {
  await rewrite('members', ({ id, measuredAt, measuredBy, confirmation, confirmedBy }, transaction) => {
    if (!confirmation && (!measuredAt || confirmedBy !== undefined)) return;
    const confirmer = measuredAt && confirmation?.measuredAt.isEqual(measuredAt) ? confirmation.by : measuredBy;
    updateMember(transaction, id, { confirmedBy: confirmedBy ?? confirmer ?? null, confirmation: FieldValue.delete() });
  });
}

async function dropBraSizesOfMinors() {
  await rewrite('members', async (member, transaction, ref) => {
    if (mayHold(member, 'braSize')) return;
    for (const entry of (await transaction.get(ref.collection('measurementLog'))).docs) {
      const { braSize, ...changes } = entry.get('changes');
      if (Object.keys(changes).length === 0) transaction.delete(entry.ref);
      else if (braSize) transaction.update(entry.ref, { changes });
    }
    if (member.braSize) updateMember(transaction, member.id, { braSize: null });
  });
}

async function moveSizeRequests() {
  await rewrite('sizeRequests', async ({ memberId, askedBy, askedAt, measuredAt }, transaction, ref) => {
    const requests = await transaction.get(db.doc(`freshnessRequests/${memberId}`));
    const sizes = requests.get('sizes') ?? { askedBy, askedAt, doubtedUpTo: measuredAt?.toMillis() ?? 0 };
    transaction.set(requests.ref, { memberId, sizes }, { merge: true });
    transaction.delete(ref);
  });
}

/** Format 1 went round by `measuredAt`, so its place means nothing in a round by id. */
async function restartFreshnessRound() {
  const round = await db.doc('sweeps/freshness').get();
  if (Array.isArray(round.get('resumeAfter'))) await round.ref.delete();
}

export default [storeWhoConfirmedSizes, dropBraSizesOfMinors, moveSizeRequests, restartFreshnessRound];
