import { getCountrySpecifications, isValidIBAN } from 'ibantools';
import { t } from './language.js';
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
  if (!length) return { error: t('payments.iban.noCountry') };
  if (iban.length !== length) return { error: t('payments.iban.wrongLength', { country, length, typed: iban.length }) };
  return { error: t('payments.iban.mistyped') };
}
