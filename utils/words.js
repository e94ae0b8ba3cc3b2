import { showList, t } from '../functions/shared/language.js';

const MOST_NAMES = 5;

/** Joins the facts that exist: "24 · İstanbul". */
export const joinFacts = (...facts) => facts.filter((fact) => fact || fact === 0).join(' · ');

/** A few members by name, and more by their number. */
export const showNames = (members) =>
  members.length > MOST_NAMES
    ? t('common.people', { count: members.length })
    : showList(members.map(({ fullName }) => fullName));

export const firstNameOf = (fullName) => fullName.split(' ')[0];

export function initialsOf(fullName) {
  const words = fullName.split(' ').filter(Boolean);
  const ends = words.length > 1 ? [words[0], words.at(-1)] : words;
  return ends.map(([letter]) => (letter === 'i' ? 'İ' : letter.toUpperCase())).join('');
}
