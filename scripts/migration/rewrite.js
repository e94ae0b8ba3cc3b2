import { db, FieldPath } from '../../functions/core/admin.js';
import { recordOf } from '../../functions/core/records.js';

const PAGE_SIZE = 50;

/**
 * Calls `change(record, transaction, ref)` for every document of a collection, each in a transaction of its own.
 * `change` may give fields to update. It must leave alone what it has already changed, so that a step can be repeated.
 */
export async function rewrite(collection, change, after) {
  const inOrder = db.collection(collection).orderBy(FieldPath.documentId()).select().limit(PAGE_SIZE);
  const { docs } = await (after ? inOrder.startAfter(after) : inOrder).get();
  await Promise.all(
    docs.map(({ ref }) =>
      db.runTransaction(async (transaction) => {
        const record = recordOf(await transaction.get(ref));
        const fields = record && (await change(record, transaction, ref));
        if (fields) transaction.update(ref, fields);
      }),
    ),
  );
  if (docs.length === PAGE_SIZE) await rewrite(collection, change, docs.at(-1).id);
}
