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
import { t } from '../../functions/shared/language.js';
import { awaitsAgency, OFFER_KINDS } from '../../functions/shared/offers.js';
import { contractSource } from '../../src/firebase/contracts';
import { offerSource } from '../../src/firebase/offers';
import { useLive } from '../../src/hooks/useLive';
import { useNow } from '../../src/hooks/useNow';
import { showMoment } from '../../utils/dates';
import { AnswerButtons } from './AnswerButtons';
import { ContractRow } from './rows';
import { badgeAt, describeProgress, figuresOf, offerTitleOf } from './standing';

export function OfferScreen({ route, Actions = AnswerButtons }) {
  const now = useNow();
  const live = useLive(offerSource(route.params.id));
  const offer = live.data;
  const contract = useLive(offer?.contractId && contractSource(offer.contractId)).data;
  const news = offer && findNews(offer, contract);

  return (
    <Page title={t('contracts.offer.title')} footer={offer && <Actions offer={offer} contract={contract} now={now} />}>
      <Loaded live={live} missing={{ message: t('contracts.offer.missing') }}>
        {() => (
          <>
            <WhoseRecord memberId={offer.memberId} />
            <OfferSummary offer={offer} now={now} />
            {news && <Notice message={news} />}
            <Card title={t('contracts.field.terms')}>
              <Text selectable>{offer.terms}</Text>
            </Card>
            {Boolean(offer.declineReason) && (
              <Card title={t('contracts.offer.declineReason')}>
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
  const { kind, status, revision, sentAt, voidedAt } = offer;
  if (contract?.status === 'terminated') return t('contracts.offer.news.terminated');
  if (voidedAt) return t('contracts.offer.news.withdrawn');
  if (awaitsAgency(offer) && kind in OFFER_KINDS) return t(`contracts.offer.news.${kind}`);
  if (status === 'pending' && revision > 1) return t('contracts.offer.news.changed', { moment: showMoment(sentAt) });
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
