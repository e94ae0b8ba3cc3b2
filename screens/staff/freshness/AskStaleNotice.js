import { Notice } from '../../../components/Notice';
import { canBeAsked, freshnessOf } from '../../../functions/shared/freshness.js';
import { t } from '../../../functions/shared/language.js';
import { useAskForFresh } from './useAskForFresh';

/** Offers to ask all of `members` whose sizes are out of date or were never confirmed. */
export function AskStaleNotice({ members, now }) {
  const stale = members.filter((member) => canBeAsked(member) && freshnessOf(member, now) !== 'fresh');
  const { submit, isBusy } = useAskForFresh(stale, 'sizes', { skipsFresh: true });
  if (stale.length === 0) return null;
  return (
    <Notice
      icon="time-outline"
      message={t('freshness.staff.needMeasuring', { count: stale.length })}
      action={{ label: isBusy ? t('freshness.staff.asking') : t('freshness.staff.askThem'), onPress: submit }}
    />
  );
}
