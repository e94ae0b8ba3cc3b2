import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Loaded } from '../../../components/Loaded';
import { Row } from '../../../components/Row';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { showPhone } from '../../../functions/shared/phone.js';
import { callOf } from '../../../functions/shared/shoots/schedule.js';
import { isCalledOff } from '../../../functions/shared/shoots/terms.js';
import { useMemberLookup } from '../../../src/hooks/useMemberLookup';
import { useOpenLink } from '../../../src/hooks/useOpenLink';
import { showMoment } from '../../../utils/dates';
import { joinFacts } from '../../../utils/words';
import { listChanges } from '../../shoots/wording';
import { accountBadge } from '../members/accountBadge';

const FIRST_SHOWN = 10;

/** The cast, from the live read `acks`. Those who still need chasing come first. */
export function CastSection({ shoot, acks, isOver }) {
  const findMember = useMemberLookup();
  const [shown, setShown] = useState(FIRST_SHOWN);
  const orderOf = ({ isWaiting, memberId }) => `${isWaiting && !isOver ? 0 : 1}${findMember(memberId)?.sortKey}`;
  return (
    <>
      <SectionTitle title="Cast" />
      <Loaded live={acks}>
        {(all) => (
          <>
            {[...all]
              .sort((a, b) => (orderOf(a) < orderOf(b) ? -1 : 1))
              .slice(0, shown)
              .map((ack) => (
                <CastRow key={ack.id} shoot={shoot} ack={ack} member={findMember(ack.memberId)} isOver={isOver} />
              ))}
            {all.length > shown && <Button variant="link" label="Show more" onPress={() => setShown(shown * 3)} />}
          </>
        )}
      </Loaded>
    </>
  );
}

function nameNews(shoot, ack) {
  if (isCalledOff(shoot)) return 'the cancellation';
  if (!ack.acknowledgedAt) return 'the booking';
  const changed = listChanges(shoot, ack).map(({ label }) => label.toLowerCase());
  return changed.length > 0 ? `the new ${changed.join(', ')}` : 'the change back';
}

function describeAck(shoot, ack) {
  if (!ack.isWaiting) return ack.acknowledgedAt && `Acknowledged ${showMoment(ack.acknowledgedAt)}`;
  const reminded = ack.remindedAt && `reminded ${showMoment(ack.remindedAt)}`;
  return joinFacts(`Has not acknowledged ${nameNews(shoot, ack)}`, reminded);
}

function CastRow({ shoot, ack, member, isOver }) {
  const { openInApp } = useOpenLink();
  const { fullName = 'Loading…', phone } = member ?? {};
  const [icon, tone] = ack.isWaiting ? ['time-outline', 'accent'] : ['checkmark-circle', 'success'];
  return (
    <Row
      leading={isOver ? null : <Icon name={icon} tone={tone} />}
      title={fullName}
      subtitle={joinFacts(`Call ${callOf(shoot, ack.memberId).time}`, phone && showPhone(phone))}
      badge={member && accountBadge(member)}
      trailing={
        phone ? (
          <IconButton icon="call-outline" label={`Ring ${fullName}`} onPress={() => openInApp(`tel:${phone}`)} />
        ) : null
      }
    >
      {!isOver && (
        <Text variant="hint" tone={tone}>
          {describeAck(shoot, ack)}
        </Text>
      )}
    </Row>
  );
}
