import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Avatar } from '../../../components/Avatar';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { ageOn } from '../../../functions/shared/days.js';
import { FRESHNESS_STATES, freshnessOf, isBookable } from '../../../functions/shared/freshness.js';
import { showKeySizes } from '../../../functions/shared/measurements/show.js';
import { useUnits } from '../../../src/hooks/useUnits';
import { localDay, showAgo } from '../../../utils/dates';
import { joinFacts } from '../../../utils/words';
import { accountBadge } from '../accounts/accountBadge';

// A change to one member redraws one row: the other records keep their identity.
export const RosterRow = memo(function RosterRow({ member, now }) {
  const navigation = useNavigation();
  const { id, fullName, birthDate, address } = member;
  return (
    <Row
      leading={<Avatar member={member} size={44} />}
      title={fullName}
      subtitle={joinFacts(birthDate && ageOn(birthDate, localDay(now)), address.city)}
      badge={accountBadge(member)}
      trailing={false}
      onPress={() => navigation.navigate('MemberFile', { id })}
    >
      {isBookable(member) && <Sizes member={member} now={now} />}
    </Row>
  );
});

function Sizes({ member, now }) {
  const [units] = useUnits();
  const sizes = showKeySizes(member, units);
  const freshness = freshnessOf(member, now);
  const age = member.measuredAt && showAgo(member.measuredAt, now);
  return (
    <>
      {Boolean(sizes) && <Text>{sizes}</Text>}
      {freshness === 'fresh' ? (
        <Text variant="hint">Confirmed {age}</Text>
      ) : (
        <Text variant="hint" tone="accent">
          {joinFacts(FRESHNESS_STATES[freshness], age && `confirmed ${age}`)}
        </Text>
      )}
    </>
  );
}
