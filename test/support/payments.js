import { BLANK_ENTRY, entryRef, writeBooks } from '../../functions/payments/books.js';
import { HOUR_MS } from '../../functions/shared/days.js';
import { summariseDues } from '../../functions/shared/dues.js';
import { wordNotice } from '../../functions/shared/notices/index.js';
import { db, readAll, readRecord } from './database.js';
import { actAs } from './people.js';

/** Charges ₺1,500.00 and gives that entry's id. With a `firstDueDate`, it is split into three installments. */
export async function addDebt(staff, { id: memberId }, firstDueDate) {
  const { id } = await actAs(staff, 'recordCharge', { memberId, amount: '1500', description: 'Portfolio shoot' });
  if (firstDueDate) await actAs(staff, 'setInstallmentPlan', { memberId, total: '1500', count: '3', firstDueDate });
  return id;
}

/** Charges of ₺10.10 from "Fee 1" to the newest, "Fee `count`", written in bulk. */
export function addLongHistory({ id: memberId }, count) {
  const batch = db.batch();
  const charge = { ...BLANK_ENTRY, memberId, type: 'charge', amount: 10.1, status: 'succeeded' };
  const entries = Array.from({ length: count }, (_, place) => {
    const id = `${memberId}-${place}`;
    const entry = {
      ...charge,
      description: `Fee ${place + 1}`,
      createdAt: new Date(Date.now() - (count - place) * HOUR_MS),
    };
    batch.set(entryRef(id), entry);
    return { ...entry, id };
  });
  writeBooks(batch, { memberId, entries, pendingPaymentId: null, plan: null }, new Date());
  return batch.commit();
}

export const cardEntries = async () => (await readAll('ledger')).filter(({ method }) => method === 'card');

/** What the member's phone would work out at `now`, in kuruş. */
export async function readDues(member, now = Date.now()) {
  const balance = await readRecord(`balances/${member.id}`);
  for (const item of balance ? [...balance.installments, ...balance.charges] : [])
    item.overdueAt = item.overdueAt.toMillis();
  return summariseDues(balance, now);
}

export async function noticesLike(pattern) {
  const inEnglish = (await readAll('notifications')).map((notice) => ({ ...notice, ...wordNotice(notice) }));
  return inEnglish.filter(({ title }) => pattern.test(title));
}
