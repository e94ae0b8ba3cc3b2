import { readClock } from '../clock.js';
import { daysBetween } from '../days.js';
import { workingHoursOf } from './schedule.js';
import { isCalledOff } from './terms.js';

export const REST_HOURS = 8;

const readTimes = (rows) => rows.map((row) => ({ ...row, time: readClock(row.time).value })).filter(({ time }) => time);

/** Compares clock times, as if both shoots were in one zone. */
function leavesNoRest(shoot, other, memberId) {
  const [mine, theirs] = [shoot, other].map((each) => workingHoursOf(each, memberId));
  const later = 24 * daysBetween(shoot.date, other.date);
  return Math.max(theirs.from + later - mine.to, mine.from - theirs.to - later) < REST_HOURS;
}

/**
 * `[{ other, memberId }]` for each of a draft's cast who is also on one of the shoots `others`: on the same day, or
 * with too little rest between the two. The draft may be half typed.
 */
export function findClashes(draft, others) {
  if (isCalledOff(draft)) return [];
  const shoot = {
    date: draft.date,
    callTime: readClock(draft.callTime).value,
    ownCalls: readTimes(draft.ownCalls),
    schedule: readTimes(draft.schedule),
  };
  const clashes = ({ other, memberId }) =>
    draft.memberIds.includes(memberId) &&
    (other.date === shoot.date || (shoot.callTime && leavesNoRest(shoot, other, memberId)));
  return others
    .filter((other) => !isCalledOff(other))
    .flatMap((other) => other.memberIds.map((memberId) => ({ other, memberId })))
    .filter(clashes);
}
