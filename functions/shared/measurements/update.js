import { t } from '../language.js';
import { Refusal } from '../refusal.js';
import { MEASUREMENT_FIELDS } from './catalogue.js';
import { findMissingKeySizes, mayHold } from './wearer.js';

/**
 * What a save of a profile's `changes` adds for the measurements. `measuredBy` is for the history; only a
 * confirmation of all the key sizes dates them. A birth date that makes a minor takes away what a minor may not hold.
 */
export function buildSizesUpdate(changes, { by, serverTime, confirmsSizes }) {
  const forbidden = MEASUREMENT_FIELDS.filter((field) => !mayHold(changes, field));
  return {
    ...Object.fromEntries(forbidden.map((field) => [field, null])),
    ...((forbidden.length > 0 || MEASUREMENT_FIELDS.some((field) => field in changes)) && { measuredBy: by }),
    ...(confirmsSizes && { measuredAt: serverTime, confirmedBy: by }),
  };
}

/** The server's side of what the security rules ask of a member's own save. */
export function checkSizesUpdate(member, changes, { confirmsSizes }) {
  const after = { ...member, ...changes };
  const isForbidden = (field) => changes[field] && !mayHold(after, field);
  if (MEASUREMENT_FIELDS.some(isForbidden)) throw new Refusal(t('measurements.error.adultsOnly'));
  if (confirmsSizes && findMissingKeySizes(after).length > 0) throw new Refusal(t('measurements.error.incomplete'));
}
