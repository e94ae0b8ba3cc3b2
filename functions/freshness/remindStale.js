import { db, FieldPath } from '../core/admin.js';
import { dayAt } from '../core/time.js';
import { DAY_MS, HOUR_MS } from '../shared/days.js';
import { FRESH_DAYS, freshnessOf, isBookable, isSizeRequestOpen } from '../shared/freshness.js';
import { MEMBERS_PER_TRANSACTION, requestSizes, withMillis } from './requestSizes.js';

/** On the agency's clock, so that nobody is mailed at midnight. */
const ROUND_STARTS_AT_HOUR = 10;

/**
 * One round a day through the members whose sizes could be stale, a page each sweep; after it, a sweep costs one read.
 * Starting over daily also catches those who became due another way, such as by reactivation or a new birth date.
 */
export async function remindStale(now) {
  const roundRef = db.doc('sweeps/freshness');
  const day = dayAt(new Date(now.getTime() - ROUND_STARTS_AT_HOUR * HOUR_MS));
  const round = (await roundRef.get()).data();
  const hasBegun = round?.day === day;
  if (hasBegun && !round.resumeAfter) return;

  const aging = db
    .collection('members')
    .where('measuredAt', '<=', new Date(now.getTime() - FRESH_DAYS.minor * DAY_MS))
    .orderBy('measuredAt')
    .orderBy(FieldPath.documentId())
    .limit(MEMBERS_PER_TRANSACTION);
  const { docs } = await (hasBegun ? aging.startAfter(...round.resumeAfter) : aging).get();

  const isStale = (member) => isBookable(member) && freshnessOf(member, now.getTime()) === 'stale';
  const staleIds = docs.filter((member) => isStale(withMillis(member))).map(({ id }) => id);
  const isDue = (member, request) => isStale(member) && !isSizeRequestOpen(request, member);
  await requestSizes(staleIds, { askedBy: 'schedule', isDue, now });

  const last = docs[MEMBERS_PER_TRANSACTION - 1];
  await roundRef.set({ day, resumeAfter: last ? [last.get('measuredAt'), last.id] : null });
}
