import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { findWhyAnswersClosed, hasMoved } from '../../functions/shared/events.js';
import { labelsOf, t } from '../../functions/shared/language.js';
import { answerInvitation } from '../../src/firebase/invitations';
import { useSubmit } from '../../src/hooks/useSubmit';

const STATES = labelsOf('events.answer.state', ['pending', 'confirmed', 'declined']);

export function InvitationCard({ event, now }) {
  const confirm = useSubmit(() => answerInvitation(event, 'confirmed'), { success: t('events.answer.confirmed') });
  const decline = useSubmit(() => answerInvitation(event, 'declined'), { success: t('events.answer.declined') });
  const whyClosed = findWhyAnswersClosed(event, now);
  const isPending = event.rsvp === 'pending';
  const state = STATES[event.rsvp] ?? STATES.pending;

  if (whyClosed) {
    return (
      <Card title={isPending ? t('events.answer.missed') : state}>
        <Text>{whyClosed}</Text>
      </Card>
    );
  }
  // After a move, giving the same answer again agrees to the new terms.
  const isOutdated = !isPending && hasMoved(event, event.seen);
  const isGiven = (rsvp) => event.rsvp === rsvp && !isOutdated;
  return (
    <Card title={state}>
      <Text>{isOutdated ? t('events.answer.movedSince') : t('events.answer.changeable')}</Text>
      <ButtonRow minWidth={130}>
        <Button
          label={t('events.answer.decline')}
          onPress={decline.submit}
          isBusy={decline.isBusy}
          disabled={isGiven('declined') || confirm.isBusy}
        />
        <Button
          variant="primary"
          label={t('events.answer.confirm')}
          onPress={confirm.submit}
          isBusy={confirm.isBusy}
          disabled={isGiven('confirmed') || decline.isBusy}
        />
      </ButtonRow>
    </Card>
  );
}
