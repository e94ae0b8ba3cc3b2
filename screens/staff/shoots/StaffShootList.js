import { useNavigation } from '@react-navigation/native';
import { t } from '../../../functions/shared/language.js';
import { attentionBookingsSource } from '../../../src/firebase/bookings';
import { pastShootsSource, upcomingShootsSource } from '../../../src/firebase/shoots';
import { useLive } from '../../../src/hooks/useLive';
import { usePagedLive } from '../../../src/hooks/usePagedLive';
import { ShootRow } from '../../shoots/ShootRow';
import { ShootsByDay } from '../../shoots/ShootsByDay';
import { AnswerTally } from './answers';

export function StaffShootList({ header }) {
  const navigation = useNavigation();
  return (
    <ShootsByDay
      header={header}
      upcoming={usePagedLive(upcomingShootsSource)}
      pastSourceOf={pastShootsSource}
      empty={{ action: { label: t('booking.bookShoot'), onPress: () => navigation.navigate('EditShoot') } }}
      renderRow={(shoot) => <UpcomingRow shoot={shoot} />}
    />
  );
}

function UpcomingRow({ shoot }) {
  return (
    <ShootRow shoot={shoot}>
      <AnswerTally shoot={shoot} bookings={useLive(attentionBookingsSource()).data} />
    </ShootRow>
  );
}
