import { useNavigation } from '@react-navigation/native';
import { Row } from '../../components/Row';
import { callTermsOf } from '../../functions/shared/shoots/terms.js';
import { showDay } from '../../utils/dates';
import { joinFacts } from '../../utils/words';
import { iconOf, nameUnusualDay, shootBadge, showCallTime, showWeekday } from './wording';

/** A member's `booking`, or for staff a `shoot`. `showsDay` is for a row that stands under no day's heading. */
export function ShootRow({ booking, shoot = booking.shoot, memberId = booking?.memberId, showsDay, ...row }) {
  const navigation = useNavigation();
  const day = showsDay && showDay(callTermsOf(shoot, memberId).date);
  return (
    <Row
      title={shoot.projectTitle}
      subtitle={joinFacts(day, showCallTime(shoot, memberId), shoot.location, nameUnusualDay(shoot))}
      badge={shootBadge(shoot, booking)}
      onPress={() => navigation.navigate('Shoot', { id: shoot.id }, { pop: true })}
      {...row}
    />
  );
}

/** A `ShootRow` that leads with its day, for where the project is known. */
export function DayRow({ booking, shoot = booking.shoot, ...row }) {
  const title = showWeekday(callTermsOf(shoot, booking?.memberId).date);
  return <ShootRow booking={booking} shoot={shoot} icon={iconOf(shoot)} title={title} {...row} />;
}
