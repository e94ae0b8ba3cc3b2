import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Detail } from '../../components/Detail';
import { Former } from '../../components/Former';
import { NoteLines } from '../../components/NoteLines';
import { Row } from '../../components/Row';
import { Spread } from '../../components/Spread';
import { Text } from '../../components/Text';
import { EVENT_TYPES } from '../../functions/shared/events.js';
import { t } from '../../functions/shared/language.js';
import { showZone } from '../../functions/shared/timeZones.js';
import { eventBadge, showEventEnd, showEventStart } from './wording';

/** What differs from the terms that a guest has `seen` shows beside them. */
export function EventSummary({ event }) {
  const { seen = event, venue, city, notes } = event;
  const badge = eventBadge(event);
  const hasNewPlace = seen.venue !== venue || seen.city !== city;
  return (
    <>
      <Card outlined>
        <Spread>
          <Text variant="label">{EVENT_TYPES[event.type] ?? t('events.title')}</Text>
          {badge && <Badge {...badge} />}
        </Spread>
        <Text variant="figure" role="heading" aria-level={2}>
          {event.title}
        </Text>
        <Moment label={t('events.starts')} show={showEventStart} event={event} seen={seen} />
        <Moment label={t('events.ends')} show={showEventEnd} event={event} seen={seen} />
      </Card>
      <Row icon="location-outline" title={venue} subtitle={city}>
        <Former words={hasNewPlace && `${seen.venue}, ${seen.city}`} />
      </Row>
      {Boolean(notes) && (
        <Card title={t('events.field.notes')}>
          <NoteLines note={notes} />
        </Card>
      )}
    </>
  );
}

function Moment({ label, show, event, seen }) {
  const hasNewZone = seen.timeZone !== event.timeZone;
  const [before, after] = [seen, event].map((terms) =>
    show(terms, { weekday: true, zone: hasNewZone && showZone(terms.timeZone) }),
  );
  return (
    <View>
      <Detail label={label} value={hasNewZone ? after : show(event, { weekday: true })} />
      <Former words={before !== after && before} />
    </View>
  );
}
