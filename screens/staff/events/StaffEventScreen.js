import { Button, ButtonRow } from '../../../components/Button';
import { LiveList } from '../../../components/LiveList';
import { LoadedPage } from '../../../components/Loaded';
import { Page } from '../../../components/Page';
import { Row } from '../../../components/Row';
import { cancelEvent, eventSource } from '../../../src/firebase/events';
import { guestListSource } from '../../../src/firebase/invitations';
import { useLive } from '../../../src/hooks/useLive';
import { useMemberLookup } from '../../../src/hooks/useMemberLookup';
import { useNow } from '../../../src/hooks/useNow';
import { useSubmit } from '../../../src/hooks/useSubmit';
import { showMoment } from '../../../utils/dates';
import { EventSummary } from '../../events/EventSummary';
import { AnswerTotals, ANSWERS } from './AnswerTotals';

const ANSWER_ORDER = Object.keys(ANSWERS);

export function StaffEventScreen({ navigation, route }) {
  const { id } = route.params;
  const guestList = useLive(guestListSource(id));
  const findMember = useMemberLookup(guestList.data?.map(({ memberId }) => memberId));
  const now = useNow();
  const placeOf = ({ rsvp, memberId }) => `${ANSWER_ORDER.indexOf(rsvp)}${findMember(memberId)?.sortKey ?? ''}`;

  const renderGuest = ({ memberId, rsvp, answeredAt }) => (
    <Row
      title={findMember(memberId)?.fullName ?? 'Member'}
      subtitle={answeredAt && `Answered ${showMoment(answeredAt)}`}
      badge={ANSWERS[rsvp]}
      onPress={() => navigation.navigate('MemberFile', { id: memberId })}
    />
  );

  return (
    <LoadedPage title="Event" live={useLive(eventSource(id))}>
      {(event) => (
        <Page title="Event" scrolls={false}>
          <LiveList
            live={guestList}
            arrange={(guests) => [...guests].sort((a, b) => (placeOf(a) < placeOf(b) ? -1 : 1))}
            renderRow={renderGuest}
            empty={{
              icon: 'people-outline',
              title: 'Nobody is invited',
              message: 'Every member can still see this event.',
            }}
            header={
              <>
                <EventSummary event={event} />
                {event.status === 'scheduled' && (
                  <ButtonRow minWidth={130}>
                    {event.endsAt > now && <CancelEventButton id={id} />}
                    <Button
                      variant="primary"
                      label="Edit or invite"
                      onPress={() => navigation.navigate('EditEvent', { id })}
                    />
                  </ButtonRow>
                )}
                {guestList.data?.length > 0 && <AnswerTotals guests={guestList.data} />}
              </>
            }
          />
        </Page>
      )}
    </LoadedPage>
  );
}

function CancelEventButton({ id }) {
  const { submit, isBusy } = useSubmit((_, requestId) => cancelEvent(id, requestId), {
    confirm: {
      title: 'Cancel this event?',
      message: 'Everyone invited is told, in the app and by email. This cannot be undone.',
      confirmLabel: 'Cancel event',
      cancelLabel: 'Keep it',
      isDestructive: true,
    },
    success: 'Event cancelled',
  });
  return <Button variant="danger" label="Cancel event" onPress={submit} isBusy={isBusy} />;
}
