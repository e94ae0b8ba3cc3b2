import { HOUR_MS } from '../../../functions/shared/days.js';
import { listFollowUps } from '../../../functions/shared/shoots/today.js';
import { attentionBookingsSource } from '../../../src/firebase/bookings';
import { dueOptionsSource, shootsWithoutPhotosSource } from '../../../src/firebase/shoots';
import { useLive } from '../../../src/hooks/useLive';
import { useNow } from '../../../src/hooks/useNow';

const MOST_ON_BADGE = 99;

/** A live read of Today's lists. */
export function useFollowUps() {
  const now = useNow();
  // The badge listens for as long as the app is open, and a query's window stays where it was set.
  const hourly = (source) => ({ ...source, key: `${source.key}&hour=${Math.floor(now / HOUR_MS)}` });
  const reads = [
    useLive(attentionBookingsSource()),
    useLive(hourly(dueOptionsSource())),
    useLive(hourly(shootsWithoutPhotosSource())),
  ];
  const [bookings, dueOptions, withoutPhotos] = reads.map(({ data }) => data);
  return {
    data: reads.every(({ data }) => data) ? listFollowUps({ bookings, dueOptions, withoutPhotos }, now) : undefined,
    savedAt: Math.min(...reads.map(({ savedAt }) => savedAt)),
    error: reads.find(({ error }) => error)?.error,
    retry: () => reads.forEach((read) => read.retry()),
  };
}

/** The Work tab's badge, which leads to Today. Photos are left out: they take weeks, and it would never clear. */
export function useFollowUpBadge() {
  const { photos, ...urgent } = useFollowUps().data ?? {};
  const count = Object.values(urgent).flat().length;
  if (count === 0) return undefined;
  return {
    count: count > MOST_ON_BADGE ? `${MOST_ON_BADGE}+` : String(count),
    params: { part: 'shoots', shoots: 'upcoming' },
  };
}
