import { useWatch } from 'react-hook-form';
import { showDay } from '../../../functions/shared/days.js';
import { t } from '../../../functions/shared/language.js';
import {
  datesOfDraft,
  findStrandedLines,
  idOfFurtherDay,
  readDraftTimes,
} from '../../../functions/shared/shoots/draft.js';
import { daysOf, hasCallJumped, hasStarted } from '../../../functions/shared/shoots/schedule.js';
import { callTermsOf, isOn, showTerm } from '../../../functions/shared/shoots/terms.js';
import { useMemberLookup } from '../../../src/hooks/useRoster';
import { joinFacts } from '../../../utils/words';
import { listClashes, useClashes } from './useClashes';

const WATCHED = ['status', 'date', 'moreDays', 'callTime', 'endTime', 'memberIds', 'ownCalls', 'schedule'];

/** "26 February · 23:00 → 26 February · 00:30", for the general call and for each own one. */
function listJumps(stored, shoot) {
  const showCall = ({ date, callTime }) => joinFacts(showDay(date), callTime);
  const jumps = [null, ...shoot.memberIds.filter((id) => stored.memberIds.includes(id))]
    .filter((memberId) => hasCallJumped(stored, shoot, memberId))
    .map((memberId) => [stored, shoot].map((each) => showCall(callTermsOf(each, memberId))).join(' → '));
  return [...new Set(jumps)].join('\n');
}

function doubtsAboutMove(stored, shoot) {
  const jumps = listJumps(stored, shoot);
  const stranded = findStrandedLines(stored, shoot);
  const [wasPast, isPast] = [stored, shoot].map((each) => hasStarted(each, stored.utcOffset, Date.now()));
  return [
    isPast &&
      !wasPast && {
        title: t('booking.past.title'),
        message: t('booking.past.message', { when: joinFacts(showDay(shoot.date), shoot.callTime) }),
      },
    jumps && { title: t('booking.jump.title'), message: t('booking.jump.message', { jumps }) },
    stranded.length > 0 && {
      title: t('booking.stranded.title'),
      message: t('booking.stranded.message', { time: shoot.callTime, lines: showTerm('schedule', stranded) }),
    },
  ];
}

/**
 * What the form's shoot would run into, and the `question` to put before it is saved, if any. `stored` is the shoot as
 * saved. `requestIds` are the saves sent so far: one whose answer was lost may have made these very days.
 */
export function useDraftChecks(control, { stored, jobId, requestIds }) {
  const typed = useWatch({ control, name: WATCHED });
  const shoot = readDraftTimes(Object.fromEntries(WATCHED.map((field, place) => [field, typed[place]])));
  const shoots = datesOfDraft(shoot).map((date) => ({ ...shoot, date, jobId }));
  const sentIds = requestIds.flatMap((id) => [id, ...shoots.map(({ date }) => idOfFurtherDay(id, date))]);
  const ownIds = stored ? [stored.id, ...sentIds] : sentIds;
  const findMember = useMemberLookup(shoot.memberIds);
  const { clashesOf, ...diary } = useClashes(shoots, ownIds);
  const clashes = shoots.flatMap(clashesOf);
  const warning = listClashes(clashes, findMember);

  function question() {
    if (!isOn(shoot)) return null;
    const accepted = stored?.status === shoot.status ? clashesOf(stored).map((clash) => JSON.stringify(clash)) : [];
    const isNewClash = clashes.some((clash) => !accepted.includes(JSON.stringify(clash)));
    const doubts = [
      ...(stored ? doubtsAboutMove(stored, shoot) : []),
      isNewClash && { title: t('booking.clash.title'), message: warning, confirmLabel: t('booking.clash.confirm') },
    ].filter(Boolean);
    const message = doubts.map((doubt) => doubt.message).join('\n\n');
    return message && { confirmLabel: t('booking.saveAnyway'), ...doubts[0], message };
  }

  return { days: shoots.flatMap((day) => daysOf(day)), ownIds, diary, warning, question };
}
