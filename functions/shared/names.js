import { lowerAscii, tidyLine } from './text.js';

const ALPHABET = ' 0123456789abcçdefgğhıijklmnoöpqrsştuüvwxyz';
const RANKS = new Map([...ALPHABET].map((letter, place) => [letter, String.fromCharCode(48 + place)]));

const dropAccents = (text) => text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');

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
