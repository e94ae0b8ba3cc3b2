import { ROSTER } from '../firebase/roster';
import { useLive } from './useLive';

/** Every account, for staff. Until `isWhole`, a search, count or export must not pass `data` off as everyone. */
export function useRoster() {
  const roster = useLive(ROSTER);
  return { ...roster, isWhole: Boolean(roster.data?.isWhole) };
}
