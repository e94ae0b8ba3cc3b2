import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { useSession } from '../../contexts/SessionContext';
import { t } from '../../functions/shared/language.js';
import { pendingOffersSource } from '../../src/firebase/offers';
import { useLive } from '../../src/hooks/useLive';
import { useNow } from '../../src/hooks/useNow';
import { statusAt } from '../../utils/expiry';
import { OfferRow } from './rows';

const SHOWN = 3;

export function PendingOfferCards() {
  const navigation = useNavigation();
  const now = useNow();
  const { data: offers = [] } = useLive(pendingOffersSource(useSession().uid, SHOWN + 1));
  const open = offers.filter((offer) => statusAt(offer, now) === 'pending');
  return (
    <>
      {open.slice(0, SHOWN).map((offer) => (
        <OfferRow key={offer.id} offer={offer} now={now} hidesBadge />
      ))}
      {offers.length > SHOWN && (
        <Button
          variant="link"
          label={t('contracts.offer.seeAll')}
          onPress={() => navigation.navigate('Contracts', { part: 'offers' })}
        />
      )}
    </>
  );
}
