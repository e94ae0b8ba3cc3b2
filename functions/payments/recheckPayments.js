import { db } from '../core/admin.js';
import { attemptEach } from '../core/attemptEach.js';
import { recordsOf } from '../core/records.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../shared/days.js';
import { askGateway, hasGateway } from './gateway.js';
import { settlePayment } from './settlePayment.js';

export const RECHECK_AFTER_MS = 15 * MINUTE_MS;
/** A payment left open would block the member's next one, and their deletion, for good. */
const ABANDONED_AFTER_MS = HOUR_MS;
/** Longer than a weekend's outage. After it, staff are asked to look the payment up. */
const GIVEN_UP_AFTER_MS = 3 * DAY_MS;

/** The gateway's report, or one with a state of our own: `expired` if we cancelled it, `unconfirmed` if we gave up. */
async function fetchReport(entry, now) {
  const age = now - entry.createdAt.toDate();
  if (age < ABANDONED_AFTER_MS) return askGateway('status', entry);
  const report = await askGateway('cancel', entry);
  if (report?.state === 'cancelled') return { ...report, state: 'expired' };
  if (['succeeded', 'declined'].includes(report?.state)) return report;
  return age < GIVEN_UP_AFTER_MS && hasGateway() ? null : { ...report, reference: entry.id, state: 'unconfirmed' };
}

export async function recheckPayments(now) {
  const waiting = await db.collection('ledger').where('recheckAt', '<=', now).limit(50).get();
  // Asked together, so that a silent gateway holds the sweep up only once.
  const reports = await Promise.all(recordsOf(waiting).map((entry) => fetchReport(entry, now)));
  await attemptEach(reports.filter(Boolean), (report) => settlePayment(report, now));
}
