import { TZDate, tzOffset } from '@date-fns/tz';
import { endOfDay, instantOf } from '../core/time.js';
import { HOUR_MS, shiftDay } from '../shared/days.js';
import { t } from '../shared/language.js';
import { Refusal } from '../shared/refusal.js';
import { callOf, endOf, firstTimeOf, timelineOf } from '../shared/shoots/schedule.js';
import { nameZone } from '../shared/timeZones.js';

/** Shoots run late, and the call sheet is still wanted then. */
const OVERRUN_MS = 3 * HOUR_MS;

/**
 * The instants that the app sorts and filters by, since it has no time-zone rules of its own. With no call time a
 * shoot starts with its day. It is upcoming until `closesAt`: the end of its day, or later when it runs into the night.
 */
export function instantsOf(shoot) {
  const { date, timeZone } = shoot;
  const instantAt = ({ time, dayShift }) => instantOf(shiftDay(date, dayShift), time ?? '00:00', timeZone);

  function startOf(memberId) {
    const call = callOf(shoot, memberId);
    const instant = instantAt(call);
    if (!call.time || new TZDate(instant, timeZone).toISOString().slice(11, 16) === call.time) return instant;
    throw new Refusal(t('shoots.refusal.skippedTime', { city: nameZone(timeZone), time: call.time }), {
      field: memberId ? undefined : 'callTime',
    });
  }

  const startsAt = startOf();
  const ownCalls = shoot.ownCalls.map((call) => ({ ...call, startsAt: startOf(call.memberId) }));
  const lastMoment = Math.max(...timelineOf(shoot).map(instantAt), ...ownCalls.map((call) => call.startsAt));
  const end = endOf(shoot);
  return {
    opensAt: instantAt(firstTimeOf(shoot)),
    startsAt,
    ownCalls,
    utcOffset: tzOffset(timeZone, startsAt),
    endsAt: end && instantAt(end),
    closesAt: new Date(Math.max(endOfDay(date, timeZone), lastMoment + OVERRUN_MS)),
  };
}
