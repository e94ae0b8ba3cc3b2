import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Loaded } from '../../../components/Loaded';
import { Page } from '../../../components/Page';
import { SectionTitle } from '../../../components/SectionTitle';
import { showDay } from '../../../functions/shared/days.js';
import { t } from '../../../functions/shared/language.js';
import { LIMITS } from '../../../functions/shared/limits.js';
import { nameShootDay } from '../../../functions/shared/shoots/terms.js';
import { remindCast } from '../../../src/firebase/bookings';
import { shootSource } from '../../../src/firebase/shoots';
import { useLive } from '../../../src/hooks/useLive';
import { useNow } from '../../../src/hooks/useNow';
import { useSubmit } from '../../../src/hooks/useSubmit';
import { CallHeadline } from '../../shoots/CallHeadline';
import { CallSheet } from '../../shoots/CallSheet';
import { statusBadge } from '../../shoots/wording';
import { SheetButtons } from '../sheets/SheetButtons';
import { AnswerTally } from './answers';
import { CastActions } from './CastActions';
import { CastSection } from './CastSection';
import { JobDays } from './JobDays';
import { ShootActions } from './ShootActions';
import { useCast } from './useCast';

/** Another day of the job opens in place of this one, and starts at its top. */
export function StaffShootScreen({ route }) {
  return <ShootPage key={route.params.id} id={route.params.id} />;
}

function ShootPage({ id }) {
  const navigation = useNavigation();
  const live = useLive(shootSource(id));
  const cast = useCast(id, live.data);
  const open = (route) => () => navigation.navigate(route, { id });
  const addLink = <Button compact icon="add" label={t('booking.add.photoLinks')} onPress={open('AddPhotoLink')} />;
  const hasRoomForLink = live.data?.photoLinks.length < LIMITS.photoLinks;
  const details = <CallSheet shoot={live.data} photoAction={hasRoomForLink && addLink} />;
  // Once a shoot is over, the booker comes for its photos, which lead the details.
  const isOver = live.data?.closesAt <= useNow();
  return (
    <Page
      title={nameShootDay(live.data ?? { kind: 'shoot' })}
      action={live.data && { icon: 'create-outline', label: t('booking.editShoot'), onPress: open('EditShoot') }}
      footer={cast.ticked.length > 0 && <CastActions shoot={live.data} cast={cast} />}
    >
      <Loaded live={live}>
        {(shoot) => (
          <>
            <Summary shoot={shoot} bookings={cast.bookings.data} isLeading={cast.ticked.length === 0} />
            {isOver && details}
            <CastSection shoot={shoot} cast={cast} />
            <JobDays shoot={shoot} days={cast.days} />
            {!isOver && <SectionTitle title={t('booking.section.details')} />}
            {!isOver && details}
            <ShootActions shoot={shoot} comingDays={cast.comingDays} />
          </>
        )}
      </Loaded>
    </Page>
  );
}

/** `isLeading` gives its button the page's one gold fill. */
function Summary({ shoot, bookings, isLeading }) {
  const now = useNow();
  const reminder = useSubmit((_, requestId) => remindCast(shoot.id, requestId), {
    success: ({ count }) => t('booking.reminderSent', { count }),
  });
  const count = bookings?.filter(({ isWaiting, closesAt }) => isWaiting && closesAt > now).length;
  return (
    <Card outlined>
      <CallHeadline shoot={shoot} caption={showDay(shoot.date, { weekday: true })} badge={statusBadge(shoot)}>
        <AnswerTally shoot={shoot} bookings={shoot.closesAt > now ? bookings : undefined} />
      </CallHeadline>
      <SheetButtons shoot={shoot} />
      {count > 0 && (
        <Button
          variant={isLeading ? 'primary' : 'outline'}
          label={t('booking.remind', { count })}
          onPress={reminder.submit}
          isBusy={reminder.isBusy}
        />
      )}
    </Card>
  );
}
