import { couldBeOtherEnd, isExact, isSingle } from './leftovers.js';

const DIRECTIONS = { least: 1, over: 1, most: -1, under: -1 };
/** A corrected range lies no further than this from the first one. */
const WIDEST_GAP = 5;

/** The side that a limit leaves open: 1 for "175+" and "not under 175", -1 for "up to 175", 0 if it is no limit. */
const openSideOf = (measure) =>
  ((isSingle(measure) && DIRECTIONS[measure.bound]) || 0) * (measure.stance === 'refused' ? -1 : 1);

function gapBetween(...measures) {
  const lists = measures.map(({ amount }) => amount.numbers);
  return Math.max(...lists.map((numbers) => numbers[0])) - Math.min(...lists.map((numbers) => numbers.at(-1)));
}

/** Whether `other` could close the open side of `measure`, or take its place. */
function couldChange(measure, other) {
  const distance = other.amount.numbers[0] - measure.amount.numbers[0];
  if (isExact(measure))
    return measure.amount.unit !== 'decade' && other.stance !== 'doubted' && openSideOf(other) !== 0;
  if (other.stance === 'unclear' || other.stance === 'wished') return false;
  if (measure.amount.isRange)
    return other.amount.isRange && other.stance === 'wanted' && gapBetween(measure, other) <= WIDEST_GAP;
  const side = openSideOf(measure);
  const isOtherLimit = side !== 0 && openSideOf(other) === side && other.stance === 'wanted' && distance !== 0;
  return (isSingle(other) && distance * side > 0) || isOtherLimit;
}

function isRival(demand, unread) {
  const [measure, other] = [demand.measure, unread.measure];
  const clausesLater = unread.clausePlace - demand.clausePlace;
  const isOfSameThing = other.name
    ? other.name === measure.name
    : !unread.isCount && (clausesLater === 0 || clausesLater === 1) && couldBeOtherEnd(measure, other.amount);
  return isOfSameThing && couldChange(measure, other);
}

/**
 * Keeps the demands that no unread number competes with. In "175+. Sorry, make that 177+" and "over 183, but the suits
 * stop at 190", the number that happens to be understood must not win.
 */
export function dropRivalled(readings) {
  const unread = readings.filter(({ isUnread }) => isUnread);
  return readings.filter(
    (demand) => !demand.isUnread && !(demand.measure && unread.some((other) => isRival(demand, other))),
  );
}
