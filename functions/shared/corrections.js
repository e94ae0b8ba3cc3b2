// An entry is never edited. A correction is a reversal and an entry that `replaces` the reversed one, which then counts
// as if it had been made in its place: a deposit still pays no installment, and a charge keeps its plan.
// `entries` are a member's succeeded ones, oldest first.
import { toKurus, toLira } from './amount.js';

const MOST_VACANCIES = 10;

export const isCharge = ({ type }) => type === 'charge';

/** A charge can replace only a charge. A payment and an adjustment can replace each other. */
export const canReplace = (entry, other) => isCharge(entry) === isCharge(other);

const replacementsOf = (id, entries) => entries.filter(({ replaces }) => replaces === id);

/** The entries reversed since `plan` (or null) began, each with the lira `left` that nothing has replaced yet. */
export function listVacancies(entries, plan) {
  return entries
    .filter(({ reverses, postedAt }) => reverses && (!plan || postedAt > plan.createdAt))
    .map(({ reverses: id, type, amount, description, method, offerId }) => {
      const left = replacementsOf(id, entries).reduce((rest, entry) => rest - toKurus(entry.amount), toKurus(-amount));
      return { id, type, description, method, offerId, amount: -amount, left: toLira(left) };
    })
    .filter(({ left }) => left > 0)
    .slice(-MOST_VACANCIES);
}

/** The id that a new entry replaces, or ''. Unless staff say which, it is the latest vacancy that it fills exactly. */
export const chooseReplaced = (entry, vacancies) =>
  entry.replaces ??
  vacancies.findLast((vacancy) => canReplace(entry, vacancy) && entry.amount === vacancy.left)?.id ??
  '';

/** Staff may also enter the same amount first, and reverse the mistake next. */
const wasEnteredFirst = (entry, reversal) =>
  canReplace(entry, reversal) &&
  entry.amount === -reversal.amount &&
  entry.id !== reversal.reverses &&
  entry.method !== 'card';

/** Each `entry` that is not reversed, with the `original` in whose place it counts, in the order of those places. */
export function correctLedger(entries) {
  const places = new Map();
  entries.forEach((entry, index) => {
    const next = entries[index + 1];
    const standsIn = next?.reverses && wasEnteredFirst(entry, next) && !replacementsOf(next.reverses, entries).length;
    places.set(entry.id, places.get(entry.replaces ?? (standsIn && next.reverses)) ?? index);
  });
  const reversedIds = new Set(entries.map(({ reverses }) => reverses));
  return entries
    .filter(({ id, reverses }) => !reverses && !reversedIds.has(id))
    .sort((a, b) => places.get(a.id) - places.get(b.id))
    .map((entry) => ({ entry, original: entries[places.get(entry.id)] }));
}
