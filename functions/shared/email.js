import { t } from './language.js';
import { lowerAscii, tidyLine } from './text.js';

const ADDRESS = /^[\w%+'-]+(\.[\w%+'-]+)*@([a-z\d]([a-z\d-]*[a-z\d])?\.)+[a-z][a-z\d-]+$/;
const MAX_LENGTH = 254;

export function readEmail(text) {
  const typed = lowerAscii(tidyLine(text));
  if (typed.length > MAX_LENGTH) return { error: t('accounts.address.tooLong', { max: MAX_LENGTH }) };
  const address = (/^[^<>@]*<([^<>]+)>$/.exec(typed)?.[1] ?? typed).replace(/^mailto:/, '');
  if (address.includes(' ')) return { error: t('accounts.address.spaces') };
  if (/[çğöşü]/.test(address)) return { error: t('accounts.address.turkishLetters') };
  return ADDRESS.test(address) ? { value: address } : { error: t('accounts.address.partial') };
}
