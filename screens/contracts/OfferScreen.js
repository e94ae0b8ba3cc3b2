import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Spread } from '../../components/Spread';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { WhoseRecord } from '../../components/WhoseRecord';
import { useSession } from '../../contexts/SessionContext';
import { awaitsConfirmation, offerTitleOf } from '../../functions/shared/offers.js';
import { contractSource } from '../../src/firebase/contracts';
import { offerSource } from '../../src/firebase/offers';
import { useLive } from '../../src/hooks/useLive';
import { useNow } from '../../src/hooks/useNow';
import { showMoment } from '../../utils/dates';
import { OfferTools } from '../staff/contracts/OfferTools';
import { AnswerButtons } from './AnswerButtons';
import { ContractRow } from './rows';
import { badgeAt, describeProgress, figuresOf } from './standing';

export function OfferScreen({ route }) {
  const { isStaff } = useSession();
  const now = useNow();
  const live = useLive(offerSource(route.params.id));
  const offer = live.data;
  const contract = useLive(offer?.contractId && contractSource(offer.contractId)).data;
  const news = offer && findNews(offer, contract);
  const Actions = isStaff ? OfferTools : AnswerButtons;

  return (
    <Page title="Offer" footer={offer && <Actions offer={offer} contract={contract} now={now} />}>
      <Loaded live={live} missing={{ message: 'The agency may have taken it back.' }}>
        {() => (
          <>
            <WhoseRecord memberId={offer.memberId} />
            <OfferSummary offer={offer} now={now} />
            {news && <Notice message={news} />}
            <Card title="Terms">
              <Text selectable>{offer.terms}</Text>
            </Card>
            {Boolean(offer.declineReason) && (
              <Card title="Reason for declining">
                <Text selectable>{offer.declineReason}</Text>
              </Card>
            )}
            {contract && <ContractRow contract={contract} now={now} />}
          </>
        )}
      </Loaded>
    </Page>
  );
}

function findNews(offer, contract) {
  if (contract?.status === 'terminated') return 'The contract for this offer has been terminated.';
  if (awaitsConfirmation(offer)) return 'The contract is extended once the agency confirms.';
  if (offer.kind === 'scholarship' && offer.status === 'accepted') {
    return 'A scholarship changes the balance only when the agency records it in Payments, as an adjustment.';
  }
  if (offer.status === 'pending' && offer.revision > 1) return `This offer was changed ${showMoment(offer.sentAt)}.`;
  return null;
}

function OfferSummary({ offer, now }) {
  return (
    <Card outlined>
      <Spread>
        <Text variant="heading">{offerTitleOf(offer)}</Text>
        <Badge {...badgeAt(offer, now)} />
      </Spread>
      <View style={styles.figures}>
        {figuresOf(offer).map(({ label, value }) => (
          <View key={label} style={styles.figure}>
            <Text variant="label">{label}</Text>
            <Text variant="figure">{value}</Text>
          </View>
        ))}
      </View>
      <Text>{describeProgress(offer, now)}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl, rowGap: space.sm },
  figure: { flexShrink: 1 },
});
