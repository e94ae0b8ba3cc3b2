import { useSession } from '../../contexts/SessionContext';
import { ownUpcomingShootsSource } from '../../src/firebase/shoots';
import { useLive } from '../../src/hooks/useLive';
import { ShootRow } from './ShootRow';
import { ShootsByDay } from './ShootsByDay';
import { useWaitingAcks } from './useUpcomingShoots';

export function ShootList() {
  const { uid } = useSession();
  const waitingAckOf = useWaitingAcks(uid);
  return (
    <ShootsByDay
      memberId={uid}
      upcoming={useLive(ownUpcomingShootsSource(uid))}
      renderRow={(shoot) => <ShootRow shoot={shoot} memberId={uid} ack={waitingAckOf(shoot)} />}
      empty={{ message: "When the agency books you, you'll hear here and by email." }}
    />
  );
}
