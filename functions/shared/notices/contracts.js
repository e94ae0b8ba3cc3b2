import { saying, t } from '../language.js';

const OF_CONTRACT = { kind: 'contract', screen: 'Contract', mailTopic: 'contract' };
const OF_OFFER = { kind: 'contract', screen: 'Offer', mailTopic: 'offer' };

export default {
  contractNews: {
    ...OF_CONTRACT,
    title: ({ variant }) => t(`contracts.notice.contract.${variant}`),
    body: ({ title }) => title,
  },
  contractRemoved: {
    ...OF_CONTRACT,
    screen: 'Contracts',
    title: saying('contracts.notice.removed'),
    body: saying('contracts.notice.addedByMistake'),
  },
  offerSent: {
    ...OF_OFFER,
    title: ({ kind, variant }) => t(`contracts.notice.offer.${kind}.${variant}`),
    body: saying('contracts.notice.readTerms'),
  },
  offerTakenBack: {
    ...OF_OFFER,
    screen: 'Contracts',
    title: ({ kind }) => t(`contracts.notice.offer.${kind}.takenBack`),
    body: saying('contracts.notice.needsNoAnswer'),
  },
  offerWithdrawn: {
    ...OF_OFFER,
    title: ({ kind }) => t(`contracts.notice.offer.${kind}.withdrawn`),
    body: saying('contracts.notice.nothingChanges'),
  },
  offerOutcome: {
    kind: 'contract',
    screen: 'Offer',
    title: ({ kind, status }) => t(`contracts.notice.offer.${kind}.${status}`),
    body: ({ kind, status }) => (status === 'accepted' ? t(`contracts.notice.offer.${kind}.nextStep`) : ''),
  },
};
