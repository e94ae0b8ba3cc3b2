import { useNavigation } from '@react-navigation/native';
import { Row } from '../../components/Row';
import { callTermsOf } from '../../functions/shared/shoots/terms.js';
import { showDay } from '../../utils/dates';
import { joinFacts } from '../../utils/words';
import { shootBadge, showCallTime } from './wording';

/** `ack` is the member's waiting one, if any. `showsDay` is for a row that stands under no day's heading. */
export function ShootRow({ shoot, memberId, ack, showsDay, ...row }) {
  const navigation = useNavigation();
  const day = showsDay && showDay(callTermsOf(shoot, memberId).date);
  return (
    <Row
      title={shoot.projectTitle}
      subtitle={joinFacts(day, showCallTime(shoot, memberId), shoot.location)}
      badge={shootBadge(shoot, ack)}
      onPress={() => navigation.navigate('Shoot', { id: shoot.id }, { pop: true })}
      {...row}
    />
  );
}
