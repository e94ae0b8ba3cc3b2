import { useNavigation } from '@react-navigation/native';
import { Button, ButtonRow } from '../../components/Button';
import { answerOffer } from '../../src/firebase/offers';
import { useSubmit } from '../../src/hooks/useSubmit';
import { statusAt } from '../../utils/expiry';
import { figuresOf } from './standing';

export function AnswerButtons({ offer, now }) {
  const navigation = useNavigation();
  const figures = figuresOf(offer).map(({ label, value }) => `${label}: ${value}`);
  const accept = useSubmit((seen) => answerOffer(seen, { status: 'accepted' }), {
    confirm: {
      title: `Accept this ${offer.kind}?`,
      message: [...figures, 'You cannot change your answer afterwards.'].join('\n'),
      confirmLabel: 'Accept',
    },
    success: 'Offer accepted',
  });

  if (offer.respondedAt) return null;
  const isExpired = statusAt(offer, now) === 'expired';
  return (
    <ButtonRow>
      <Button
        label="Decline"
        disabled={isExpired || accept.isBusy}
        onPress={() => navigation.navigate('DeclineOffer', { id: offer.id })}
      />
      <Button
        variant="primary"
        label="Accept"
        disabled={isExpired}
        isBusy={accept.isBusy}
        onPress={() => accept.submit(offer)}
      />
    </ButtonRow>
  );
}
