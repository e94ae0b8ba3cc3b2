import { useNavigation } from '@react-navigation/native';
import { Pressable } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { CopyAge } from '../../components/OfflineBanner';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { pressedLook } from '../../components/theme';
import { useIsOffline } from '../../contexts/ConnectionContext';
import { useSession } from '../../contexts/SessionContext';
import { DAY_MS } from '../../functions/shared/days.js';
import { callInstantOf, callOf, timelineOf } from '../../functions/shared/shoots/schedule.js';
import { isCalledOff } from '../../functions/shared/shoots/terms.js';
import { countOf } from '../../functions/shared/text.js';
import { ownUpcomingShootsSource } from '../../src/firebase/shoots';
import { useLive } from '../../src/hooks/useLive';
import { useNow } from '../../src/hooks/useNow';
import { joinFacts } from '../../utils/words';
import { CallHeadline } from './CallHeadline';
import { RemovalCard } from './RemovalCard';
import { ShootRow } from './ShootRow';
import { useRemovals, useUpcomingShoots, useWaitingAcks } from './useUpcomingShoots';
import { shootBadge, showCallDay } from './wording';

const MOST_OTHERS = 4;

/** Leads Home with the next shoot, followed by lost bookings and any other that has news or starts within a day. */
export function NextShootCard() {
  const navigation = useNavigation();
  const { uid } = useSession();
  const now = useNow();
  const upcoming = useUpcomingShoots(useLive(ownUpcomingShootsSource(uid)), uid);
  const waitingAckOf = useWaitingAcks(uid);
  const removals = useRemovals(uid);

  const shoots = upcoming.data ?? [];
  const next = shoots.find((shoot) => !isCalledOff(shoot));
  const isNear = (shoot) => !isCalledOff(shoot) && callInstantOf(shoot, uid) - now < DAY_MS;
  const others = shoots.filter((shoot) => shoot !== next && (waitingAckOf(shoot) || isNear(shoot)));
  return (
    <>
      <CopyAge live={upcoming} />
      {upcoming.error && (
        <Notice
          icon="alert-circle-outline"
          message="Your shoots could not be refreshed."
          action={{ label: 'Try again', onPress: upcoming.retry }}
        />
      )}
      {next && <LeadingShoot shoot={next} memberId={uid} ack={waitingAckOf(next)} now={now} />}
      {removals.map((removal) => (
        <RemovalCard key={removal.shootId} {...removal} />
      ))}
      {others.slice(0, MOST_OTHERS).map((shoot) => (
        <ShootRow
          key={shoot.id}
          icon="camera-outline"
          shoot={shoot}
          memberId={uid}
          ack={waitingAckOf(shoot)}
          showsDay
        />
      ))}
      {others.length > MOST_OTHERS && (
        <Row
          icon="camera-outline"
          title={`${countOf(others.length - MOST_OTHERS, 'more shoot')} to check`}
          onPress={() => navigation.navigate('Work', { part: 'shoots', shoots: 'upcoming' })}
        />
      )}
      {!next && others.length === 0 && !upcoming.error && <NoShoot isKnown={Boolean(upcoming.data)} />}
    </>
  );
}

function LeadingShoot({ shoot, memberId, ack, now }) {
  const navigation = useNavigation();
  const open = () => navigation.navigate('Shoot', { id: shoot.id });
  const [first] = timelineOf(shoot, memberId);
  // An early line such as a pickup is for those on the general call.
  const startsEarlier = !first.isCall && callOf(shoot, memberId).time === shoot.callTime;
  const lead = callInstantOf(shoot, memberId) > now ? 'Next shoot' : 'Your shoot';
  const news = ack && (ack.changedAt ? 'See what changed' : 'See the booking');
  return (
    <Card outlined>
      {/* A larger target for the button below, which is the one that screen readers meet. */}
      <Pressable accessible={false} tabIndex={-1} onPress={open} style={({ pressed }) => pressed && pressedLook}>
        <CallHeadline
          shoot={shoot}
          memberId={memberId}
          caption={joinFacts(lead, showCallDay(shoot, memberId, now))}
          badge={shootBadge(shoot, ack)}
        >
          <Text variant="hint">{joinFacts(shoot.location, startsEarlier && `${first.label} ${first.time}`)}</Text>
        </CallHeadline>
      </Pressable>
      <Button variant="primary" label={news || 'Open call sheet'} onPress={open} />
    </Card>
  );
}

function NoShoot({ isKnown }) {
  const isOffline = useIsOffline();
  if (isKnown) return <Row icon="camera-outline" title="No shoot coming up" subtitle="Your next call will show here" />;
  const state = isOffline ? "It will load once you're connected" : 'Loading…';
  return <Row icon="camera-outline" title="Next shoot" subtitle={state} />;
}
