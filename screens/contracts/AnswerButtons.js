import { useNavigation } from '@react-navigation/native';
import { Button, ButtonRow } from '../../components/Button';
import { t } from '../../functions/shared/language.js';
import { answerOffer } from '../../src/firebase/offers';
import { useSubmit } from '../../src/hooks/useSubmit';
import { statusAt } from '../../utils/expiry';
import { figuresOf, isUnanswered } from './standing';

export function AnswerButtons({ offer, now }) {
  const navigation = useNavigation();
  const figures = figuresOf(offer).map(({ label, value }) => `${label}: ${value}`);
  const accept = useSubmit((seen) => answerOffer(seen, { status: 'accepted' }), {
    confirm: () => ({
      title: t(`contracts.answer.acceptQuestion.${offer.kind}`),
      message: [...figures, t('contracts.answer.isFinal')].join('\n'),
      confirmLabel: t('contracts.answer.accept'),
    }),
    success: t('contracts.answer.accepted'),
  });

  if (!isUnanswered(offer)) return null;
  const isExpired = statusAt(offer, now) === 'expired';
  return (
    <ButtonRow>
      <Button
        label={t('contracts.answer.decline')}
        disabled={isExpired || accept.isBusy}
        onPress={() => navigation.navigate('DeclineOffer', { id: offer.id })}
      />
      <Button
        variant="primary"
        label={t('contracts.answer.accept')}
        disabled={isExpired}
        isBusy={accept.isBusy}
        onPress={() => accept.submit(offer)}
      />
    </ButtonRow>
  );
}
