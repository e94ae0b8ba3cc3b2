import { useNavigation } from '@react-navigation/native';
import { Button, ButtonRow } from '../../../components/Button';
import { RemoveButton } from '../../../components/RemoveButton';
import { awaitsConfirmation } from '../../../functions/shared/offers.js';
import { confirmRenewal, takeBackOffer } from '../../../src/firebase/offers';
import { useSubmit } from '../../../src/hooks/useSubmit';
import { showDay } from '../../../utils/dates';

export function OfferTools({ offer, contract }) {
  const navigation = useNavigation();
  const { id, memberId } = offer;

  if (!offer.respondedAt) {
    return (
      <ButtonRow>
        <Button label="Edit" onPress={() => navigation.navigate('EditOffer', { memberId, id })} />
        <RemoveButton
          label="Take back"
          question="Take back this offer?"
          consequence="It is deleted, and the member is told that it no longer stands."
          success="Offer taken back"
          remove={() => takeBackOffer(id)}
        />
      </ButtonRow>
    );
  }
  if (offer.kind === 'scholarship' && offer.status === 'accepted') {
    return (
      <Button
        variant="primary"
        label="Open their payments"
        onPress={() => navigation.navigate('MemberPayments', { memberId })}
      />
    );
  }
  return awaitsConfirmation(offer) && contract && <ConfirmRenewalButton offer={offer} contract={contract} />;
}

function ConfirmRenewalButton({ offer, contract }) {
  const endDate = offer.newEndDate > contract.endDate ? offer.newEndDate : contract.endDate;
  const { submit, isBusy } = useSubmit(() => confirmRenewal(offer.id), {
    confirm: {
      title: 'Confirm this renewal?',
      message: `${contract.title} will run until ${showDay(endDate, { year: true })}.`,
      confirmLabel: 'Confirm',
    },
    success: 'Renewal confirmed',
  });
  return <Button variant="primary" label="Confirm renewal" onPress={submit} isBusy={isBusy} />;
}
