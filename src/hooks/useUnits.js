import { usePreference } from './usePreference';

/** Gives `[units, setUnits]`: 'metric' or 'imperial', remembered on this phone. */
export const useUnits = () => usePreference('units', 'metric');
