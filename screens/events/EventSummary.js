import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Detail } from '../../components/Detail';
import { Row } from '../../components/Row';
import { Spread } from '../../components/Spread';
import { Text } from '../../components/Text';
import { EVENT_TYPES } from '../../functions/shared/events.js';
import { eventBadge } from './eventBadge';
import { showEventEnd, showEventStart } from './eventTimes';

export function EventSummary({ event, rsvp }) {
  const badge = eventBadge(event, rsvp);
  return (
    <>
      <Card outlined>
        <Spread>
          <Text variant="label">{EVENT_TYPES[event.type]}</Text>
          {badge && <Badge {...badge} />}
        </Spread>
        <Text variant="figure" role="heading" aria-level={2}>
          {event.title}
        </Text>
        <Detail label="Starts" value={showEventStart(event, { weekday: true })} />
        <Detail label="Ends" value={showEventEnd(event, { weekday: true })} />
      </Card>
      <Row icon="location-outline" title={event.venue} subtitle={event.city} />
    </>
  );
}
