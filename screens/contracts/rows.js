import { useNavigation } from '@react-navigation/native';
import { Row } from '../../components/Row';
import { showPeriod } from '../../utils/dates';
import { statusAt } from '../../utils/expiry';
import { badgeAt, describeProgress, offerTitleOf } from './standing';

const OFFER_ICONS = { renewal: 'document-text-outline', scholarship: 'school-outline' };

export function ContractRow({ contract, now }) {
  const navigation = useNavigation();
  return (
    <Row
      icon="document-text-outline"
      title={contract.title}
      subtitle={showPeriod(contract.startDate, contract.endDate)}
      badge={statusAt(contract, now) !== 'active' && badgeAt(contract, now)}
      onPress={() => navigation.navigate('Contract', { id: contract.id })}
    />
  );
}

export function OfferRow({ offer, now, hidesBadge }) {
  const navigation = useNavigation();
  return (
    <Row
      icon={OFFER_ICONS[offer.kind]}
      title={offerTitleOf(offer)}
      subtitle={describeProgress(offer, now)}
      badge={!hidesBadge && badgeAt(offer, now)}
      onPress={() => navigation.navigate('Offer', { id: offer.id })}
    />
  );
}
