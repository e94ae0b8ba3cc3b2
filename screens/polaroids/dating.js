import { t } from '../../functions/shared/language.js';
import { localDay, showAgo, showDay } from '../../utils/dates';

export const describeDate = (polaroid) =>
  polaroid ? t('polaroids.takenOn', { day: showDay(localDay(polaroid.takenAt)) }) : t('polaroids.notTaken');

/** A set is as old as its oldest picture. */
export function describeAge(polaroids, now) {
  const times = polaroids.map(({ takenAt }) => takenAt);
  const [oldest, newest] = [Math.min(...times), Math.max(...times)];
  if (localDay(oldest) === localDay(now)) return t('polaroids.takenToday');
  const ago = showAgo(oldest, now);
  return ago === showAgo(newest, now) ? t('polaroids.takenAgo', { ago }) : t('polaroids.oldestAgo', { ago });
}
