import { useNavigation } from '@react-navigation/native';
import { Row } from '../../components/Row';
import { t } from '../../functions/shared/language.js';
import { THREAD_CATEGORIES } from '../../functions/shared/support.js';
import { showMoment } from '../../utils/dates';
import { joinFacts } from '../../utils/words';

const TONES = { open: 'info', answered: 'success', closed: 'raised' };

export const threadBadge = (status) =>
  status in TONES ? { label: t(`support.status.${status}`), tone: TONES[status] } : {};

export function ThreadRow({ thread: { id, subject, category, status }, time, memberName }) {
  const navigation = useNavigation();
  return (
    <Row
      title={subject}
      subtitle={joinFacts(memberName, THREAD_CATEGORIES[category], showMoment(time))}
      badge={threadBadge(status)}
      onPress={() => navigation.navigate('SupportThread', { id })}
    />
  );
}
