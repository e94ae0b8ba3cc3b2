import { useEffect, useState } from 'react';
import { Button } from '../../components/Button';
import { CalendarNotice } from '../../components/CalendarNotice';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { SectionTitle } from '../../components/SectionTitle';
import { useIsOffline } from '../../contexts/ConnectionContext';
import { useSession } from '../../contexts/SessionContext';
import { t } from '../../functions/shared/language.js';
import { showPhone } from '../../functions/shared/phone.js';
import { answeredTogether } from '../../functions/shared/shoots/bookings.js';
import { shootCalendarEntry } from '../../functions/shared/shoots/calendarEntry.js';
import { nameShootDay } from '../../functions/shared/shoots/terms.js';
import { bookingSource, markNewsSeen } from '../../src/firebase/bookings';
import { useShareText } from '../../src/hooks/handOver';
import { useCalendarEntry } from '../../src/hooks/useCalendarEntry';
import { useIsInSight } from '../../src/hooks/useIsInSight';
import { useLive } from '../../src/hooks/useLive';
import { useNow } from '../../src/hooks/useNow';
import { CallCard } from './CallCard';
import { CallSheet } from './CallSheet';
import { callSheetText } from './callSheetText';
import { RemovalCard } from './RemovalCard';
import { useAgencyPhone } from './ringing';
import { DayRow } from './ShootRow';
import { useUpcomingBookings } from './useBookings';

export function ShootScreen({ navigation, route }) {
  const { uid } = useSession();
  const now = useNow();
  const live = useLive(bookingSource(route.params.id, uid));
  const upcoming = useUpcomingBookings(uid).data ?? [];
  const agencyPhone = useAgencyPhone();
  const shareText = useShareText();
  const shoot = live.data?.shoot;

  const agency = agencyPhone && t('callSheet.agency', { phone: showPhone(agencyPhone) });
  const share = {
    icon: 'share-outline',
    label: t('callSheet.share'),
    onPress: () => shareText(callSheetText(shoot, uid, agency)),
  };
  const seeShoots = {
    label: t('callSheet.off.seeShoots'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Work', params: { part: 'shoots' } }),
  };
  const missing = { title: t('callSheet.off.notBooked'), message: t('callSheet.off.notBookedHint'), action: seeShoots };
  return (
    <Page title={nameShootDay(shoot ?? { kind: 'shoot' })} action={live.data?.isCast && share}>
      <Loaded live={live} missing={missing}>
        {(booking) =>
          booking.isCast ? (
            <OwnCallSheet booking={booking} upcoming={upcoming} />
          ) : (
            <>
              <RemovalCard
                bookings={answeredTogether(booking, upcoming)}
                upcoming={upcoming}
                isOpen={booking.closesAt > now}
              />
              <Button variant="link" {...seeShoots} />
            </>
          )
        }
      </Loaded>
    </Page>
  );
}

/** The fields to mark for as long as this page is open. The server is told that they have been shown. */
function useNews({ shootId, news = [], newsAt }) {
  const [shown, setShown] = useState(news);
  const fresh = news.filter((field) => !shown.includes(field));
  if (fresh.length > 0) setShown([...shown, ...fresh]);

  const [isInSight, isOffline] = [useIsInSight(), useIsOffline()];
  const isDue = news.length > 0 && isInSight && !isOffline;
  useEffect(() => {
    // If this fails, the marks show once more.
    if (isDue) markNewsSeen({ shootId, newsAt }).catch(() => {});
  }, [isDue, shootId, newsAt]);
  return shown;
}

function OwnCallSheet({ booking, upcoming }) {
  const { shoot, memberId } = booking;
  const news = useNews(booking);
  const calendar = useCalendarEntry(shootCalendarEntry(shoot, memberId));
  const otherDays = upcoming.filter(({ id, jobId }) => jobId === booking.jobId && id !== booking.id);
  const calendarButton = shoot.status !== 'cancelled' && (
    <Button
      compact
      icon={calendar.isAdded ? 'checkmark-circle' : 'calendar-outline'}
      label={t('callSheet.calendar')}
      spokenLabel={t('calendar.entry.add')}
      onPress={calendar.add}
      isBusy={calendar.isBusy}
    />
  );
  return (
    <>
      <CallCard booking={booking} upcoming={upcoming} news={news} />
      <CallSheet
        shoot={shoot}
        memberId={memberId}
        news={news}
        calendarButton={calendarButton}
        calendarNotice={<CalendarNotice calendar={calendar} />}
      >
        {otherDays.length > 0 && <SectionTitle title={t('callSheet.jobDays')} />}
        {otherDays.map((day) => (
          <DayRow key={day.id} booking={day} />
        ))}
      </CallSheet>
    </>
  );
}
