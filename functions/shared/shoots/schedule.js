// Staff type clock times only. A `dayShift` says where one falls: -1 on the eve, 0 on the shoot's day, 1 after midnight.
const HOUR = 60;
const DAY = 24 * HOUR;
/** A time this close before the call leads up to it. It is not the end of a twenty-hour day. */
const LEAD_UP = 4 * HOUR;
const DAWN = 5 * HOUR;

/** How long someone is taken to work when the schedule names nothing after their call. */
export const USUAL_SHOOT_HOURS = 8;

const minutesOf = (clock) => Number(clock.slice(0, 2)) * HOUR + Number(clock.slice(3));
const minutesInto = ({ time, dayShift }) => dayShift * DAY + minutesOf(time);
const minutesUntil = (from, to) => (to - from + DAY) % DAY;

/** The working day opens with the lead-up, or earlier with a first line from which the schedule runs past the call. */
function findOpening(call, [first, ...rest]) {
  const runsPastCall = first < call && rest.some((time) => minutesUntil(first, time) >= call - first);
  return Math.min(call - LEAD_UP, runsPastCall ? first : call);
}

/** The schedule's lines, in the order given, each with its `dayShift`. */
export function placeSchedule({ callTime, schedule }) {
  const times = schedule.map(({ time }) => minutesOf(time));
  const opening = findOpening(minutesOf(callTime), times);
  return schedule.map((line, place) => ({
    ...line,
    dayShift: Math.floor((opening + minutesUntil(opening, times[place])) / DAY),
  }));
}

/** Someone's own call is on the shoot's day, unless midnight lies between it and the general call of a night shoot. */
export function shiftOfOwnCall(callTime, ownTime) {
  const later = minutesOf(ownTime) - minutesOf(callTime);
  if (later >= DAY - LEAD_UP) return -1;
  return later < -DAY / 2 && minutesOf(ownTime) < DAWN ? 1 : 0;
}

/** One member's call as `{ time, dayShift }`: their own if they have one, else the general call. */
export function callOf({ callTime, ownCalls }, memberId) {
  const time = ownCalls.find((call) => call.memberId === memberId)?.time ?? callTime;
  return { time, dayShift: shiftOfOwnCall(callTime, time) };
}

export function callInstantOf(shoot, memberId) {
  return (shoot.ownCalls.find((call) => call.memberId === memberId) ?? shoot).startsAt;
}

/** The schedule in the order it happens, with the member's call among its lines as `isCall`. */
export function timelineOf(shoot, memberId) {
  const lines = [{ ...callOf(shoot, memberId), isCall: true }, ...placeSchedule(shoot)];
  return lines.sort((a, b) => minutesInto(a) - minutesInto(b));
}

/** When a member starts and finishes, as `{ from, to }` in hours after the midnight that opens the shoot's day. */
export function workingHoursOf(shoot, memberId) {
  const timeline = timelineOf(shoot, memberId);
  const last = timeline.at(-1);
  return {
    from: minutesInto(timeline[0]) / HOUR,
    to: minutesInto(last) / HOUR + (last.isCall ? USUAL_SHOOT_HOURS : 0),
  };
}
