import { db } from '../core/admin.js';
import { isWritable } from '../core/records.js';
import { MEASUREMENT_FIELDS, MEASUREMENTS } from '../shared/measurements/catalogue.js';
import { mayHold } from '../shared/measurements/wearer.js';

export const measurementLogOf = (memberId) => db.collection(`members/${memberId}/measurementLog`);

function changesBetween(before, after) {
  const fields = MEASUREMENT_FIELDS.filter((field) => mayHold(after, field));
  const moves = fields.map((field) => [field, { from: before[field] ?? null, to: after[field] ?? null }]);
  return Object.fromEntries(moves.filter(([, { from, to }]) => from !== to));
}

/** Events repeat and arrive late, so the entry's `id` and time `at` are the event's own. */
export async function logMeasurementChange({ id, at, memberId, before, after }) {
  const changes = changesBetween(before, after);
  const fields = Object.keys(changes);
  if (fields.length === 0) return;
  const changesSizes = fields.some((field) => MEASUREMENTS[field].isOnSetcard);

  await db.runTransaction(async (transaction) => {
    if (!isWritable((await transaction.get(db.doc(`members/${memberId}`))).data())) return;
    const entry = { memberId, at, by: after.measuredBy ?? 'staff', changes, changesSizes };
    transaction.set(measurementLogOf(memberId).doc(id), entry);
  });
}
