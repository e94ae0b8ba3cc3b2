import { db } from './admin.js';

const PER_COMMIT = 100;

const deleteFound = (transaction, { ref }) => transaction.delete(ref);

/** Applies `change`, which must take a document out of `query`, until none is left. */
export async function drain(query, change = deleteFound) {
  const count = await db.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(query.limit(PER_COMMIT));
    docs.forEach((found) => change(transaction, found));
    return docs.length;
  });
  if (count === PER_COMMIT) await drain(query, change);
}
