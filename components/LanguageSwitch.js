import { inLanguage, LANGUAGE_CODES, t } from '../functions/shared/language.js';
import { useLanguage } from '../src/hooks/useLanguage';
import { chooseLanguage } from '../src/storage/language';
import { Segments } from './Segments';

/** Each language in its own words, so that anyone can find theirs. */
export const nameLanguages = () =>
  Object.fromEntries(LANGUAGE_CODES.map((code) => [code, inLanguage(code, () => t('common.ownLanguage'))]));

export function LanguageChoice({ label = t('common.language'), ...choice }) {
  return <Segments label={label} options={nameLanguages()} {...choice} />;
}

/** Sets the language of the whole app. */
export function LanguageSwitch() {
  return <LanguageChoice value={useLanguage()} onChange={chooseLanguage} />;
}
