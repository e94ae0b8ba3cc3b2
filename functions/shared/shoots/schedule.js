// Staff type clock times only. A `dayShift` says where one falls: -1 on the eve, 0 on the shoot's day, 1 after midnight.
import { DAY_MS, HOUR_MS, MINUTE_MS, shiftDay } from '../days.js';

const HOUR = 60;
const DAY = 24 * HOUR;
/** A time this close before the call leads up to it. It is not the end of a twenty-hour day. */
const LEAD_UP = 4 * HOUR;
const LONGEST_JOURNEY = 14 * HOUR;
const LONGEST_NIGHT = 15 * HOUR;
const SMALL_HOURS = 3 * HOUR;
const DAWN = 5 * HOUR;
/** A last line sooner than this after the call is "On set", not the wrap. */
export const SHORTEST_SHOOT_HOURS = 2;
/** How long a calendar entry lasts when no end is known. */
const USUAL_SHOOT_HOURS = 8;

const minutesOf = (clock) => Number(clock.slice(0, 2)) * HOUR + Number(clock.slice(3));
const minutesInto = ({ time, dayShift }) => dayShift * DAY + minutesOf(time);
const minutesUntil = (from, to) => (to - from + DAY) % DAY;

/** `clock`, moved as far as from `from` to `to`. */
export function shiftClock(clock, from, to) {
  const minutes = (minutesOf(clock) + minutesUntil(minutesOf(from), minutesOf(to))) % DAY;
  return [Math.floor(minutes / HOUR), minutes % HOUR].map((part) => String(part).padStart(2, '0')).join(':');
}

/** The minute at which the working day opens. A line earlier on the clock than that is after midnight. */
function findOpening(call, endTime, times) {
  const end = endTime ? call + minutesUntil(call, minutesOf(endTime)) : call;
  const [first, ...rest] = times;
  const opensWithFirst =
    first < call &&
    first > Math.max(call - LONGEST_JOURNEY, end - DAY) &&
    rest.some((time) => minutesUntil(first, time) >= call - first);
  const start = opensWithFirst ? first : call;
  const opening = Math.min(start, call - LEAD_UP);

  let reach = Math.max(end, ...times.filter((time) => time < opening + DAY));
  for (const time of times.filter((each) => each < opening).sort((a, b) => a - b)) {
    const isNearerTheEnd = time + DAY - reach <= start - time;
    const isLikeAWrap = time < SMALL_HOURS || (time <= DAWN && time + DAY - call <= LONGEST_NIGHT);
    if (!isNearerTheEnd && (endTime || !isLikeAWrap)) return time;
    reach = Math.max(reach, time + DAY);
  }
  return opening;
}

/** The schedule's lines, in the order given, each with its `dayShift`. With no call yet, the first line opens the day. */
export function placeSchedule({ callTime, endTime, schedule = [] }) {
  const times = schedule.map(({ time }) => minutesOf(time));
  const opening = findOpening(callTime ? minutesOf(callTime) : times[0], endTime, times);
  return schedule.map((line, place) => ({
    ...line,
    dayShift: Math.floor((opening + minutesUntil(opening, times[place])) / DAY),
  }));
}

/** Someone's own call is on the shoot's day, unless midnight lies between it and the general call of a night shoot. */
export function shiftOfOwnCall({ callTime, endTime }, ownTime) {
  if (!callTime || !ownTime) return 0;
  const later = minutesOf(ownTime) - minutesOf(callTime);
  if (later >= DAY - LEAD_UP) return -1;
  if (later < -LEAD_UP && ownTime <= endTime && endTime < callTime) return 1;
  return later < -DAY / 2 && minutesOf(ownTime) < DAWN ? 1 : 0;
}

const ownCallOf = ({ ownCalls = [] }, memberId) => ownCalls.find((call) => call.memberId === memberId);

