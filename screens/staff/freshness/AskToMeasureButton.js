import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { freshnessOf, isBookable, isSizeRequestOpen, mayAskToMeasure } from '../../../functions/shared/freshness.js';
import { askToMeasure, sizeRequestSource } from '../../../src/firebase/sizeRequests';
import { useLive } from '../../../src/hooks/useLive';
import { useNow } from '../../../src/hooks/useNow';
import { useSubmit } from '../../../src/hooks/useSubmit';
import { showMoment } from '../../../utils/dates';
import { firstNameOf } from '../../../utils/words';

const ASKERS = { staff: 'Asked to measure', schedule: 'Out of date. Kulis sent a reminder' };

function describeWait(member, request, now) {
  if (isSizeRequestOpen(request, member)) {
    return `${ASKERS[request.askedBy]} ${showMoment(request.askedAt)}. No answer yet.`;
  }
  return freshnessOf(member, now) === 'stale' && 'These sizes are out of date.';
}

export function AskToMeasureButton({ member }) {
  const request = useLive(sizeRequestSource(member.id)).data;
  const now = useNow();
  const asking = useSubmit(() => askToMeasure(member.id), {
    success: `${firstNameOf(member.fullName)} has been asked`,
  });
  if (!isBookable(member)) return null;

  const wait = describeWait(member, request, now);
  return (
    <>
      {wait && <Notice icon="time-outline" message={wait} />}
      {mayAskToMeasure(request, member, now) && (
        <Button
          icon="body-outline"
          label={member.measuredAt ? 'Ask to re-measure' : 'Ask to measure'}
          onPress={asking.submit}
          isBusy={asking.isBusy}
        />
      )}
    </>
  );
}
