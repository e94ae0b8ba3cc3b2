// Chat and contacts apps wrap copied text in direction marks and zero-width spaces.
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

// Spaces, controls, lone marks, and the Hangul fillers and Braille blank that pass for letters.
const VISIBLE = /[^\s\p{Cc}\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0]/u;
const SURROGATE_PAIRS = /[\ud800-\udbff][\udc00-\udfff]/g;

/** Past every field's limit. Normalising takes quadratic time on a run of combining marks. */
const LONGEST_TEXT = 10_000;

/** Text that is too long for any field comes back as it is, for its field to refuse. */
export const normalize = (text, form) => (text.length > LONGEST_TEXT ? text : text.normalize(form));

export function tidyLine(text) {
  return normalize(String(text ?? ''), 'NFC')
    .replace(INVISIBLE, '')
    .replace(/[\s\u0085]+/g, ' ')
    .trim();
}

export const isBlank = (text) => !VISIBLE.test(text ?? '');

/** Half a surrogate pair, which UTF-8 and so Firestore cannot hold. */
export const hasBrokenCharacter = (text) => /[\ud800-\udfff]/.test(text.replace(SURROGATE_PAIRS, ''));

/** For addresses and unit names, where a Turkish keyboard's İ and ı can only mean i. */
export function lowerAscii(text) {
  return text.replace(/[İı]/g, 'i').toLowerCase();
}
