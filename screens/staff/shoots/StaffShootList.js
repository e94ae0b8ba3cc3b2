import { useNavigation } from '@react-navigation/native';
import { castWaitingSource } from '../../../src/firebase/shootAcks';
import { upcomingShootsSource } from '../../../src/firebase/shoots';
import { useLive } from '../../../src/hooks/useLive';
import { usePagedLive } from '../../../src/hooks/usePagedLive';
import { ShootRow } from '../../shoots/ShootRow';
import { ShootsByDay } from '../../shoots/ShootsByDay';
import { useStillOpen } from '../../shoots/useBookings';
import { AckProgress } from './AckProgress';

export function StaffShootList() {
  const navigation = useNavigation();
  return (
    <ShootsByDay
      upcoming={usePagedLive(upcomingShootsSource)}
      empty={{ action: { label: 'Book a shoot', onPress: () => navigation.navigate('EditShoot') } }}
      renderRow={(shoot) => (
        <ShootRow shoot={shoot}>
          <ListedProgress shoot={shoot} />
        </ShootRow>
      )}
    />
  );
}

function ListedProgress({ shoot }) {
  const waiting = useStillOpen(useLive(castWaitingSource(shoot.id)).data);
  return <AckProgress shoot={shoot} waiting={waiting} />;
}
