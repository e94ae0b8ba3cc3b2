import { useNavigation } from '@react-navigation/native';
import { Button, ButtonRow } from '../../../components/Button';
import { t } from '../../../functions/shared/language.js';
import { draftOfShoot } from '../../../functions/shared/shoots/draft.js';
import { isExpected } from '../../../functions/shared/shoots/terms.js';
import { deleteShoot, saveShoot } from '../../../src/firebase/shoots';
import { useNow } from '../../../src/hooks/useNow';
import { useSubmit } from '../../../src/hooks/useSubmit';

/** Both act on this day only, not on the rest of its job. */
export function ShootActions({ shoot }) {
  const navigation = useNavigation();
  const isOn = isExpected(shoot, useNow());
  const { id, revision } = shoot;
  const asking = { cancelLabel: t('booking.keepIt'), isDestructive: true };
  const cancellation = useSubmit(
    (_, requestId) => saveShoot({ ...draftOfShoot(shoot), status: 'cancelled', id, revision, requestId }),
    {
      confirm: {
        ...asking,
        title: t('booking.cancel.title'),
        message: t('booking.cancel.message'),
        confirmLabel: t('booking.cancel.action'),
      },
      success: t('booking.cancel.done'),
    },
  );
  const removal = useSubmit((_, requestId) => deleteShoot(id, requestId), {
    confirm: {
      ...asking,
      title: t('booking.delete.title'),
      message: isOn ? t('booking.delete.whileOn') : t('booking.delete.message'),
      confirmLabel: t('common.delete'),
    },
    success: t('booking.delete.done'),
    onDone: () => navigation.isFocused() && navigation.goBack(),
  });

  return (
    <ButtonRow>
      {isOn && (
        <Button
          variant="danger"
          label={t('booking.cancel.action')}
          onPress={cancellation.submit}
          isBusy={cancellation.isBusy}
        />
      )}
      <Button variant="danger" label={t('booking.delete.action')} onPress={removal.submit} isBusy={removal.isBusy} />
    </ButtonRow>
  );
}
