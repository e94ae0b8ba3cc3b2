import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Loaded } from '../../../components/Loaded';
import { Row } from '../../../components/Row';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { showPeriod } from '../../../functions/shared/days.js';
import { t } from '../../../functions/shared/language.js';
import { byCall } from '../../../functions/shared/shoots/bookings.js';
import { isExpected } from '../../../functions/shared/shoots/terms.js';
import { upcomingBookingsSource } from '../../../src/firebase/bookings';
import { daysOffSource } from '../../../src/firebase/daysOff';
import { useLive } from '../../../src/hooks/useLive';
import { useNow } from '../../../src/hooks/useNow';
import { localDay } from '../../../utils/dates';
import { joinFacts } from '../../../utils/words';
import { ShootRow } from '../../shoots/ShootRow';
import { AnswerLine } from './answers';

const FIRST_SHOWN = 3;

/** For a member's page: their coming bookings and days off, in order. */
export function ComingDays({ memberId }) {
  const navigation = useNavigation();
  const now = useNow();
  const bookings = useLive(upcomingBookingsSource(memberId));
  const daysOff = useLive(daysOffSource(memberId));
  const [isWhole, setIsWhole] = useState(false);
  const editDaysOff = (id) => () => navigation.navigate('EditDaysOff', { memberId, id });

  const bookedDay = (booking) => ({
    day: booking.shoot.date,
    row: (
      <ShootRow key={booking.id} icon="camera-outline" shoot={booking.shoot} memberId={memberId} showsDay>
        <AnswerLine booking={booking} />
      </ShootRow>
    ),
  });
  const dayOff = ({ id, firstDay, lastDay, reason }) => ({
    day: firstDay,
    row: (
      <Row
        key={id}
        icon="remove-circle-outline"
        title={t('shoots.commitment.dayOff')}
        subtitle={joinFacts(showPeriod(firstDay, lastDay), reason)}
        onPress={editDaysOff(id)}
      />
    ),
  });

  function renderDays() {
    const booked = bookings.data.filter(({ shoot }) => isExpected(shoot, now)).sort(byCall);
    const away = daysOff.data.filter(({ lastDay }) => lastDay >= localDay(now));
    const days = [...booked.map(bookedDay), ...away.map(dayOff)].sort((a, b) => (a.day > b.day) - (a.day < b.day));
    const shown = isWhole ? days : days.slice(0, FIRST_SHOWN);
    return (
      <>
        {days.length === 0 && <Text variant="hint">{t('booking.comingDays.none')}</Text>}
        {shown.map(({ row }) => row)}
        {shown.length < days.length && (
          <Button variant="link" label={t('booking.cast.showMore')} onPress={() => setIsWhole(true)} />
        )}
      </>
    );
  }

  return (
    <>
      <SectionTitle title={t('booking.comingDays.title')} />
      <Loaded live={bookings.data ? daysOff : bookings}>{renderDays}</Loaded>
      <Button compact icon="remove-circle-outline" label={t('booking.comingDays.markOff')} onPress={editDaysOff()} />
    </>
  );
}
