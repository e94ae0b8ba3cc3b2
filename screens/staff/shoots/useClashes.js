import { showDay } from '../../../functions/shared/days.js';
import { t } from '../../../functions/shared/language.js';
import { describeCommitment, findClashes } from '../../../functions/shared/shoots/clashes.js';
import { daysOf } from '../../../functions/shared/shoots/schedule.js';
import { useDiary } from '../../../src/hooks/useCommitments';
import { joinFacts } from '../../../utils/words';

const MOST_LISTED = 5;

/** Reads the diary around `shoots`. `clashesOf(shoot)` gives none until it has loaded. */
export function useClashes(shoots, exceptShootIds) {
  const days = shoots.flatMap((shoot) => [null, ...shoot.ownCalls].flatMap((call) => daysOf(shoot, call?.memberId)));
  const { data: diary, error, retry } = useDiary(days, exceptShootIds);
  return { clashesOf: (shoot) => (diary ? findClashes(shoot, diary) : []), error, retry };
}

/** A line for each clash: who, when and what else they have. */
export function listClashes(clashes, findMember) {
  const lines = clashes
    .slice(0, MOST_LISTED)
    .map((clash) => joinFacts(findMember(clash.memberId)?.fullName, showDay(clash.day), describeCommitment(clash)));
  const rest = clashes.length > MOST_LISTED ? [t('booking.clash.more', { more: clashes.length - MOST_LISTED })] : [];
  return [...lines, ...rest].join('\n');
}
