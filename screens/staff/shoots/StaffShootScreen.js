import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Loaded } from '../../../components/Loaded';
import { Page } from '../../../components/Page';
import { SectionTitle } from '../../../components/SectionTitle';
import { isCalledOff } from '../../../functions/shared/shoots/terms.js';
import { countOf } from '../../../functions/shared/text.js';
import { castAcksSource, remindCast } from '../../../src/firebase/shootAcks';
import { shootSource } from '../../../src/firebase/shoots';
import { useLive } from '../../../src/hooks/useLive';
import { useNow } from '../../../src/hooks/useNow';
import { useSubmit } from '../../../src/hooks/useSubmit';
import { joinFacts } from '../../../utils/words';
import { CallHeadline } from '../../shoots/CallHeadline';
import { CallSheet } from '../../shoots/CallSheet';
import { useStillOpen } from '../../shoots/useBookings';
import { showWeekday, statusBadge } from '../../shoots/wording';
import { AckProgress } from './AckProgress';
import { CastSection } from './CastSection';
import { ShootActions } from './ShootActions';

export function StaffShootScreen({ navigation, route }) {
  const { id } = route.params;
  const live = useLive(shootSource(id));
  const edit = { icon: 'create-outline', label: 'Edit shoot', onPress: () => navigation.navigate('EditShoot', { id }) };
  return (
    <Page title="Shoot" action={live.data && edit}>
      <Loaded live={live}>{(shoot) => <Booking shoot={shoot} />}</Loaded>
    </Page>
  );
}

function Booking({ shoot }) {
  const isOver = shoot.closesAt <= useNow();
  const acks = useLive(castAcksSource(shoot.id));
  const reminder = useSubmit((_, requestId) => remindCast(shoot.id, requestId), { success: 'Reminder sent' });
  const waiting = useStillOpen(acks.data)?.filter(({ isWaiting }) => isWaiting);
  const isAnyoneWaiting = waiting?.length > 0;
  return (
    <>
      <Card outlined>
        <CallHeadline shoot={shoot} caption={joinFacts('Call', showWeekday(shoot.date))} badge={statusBadge(shoot)}>
          <AckProgress shoot={shoot} waiting={isOver ? undefined : waiting} />
        </CallHeadline>
        {isAnyoneWaiting && (
          <Button
            variant="primary"
            label={`Remind ${countOf(waiting.length, 'person', 'people')}`}
            onPress={reminder.submit}
            isBusy={reminder.isBusy}
          />
        )}
      </Card>
      {(shoot.memberIds.length > 0 || isAnyoneWaiting) && (
        <CastSection shoot={shoot} acks={acks} waiting={waiting} isOver={isOver} />
      )}
      <SectionTitle title="Call sheet" />
      <CallSheet shoot={shoot} />
      <ShootActions shoot={shoot} isExpected={!isOver && !isCalledOff(shoot)} />
    </>
  );
}
