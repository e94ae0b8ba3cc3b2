import { rosterSource, rosterStartSource } from '../firebase/members';
import { useLive } from './useLive';
import { PAGE_SIZE } from './usePagedLive';

/**
 * Every account, in Turkish alphabetical order, for staff. The first page comes at once and the rest follows:
 * until `isWhole`, a search, count or export must not pass `data` off as everyone.
 */
export function useRoster() {
  const start = useLive(rosterStartSource(PAGE_SIZE));
  const hasMore = start.data?.length >= PAGE_SIZE;
  const whole = useLive(hasMore && rosterSource());
  if (whole.data) return { ...whole, isWhole: true };
  return {
    ...start,
    ...(whole.error && { error: whole.error, retry: whole.retry }),
    isWhole: Boolean(start.data) && !hasMore,
  };
}
