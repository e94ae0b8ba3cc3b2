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
import { accountBadge } from '../accounts/accountBadge';

const FIRST_SHOWN = 10;

/** The cast, from the live read `acks`. Those `waiting` come first, and include anyone who was taken off. */
export function CastSection({ shoot, acks, waiting, isOver }) {
  const findMember = useMemberLookup(acks.data?.map(({ memberId }) => memberId));
  const [shown, setShown] = useState(FIRST_SHOWN);
  const byName = (a, b) => (findMember(a.memberId)?.sortKey < findMember(b.memberId)?.sortKey ? -1 : 1);

  function renderCast(all) {
    const settled = all.filter((ack) => !ack.removal && !waiting.includes(ack));
    const listed = [...[...waiting].sort(byName), ...settled.sort(byName)];
    return (
      <>
        {listed.slice(0, shown).map((ack) => (
          <CastRow key={ack.id} shoot={shoot} ack={ack} member={findMember(ack.memberId)} isOver={isOver} />
        ))}
        {listed.length > shown && <Button variant="link" label="Show more" onPress={() => setShown(shown * 3)} />}
      </>
    );
  }

  return (
    <>
      <SectionTitle title="Cast" />
      <Loaded live={acks}>{renderCast}</Loaded>
    </>
  );
}

function nameNews(shoot, ack) {
  if (ack.removal) return 'being taken off';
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
  const call = ack.removal ? 'Taken off' : `Call ${callOf(shoot, ack.memberId).time}`;
  const [icon, tone] = ack.isWaiting ? ['time-outline', 'accent'] : ['checkmark-circle', 'success'];
  return (
    <Row
      leading={isOver ? null : <Icon name={icon} tone={tone} />}
      title={fullName}
      subtitle={joinFacts(call, phone && showPhone(phone))}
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
