import { allowancePath, requireAllowance } from '../shared/allowances.js';
import { HOUR_MS } from '../shared/days.js';
import { db } from './admin.js';
import { bookkeeping, ownedRecords } from './memberData.js';

/** Counts one more of `kind` for this account, or refuses. It reads and then writes, so call it after the other reads. */
export async function spendAllowance(transaction, memberId, kind) {
  const ref = db.doc(allowancePath(memberId, kind));
  const spent = (await transaction.get(ref)).get('count') ?? 0;
  requireAllowance(kind, spent);
  transaction.set(ref, { memberId, count: spent + 1 });
}

/** A counter lives for an hour. That lets a phone add to it blindly, with no read and no clock of its own. */
export async function renewAllowances(now) {
  const { docs } = await db.collection('allowances').select().get();
  const old = docs.filter(({ createTime }) => now - createTime.toDate() >= HOUR_MS);
  await Promise.all(old.map(({ ref }) => ref.delete()));
}

export default { sweepSteps: [renewAllowances], memberData: [bookkeeping(ownedRecords('allowances'))] };
