// An entry is never edited, so a correction is a reversal and a new entry within a day of it. Here the new entry takes
// the old one's place in the ledger. A share is `{ place, holder, kurus }`: the entry that first stood there, the entry
// that stands there now, and how much of it does. A vacant share has its `reversal` instead of a holder.
import { toKurus } from './amount.js';
import { DAY_MS } from './days.js';

export const isCharge = ({ type }) => type === 'charge';

const isNear = (entry, reversal) =>
  isCharge(entry) === isCharge(reversal) && Math.abs(entry.postedAt - reversal.postedAt) < DAY_MS;

const isSameCharge = (entry, reversal) => isCharge(entry) && entry.description === reversal.description;

const repeats = (entry, reversal) =>
  entry && !entry.reverses && (entry.amount === -reversal.amount || isSameCharge(entry, reversal));

/** Staff may enter the replacement first and reverse the mistake next. This puts such pairs the usual way round. */
function putReversalsFirst(entries) {
  const ordered = [...entries];
  const replacements = new Set();
  for (const reversal of entries.filter(({ reverses }) => reverses)) {
    const near = entries.filter((entry) => isNear(entry, reversal));
    const [before, after] = [-1, 1].map((step) => near[near.indexOf(reversal) + step]);
    if (repeats(after, reversal)) {
      replacements.add(after);
    } else if (repeats(before, reversal) && before.id !== reversal.reverses && !replacements.has(before)) {
      ordered.splice(ordered.indexOf(reversal), 1);
      ordered.splice(ordered.indexOf(before), 0, reversal);
    }
  }
  return ordered;
}

/** A member's own card payment corrects nothing, and nor does a small charge for something else. */
function mayReplace(entry, reversal, vacancies) {
  if (!isNear(entry, reversal)) return false;
  if (repeats(entry, reversal)) return true;
  const vacant = vacancies.reduce((sum, { kurus }) => sum + kurus, 0);
  return isCharge(entry) ? toKurus(entry.amount) * 2 >= vacant : entry.method !== 'card';
}

/** Gives `holder` what the latest `reversals` left vacant, and a place of its own for the rest. */
function seat(shares, holder, reversals) {
  let left = toKurus(holder.amount);
  for (const reversal of [...reversals].sort((a, b) => isSameCharge(holder, b) - isSameCharge(holder, a))) {
    const vacancies = shares.filter((share) => share.reversal === reversal);
    if (!mayReplace(holder, reversal, vacancies)) continue;
    for (const vacancy of vacancies) {
      const kurus = Math.min(left, vacancy.kurus);
      if (kurus > 0) shares.splice(shares.indexOf(vacancy), 0, { place: vacancy.place, holder, kurus });
      vacancy.kurus -= kurus;
      left -= kurus;
    }
  }
  if (left > 0) shares.push({ place: holder, holder, kurus: left });
}

/** The shares of a ledger as it would be had no mistake been made. `entries` are the succeeded ones, by `postedAt`. */
export function correctLedger(entries) {
  const [shares, reversals] = [[], []];
  for (const entry of putReversalsFirst(entries)) {
    if (entry.reverses) {
      const undone = shares.filter(({ holder }) => holder?.id === entry.reverses);
      undone.forEach((share) => Object.assign(share, { holder: null, reversal: entry }));
      reversals.unshift(entry);
    } else {
      seat(shares, entry, reversals);
    }
  }
  return shares.filter(({ holder }) => holder);
}
