import { readPreference, writePreference } from './preferences';

/**
 * The preference that maps an entry's key to `{ entry, isStuck }`: the entry as last written to the calendar, and
 * whether a later change could not be. Unset until the calendar has been searched after a sign-in.
 */
export const CALENDAR_ENTRIES = 'calendarEntries';

const readAll = () => readPreference(CALENDAR_ENTRIES) ?? {};

export const isSameEntry = (one, other) => JSON.stringify(one) === JSON.stringify(other);

export const rememberEntry = (entry) => writePreference(CALENDAR_ENTRIES, { ...readAll(), [entry.key]: { entry } });

export function rememberFoundEntries(entries) {
  const found = Object.fromEntries(entries.map((entry) => [entry.key, { entry }]));
  writePreference(CALENDAR_ENTRIES, { ...found, ...readAll() });
}

export function amendEntry(key, changes) {
  const all = readAll();
  if (all[key]) writePreference(CALENDAR_ENTRIES, { ...all, [key]: { ...all[key], ...changes } });
}

export function forgetEntry(key) {
  const { [key]: forgotten, ...others } = readAll();
  if (forgotten) writePreference(CALENDAR_ENTRIES, others);
}
