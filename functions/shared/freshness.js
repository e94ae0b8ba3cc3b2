import { ageOn, DAY_MS } from './days.js';

export const FRESH_DAYS = { adult: 90, minor: 30 };
export const FRESHNESS_STATES = { fresh: 'Up to date', stale: 'Out of date', missing: 'Never measured' };

const ADULT_AGE = 18;

/** Staff, inactive accounts and people who are leaving are no answer to a brief, and are never asked to measure. */
export const isBookable = ({ role, status }) => role === 'member' && status === 'active';

/** A key of FRESHNESS_STATES. Times here are epoch milliseconds. */
export function freshnessOf({ measuredAt, birthDate }, now) {
  if (!measuredAt) return 'missing';
  const days = (now - measuredAt) / DAY_MS;
  if (days >= FRESH_DAYS.adult) return 'stale';
  if (days < FRESH_DAYS.minor || !birthDate) return 'fresh';
  // The age when the shorter term ran out, so that an 18th birthday does not make old sizes fresh again.
  const termEnd = new Date(measuredAt + FRESH_DAYS.minor * DAY_MS).toISOString().slice(0, 10);
  return ageOn(birthDate, termEnd) < ADULT_AGE ? 'stale' : 'fresh';
}

/** A request names the sizes that it doubts, so any later save answers it with no second write. */
export function isSizeRequestOpen(request, member) {
  return Boolean(request) && (member.measuredAt ?? 0) <= (request.measuredAt ?? 0);
}

/** Staff may repeat an unanswered request once a day, however many of them tap. */
export function mayAskToMeasure(request, member, now) {
  const isRecent = isSizeRequestOpen(request, member) && request.askedBy === 'staff' && now - request.askedAt < DAY_MS;
  return !isRecent;
}
