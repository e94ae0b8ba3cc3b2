import { parsePhoneNumberFromString, validatePhoneNumberLength } from 'libphonenumber-js/min';
import { labelsOf, t } from './language.js';
import { tidyLine } from './text.js';

const HOME_COUNTRY = 'TR';
const CAUSES = labelsOf('profile.phoneFault', ['TOO_SHORT', 'TOO_LONG', 'INVALID_LENGTH', 'INVALID_COUNTRY']);

export function readPhone(text) {
  const typed = tidyLine(text)
    .replace(/^tel: ?/i, '')
    .replace(/^\(\+/, '+(');
  const phone = parsePhoneNumberFromString(typed, { defaultCountry: HOME_COUNTRY, extract: false });
  if (phone?.ext) return { error: t('profile.phoneFault.extension') };
  if (phone?.isValid()) return { value: phone.number };
  const cause = CAUSES[validatePhoneNumberLength(typed, HOME_COUNTRY)];
  return { error: cause ?? t('profile.phoneFault.unreadable') };
}

/** No number gives empty text. */
export function showPhone(number) {
  if (!number) return '';
  return parsePhoneNumberFromString(number)?.formatInternational() ?? number;
}
