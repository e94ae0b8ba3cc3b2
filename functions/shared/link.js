import { t } from './language.js';
import { LIMITS } from './limits.js';
import { tidyLine } from './text.js';

const SCHEME = /^([a-z][a-z\d+-]*):(?!\d+(?:\/|$))/i;
const HOST_AND_REST = /^((?:[\p{L}\d-]+\.)+\p{L}[\p{L}\d-]+(?::\d{1,5})?)([/?#][^\s<>"\\]*)?$/u;

export function readLink(text) {
  const link = tidyLine(text).replace(/^<(.*)>$/, '$1');
  if (link.length > LIMITS.linkLength) return { error: t('profile.linkFault.tooLong', { max: LIMITS.linkLength }) };
  const scheme = SCHEME.exec(link)?.[1].toLowerCase();
  if (scheme && scheme !== 'https') return { error: t('profile.linkFault.insecure') };
  const match = HOST_AND_REST.exec(link.replace(/^(https:)?\/\//i, ''));
  if (!match) return { error: t('profile.linkFault.unreadable') };
  return { value: `https://${match[1].replace(/İ/g, 'i').toLowerCase()}${match[2] ?? ''}` };
}
