import { getCountrySpecifications, isValidIBAN } from 'ibantools';
import { lowerAscii, tidyLine } from './text.js';

/** In fours, as banks print it. */
export const showIban = (iban) => iban.replace(/.{4}(?=.)/g, '$& ');

export function readIban(text) {
  const iban = lowerAscii(tidyLine(text))
    .replace(/^iban( no)?|[ .:-]/g, '')
    .toUpperCase();
  if (isValidIBAN(iban)) return { value: iban };

  const country = iban.slice(0, 2);
  const length = getCountrySpecifications()[country]?.chars;
  if (!length) return { error: 'An IBAN starts with a country code, such as TR.' };
  if (iban.length !== length) {
    return { error: `An IBAN that starts with ${country} has ${length} characters. This has ${iban.length}.` };
  }
  return { error: 'One of the characters in this IBAN is wrong. Compare it with the one from the bank.' };
}
