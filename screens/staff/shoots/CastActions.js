import { useState } from 'react';
import { Button, ButtonRow } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { CheckRow } from '../../../components/Row';
import { Spread } from '../../../components/Spread';
import { Text } from '../../../components/Text';
import { showDay } from '../../../functions/shared/days.js';
import { showList, t } from '../../../functions/shared/language.js';
import { bookingIdOf } from '../../../functions/shared/shoots/bookings.js';
import { statusOf } from '../../../functions/shared/shoots/terms.js';
import { setCastStatus } from '../../../src/firebase/bookings';
import { useSubmit } from '../../../src/hooks/useSubmit';
import { joinFacts, showNames } from '../../../utils/words';
import { listClashes } from './useClashes';

const showDates = (days) => showList([...new Set(days.map(({ date }) => showDay(date)))]);

/** What can be done with the people who are ticked in the cast list. */
export function CastActions({ shoot, cast }) {
  const { ticked, comingDays, findMember } = cast;
  const [wholeJob, setWholeJob] = useState(true);
  const memberIds = ticked.map(({ memberId }) => memberId);
  const count = ticked.length;
  const change = { id: shoot.id, memberIds, wholeJob, onDone: () => cast.tick([]) };
  const isConfirmed = (booking) => booking.shoot.status === 'confirmed';
  const names = showNames(memberIds.flatMap((id) => findMember(id) ?? []));
  const days = wholeJob && comingDays.length > 1 ? comingDays : [shoot];
  const tickedOn = (day) => memberIds.filter((id) => day.memberIds.includes(id));
  const theirDays = days.filter((day) => tickedOn(day).length > 0);
  const losesFirmDay = theirDays.some((day) => tickedOn(day).some((id) => statusOf(day, id) === 'confirmed'));
  const leaving = losesFirmDay ? 'takeOff' : 'release';

  /** Confirming asks nothing unless someone has said no or is taken elsewhere. */
  function questionConfirming() {
    const clashes = days
      .flatMap((day) => cast.clashesOf(day.id === shoot.id ? { ...day, memberIds } : day))
      .filter(({ type, memberId }) => type !== 'option' && memberIds.includes(memberId));
    const declined = memberIds.flatMap((memberId) => {
      const refused = days.filter((day) => cast.declined.some(({ id }) => id === bookingIdOf(day.id, memberId)));
      if (refused.length === 0) return [];
      return joinFacts(findMember(memberId)?.fullName, showDates(refused), t('booking.answer.declined'));
    });
    const message = [...declined, listClashes(clashes, findMember)].join('\n').trim();
    return message && { title: t('booking.cast.confirmAnyway'), message, confirmLabel: t('booking.cast.confirm') };
  }

  return (
    <>
      <Spread>
        <Text variant="strong">{t('booking.cast.ticked', { count })}</Text>
        <IconButton icon="close" tone="hint" label={t('booking.cast.untick')} onPress={change.onDone} />
      </Spread>
      {comingDays.length > 1 && (
        <CheckRow title={t('booking.cast.wholeJob')} isChecked={wholeJob} onChange={setWholeJob} />
      )}
      <ButtonRow>
        {ticked.some(({ isCast }) => isCast) && (
          <StatusButton
            {...change}
            status="released"
            label={t(`booking.leave.${leaving}`)}
            confirm={{
              title: t(`booking.leaveQuestion.${leaving}`, { count }),
              message: `${names}\n${t('booking.cast.offDays', { days: showDates(theirDays) })}`,
              confirmLabel: t(`booking.leave.${leaving}`),
              isDestructive: true,
            }}
          />
        )}
        {ticked.every((booking) => booking.shoot.status !== 'option') && (
          <StatusButton {...change} status="option" label={t('booking.cast.option')} />
        )}
        {!ticked.every(isConfirmed) && (
          <StatusButton
            {...change}
            status="confirmed"
            variant="primary"
            label={t('booking.cast.confirm')}
            confirm={questionConfirming}
          />
        )}
      </ButtonRow>
    </>
  );
}

function StatusButton({ label, variant, confirm, onDone, ...change }) {
  const { submit, isBusy } = useSubmit((input, requestId) => setCastStatus({ ...input, requestId }), {
    confirm,
    success: t(`booking.statusSet.${change.status}`, { count: change.memberIds.length }),
    onDone,
  });
  return <Button variant={variant} label={label} onPress={() => submit(change)} isBusy={isBusy} />;
}
