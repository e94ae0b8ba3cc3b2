import AsyncStorage from '@react-native-async-storage/async-storage';
import { LANGUAGE_CODES, takeLanguageFrom } from '../../functions/shared/language.js';
import { listPhoneLanguages } from '../../utils/phoneLanguages';

/** Outside the saved copy's keys, which sign-out wipes. */
const CHOICE_KEY = 'kulis-language';

const watchers = new Set();
let language;

function speak(chosen) {
  language = [chosen, ...listPhoneLanguages(), 'en'].find((code) => LANGUAGE_CODES.includes(code));
  watchers.forEach((notifyWatcher) => notifyWatcher());
}

/** The user's choice, else the phone's language. Undefined until `loadLanguage` has read it. */
export const appLanguage = () => language;

export async function loadLanguage() {
  takeLanguageFrom(appLanguage);
  speak(await AsyncStorage.getItem(CHOICE_KEY).catch(() => null));
}

export function chooseLanguage(chosen) {
  speak(chosen);
  AsyncStorage.setItem(CHOICE_KEY, chosen).catch((error) => console.warn('The language was not saved', error));
}

export function watchLanguage(notifyWatcher) {
  watchers.add(notifyWatcher);
  return () => watchers.delete(notifyWatcher);
}
