import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { ROSTER, showRoster } from '../firebase/roster';
import { useLive } from './useLive';

/** Every account's roster entry. Until `isWhole`, a search, count or export must not pass `data` off as everyone. */
export function useRoster(isWanted = true) {
  const roster = useLive(isWanted && ROSTER);
  useFocusEffect(useCallback(() => (isWanted ? showRoster() : undefined), [isWanted]));
  return { ...roster, isWhole: Boolean(roster.data?.isWhole) };
}
