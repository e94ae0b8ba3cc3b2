import { TZDate, tzOffset } from '@date-fns/tz';
import { agencyTimeZone } from '../core/settings.js';
import { endOfDay, instantOf } from '../core/time.js';
import { HOUR_MS, shiftDay } from '../shared/days.js';
import { Refusal } from '../shared/refusal.js';
import { callOf, placeSchedule } from '../shared/shoots/schedule.js';
import { nameZone, zoneChoices } from '../shared/timeZones.js';

/** Shoots run late, and the call sheet is still wanted then. */
const OVERRUN_MS = 3 * HOUR_MS;

/**
 * The instants that the app sorts and filters by, since it has no time-zone rules of its own.
 * A shoot is upcoming until `closesAt`: the end of its day, or later when it runs into the night.
 */
export function instantsOf(shoot) {
  const { date, timeZone } = shoot;
  if (!Object.hasOwn(zoneChoices(agencyTimeZone()), timeZone)) {
    throw new Refusal('Choose a time zone from the list.', { field: 'timeZone' });
  }
  const instantAt = ({ time, dayShift }) => instantOf(shiftDay(date, dayShift), time, timeZone);

  function startOf(memberId) {
    const call = callOf(shoot, memberId);
    const instant = instantAt(call);
    if (new TZDate(instant, timeZone).toISOString().slice(11, 16) === call.time) return instant;
    throw new Refusal(`Clocks in ${nameZone(timeZone)} go forward that night, so there is no ${call.time}.`, {
      field: memberId ? undefined : 'callTime',
    });
  }

  const startsAt = startOf();
  const ownCalls = shoot.ownCalls.map((call) => ({ ...call, startsAt: startOf(call.memberId) }));
  const lastLine = Math.max(...placeSchedule(shoot).map(instantAt));
  const lastMoment = Math.max(startsAt, lastLine, ...ownCalls.map((call) => call.startsAt));
  return {
    startsAt,
    ownCalls,
    utcOffset: tzOffset(timeZone, startsAt),
    endsAt: lastLine > startsAt ? new Date(lastLine) : null,
    closesAt: new Date(Math.max(endOfDay(date, timeZone), lastMoment + OVERRUN_MS)),
  };
}
