// Sizes and polaroids age, and are asked for, in the same way. Times here are epoch milliseconds.
import { DAY_MS, isMinor } from './days.js';
import { labelsOf } from './language.js';
import { hasAnyKeySize } from './measurements/wearer.js';
import { isUninvited } from './member.js';
import { POLAROID_SLOTS, polaroidsOf } from './polaroids.js';

export const FRESH_DAYS = { sizes: { adult: 90, minor: 30 }, polaroids: { adult: 180, minor: 90 } };
export const FRESHNESS_TOPICS = Object.keys(FRESH_DAYS);
export const FRESHNESS_STATES = labelsOf('freshness.state', ['fresh', 'stale', 'missing']);

/** A set of polaroids counts once it has these. */
const KEY_POLAROIDS = { face: null, half: null, full: null };

/** When each part of a topic was last known to be right, or null for a needed part that is missing. */
const PARTS = {
  sizes: (member) => ({ keySizes: (hasAnyKeySize(member) && member.measuredAt) || null }),
  polaroids: (member) => ({
    ...KEY_POLAROIDS,
    ...Object.fromEntries(polaroidsOf(member).map(({ slot, takenAt }) => [slot, takenAt])),
  }),
};

const timesOf = (member, topic) => Object.values(PARTS[topic](member));

/** The whole is as old as its oldest part, so one new part freshens no other. Null while a part is missing. */
export const datedAt = (member, topic) => Math.min(...timesOf(member, topic)) || null;

/** Staff, inactive accounts and people who are leaving are no answer to a brief. */
export const isBookable = ({ role, status }) => role === 'member' && status === 'active';

export const canBeAsked = (member) => isBookable(member) && !isUninvited(member);

export function isStaleSince(time, member, now, topic) {
  const { adult, minor } = FRESH_DAYS[topic];
  const days = (now - time) / DAY_MS;
  if (days >= adult) return true;
  if (days < minor || !member.birthDate) return false;
  // The age when the shorter term ran out, so that an 18th birthday does not make old sizes fresh again.
  return isMinor(member, new Date(time + minor * DAY_MS).toISOString().slice(0, 10));
}

/** A key of FRESHNESS_STATES. */
export function freshnessOf(member, now, topic = 'sizes') {
  const time = datedAt(member, topic);
  if (!time) return 'missing';
  return isStaleSince(time, member, now, topic) ? 'stale' : 'fresh';
}

/**
 * A request stores the time of the newest part that it doubts, so later ones answer it with no second write.
 * Staff doubt every part, and a reminder only those that have run out.
 */
export function doubtedUpTo(member, now, topic, askedBy) {
  const isDoubted = (time) => time && (askedBy === 'staff' || isStaleSince(time, member, now, topic));
  return Math.max(0, ...timesOf(member, topic).filter(isDoubted));
}

/** The parts that a member's last request on `topic` still waits for. `requests` holds one for each topic. */
export function findAwaitedParts(requests, member, topic) {
  if (!requests?.[topic]) return [];
  const parts = PARTS[topic](member);
  // The app's SDK keeps fractions of a millisecond, and the server's drops them.
  return Object.keys(parts).filter((part) => Math.floor(parts[part]) <= requests[topic].doubtedUpTo);
}

/** The slots that want a picture, in order: those that are empty, out of date or asked for. */
export function findDueSlots(requests, member, now) {
  const [times, awaited] = [PARTS.polaroids(member), findAwaitedParts(requests, member, 'polaroids')];
  return Object.keys(POLAROID_SLOTS).filter(
    (slot) => !times[slot] || awaited.includes(slot) || isStaleSince(times[slot], member, now, 'polaroids'),
  );
}

export const isRequestOpen = (requests, member, topic) => findAwaitedParts(requests, member, topic).length > 0;

/** Staff may repeat an unanswered request once a day, however many of them tap. */
export function mayAskAgain(requests, member, now, topic) {
  if (!isRequestOpen(requests, member, topic)) return true;
  return requests[topic].askedBy !== 'staff' || now - requests[topic].askedAt >= DAY_MS;
}
