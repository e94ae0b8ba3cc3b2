import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { findWhyAnswersClosed } from '../../functions/shared/events.js';
import { answerInvitation } from '../../src/firebase/invitations';
import { useSubmit } from '../../src/hooks/useSubmit';

const TITLES = { pending: 'You are invited', confirmed: 'You have confirmed', declined: 'You have declined' };

export function InvitationCard({ event, rsvp, now }) {
  const confirm = useSubmit(() => answerInvitation(event.id, 'confirmed'), { success: 'Attendance confirmed' });
  const decline = useSubmit(() => answerInvitation(event.id, 'declined'), { success: 'Invitation declined' });
  const whyClosed = findWhyAnswersClosed(event, now);

  if (whyClosed) {
    return (
      <Card title={rsvp === 'pending' ? 'You were invited' : TITLES[rsvp]}>
        <Text>{whyClosed}</Text>
      </Card>
    );
  }
  return (
    <Card title={TITLES[rsvp]}>
      <Text>You can change your answer until the event starts.</Text>
      <ButtonRow>
        <Button
          label="Decline"
          onPress={decline.submit}
          isBusy={decline.isBusy}
          disabled={rsvp === 'declined' || confirm.isBusy}
        />
        <Button
          variant="primary"
          label="Confirm"
          onPress={confirm.submit}
          isBusy={confirm.isBusy}
          disabled={rsvp === 'confirmed' || decline.isBusy}
        />
      </ButtonRow>
    </Card>
  );
}
