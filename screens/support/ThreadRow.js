import { useNavigation } from '@react-navigation/native';
import { Row } from '../../components/Row';
import { THREAD_CATEGORIES } from '../../functions/shared/support.js';
import { showMoment } from '../../utils/dates';
import { joinFacts } from '../../utils/words';
import { THREAD_BADGES } from './threadBadges';

export function ThreadRow({ thread: { id, subject, category, status, updatedAt }, memberName }) {
  const navigation = useNavigation();
  return (
    <Row
      title={subject}
      subtitle={joinFacts(memberName, THREAD_CATEGORIES[category], showMoment(updatedAt))}
      badge={THREAD_BADGES[status]}
      onPress={() => navigation.navigate('SupportThread', { id })}
    />
  );
}
