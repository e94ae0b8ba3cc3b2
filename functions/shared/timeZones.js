import { labelsOf, t } from './language.js';
import { time as timeWords } from './words/time.js';

/** The zones that an editor offers, each named for the city where this trade works in it. */
const TIME_ZONES = labelsOf('time.zone', Object.keys(timeWords.zone));

export const nameZone = (timeZone) => TIME_ZONES[timeZone] ?? timeZone.split('/').at(-1).replace(/_/g, ' ');

/** "Istanbul time". */
export const showZone = (timeZone) => t('time.zoneTime', { city: nameZone(timeZone) });

/** A select's options, led by the agency's own zone, which is a setting and may be any. */
export const zoneChoices = (agencyZone) => ({ [agencyZone]: nameZone(agencyZone), ...TIME_ZONES });
