import { Button, ButtonRow } from '../../../components/Button';
import { LiveList } from '../../../components/LiveList';
import { LoadedPage } from '../../../components/Loaded';
import { Page } from '../../../components/Page';
import { Row } from '../../../components/Row';
import { SectionTitle } from '../../../components/SectionTitle';
import { isWithdrawn } from '../../../functions/shared/events.js';
import { labelOf, labelsOf, t } from '../../../functions/shared/language.js';
import { cancelEvent, eventSource } from '../../../src/firebase/events';
import { guestListSource } from '../../../src/firebase/invitations';
import { useLive } from '../../../src/hooks/useLive';
import { useNow } from '../../../src/hooks/useNow';
import { useMemberLookup } from '../../../src/hooks/useRoster';
import { useSubmit } from '../../../src/hooks/useSubmit';
import { showMoment } from '../../../utils/dates';
import { joinFacts } from '../../../utils/words';
import { EventSummary } from '../../events/EventSummary';
import { RSVP_TONES } from '../../events/wording';
import { NotJoinedNotice } from '../accounts/inviting';

const ANSWER_ORDER = ['confirmed', 'pending', 'declined'];
const ANSWERS = labelsOf('events.staff.rsvp', ANSWER_ORDER);

export function StaffEventScreen({ navigation, route }) {
  const { id } = route.params;
  const invitations = useLive(guestListSource(id));
  const guests = invitations.data?.filter((invitation) => !isWithdrawn(invitation));
  const guestIds = guests?.map(({ memberId }) => memberId) ?? [];
  const findMember = useMemberLookup(guestIds);
  const now = useNow();
  const placeOf = ({ rsvp, memberId }) => `${ANSWER_ORDER.indexOf(rsvp)}${findMember(memberId)?.sortKey ?? ''}`;

  const renderGuest = ({ memberId, rsvp, answeredAt }) => (
    <Row
      title={findMember(memberId)?.fullName ?? t('events.staff.guest')}
      subtitle={answeredAt && t('events.staff.answeredAt', { moment: showMoment(answeredAt) })}
      badge={{ label: labelOf(ANSWERS, rsvp), tone: RSVP_TONES[rsvp] ?? 'raised' }}
      onPress={() => navigation.navigate('MemberFile', { id: memberId })}
    />
  );

  return (
    <LoadedPage title={t('events.title')} live={useLive(eventSource(id))}>
      {(event) => (
        <Page title={t('events.title')} scrolls={false}>
          <LiveList
            live={invitations}
            arrange={() => guests.sort((a, b) => (placeOf(a) < placeOf(b) ? -1 : 1))}
            renderRow={renderGuest}
            empty={{
              icon: 'people-outline',
              title: t('events.staff.noGuests'),
              message: t('events.staff.noGuestsHint'),
            }}
            header={
              <>
                <EventSummary event={event} />
                {event.status === 'scheduled' && (
                  <ButtonRow minWidth={150}>
                    {event.endsAt > now && <CancelEventButton id={id} />}
                    <Button
                      variant="primary"
                      label={t('events.staff.editOrInvite')}
                      onPress={() => navigation.navigate('EditEvent', { id })}
                    />
                  </ButtonRow>
                )}
                {event.status === 'scheduled' && event.startsAt > now && (
                  <NotJoinedNotice members={guestIds.map(findMember)} />
                )}
                {guests?.length > 0 && <AnswerTotals guests={guests} />}
              </>
            }
          />
        </Page>
      )}
    </LoadedPage>
  );
}

function AnswerTotals({ guests }) {
  const totals = ANSWER_ORDER.map((answer) =>
    t(`events.staff.total.${answer}`, { count: guests.filter(({ rsvp }) => rsvp === answer).length }),
  );
  return <SectionTitle title={t('events.staff.answers')} note={joinFacts(...totals)} />;
}

function CancelEventButton({ id }) {
  const { submit, isBusy } = useSubmit((_, requestId) => cancelEvent(id, requestId), {
    confirm: {
      title: t('events.staff.cancelQuestion'),
      message: t('events.staff.cancelConsequence'),
      confirmLabel: t('events.staff.cancel'),
      cancelLabel: t('events.staff.keep'),
      isDestructive: true,
    },
    success: t('events.staff.cancelled'),
  });
  return <Button variant="danger" label={t('events.staff.cancel')} onPress={submit} isBusy={isBusy} />;
}
