import { sizesConfirmedBy } from '../../functions/shared/measurements/describe.js';
import { localDay, nameNearDay, showDay } from '../../utils/dates';

/** `by` is 'member' or 'staff'. */
export function byWhom(by, isOwn) {
  if (by === 'staff') return 'by the agency';
  return isOwn ? 'by you' : 'by the member';
}

/** "Confirmed 2 March, by you", or null if the sizes never were. */
export function describeConfirmation(member, isOwn) {
  if (!member.measuredAt) return null;
  const day = localDay(member.measuredAt);
  return `Confirmed ${nameNearDay(day) ?? showDay(day)}, ${byWhom(sizesConfirmedBy(member), isOwn)}`;
}

/** Keeps a line from breaking between a country and its size, as in "IT 42". */
export const bindSizes = (text) => text.replace(/([A-Z]{2}) (?=\d)/g, '$1\u00a0');
