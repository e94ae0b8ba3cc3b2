import { LIMITS } from './limits.js';
import { countOf, tidyLine } from './text.js';

const SCHEME = /^([a-z][a-z\d+-]*):(?!\d+(?:\/|$))/i;
const HOST_AND_REST = /^((?:[\p{L}\d-]+\.)+\p{L}[\p{L}\d-]+(?::\d{1,5})?)([/?#][^\s<>"\\]*)?$/u;

export function readLink(text) {
  const link = tidyLine(text).replace(/^<(.*)>$/, '$1');
  if (link.length > LIMITS.linkLength) {
    return { error: `A link can have at most ${countOf(LIMITS.linkLength, 'character')}.` };
  }
  const scheme = SCHEME.exec(link)?.[1].toLowerCase();
  if (scheme && scheme !== 'https') return { error: 'Only secure links, starting with https://, can be used.' };
  const match = HOST_AND_REST.exec(link.replace(/^(https:)?\/\//i, ''));
  if (!match) return { error: 'Enter one web address, such as https://example.com/photos.' };
  return { value: `https://${match[1].replace(/İ/g, 'i').toLowerCase()}${match[2] ?? ''}` };
}
