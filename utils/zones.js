import { showZone } from '../functions/shared/timeZones.js';

/**
 * "Istanbul time" when this phone's clock will differ from the record's at `startsAt`; else null.
 * `utcOffset` is the record's, in minutes east of UTC, as the server stored it.
 */
export function zoneNote({ timeZone, utcOffset, startsAt }) {
  return -new Date(startsAt).getTimezoneOffset() === utcOffset ? null : showZone(timeZone);
}
