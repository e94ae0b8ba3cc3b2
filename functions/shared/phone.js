import { parsePhoneNumberFromString, validatePhoneNumberLength } from 'libphonenumber-js/min';
import { tidyLine } from './text.js';

const HOME_COUNTRY = 'TR';
const CAUSES = {
  TOO_SHORT: 'This phone number is too short.',
  TOO_LONG: 'This phone number is too long.',
  INVALID_LENGTH: 'This phone number has the wrong number of digits.',
  INVALID_COUNTRY: 'This country code does not exist.',
};

export function readPhone(text) {
  const typed = tidyLine(text)
    .replace(/^tel: ?/i, '')
    .replace(/^\(\+/, '+(');
  const phone = parsePhoneNumberFromString(typed, { defaultCountry: HOME_COUNTRY, extract: false });
  if (phone?.ext) return { error: 'Enter a direct number, without an extension.' };
  if (phone?.isValid()) return { value: phone.number };
  const cause = CAUSES[validatePhoneNumberLength(typed, HOME_COUNTRY)];
  return { error: cause ?? 'Enter a whole phone number, such as 0501 234 56 78, or start with + and a country code.' };
}

export function showPhone(number) {
  return parsePhoneNumberFromString(number)?.formatInternational() ?? number;
}
