import { MINUTE_MS } from '../../../functions/shared/days.js';
import { t } from '../../../functions/shared/language.js';
import { askForFresh } from '../../../src/firebase/measurements';
import { useSubmit } from '../../../src/hooks/useSubmit';

/** A `useSubmit` that asks all of `members` for fresh 'sizes' or 'polaroids'. */
export function useAskForFresh(members, topic, options) {
  return useSubmit(() => askForFresh(members, topic, options), {
    confirm: () => ({
      title: t(`freshness.staff.askMany.${topic}`, { count: members.length }),
      message: t('freshness.staff.whoIsAsked'),
      confirmLabel: t('freshness.staff.ask'),
    }),
    success: ({ asked }) =>
      asked > 0 ? t('freshness.staff.askedMany', { count: asked }) : t('freshness.staff.nobodyAsked'),
    patienceMs: MINUTE_MS,
  });
}
