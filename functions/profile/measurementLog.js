import { db } from '../core/admin.js';
import { isWritable } from '../core/records.js';
import { updateMember } from '../core/updateMember.js';
import { MEASUREMENT_FIELDS, MEASUREMENTS } from '../shared/measurements/catalogue.js';

function changesBetween(before, after) {
  const moves = MEASUREMENT_FIELDS.map((field) => [field, { from: before[field] ?? null, to: after[field] ?? null }]);
  return Object.fromEntries(moves.filter(([, { from, to }]) => from !== to));
}

/** True when a save that confirmed no size took `measuredBy` from whoever did confirm them. */
const displacesConfirmer = (before, after) =>
  before.measuredBy !== after.measuredBy && Boolean(after.measuredAt && before.measuredAt?.isEqual(after.measuredAt));

/** Only the first such save since the confirmation knows who made it. */
function isFirstSince(measuredAt, at, member) {
  const { confirmation } = member;
  if (!member.measuredAt?.isEqual(measuredAt)) return false;
  return !confirmation?.measuredAt.isEqual(measuredAt) || at < confirmation.displacedAt;
}

/** Events repeat and arrive late, so the entry's `id` and time `at` are the event's own. */
export async function logMeasurementChange({ id, at, memberId, before, after }) {
  const changes = changesBetween(before, after);
  const fields = Object.keys(changes);
  if (fields.length === 0) return;
  const changesSizes = fields.some((field) => MEASUREMENTS[field].refreshes);

  const memberRef = db.doc(`members/${memberId}`);
  await db.runTransaction(async (transaction) => {
    const member = (await transaction.get(memberRef)).data();
    if (!isWritable(member)) return;
    const entry = { memberId, at, by: after.measuredBy ?? 'staff', changes, changesSizes };
    transaction.set(memberRef.collection('measurementLog').doc(id), entry);

    const { measuredAt, measuredBy } = before;
    if (measuredBy && displacesConfirmer(before, after) && isFirstSince(measuredAt, at, member)) {
      updateMember(transaction, memberId, { confirmation: { measuredAt, by: measuredBy, displacedAt: at } });
    }
  });
}
