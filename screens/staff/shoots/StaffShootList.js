import { useNavigation } from '@react-navigation/native';
import { castWaitingSource } from '../../../src/firebase/shootAcks';
import { useLive } from '../../../src/hooks/useLive';
import { ShootRow } from '../../shoots/ShootRow';
import { ShootsByDay } from '../../shoots/ShootsByDay';
import { AckProgress } from './AckProgress';

export function StaffShootList() {
  const navigation = useNavigation();
  return (
    <ShootsByDay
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
  const { data: waiting } = useLive(castWaitingSource(shoot.id));
  return <AckProgress castSize={shoot.memberIds.length} waitingCount={waiting?.length} />;
}
