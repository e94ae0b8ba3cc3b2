import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { isInBackground, watchAppState } from '../device/foreground';

/** Whether someone can be looking at this screen. It keeps its focus, and for a while its live reads, in a pocket. */
export function useIsInSight() {
  const isPutAway = useSyncExternalStore(watchAppState, isInBackground);
  return useIsFocused() && !isPutAway;
}
