// Where a cast's answers stand, as staff read it.
import { Fragment } from 'react';
import { Text } from '../../../components/Text';
import { t } from '../../../functions/shared/language.js';
import { answerStateOf, tallyAnswers } from '../../../functions/shared/shoots/bookings.js';
import { callTermsOf, findTermChanges, isCalledOff } from '../../../functions/shared/shoots/terms.js';
import { showMoment } from '../../../utils/dates';
import { joinFacts } from '../../../utils/words';

/** Most pressing first. */
const TONES = { declined: 'danger', waiting: 'accent', late: 'accent', coming: 'success', holding: 'success' };

export const urgencyOf = (booking) => [...Object.keys(TONES), 'seen', null].indexOf(answerStateOf(booking));

function nameUnanswered({ shoot, memberId, seen, answeredAt }) {
  if (isCalledOff(shoot)) return shoot.status;
  if (!answeredAt) return 'first';
  const [change] = findTermChanges(seen, callTermsOf(shoot, memberId));
  if (['date', 'callTime', 'location'].includes(change?.field)) return change.field;
  return seen.status === 'option' && shoot.status === 'confirmed' ? 'confirmation' : 'change';
}

function describeAnswer(booking, state) {
  const { reason, lateMinutes, remindedAt } = booking;
  if (state === 'declined' && reason) return t('booking.declinedBecause', { reason });
  if (state !== 'waiting') return t(`booking.answer.${state}`, { minutes: lateMinutes });
  const reminded = remindedAt && t('booking.reminded', { when: showMoment(remindedAt) });
  return joinFacts(t(`booking.unanswered.${nameUnanswered(booking)}`), reminded);
}

export function AnswerLine({ booking }) {
  const state = answerStateOf(booking);
  return (
    state && (
      <Text variant="hint" tone={TONES[state]}>
        {describeAnswer(booking, state)}
      </Text>
    )
  );
}

const keepWithNumber = (words) => words.replace(/(\d) /, '$1\u00a0');

/** "2 coming · 1 can't make it". Without the `bookings` that need attention, it gives only the size of the cast. */
export function AnswerTally({ shoot, bookings }) {
  const counted = Object.entries(bookings ? tallyAnswers(shoot, bookings) : {}).filter(([, total]) => total > 0);
  const count = shoot.memberIds.length;
  return (
    <Text variant="hint">
      {counted.length === 0 && (count > 0 ? t('common.people', { count }) : t('booking.nobodyCast'))}
      {counted.map(([state, total], place) => (
        <Fragment key={state}>
          {place > 0 && ' · '}
          <Text variant="hint" tone={TONES[state]}>
            {keepWithNumber(t(`booking.tally.${state}`, { total }))}
          </Text>
        </Fragment>
      ))}
    </Text>
  );
}
