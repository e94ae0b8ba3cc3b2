import { requiredInput } from './fields.js';
import { t } from './language.js';
import { LIMITS } from './limits.js';
import { lowerAscii, normalize, tidyLine } from './text.js';

const ALPHABET = ' 0123456789abcçdefgğhıijklmnoöpqrsştuüvwxyz';
const RANKS = new Map([...ALPHABET].map((letter, place) => [letter, String.fromCharCode(48 + place)]));
// The Hangul fillers are letters to Unicode, and blanks to the eye.
const UNSEEN = /[\p{Cc}\u115f\u1160\u3164\uffa0]/gu;

export function readName(text) {
  const value = tidyLine(String(text ?? '').replace(UNSEEN, ' '));
  if (value.length > LIMITS.nameLength) {
    return { error: t('input.tooLong', { max: LIMITS.nameLength, length: value.length }) };
  }
  return /\p{L}/u.test(value) ? { value } : { error: t('profile.nameWithoutLetters') };
}

export const nameField = requiredInput(readName);

const dropAccents = (text) => normalize(text, 'NFD').replace(/[\u0300-\u036f]/g, '');

/** A search key: what someone would type for this name on a keyboard with no Turkish letters. */
export function foldName(text) {
  return dropAccents(lowerAscii(tidyLine(text)));
}

/** A key whose plain string order is Turkish alphabetical order, so Firestore and the app sort alike. */
export function sortKeyOf(name) {
  const lower = tidyLine(name).replace(/I/g, 'ı').replace(/İ/g, 'i').toLowerCase();
  const letters = [...lower.replace(/-/g, ' ').replace(/['’.]/g, '')];
  return letters.map((letter) => RANKS.get(letter) ?? RANKS.get(dropAccents(letter)) ?? letter).join('');
}
