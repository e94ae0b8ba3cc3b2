import { AsyncLocalStorage } from 'node:async_hooks';
import { takeLanguageFrom } from '../shared/language.js';

// One instance serves many callers at once, so the language travels with each call.
const languages = new AsyncLocalStorage();
takeLanguageFrom(() => languages.getStore());

/** Runs `work`, and all that it awaits, in `language`. */
export const speaking = (language, work) => languages.run(language, work);
