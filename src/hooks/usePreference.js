import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { readPreference, watchPreferences, writePreference } from '../storage/preferences';

/** Like `useState`, remembered on this phone and shared by every screen. Setting undefined forgets it. */
export function usePreference(name, initial) {
  // Compared as text, because each read gives a new object.
  const json = useSyncExternalStore(watchPreferences, () => JSON.stringify(readPreference(name) ?? initial));
  return [useMemo(() => JSON.parse(json), [json]), useCallback((value) => writePreference(name, value), [name])];
}

/** Gives `[units, setUnits]`: 'metric' or 'imperial', remembered on this phone. */
export const useUnits = () => usePreference('units', 'metric');
