import { lowerAscii, tidyLine } from '../text.js';

// "-5 °C outside" and "*bold*" are not items, but "-heels" is.
const BULLET = /^(?:[•●◦▪‣·] ?|[-–—*] |[-–—](?=\p{L}))/u;
const LINK =
  /(?:^|[\s(<["“:])(https?:\/\/[^\s<>"”]+|www\.[^\s<>"”]+|(?:[a-z\d-]+\.)+(?:com|net|org|tr|gl|it|ly|tl|be)\/[^\s<>"”]+)/gi;

const count = (text, sign) => text.split(sign).length - 1;

/** Drops the sentence's punctuation from the end of an address, but not a bracket that the address opened. */
function trimLink(link) {
  const trimmed = link.replace(/[.,;:!?'\]]+$/, '');
  return trimmed.endsWith(')') && count(trimmed, ')') > count(trimmed, '(') ? trimLink(trimmed.slice(0, -1)) : trimmed;
}

function toLink(typed) {
  const [, scheme = 'https://', host, rest] = /^(https?:\/\/)?([^/?#]*)(.*)$/i.exec(typed);
  return { url: lowerAscii(scheme + host) + rest, label: lowerAscii(host).replace(/^www\./, '') + rest };
}

function splitLine(line) {
  const words = line.replace(BULLET, '');
  const typedLinks = [...words.matchAll(LINK)].map(([, link]) => trimLink(link));
  // Each link gets a control of its own under the line, so one that ends the line need not show twice.
  const closing = typedLinks.find((link) => words.endsWith(link)) ?? '';
  const text = words.slice(0, words.length - closing.length).trim();
  return { text, isItem: BULLET.test(line) && Boolean(text), links: [...new Set(typedLinks)].map(toLink) };
}

/**
 * A note as lines `{ key, text, isItem, links: [{ url, label }] }`. An item is a line of the checklist.
 * A key comes from the line's words, so a tick stays with its item when staff add or move others.
 */
export function splitNote(note) {
  const lines = note.split('\n').map(tidyLine).filter(Boolean).map(splitLine);
  const repeats = new Map();
  return lines.map((line) => {
    repeats.set(line.text, (repeats.get(line.text) ?? 0) + 1);
    return { ...line, key: `${repeats.get(line.text)} ${line.text}` };
  });
}
