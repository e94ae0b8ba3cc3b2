import { lowerAscii, tidyLine } from './text.js';

const ADDRESS = /^[\w%+'-]+(\.[\w%+'-]+)*@([a-z\d]([a-z\d-]*[a-z\d])?\.)+[a-z][a-z\d-]+$/;
const MAX_LENGTH = 254;

export function readEmail(text) {
  const typed = lowerAscii(tidyLine(text));
  if (typed.length > MAX_LENGTH) return { error: `An email address can have at most ${MAX_LENGTH} characters.` };
  const address = (/^[^<>@]*<([^<>]+)>$/.exec(typed)?.[1] ?? typed).replace(/^mailto:/, '');
  if (address.includes(' ')) return { error: 'An email address cannot contain spaces.' };
  if (/[çğöşü]/.test(address)) return { error: 'An email address cannot contain ç, ğ, ö, ş or ü.' };
  return ADDRESS.test(address)
    ? { value: address }
    : { error: 'Enter a whole email address, such as name@example.com.' };
}
