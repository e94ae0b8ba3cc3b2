import { useSession } from '../../contexts/SessionContext';
import { t } from '../../functions/shared/language.js';
import { pastBookingsSource } from '../../src/firebase/bookings';
import { ShootsByDay } from './ShootsByDay';
import { useUpcomingBookings } from './useBookings';

export function ShootList() {
  const { uid } = useSession();
  return (
    <ShootsByDay
      upcoming={useUpcomingBookings(uid)}
      pastSourceOf={(count) => pastBookingsSource(uid, count)}
      empty={{ message: t('callSheet.list.noneHint') }}
    />
  );
}
