import { db, FieldPath } from '../core/admin.js';
import { dayAt } from '../core/time.js';
import { HOUR_MS } from '../shared/days.js';
import { canBeAsked, FRESHNESS_TOPICS, freshnessOf, isRequestOpen } from '../shared/freshness.js';
import { MEMBERS_PER_TRANSACTION, sendRequests, withMillis } from './sendRequests.js';

/** On the agency's clock, so that nobody is mailed at midnight. */
const ROUND_STARTS_AT_HOUR = 10;

/**
 * One round a day through the members, a page each sweep; after it, a sweep costs one read.
 * Starting over daily also catches those who became due another way, such as by reactivation or a new birth date.
 */
export async function remindStale(now) {
  const roundRef = db.doc('sweeps/freshness');
  const day = dayAt(new Date(now.getTime() - ROUND_STARTS_AT_HOUR * HOUR_MS));
  const round = (await roundRef.get()).data();
  const hasBegun = round?.day === day;
  if (hasBegun && !round.resumeAfter) return;

  const page = db.collection('members').orderBy(FieldPath.documentId()).limit(MEMBERS_PER_TRANSACTION);
  const members = (await (hasBegun ? page.startAfter(round.resumeAfter) : page).get()).docs.map(withMillis);

  for (const topic of FRESHNESS_TOPICS) {
    const isStale = (member) => canBeAsked(member) && freshnessOf(member, now.getTime(), topic) === 'stale';
    const isDue = (member, requests) => isStale(member) && !isRequestOpen(requests, member, topic);
    const staleIds = members.filter(isStale).map(({ id }) => id);
    await sendRequests(staleIds, { topic, askedBy: 'schedule', isDue, now });
  }

  await roundRef.set({ day, resumeAfter: members[MEMBERS_PER_TRANSACTION - 1]?.id ?? null });
}
