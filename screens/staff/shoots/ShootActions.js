import { useNavigation } from '@react-navigation/native';
import { Button, ButtonRow } from '../../../components/Button';
import { t } from '../../../functions/shared/language.js';
import { isExpected } from '../../../functions/shared/shoots/terms.js';
import { cancelShoot, deleteShoot } from '../../../src/firebase/shoots';
import { useNow } from '../../../src/hooks/useNow';
import { useSubmit } from '../../../src/hooks/useSubmit';

const asking = () => ({ cancelLabel: t('booking.keepIt'), isDestructive: true });

/** With `count`, it cancels that many coming days of the shoot's job. */
function CancelButton({ id, count }) {
  const scope = count ? 'job' : 'day';
  const label = t(`booking.cancel.${scope}`, { total: count });
  const { submit, isBusy } = useSubmit((_, requestId) => cancelShoot({ id, wholeJob: Boolean(count), requestId }), {
    confirm: {
      ...asking(),
      title: t(`booking.cancelQuestion.${scope}`),
      message: t('booking.cancelEffect'),
      confirmLabel: label,
    },
    success: t('booking.cancelled'),
  });
  return <Button variant="danger" label={label} onPress={submit} isBusy={isBusy} />;
}

export function ShootActions({ shoot, comingDays }) {
  const navigation = useNavigation();
  const isOn = isExpected(shoot, useNow());
  const { id } = shoot;
  const removal = useSubmit((_, requestId) => deleteShoot(id, requestId), {
    confirm: {
      ...asking(),
      title: t('booking.delete.title'),
      message: isOn ? t('booking.delete.whileOn') : t('booking.delete.message'),
      confirmLabel: t('common.delete'),
    },
    success: t('booking.delete.done'),
    onDone: () => navigation.isFocused() && navigation.goBack(),
  });

  return (
    <>
      <ButtonRow>
        {isOn && <CancelButton id={id} />}
        <Button variant="danger" label={t('booking.delete.action')} onPress={removal.submit} isBusy={removal.isBusy} />
      </ButtonRow>
      {isOn && comingDays.length > 1 && <CancelButton id={id} count={comingDays.length} />}
    </>
  );
}
