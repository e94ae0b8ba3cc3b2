import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { useIsOffline } from '../../contexts/ConnectionContext';
import { showPeriod } from '../../functions/shared/days.js';
import { t } from '../../functions/shared/language.js';
import { bookingsDuring } from '../../functions/shared/shoots/daysOff.js';
import { joinFacts } from '../../utils/words';
import { zoneNote } from '../../utils/zones';
import { DayRow } from '../shoots/ShootRow';
import { nameUnusualDay, shootBadge, showCallTime, showWeekday, statusBadge } from '../shoots/wording';

export const showDays = (firstDay, lastDay) =>
  lastDay > firstDay ? showPeriod(firstDay, lastDay) : showWeekday(firstDay);

/** Gives `open(item)` for an item of the agenda. */
export function useOpenItem() {
  const navigation = useNavigation();
  return ({ id, booking, event }) => {
    if (booking) navigation.navigate('Shoot', { id: booking.shootId });
    else navigation.navigate(event ? 'Event' : 'EditDaysOff', { id });
  };
}

/** `upcoming` holds the member's bookings, since days off may clash with them. */
export function AgendaRow({ item, upcoming }) {
  const open = useOpenItem();
  const { booking, event, daysOff, days } = item;
  const onPress = () => open(item);
  if (booking) {
    const { shoot, memberId } = booking;
    const subtitle = joinFacts(showCallTime(shoot, memberId), shoot.projectTitle, nameUnusualDay(shoot));
    const badge = shootBadge(shoot, booking) ?? statusBadge(shoot);
    return <DayRow booking={booking} subtitle={subtitle} badge={badge} onPress={onPress} />;
  }
  const title = showDays(days[0], days.at(-1));
  if (event) {
    const time = [event.startTime, zoneNote(event)].filter(Boolean).join(' ');
    return <Row icon="ticket-outline" title={title} subtitle={joinFacts(time, event.title)} onPress={onPress} />;
  }
  const byStaff = daysOff.addedBy === 'staff' && t('calendar.daysOff.byStaff');
  return (
    <Row
      icon="remove-circle-outline"
      title={title}
      subtitle={joinFacts(t('calendar.daysOff.own'), daysOff.reason, byStaff)}
      badge={bookingsDuring(daysOff, upcoming).length > 0 && { label: t('calendar.daysOff.clashBadge') }}
      onPress={onPress}
    />
  );
}

/** Says so when what `useAgenda` gives is not everything, and will not be by waiting. */
export function AgendaGaps({ diary: { isWhole, error, retry } }) {
  const isOffline = useIsOffline();
  if (error) {
    const action = { label: t('common.tryAgain'), onPress: retry };
    return <Notice icon="alert-circle-outline" message={t('kit.reading.notRefreshed')} action={action} />;
  }
  return isOffline && !isWhole && <Notice icon="cloud-offline-outline" message={t('calendar.partlySaved')} />;
}
