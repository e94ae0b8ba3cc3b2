import * as z from 'zod';
import { optionalInput, requiredChoice } from './fields.js';
import { labelsOf } from './language.js';
import { readLink } from './link.js';

export const TALENTS = labelsOf('talents.talent', ['model', 'actor', 'host', 'dancer']);

export const SPOKEN_LANGUAGES = labelsOf('talents.language', [
  'turkish',
  'english',
  'german',
  'french',
  'spanish',
  'italian',
  'russian',
  'arabic',
  'persian',
  'kurdish',
]);

export const SKILLS = labelsOf('talents.skill', [
  'dance',
  'singing',
  'instrument',
  'voiceOver',
  'swimming',
  'riding',
  'driving',
  'martialArts',
  'yoga',
  'tennis',
  'football',
  'skiing',
]);

/** A member's fields that hold keys of these lists. */
export const WORK_LISTS = { talents: TALENTS, spokenLanguages: SPOKEN_LANGUAGES, skills: SKILLS };

/** Those of `keys` that `labels` knows, once each and in its order. */
export const knownKeys = (labels, keys) => Object.keys(labels).filter((key) => keys?.includes(key));

export const labelsFor = (labels, keys) => knownKeys(labels, keys).map((key) => labels[key]);

const choicesOf = (labels) =>
  z
    .array(requiredChoice(labels))
    .max(Object.keys(labels).length)
    .transform((keys) => knownKeys(labels, keys));

export const workSchema = z.object({
  talents: choicesOf(TALENTS),
  spokenLanguages: choicesOf(SPOKEN_LANGUAGES),
  skills: choicesOf(SKILLS),
  showreelUrl: optionalInput(readLink),
});
