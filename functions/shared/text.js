// Chat and contacts apps wrap copied text in direction marks and zero-width spaces.
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

export function tidyLine(text) {
  return String(text ?? '')
    .normalize('NFC')
    .replace(INVISIBLE, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** For addresses and unit names, where a Turkish keyboard's İ and ı can only mean i. */
export function lowerAscii(text) {
  return text.replace(/[İı]/g, 'i').toLowerCase();
}

export function groupThousands(whole) {
  return String(whole).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function countOf(count, noun, plural = `${noun}s`) {
  return `${groupThousands(count)} ${count === 1 ? noun : plural}`;
}
