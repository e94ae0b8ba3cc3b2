import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { canBeAsked, freshnessOf, isRequestOpen, mayAskAgain } from '../../../functions/shared/freshness.js';
import { t } from '../../../functions/shared/language.js';
import { askForFresh, freshnessRequestsSource } from '../../../src/firebase/measurements';
import { useLive } from '../../../src/hooks/useLive';
import { useNow } from '../../../src/hooks/useNow';
import { useSubmit } from '../../../src/hooks/useSubmit';
import { showMoment } from '../../../utils/dates';
import { firstNameOf } from '../../../utils/words';
import { describeAwaitedPolaroids } from '../../freshness/FreshnessCards';

function describeWait(requests, member, topic) {
  const moment = showMoment(requests[topic].askedAt);
  return [
    requests[topic].askedBy === 'schedule'
      ? t('freshness.staff.reminded', { moment })
      : t(`freshness.staff.asked.${topic}`, { moment }),
    topic === 'polaroids' ? describeAwaitedPolaroids(requests, member) : t('freshness.staff.noAnswer'),
  ].join(' ');
}

/** On a member's page: how a request for fresh 'sizes' or 'polaroids' stands, and the button that sends one. */
export function AskForFresh({ member, topic }) {
  const requests = useLive(freshnessRequestsSource(member.id)).data;
  const now = useNow();
  const asking = useSubmit(() => askForFresh([member], topic), {
    success: ({ asked }) =>
      asked > 0
        ? t('freshness.staff.askedOne', { name: firstNameOf(member.fullName) })
        : t('freshness.staff.nobodyAsked'),
  });
  if (!canBeAsked(member)) return null;

  const freshness = freshnessOf(member, now, topic);
  const standing = isRequestOpen(requests, member, topic)
    ? describeWait(requests, member, topic)
    : freshness === 'stale' && t(`freshness.stale.${topic}`);
  return (
    <>
      {standing && <Notice icon="time-outline" message={standing} />}
      {mayAskAgain(requests, member, now, topic) && (
        <Button
          compact
          icon="paper-plane-outline"
          label={
            freshness === 'missing' ? t(`freshness.staff.askFirst.${topic}`) : t(`freshness.staff.askAgain.${topic}`)
          }
          onPress={asking.submit}
          isBusy={asking.isBusy}
        />
      )}
    </>
  );
}
