import { Button } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { useSession } from '../../contexts/SessionContext';
import { isCalledOff } from '../../functions/shared/shoots/terms.js';
import { shootSource } from '../../src/firebase/shoots';
import { useCalendarEntry } from '../../src/hooks/useCalendarEntry';
import { useLive } from '../../src/hooks/useLive';
import { useShareText } from '../../src/hooks/useShareText';
import { CalendarNotice } from '../calendar/CalendarNotice';
import { shootCalendarEntry } from './calendarEntry';
import { CallCard } from './CallCard';
import { CallSheet } from './CallSheet';
import { callSheetText } from './callSheetText';
import { RemovalCard } from './RemovalCard';
import { useRemovals } from './useUpcomingShoots';

export function ShootScreen({ navigation, route }) {
  const { uid } = useSession();
  const { id } = route.params;
  const removal = useRemovals(uid).find(({ shootId }) => shootId === id);
  const live = useLive(!removal && shootSource(id));
  const shareText = useShareText();

  const share = live.data && {
    icon: 'share-outline',
    label: 'Share details',
    onPress: () => shareText(callSheetText(live.data, uid)),
  };
  const missing = {
    title: "You're not booked for this shoot",
    message: 'The agency may have changed the cast or removed it.',
    action: {
      label: 'See your shoots',
      onPress: () => navigation.popTo('Tabs', { screen: 'Work', params: { part: 'shoots' } }),
    },
  };
  return (
    <Page title="Shoot" action={share}>
      {removal ? (
        <RemovalCard {...removal} />
      ) : (
        <Loaded live={live} missing={missing}>
          {(shoot) => <OwnCallSheet shoot={shoot} memberId={uid} />}
        </Loaded>
      )}
    </Page>
  );
}

function OwnCallSheet({ shoot, memberId }) {
  const calendar = useCalendarEntry(shootCalendarEntry(shoot, memberId));
  const calendarButton = !isCalledOff(shoot) && (
    <Button
      compact
      icon={calendar.isAdded ? 'checkmark-circle' : 'calendar-outline'}
      label="Calendar"
      spokenLabel="Add to calendar"
      onPress={calendar.add}
      isBusy={calendar.isBusy}
    />
  );
  return (
    <>
      <CallCard shoot={shoot} memberId={memberId} />
      <CallSheet
        shoot={shoot}
        memberId={memberId}
        calendarButton={calendarButton}
        calendarNotice={<CalendarNotice calendar={calendar} />}
      />
    </>
  );
}
