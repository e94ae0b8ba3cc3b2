import { PREFERENCES, readSaved, removeSaved, writeSaved } from './savedCopy';

const watchers = new Set();
const keyOf = (name) => PREFERENCES + name;

/** Preferences stay on this phone, in the saved copy, and go with it at sign-out. */
export const readPreference = (name) => readSaved(keyOf(name))?.data;

export function writePreference(name, value) {
  if (value === undefined) removeSaved(keyOf(name));
  else writeSaved(keyOf(name), value, { pinned: true });
  watchers.forEach((notifyWatcher) => notifyWatcher());
}

export function watchPreferences(notifyWatcher) {
  watchers.add(notifyWatcher);
  return () => watchers.delete(notifyWatcher);
}
