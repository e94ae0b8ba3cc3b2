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
import { t } from '../../functions/shared/language.js';
import { answeredTogether, canRunLate, leadingBookingOf } from '../../functions/shared/shoots/bookings.js';
import { callInstantOf } from '../../functions/shared/shoots/schedule.js';
import { isCalledOff } from '../../functions/shared/shoots/terms.js';
import { newPhotosSource } from '../../src/firebase/bookings';
import { useLive } from '../../src/hooks/useLive';
import { useNow } from '../../src/hooks/useNow';
import { joinFacts } from '../../utils/words';
import { KnownAnswer } from './CallAnswer';
import { CallHeadline } from './CallHeadline';
import { RemovalCard } from './RemovalCard';
import { useAgencyPhone } from './ringing';
import { RunningLateButton } from './RunningLate';
import { ShootRow } from './ShootRow';
import { useUpcomingBookings } from './useBookings';
import { iconOf, nameUnusualDay, shootBadge, showCallDay, showEmbargo, showPickup, showWeekday } from './wording';

const MOST_OTHERS = 4;

const hasNewNotes = ({ news }) => news?.some((field) => field !== 'photoLinks');

/** The lost days, in the groups that one answer covers. */
function groupLosses(bookings) {
  const lost = bookings.filter(({ isCast }) => !isCast);
  const groups = [];
  for (const booking of lost) if (!groups.flat().includes(booking)) groups.push(answeredTogether(booking, lost));
  return groups;
}

/** Leads Home with the next shoot. Lost bookings follow, then any day that has news or is near, then new photos. */
export function NextShootCard() {
  const navigation = useNavigation();
  const { uid } = useSession();
  const now = useNow();
  const upcoming = useUpcomingBookings(uid);
  const bookings = upcoming.data ?? [];
  const next = leadingBookingOf(bookings, now);
  // Read here, so that a call sheet which is first opened with no signal has the number.
  useAgencyPhone(Boolean(next));

  const isNear = ({ shoot }) => !isCalledOff(shoot) && callInstantOf(shoot, uid) - now < DAY_MS;
  const others = bookings.filter(
    (booking) =>
      booking !== next && booking.isCast && (booking.needsAttention || hasNewNotes(booking) || isNear(booking)),
  );
  return (
    <>
      <CopyAge live={upcoming} />
      {upcoming.error && (
        <Notice
          icon="alert-circle-outline"
          message={t('callSheet.home.notRefreshed')}
          action={{ label: t('common.tryAgain'), onPress: upcoming.retry }}
        />
      )}
      {next && <LeadingShoot key={next.id} booking={next} now={now} />}
      {groupLosses(bookings).map((days) => (
        <RemovalCard key={days[0].id} bookings={days} upcoming={bookings} />
      ))}
      {others.slice(0, MOST_OTHERS).map((booking) => (
        <ShootRow key={booking.id} icon={iconOf(booking.shoot)} booking={booking} showsDay />
      ))}
      {others.length > MOST_OTHERS && (
        <Row
          icon="camera-outline"
          title={t('callSheet.home.more', { count: others.length - MOST_OTHERS })}
          onPress={() => navigation.navigate('Work', { part: 'shoots', shoots: 'upcoming' })}
        />
      )}
      {!next && others.length === 0 && !upcoming.error && <NoShoot isKnown={Boolean(upcoming.data)} />}
      <NewPhotos memberId={uid} now={now} />
    </>
  );
}

function nameNextStep({ isWaiting, changedAt }) {
  if (!isWaiting) return t('callSheet.home.open');
  return changedAt ? t('callSheet.home.seeChange') : t('callSheet.home.seeBooking');
}

function LeadingShoot({ booking, now }) {
  const navigation = useNavigation();
  const { shoot, memberId } = booking;
  const open = () => navigation.navigate('Shoot', { id: shoot.id });
  const lead = callInstantOf(shoot, memberId) > now ? t('callSheet.home.next') : t('callSheet.home.current');
  return (
    <Card outlined>
      {/* A larger target for the button below, which is the one that screen readers meet. */}
      <Pressable accessible={false} tabIndex={-1} onPress={open} style={({ pressed }) => pressed && pressedLook}>
        <CallHeadline
          shoot={shoot}
          memberId={memberId}
          caption={joinFacts(shoot.kind === 'shoot' ? lead : nameUnusualDay(shoot), showCallDay(shoot, memberId, now))}
          badge={shootBadge(shoot, booking)}
        >
          <Text variant="hint">{joinFacts(shoot.location || t('callSheet.noPlace'), showPickup(shoot, memberId))}</Text>
        </CallHeadline>
      </Pressable>
      {Boolean(booking.lateMinutes) && <KnownAnswer booking={booking} />}
      <Button variant="primary" label={nameNextStep(booking)} onPress={open} />
      {!booking.isWaiting && canRunLate(booking, now) && <RunningLateButton booking={booking} />}
    </Card>
  );
}

function NoShoot({ isKnown }) {
  const isOffline = useIsOffline();
  if (isKnown) {
    return <Row icon="camera-outline" title={t('callSheet.home.none')} subtitle={t('callSheet.home.noneHint')} />;
  }
  const state = isOffline ? t('kit.reading.notSavedHint') : t('callSheet.home.loading');
  return <Row icon="camera-outline" title={t('callSheet.home.next')} subtitle={state} />;
}

function NewPhotos({ memberId, now }) {
  const bookings = useLive(newPhotosSource(memberId)).data ?? [];
  return bookings.map((booking) => (
    <ShootRow
      key={booking.id}
      booking={booking}
      icon="images-outline"
      title={t('callSheet.photos.arrived', { title: booking.shoot.projectTitle })}
      subtitle={showEmbargo(booking.shoot, now) ?? showWeekday(booking.shoot.date)}
      badge={null}
    />
  ));
}
