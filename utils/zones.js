import { getCalendars } from 'expo-localization';
import { showZone } from '../functions/shared/timeZones.js';

/**
 * "Istanbul time" unless this phone keeps the record's time at `startsAt`; else null. `utcOffset` is the record's, in
 * minutes east of UTC. The phone is asked too, since Hermes's `Date` stays in the zone that the app started in.
 */
export function zoneNote({ timeZone, utcOffset, startsAt }) {
  const isLocal = getCalendars()[0].timeZone === timeZone && -new Date(startsAt).getTimezoneOffset() === utcOffset;
  return isLocal ? null : showZone(timeZone);
}
