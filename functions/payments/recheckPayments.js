import { db } from '../core/admin.js';
import { attemptEach } from '../core/attemptEach.js';
import { recordsOf } from '../core/records.js';
import { HOUR_MS, MINUTE_MS } from '../shared/days.js';
import { askGateway } from './gateway.js';
import { settlePayment } from './settlePayment.js';

export const RECHECK_AFTER_MS = 15 * MINUTE_MS;
/** A payment left open would block the member's next one, and their deletion, for good. */
const ABANDONED_AFTER_MS = HOUR_MS;

export async function recheckPayments(now) {
  const waiting = await db.collection('ledger').where('recheckAt', '<=', now).limit(50).get();
  // Asked together, so that a silent gateway holds the sweep up only once.
  const answers = await Promise.all(
    recordsOf(waiting).map(async (entry) => {
      const isAbandoned = now - entry.createdAt.toDate() >= ABANDONED_AFTER_MS;
      return { isAbandoned, report: await askGateway(isAbandoned ? 'cancel' : 'status', entry) };
    }),
  );
  await attemptEach(answers, ({ report, isAbandoned }) => report && settlePayment(report, now, { isAbandoned }));
}
