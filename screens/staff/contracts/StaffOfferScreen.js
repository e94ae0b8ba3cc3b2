import { useNavigation } from '@react-navigation/native';
import { Button, ButtonRow } from '../../../components/Button';
import { RemoveButton } from '../../../components/RemoveButton';
import { t } from '../../../functions/shared/language.js';
import { awaitsAgency } from '../../../functions/shared/offers.js';
import { confirmRenewal, takeBackOffer, withdrawOffer } from '../../../src/firebase/offers';
import { useSubmit } from '../../../src/hooks/useSubmit';
import { showDay } from '../../../utils/dates';
import { OfferScreen } from '../../contracts/OfferScreen';
import { isUnanswered } from '../../contracts/standing';

export const StaffOfferScreen = (screen) => <OfferScreen {...screen} Actions={OfferTools} />;

function OfferTools({ offer, contract }) {
  const navigation = useNavigation();
  const { id, memberId, kind } = offer;
  const open = (name, params) => () => navigation.navigate(name, { memberId, ...params });

  if (isUnanswered(offer)) {
    return (
      <ButtonRow>
        <Button label={t('common.edit')} onPress={open('EditOffer', { id })} />
        <RemoveButton
          label={t('contracts.offer.takeBack.label')}
          question={t('contracts.offer.takeBack.question')}
          consequence={t('contracts.offer.takeBack.consequence')}
          success={t('contracts.offer.takeBack.done')}
          remove={() => takeBackOffer(id)}
        />
      </ButtonRow>
    );
  }
  if (offer.appliedAmount) return <Button label={t('contracts.offer.openPayments')} onPress={open('MemberPayments')} />;
  if (!awaitsAgency(offer)) return null;
  return (
    <ButtonRow>
      <WithdrawButton id={id} />
      {kind === 'renewal' && contract && <ConfirmRenewalButton offer={offer} contract={contract} />}
      {kind === 'scholarship' && (
        <Button
          variant="primary"
          label={t('contracts.offer.apply')}
          onPress={open('RecordEntry', { type: 'adjustment', offerId: id })}
        />
      )}
    </ButtonRow>
  );
}

function WithdrawButton({ id }) {
  const label = t('contracts.offer.withdraw.label');
  const { submit, isBusy } = useSubmit(() => withdrawOffer(id), {
    confirm: {
      title: t('contracts.offer.withdraw.question'),
      message: t('contracts.offer.withdraw.consequence'),
      confirmLabel: label,
      isDestructive: true,
    },
    success: t('contracts.offer.withdraw.done'),
  });
  return <Button variant="danger" label={label} onPress={submit} isBusy={isBusy} />;
}

function ConfirmRenewalButton({ offer, contract: { title, endDate } }) {
  const day = showDay(offer.newEndDate > endDate ? offer.newEndDate : endDate, { year: true });
  const { submit, isBusy } = useSubmit(() => confirmRenewal(offer.id), {
    confirm: {
      title: t('contracts.offer.confirm.question'),
      message: t('contracts.offer.confirm.consequence', { title, day }),
      confirmLabel: t('contracts.offer.confirm.yes'),
    },
    success: t('contracts.offer.confirm.done'),
  });
  return <Button variant="primary" label={t('contracts.offer.confirm.label')} onPress={submit} isBusy={isBusy} />;
}