/** One member's call as `{ time, dayShift }`: their own, or else the general one. `time` is null until it is confirmed. */
export function callOf(shoot, memberId) {
  const time = ownCallOf(shoot, memberId)?.time ?? shoot.callTime ?? null;
  return { time, dayShift: shiftOfOwnCall(shoot, time) };
}

/** Whether a call has moved the long way round the clock, as from 23:00 to 00:30 of the same date. */
export function hasCallJumped(before, shoot, memberId) {
  const [former, call] = [before, shoot].map((each) => callOf(each, memberId));
  if (before.date !== shoot.date || !former.time || !call.time) return false;
  return Math.abs(minutesInto(call) - minutesInto(former)) > DAY / 2;
}

export const callInstantOf = (shoot, memberId) => (ownCallOf(shoot, memberId) ?? shoot).startsAt;

/** For a shoot that has no instants yet: whether clocks that are `utcOffset` minutes ahead have passed its call. */
export function hasStarted({ date, callTime }, utcOffset, now) {
  return `${date}T${callTime ?? '23:59'}` < new Date(now + utcOffset * MINUTE_MS).toISOString();
}

export const placeEnd = ({ callTime, endTime }) => ({ time: endTime, dayShift: endTime < callTime ? 1 : 0 });

/** The schedule in the order it happens, with the member's call (`isCall`) and the end time (`isEnd`) where known. */
export function timelineOf(shoot, memberId) {
  const lines = [
    { ...callOf(shoot, memberId), isCall: true },
    ...placeSchedule(shoot),
    { ...placeEnd(shoot), isEnd: true },
  ];
  return lines.filter(({ time }) => time).sort((a, b) => minutesInto(a) - minutesInto(b));
}

/** The member's pickup, or else their call. A line before the call is for those on the general call. */
export function firstTimeOf(shoot, memberId) {
  const call = callOf(shoot, memberId);
  return call.time && call.time === shoot.callTime ? timelineOf(shoot, memberId)[0] : { ...call, isCall: true };
}

/** The line with which the member's day starts before their call, or null. */
export function pickupOf(shoot, memberId) {
  const first = firstTimeOf(shoot, memberId);
  return first.isCall ? null : first;
}

/** The end time, or else a last line that can be the wrap. Null when nothing says when the shoot ends. */
export function endOf(shoot) {
  if (!shoot.callTime) return null;
  if (shoot.endTime) return placeEnd(shoot);
  const last = timelineOf(shoot).at(-1);
  return minutesInto(last) - minutesOf(shoot.callTime) >= SHORTEST_SHOOT_HOURS * HOUR ? last : null;
}

/** `{ from, to }` in hours after the midnight that opens the shoot's day. Each is null unless staff have given it. */
export function workingHoursOf(shoot, memberId) {
  const [from, to] = [firstTimeOf(shoot, memberId), endOf(shoot)].map((line) =>
    line?.time ? minutesInto(line) / HOUR : null,
  );
  return { from, to: to > from ? to : null };
}

/** Every day that the shoot takes from a member. One that ends at midnight leaves the next day free. */
export function daysOf(shoot, memberId) {
  const last = timelineOf(shoot, memberId).at(-1);
  const shifts = [firstTimeOf(shoot, memberId).dayShift, callOf(shoot, memberId).dayShift];
  if (last) shifts.push(Math.max(...shifts, Math.floor((minutesInto(last) - 1) / DAY)));
  return [...new Set(shifts)].map((shift) => shiftDay(shoot.date, shift));
}

/** The instants of a member's calendar entry: from the pickup to the end, or the whole day while there is no call. */
export function spanOf(shoot, memberId) {
  const first = firstTimeOf(shoot, memberId);
  const callAt = Number(callInstantOf(shoot, memberId));
  if (!first.time) return { startsAt: callAt, endsAt: callAt + DAY_MS };
  return {
    startsAt: first.isCall ? callAt : Number(shoot.opensAt),
    endsAt: shoot.endsAt > callAt ? Number(shoot.endsAt) : callAt + USUAL_SHOOT_HOURS * HOUR_MS,
  };
}
