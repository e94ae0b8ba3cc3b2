import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { showList, t } from '../../functions/shared/language.js';
import { callTermsOf, isOn } from '../../functions/shared/shoots/terms.js';
import { showDay } from '../../utils/dates';
import { joinFacts } from '../../utils/words';
import { KnownAnswer, useAnswer } from './CallAnswer';
import { CardTop } from './CallHeadline';
import { nameUnusualDay, showCallTime, showWeekday, statusBadge } from './wording';

/** The day that the member agreed to, which may not be the one that the shoot had last. */
function showAgreedDay({ shoot, memberId, seen }) {
  const { date } = callTermsOf(shoot, memberId);
  if (date === seen.date) return showWeekday(date);
  return t('shoots.when.movedDay', { oldDay: showWeekday(seen.date), day: showDay(date) });
}

function describeLoss([{ shoot, seen }, ...others]) {
  const isOfOneKind = others.every((other) => other.shoot.kind === shoot.kind);
  const [title, count] = [joinFacts(shoot.projectTitle, isOfOneKind && nameUnusualDay(shoot)), others.length + 1];
  if (shoot.status === 'released') return t('callSheet.off.option', { title, count });
  if (count > 1 || !seen.callTime) return t('callSheet.off.day', { title, count });
  return t('callSheet.off.call', { title, time: seen.callTime });
}

function describeStanding({ shoot, memberId }) {
  const day = showDay(callTermsOf(shoot, memberId).date);
  const option = shoot.status === 'option' && statusBadge(shoot).label;
  return joinFacts(day, showCallTime(shoot, memberId), nameUnusualDay(shoot), option);
}

/** Stands in for days of one job that the member was released from or taken off. `isOpen` while they can answer. */
export function RemovalCard({ bookings, upcoming, isOpen = true }) {
  const [first] = bookings;
  const answer = useAnswer(bookings, 'seen');
  const label = first.shoot.status === 'released' ? t('callSheet.answer.released') : t('callSheet.answer.removed');
  const standing = upcoming.filter(({ jobId, shoot }) => jobId === first.jobId && isOn(shoot)).map(describeStanding);
  return (
    <Card>
      <CardTop caption={showList(bookings.map(showAgreedDay))} badge={statusBadge(first.shoot)} />
      <Text variant="strong">{describeLoss(bookings)}</Text>
      {standing.length > 0 && <Text tone="accent">{[t('callSheet.off.standing'), ...standing].join('\n')}</Text>}
      {isOpen && first.isWaiting && <Button label={label} onPress={answer.submit} isBusy={answer.isBusy} />}
      <KnownAnswer booking={first} />
    </Card>
  );
}
