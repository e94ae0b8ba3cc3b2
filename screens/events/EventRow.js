import { useNavigation } from '@react-navigation/native';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { EVENT_TYPES } from '../../functions/shared/events.js';
import { joinFacts } from '../../utils/words';
import { eventBadge, showEventStart } from './wording';

const ICONS = {
  fashion_show: 'sparkles-outline',
  casting: 'videocam-outline',
  launch: 'rocket-outline',
  workshop: 'school-outline',
  other: 'ticket-outline',
};

export function EventRow({ event }) {
  const navigation = useNavigation();
  return (
    <Row
      icon={ICONS[event.type] ?? ICONS.other}
      title={event.title}
      subtitle={joinFacts(EVENT_TYPES[event.type], event.city)}
      badge={eventBadge(event)}
      onPress={() => navigation.navigate('Event', { id: event.id })}
    >
      <Text variant="hint">{showEventStart(event)}</Text>
    </Row>
  );
}
