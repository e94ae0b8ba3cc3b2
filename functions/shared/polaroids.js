import { DAY_MS } from './days.js';
import { labelsOf } from './language.js';

export const POLAROID_SLOTS = labelsOf('polaroids.slot', ['face', 'half', 'full', 'hairUp', 'side']);

const SLOTS = Object.keys(POLAROID_SLOTS);

/** The filled slots in order, as `{ slot, key, takenAt }`. An emptied slot is stored as null. */
export function polaroidsOf({ polaroids }) {
  return SLOTS.filter((slot) => polaroids?.[slot]).map((slot) => ({ slot, ...polaroids[slot] }));
}

/** The picture that stands for a member in a tile, or null. */
export const portraitKeyOf = (member) =>
  member.polaroids?.face?.key ?? member.photoKey ?? polaroidsOf(member)[0]?.key ?? null;

/** The same for a circle, which the square profile photo suits best. */
export const avatarKeyOf = (member) => member.photoKey ?? portraitKeyOf(member);

const EXIF_TIME = /^(20\d\d):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/;

/**
 * When an old picture was taken, in epoch milliseconds, from its EXIF `DateTimeOriginal`. Null for a recent or undated
 * one, which the server dates: last year's picture must not reach a client as today's.
 */
export function readPastTime(exifTime, now) {
  const [, year, month, day, clock] = EXIF_TIME.exec(exifTime) ?? [];
  const time = Date.parse(`${year}-${month}-${day}T${clock}`);
  return now - time > DAY_MS ? time : null;
}
