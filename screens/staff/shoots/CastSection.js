import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Loaded } from '../../../components/Loaded';
import { SectionTitle } from '../../../components/SectionTitle';
import { t } from '../../../functions/shared/language.js';
import { useNow } from '../../../src/hooks/useNow';
import { NotJoinedNotice } from '../accounts/inviting';
import { urgencyOf } from './answers';
import { CastRow } from './CastRow';

const FIRST_SHOWN = 10;

/** The `cast` that `useCast` gives. Those who need the booker come first, and those who were let go last. */
export function CastSection({ shoot, cast }) {
  const { bookings, findMember, canTick, ticked, tick } = cast;
  const [shown, setShown] = useState(FIRST_SHOWN);
  const isOpen = shoot.closesAt > useNow();
  const clashes = canTick ? cast.clashesOf(shoot) : [];
  const byName = (a, b) => (findMember(a.memberId)?.sortKey < findMember(b.memberId)?.sortKey ? -1 : 1);
  const toggle = (booking) =>
    tick(ticked.includes(booking) ? ticked.filter((other) => other !== booking) : [...ticked, booking]);

  function renderCast(all) {
    const listed = [...all].sort((a, b) => urgencyOf(a) - urgencyOf(b) || byName(a, b));
    const onOption = all.filter((booking) => booking.shoot.status === 'option');
    const concerned = all.filter(({ isCast, isWaiting }) => isCast || isWaiting);
    return (
      <>
        {isOpen && <NotJoinedNotice members={concerned.map(({ memberId }) => findMember(memberId))} />}
        {listed.slice(0, shown).map((booking) => (
          <CastRow
            key={booking.id}
            booking={booking}
            member={findMember(booking.memberId)}
            clash={clashes.find(({ memberId }) => memberId === booking.memberId)}
            isTicked={ticked.includes(booking)}
            onTick={canTick ? () => toggle(booking) : undefined}
          />
        ))}
        {listed.length > shown && (
          <Button variant="link" label={t('booking.cast.showMore')} onPress={() => setShown(shown * 3)} />
        )}
        {canTick && onOption.length > 1 && ticked.length === 0 && (
          <Button variant="link" label={t('booking.cast.tickOptions')} onPress={() => tick(onOption)} />
        )}
      </>
    );
  }

  if (bookings.data?.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('shoots.field.memberIds')} note={canTick && t('booking.cast.howToTick')} />
      <Loaded live={bookings}>{renderCast}</Loaded>
    </>
  );
}
